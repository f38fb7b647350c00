import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { RatingModel } from './rating-model';
import { befriend, DATABASES, startApi, type TestApi } from './support';

const SEED = Number(process.env.MODEL_SEED ?? 2027);
const RUNS = Number(process.env.MODEL_RUNS ?? 5);
const PEOPLE = [0, 1, 2, 3];
const OWNERS = [0, 0, 1, 2];
const STEPS = 60;
const STEPS_PER_COMPARISON = 5;
/** Longer than the trial, and than any month. */
const LAPSE_DAYS = 32;

const WEIGHTS = {
  share: 8,
  rate: 24,
  withdraw: 3,
  revoke: 2,
  leave: 1,
  unfriend: 3,
  befriend: 4,
  lapse: 2,
  upgrade: 7,
  archive: 2,
  edit: 2,
  read: 2,
};

const step = fc.record({
  action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  idea: fc.constantFrom(...OWNERS.keys()),
  person: fc.constantFrom(...PEOPLE),
  people: fc.subarray(PEOPLE, { minLength: 2 }),
  stars: fc.constantFrom(1, 2, 3, 4, 4, 4, 5, 5, 5),
});

/** Shares and rates every idea, so that the later steps have something to disturb. */
function openingOf(steps) {
  return OWNERS.flatMap((_, idea) => [
    { ...steps[idea], action: 'share', idea },
    ...PEOPLE.map((person) => ({ ...steps[idea + person], action: 'rate', idea, person })),
  ]);
}

async function newWorld(api) {
  const users = await Promise.all(PEOPLE.map((person) => api.signUp(`Person ${person}`)));
  for (const person of PEOPLE) await befriend(users[person], ...users.slice(person + 1));
  const ideas = [];
  for (const [idea, owner] of OWNERS.entries()) {
    const createdAt = new Date(Date.UTC(2026, 0, 1 + idea)).toISOString();
    ideas.push(await users[owner].note(`Idea ${idea}`, { createdAt }));
  }
  return { api, users, ideas, model: new RatingModel(PEOPLE, OWNERS) };
}

/** Takes one step on the server and in the model. It answers the refusal, if there was one. */
async function take({ api, users, ideas, model }, { action, idea, person, people, stars }) {
  const { owner, recipients, archived } = model.ideas[idea];
  const path = `/ideas/${ideas[idea].id}`;
  const agree = async (request, refusals) => {
    const refusal = await request.then(
      () => undefined,
      (error) => error.code ?? error,
    );
    expect(refusals.length > 0 ? refusals : [undefined], action).toContain(refusal);
    return refusal;
  };
  const upgrade = async (buyer) => {
    if (!model.pro.has(buyer)) await users[buyer].upgrade();
    model.pro.add(buyer);
  };

  if (action === 'share') {
    const others = people.filter((other) => other !== owner);
    const request = users[owner].share(ideas[idea], ...others.map((other) => users[other]));
    return agree(request, model.share(idea, others));
  }
  if (action === 'rate') {
    return agree(users[person].rate(ideas[idea], stars), model.rate(idea, person, stars));
  }
  if (action === 'withdraw') {
    return agree(users[person].delete(`${path}/rating`), model.rate(idea, person, null));
  }
  if ((action === 'revoke' || action === 'leave') && recipients.has(person)) {
    const { share } = await users[person].get(path);
    await users[action === 'revoke' ? owner : person].delete(`/shares/${share.id}`);
    model.endShare(idea, person);
  } else if (action === 'unfriend' && model.areFriends(owner, person)) {
    const friendships = await users[person].all('/friends');
    const { id } = friendships.find(({ user }) => user.id === users[owner].id);
    await users[person].delete(`/friends/${id}`);
    model.unfriend(owner, person);
  } else if (action === 'befriend' && owner !== person && !model.areFriends(owner, person)) {
    await befriend(users[owner], users[person]);
    model.befriend(owner, person);
  } else if (action === 'lapse') {
    api.advanceDays(LAPSE_DAYS);
    model.pro.clear();
    // A request from each keeps their sign-ins from idling out.
    await Promise.all(users.map((user) => user.get('/me')));
    await upgrade(person);
  } else if (action === 'upgrade') {
    await upgrade(owner);
  } else if (action === 'archive') {
    await users[owner].patch(path, { archived: !archived, hearted: !archived });
    model.ideas[idea].archived = !archived;
  } else if (action === 'edit') {
    await users[owner].patch(path, { body: randomUUID() });
    model.edit(idea);
  } else if (action === 'read') {
    await users[person].post('/notifications/read');
    model.readAll(person);
  }
}

