import type { FriendSharePage } from '@ideas/contract';
import { counted } from '@/shared/lib/wording';

const FOR_GOOD = 'Ratings and comments stay. Becoming friends again does not bring the ideas back.';

/** What removing a friend costs. The counts are unknown while their page has not loaded. */
export function lossOf(counts?: Pick<FriendSharePage, 'sentCount' | 'receivedCount'>): string {
  if (!counts) return `You both lose every idea that the other shared. ${FOR_GOOD}`;
  const { sentCount, receivedCount } = counts;
  if (sentCount + receivedCount === 0) return 'You share no ideas, so nothing else is lost.';
  return [
    sentCount > 0 && `They lose ${counted(sentCount, 'idea')} that you shared.`,
    receivedCount > 0 && `You lose ${counted(receivedCount, 'idea')} that they shared.`,
    FOR_GOOD,
  ]
    .filter(Boolean)
    .join(' ');
}
