import {
  type FriendRequest,
  type Friendship,
  handle,
  inviteCode,
  type Person,
} from '@ideas/contract';
import { fold, searchWords } from '@ideas/rules';

export interface Circle {
  /** By name. */
  friends: Friendship[];
  incoming: Friendship[];
  outgoing: Friendship[];
}

const collator = new Intl.Collator();

export function byName(a: Person, b: Person): number {
  return collator.compare(a.displayName, b.displayName) || collator.compare(a.handle, b.handle);
}

export function isIncoming({ status, requesterId, user }: Friendship): boolean {
  return status === 'pending' && requesterId === user.id;
}

export function circleOf(all: Friendship[]): Circle {
  return {
    friends: all
      .filter(({ status }) => status === 'accepted')
      .sort((a, b) => byName(a.user, b.user)),
    incoming: all.filter(isIncoming),
    outgoing: all.filter(
      (friendship) => friendship.status === 'pending' && !isIncoming(friendship),
    ),
  };
}

/** Whether a person's name or handle holds every word of the search. */
export function matcherFor(search: string): (person: Person) => boolean {
  const words = searchWords(search);
  if (words.length === 0) return () => true;
  return (person) => {
    const text = fold(`${person.displayName} @${person.handle}`);
    return words.every((word) => text.includes(word));
  };
}

export type AddBy = 'handle' | 'code';

const CODE_IN_LINK = /\/invite\/([\w-]+)/;

/** A pasted invitation counts as its code, whichever field it was pasted into. */
export function readRequest(by: AddBy, typed: string): FriendRequest | { problem: string } {
  const linked = CODE_IN_LINK.exec(typed)?.[1];
  const isCode = by === 'code' || linked !== undefined;
  const { data, error } = (isCode ? inviteCode : handle).safeParse(linked ?? typed);
  if (error) return { problem: error.issues[0]?.message ?? error.message };
  return isCode ? { inviteCode: data } : { handle: data };
}
