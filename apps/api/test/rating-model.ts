/**
 * The product's rules for sharing and rating, as plainly as they can be written. It imports nothing
 * from the server or the shared packages. People and ideas are numbers; a higher idea is newer.
 * An action answers the refusals that apply to it, and takes effect when there are none.
 */
export class RatingModel {
  ideas: {
    owner: number;
    archived: boolean;
    recipients: Set<number>;
    stars: Map<number, number>;
    ratedBeforeEdit: Set<number>;
  }[];
  pro: Set<number>;
  estranged = new Set<string>();
  notices: {
    to: number;
    kind: string;
    idea: number;
    actor: number;
    stars: number | null;
    read: boolean;
  }[] = [];

  /** Everyone starts on trial, and as everyone's friend. */
  constructor(people: number[], owners: number[]) {
    this.pro = new Set(people);
    this.ideas = owners.map((owner) => ({
      owner,
      archived: false,
      recipients: new Set(),
      stars: new Map(),
      ratedBeforeEdit: new Set(),
    }));
  }

  areFriends(one: number, other: number) {
    return one !== other && !this.estranged.has([one, other].sort().join());
  }

  sees(person: number, idea: number) {
    return this.ideas[idea].owner === person || this.ideas[idea].recipients.has(person);
  }

  share(idea: number, people: number[]) {
    const { owner, recipients } = this.ideas[idea];
    const refusals = [];
    if (!this.pro.has(owner)) refusals.push('PRO_REQUIRED');
    if (people.some((person) => !this.areFriends(owner, person))) refusals.push('NOT_FRIENDS');
    if (refusals.length > 0) return refusals;
    for (const to of people.filter((person) => !recipients.has(person))) {
      recipients.add(to);
      this.notices.push({ to, kind: 'shared', idea, actor: owner, stars: null, read: false });
    }
    return [];
  }

  /** Null withdraws. */
  rate(idea: number, actor: number, stars: number | null) {
    const { owner, recipients, stars: given, ratedBeforeEdit } = this.ideas[idea];
    if (actor === owner) return ['OWN_IDEA'];
    if (!recipients.has(actor)) return ['NOT_FOUND'];
    if (!this.pro.has(owner)) return ['SHARE_PAUSED'];
    ratedBeforeEdit.delete(actor);
    if (stars === (given.get(actor) ?? null)) return [];

    this.notices = this.notices.filter(
      (it) => !(it.kind === 'rating' && it.idea === idea && it.actor === actor && !it.read),
    );
    if (stars === null) {
      given.delete(actor);
    } else {
      given.set(actor, stars);
      this.notices.push({ to: owner, kind: 'rating', idea, actor, stars, read: false });
    }
    return [];
  }

  endShare(idea: number, person: number) {
    if (!this.ideas[idea].recipients.delete(person)) return;
    this.notices = this.notices.filter((it) => !(it.idea === idea && it.to === person));
  }

  unfriend(one: number, other: number) {
    this.estranged.add([one, other].sort().join());
    this.ideas.forEach(({ owner }, idea) => {
      if (owner === one) this.endShare(idea, other);
      if (owner === other) this.endShare(idea, one);
    });
  }

  befriend(one: number, other: number) {
    this.estranged.delete([one, other].sort().join());
  }

  edit(idea: number) {
    this.ideas[idea].ratedBeforeEdit = new Set(this.ideas[idea].stars.keys());
  }

  readAll(person: number) {
    for (const notice of this.notices) if (notice.to === person) notice.read = true;
  }

  /** Long division to hundredths; a remainder of half or more rounds up. */
  totals(idea: number) {
    const stars = [...this.ideas[idea].stars.values()];
    if (stars.length === 0) return { ratingAvg: null, ratingCount: 0 };
    const hundredths = 100 * stars.reduce((sum, value) => sum + value);
    const remainder = hundredths % stars.length;
    const rounded = (hundredths - remainder) / stars.length + Number(2 * remainder >= stars.length);
    return { ratingAvg: rounded / 100, ratingCount: stars.length };
  }

  ideaAs(person: number, idea: number) {
    if (!this.sees(person, idea)) return 'NOT_FOUND';
    const { owner, stars, ratedBeforeEdit } = this.ideas[idea];
    if (owner === person) return this.totals(idea);
    return {
      ...this.totals(idea),
      myRating: stars.get(person) ?? null,
      editedSinceRating: ratedBeforeEdit.has(person),
      status: this.pro.has(owner) ? 'active' : 'paused',
    };
  }

  details(idea: number) {
    const { owner, recipients, stars, ratedBeforeEdit } = this.ideas[idea];
    if (!this.pro.has(owner)) return 'PRO_REQUIRED';
    return {
      ...this.totals(idea),
      distribution: [1, 2, 3, 4, 5].map((n) => [...stars.values()].filter((s) => s === n).length),
      raters: Object.fromEntries(
        [...stars].map(([rater, given]) => [
          rater,
          [given, ratedBeforeEdit.has(rater), recipients.has(rater)],
        ]),
      ),
      waitingFor: [...recipients].filter((person) => !stars.has(person)).sort(),
    };
  }

  /** Newest first. */
  listed(person: number) {
    const all = [...this.ideas.keys()].reverse();
    return all.filter((idea) => this.sees(person, idea) && !this.ideas[idea].archived);
  }

  byRating(ideas: number[]) {
    return ideas.toSorted((one, other) => {
      const [a, b] = [this.totals(one), this.totals(other)];
      return (b.ratingAvg ?? 0) - (a.ratingAvg ?? 0) || b.ratingCount - a.ratingCount;
    });
  }

  listsOf(person: number) {
    const shared = this.listed(person).filter((idea) => this.ideas[idea].owner !== person);
    return {
      top: this.byRating(this.listed(person)).filter((idea) => {
        const { ratingAvg, ratingCount } = this.totals(idea);
        return ratingCount >= 2 && (ratingAvg ?? 0) >= 4;
      }),
      sharedByRating: this.byRating(shared),
      toRate: shared
        .filter((idea) => {
          const { owner, stars } = this.ideas[idea];
          return this.pro.has(owner) && !stars.has(person);
        })
        .sort(),
    };
  }

  /** Who gave which stars is withheld from a free owner. */
  noticesOf(person: number) {
    return this.notices
      .filter(({ to }) => to === person)
      .map(({ kind, idea, actor, stars, read }) =>
        kind === 'rating' && !this.pro.has(person)
          ? { kind, idea, actor: null, stars: null, read }
          : { kind, idea, actor, stars, read },
      );
  }
}
