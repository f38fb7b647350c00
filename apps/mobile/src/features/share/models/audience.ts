import type { Person, Share } from '@ideas/contract';
import { matcherFor } from '@/features/friend/models/circle';

/** More would push the friends to pick out of sight. */
const RECIPIENTS_AT_FIRST = 3;

export type AudienceLine = { id: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'recipient'; share: Share }
  | { kind: 'more'; count: number }
  | { kind: 'friend'; person: Person }
);

export interface Audience {
  recipients: Share[];
  /** Friends who cannot see the idea yet. */
  candidates: Person[];
}

export function audienceOf(friends: Person[], recipients: Share[]): Audience {
  const taken = new Set(recipients.map((share) => share.recipientId));
  return { recipients, candidates: friends.filter(({ id }) => !taken.has(id)) };
}

export function narrowed({ recipients, candidates }: Audience, search: string): Audience {
  const matches = matcherFor(search);
  return {
    recipients: recipients.filter((share) => matches(share.recipient)),
    candidates: candidates.filter(matches),
  };
}

export function linesOf({ recipients, candidates }: Audience, showsAll: boolean): AudienceLine[] {
  const isCut = !showsAll && candidates.length > 0 && recipients.length > RECIPIENTS_AT_FIRST + 1;
  const lines: AudienceLine[] = [];
  if (recipients.length > 0) lines.push({ id: 'has', kind: 'heading', title: 'Can see this idea' });
  for (const share of isCut ? recipients.slice(0, RECIPIENTS_AT_FIRST) : recipients) {
    lines.push({ id: share.id, kind: 'recipient', share });
  }
  if (isCut) lines.push({ id: 'more', kind: 'more', count: recipients.length });
  if (candidates.length > 0) lines.push({ id: 'add', kind: 'heading', title: 'Pick friends' });
  for (const person of candidates) lines.push({ id: person.id, kind: 'friend', person });
  return lines;
}
