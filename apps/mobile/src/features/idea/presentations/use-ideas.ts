import type { Idea, IdeaSort, SearchQuery } from '@ideas/contract';
import { type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMe } from '@/features/auth';
import { useOwnIdeas, useSyncStatus } from '@/features/sync';
import { useOnline } from '@/shared/infra/connectivity';
import { itemsOf } from '@/shared/infra/paging';
import { mergeIdeas, type ShownIdea, withLocalChanges } from '../models/shown-idea';
import {
  type IdeaPages,
  type IdeaPagesQuery,
  ideaListQuery,
  ideaSearchQuery,
} from '../repositories/idea-queries';
import type { ListView } from './lists';

export interface IdeaSelection {
  view?: ListView;
  groupId?: string;
  sort?: IdeaSort;
  search?: Partial<SearchQuery>;
}

export interface Ideas {
  ideas: ShownIdea[];
  isLoading: boolean;
  /** Null for a list of own ideas only, which needs no server. */
  server: UseInfiniteQueryResult<IdeaPages> | null;
}

function serverQueryOf({ search, ...list }: IdeaSelection): IdeaPagesQuery {
  return search ? ideaSearchQuery(search) : ideaListQuery(list);
}

/** Any list of ideas. Own ones show at once and offline; shared ones join as their pages arrive. */
export function useIdeas(selection: IdeaSelection): Ideas {
  const { view, groupId, sort = 'newest', search } = selection;
  const me = useMe();
  const online = useOnline();
  const { hasPulled } = useSyncStatus();
  const ownOnly = view === 'own' || view === 'hearted' || search?.authorId === me.id;
  const sharedOnly = view === 'shared' || (search?.authorId !== undefined && !ownOnly);

  const own = useOwnIdeas({
    groupId,
    sort,
    hearted: view === 'hearted',
    archived: view === 'archived',
    ...search,
  });
  const server = useInfiniteQuery({ ...serverQueryOf(selection), enabled: !ownOnly });
  const hasMore = server.hasNextPage && online && !server.isError;

  const ideas = useMemo(() => {
    if (ownOnly) return own.ideas;
    const fetched: Idea[] = itemsOf(server.data);
    if (sharedOnly) return withLocalChanges(fetched, []);
    if (view === 'top') return withLocalChanges(fetched, own.ideas);
    return mergeIdeas(own.ideas, { ideas: fetched, hasMore }, sort);
  }, [ownOnly, sharedOnly, view, own.ideas, server.data, hasMore, sort]);

  return {
    ideas,
    isLoading: own.isLoading || (online && !hasPulled) || (!ownOnly && server.isPending),
    server: ownOnly ? null : server,
  };
}
