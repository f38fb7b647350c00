import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { LocalIdea } from '../models/idea-record';
import {
  countsOf,
  type Front,
  frontOf,
  type IdeaCounts,
  type IdeaFilter,
  selectIdeas,
} from '../models/idea-views';
import type { OwnIdeasState } from '../repositories/record-store';
import { useSyncState } from './sync-session';

interface Loading {
  isLoading: boolean;
}

/** Asks for the full read ahead of the first round, which tries again if this one fails. */
function useFullRead(isNeeded = true): Loading {
  const session = useSyncState((state) => state.session);
  useEffect(() => {
    if (isNeeded) session?.engine.store.loadAll().catch(() => undefined);
  }, [session, isNeeded]);
  return { isLoading: useSyncState((state) => isNeeded && state.loaded !== 'all') };
}

export function useDashboardIdeas(): Front & Loading {
  const ideas = useSyncState((state) => state.ideas);
  const isLoading = useSyncState((state) => state.loaded === 'nothing');
  return { ...useMemo(() => frontOf(ideas), [ideas]), isLoading };
}

/** Lists and searches own ideas on the device. */
export function useOwnIdeas(filter: IdeaFilter = {}): { ideas: LocalIdea[] } & Loading {
  const { q, type, groupId, hearted, archived, sort } = filter;
  const all = useSyncState((state) => state.ideas);
  const ideas = useMemo(
    () => selectIdeas(all, { q, type, groupId, hearted, archived, sort }),
    [all, q, type, groupId, hearted, archived, sort],
  );
  return { ideas, ...useFullRead() };
}

/** No idea, once loaded, means that it is someone else's or that it is gone. */
export function useOwnIdea(id: string): { idea: LocalIdea | undefined } & Loading {
  const idea = useSyncState((state) => state.ideas.find((candidate) => candidate.id === id));
  return { idea, ...useFullRead(!idea) };
}

export function useOwnIdeaCounts(): IdeaCounts & Loading {
  const ideas = useSyncState((state) => state.ideas);
  return { ...useMemo(() => countsOf(ideas), [ideas]), ...useFullRead() };
}

export function useSyncStatus(): Pick<OwnIdeasState, 'waiting' | 'failed' | 'hasPulled'> {
  return useSyncState(
    useShallow(({ waiting, failed, hasPulled }) => ({ waiting, failed, hasPulled })),
  );
}
