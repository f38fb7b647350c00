import type { Idea, IdeaSort, SharedIdea } from '@ideas/contract';
import { isShared } from '@ideas/rules';
import { orderBy } from 'es-toolkit';
import type { LocalIdea } from '@/features/sync';

/** Own ideas come from the device, and other people's from the server. */
export type ShownIdea = LocalIdea | SharedIdea;

export interface ServerIdeas {
  ideas: Idea[];
  /** More pages follow, and can be fetched. */
  hasMore: boolean;
}

/** An own idea has revision 0 until its create has arrived. */
export function isOnServer(idea: Idea): boolean {
  return idea.revision > 0;
}

function sorted<Item extends Idea>(ideas: Item[], sort: IdeaSort): Item[] {
  const best = [(idea: Item) => idea.ratingAvg ?? 0, 'ratingCount'] as const;
  return orderBy(ideas, [...(sort === 'rating' ? best : []), 'createdAt', 'id'], ['desc']);
}

/**
 * One list of the device's own ideas and the server's shared ones. While pages are missing it stops
 * where the last page does, so that the next page adds to the end and moves nothing.
 */
export function mergeIdeas(own: LocalIdea[], server: ServerIdeas, sort: IdeaSort): ShownIdea[] {
  const shown: ShownIdea[] = [...own, ...server.ideas.filter(isShared)];
  const last = server.ideas.at(-1);
  if (!server.hasMore || !last) return sorted(shown, sort);
  const end = { ...last };
  const all = sorted([...shown, end], sort);
  return all.slice(0, all.indexOf(end)) as ShownIdea[];
}

/** The server's ranking, without the own ideas that were archived or deleted here since. */
export function withLocalChanges(ranked: Idea[], own: LocalIdea[]): ShownIdea[] {
  const onDevice = new Map(own.map((idea) => [idea.id, idea]));
  return ranked.flatMap((idea): ShownIdea[] => {
    if (isShared(idea)) return [idea];
    const local = onDevice.get(idea.id);
    return local ? [{ ...local, ratingAvg: idea.ratingAvg, ratingCount: idea.ratingCount }] : [];
  });
}