const unordered = (items) => items.map((item) => JSON.stringify(item)).sort();

async function compare({ users, ideas, model }, person) {
  const viewer = users[person];
  const personOf = (id) => (id ? users.findIndex((user) => user.id === id) : null);
  const ideaOf = (id) => ideas.findIndex((idea) => idea.id === id);
  const codeOf = (error) => error.code ?? error;

  for (const [idea, { id }] of ideas.entries()) {
    const seen = await viewer.get(`/ideas/${id}`).then(
      ({ ratingAvg, ratingCount, myRating, editedSinceRating, share }) => ({
        ...{ ratingAvg, ratingCount, myRating, editedSinceRating },
        status: share?.status,
      }),
      codeOf,
    );
    expect(seen, `idea ${idea} as ${person}`).toEqual(model.ideaAs(person, idea));
    if (OWNERS[idea] !== person) continue;
    const details = await viewer.get(`/ideas/${id}/ratings`).then(
      ({ ratingAvg, ratingCount, distribution, items, waitingFor }) => ({
        ...{ ratingAvg, ratingCount, distribution },
        raters: Object.fromEntries(
          items.map((it) => [personOf(it.raterId), [it.stars, it.beforeLastEdit, it.stillShared]]),
        ),
        waitingFor: waitingFor.map((waiting) => personOf(waiting.id)).sort(),
      }),
      codeOf,
    );
    expect(details, `details of idea ${idea}`).toEqual(model.details(idea));
  }

  // Pages of two, so that paging runs through ties.
  const list = async (query) =>
    (await viewer.all(`/ideas?${query}`, 2)).map(({ id }) => ideaOf(id));
  const lists = model.listsOf(person);
  expect(
    {
      top: await list('view=top'),
      sharedByRating: await list('view=shared&sort=rating'),
      toRate: (await list('view=to-rate')).sort(),
    },
    `lists of ${person}`,
  ).toEqual(lists);

  const notices = model.noticesOf(person);
  const received = (await viewer.all('/notifications')).map((it) => ({
    kind: it.kind,
    idea: ideaOf(it.ideaId),
    actor: personOf(it.actorId),
    stars: it.stars,
    read: it.read,
  }));
  expect(unordered(received), `notifications of ${person}`).toEqual(unordered(notices));
  expect(await viewer.get('/me/summary'), `counts of ${person}`).toMatchObject({
    top: lists.top.length,
    toRate: lists.toRate.length,
    unreadNotifications: notices.filter(({ read }) => !read).length,
  });
  return [
    lists.top.length > 1 && 'a ranked TOP list',
    notices.some(({ actor }) => actor === null) && 'a withheld rater',
  ];
}

describe.each(DATABASES)('on the %s database', (database) => {
  let api: TestApi;
  beforeAll(async () => {
    api = await startApi({ database });
  });
  afterAll(() => api?.stop());

  test(
    'every viewer sees what the model says, after any sequence of actions',
    async () => {
      const met = new Set();
      const sequences = fc.array(fc.noBias(step), { minLength: STEPS, maxLength: STEPS });
      await fc.assert(
        fc.asyncProperty(sequences, async (steps) => {
          const world = await newWorld(api);
          for (const [index, next] of [...openingOf(steps), ...steps].entries()) {
            met.add(await take(world, next));
            if ((index + 1) % STEPS_PER_COMPARISON !== 0) continue;
            const states = await Promise.all(PEOPLE.map((person) => compare(world, person)));
            for (const state of states.flat()) met.add(state);
          }
        }),
        { seed: SEED, numRuns: RUNS, endOnFailure: true },
      );
      expect([...met], 'what the sequences must have reached').toEqual(
        expect.arrayContaining([
          ...['OWN_IDEA', 'NOT_FOUND', 'NOT_FRIENDS', 'PRO_REQUIRED', 'SHARE_PAUSED'],
          ...['a ranked TOP list', 'a withheld rater'],
        ]),
      );
    },
    RUNS * 60_000,
  );
});
