import type { Friendship } from '@ideas/contract';
import { isolated } from '@/shared/lib/wording';

/** A request that crosses the other person's makes a friendship at once. */
export function outcomeOf({ status, user }: Friendship): string {
  const name = isolated(user.displayName);
  return status === 'accepted' ? `You and ${name} are friends` : `Request sent to ${name}`;
}
