import type { Notification } from '@ideas/contract';
import { counted, isolated } from '@/shared/lib/wording';

/** Who did what, to be followed by the idea's title. */
export function newsOf({ kind, actor, stars }: Notification): string {
  const who = actor ? isolated(actor.displayName) : 'A friend';
  if (kind === 'shared') return `${who} shared an idea`;
  if (kind === 'comment') return `${who} commented`;
  return stars === null ? `${who} rated your idea` : `${who} gave ${counted(stars, 'star')}`;
}
