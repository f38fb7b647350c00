import type { Idea, IdeaListQuery, Page, SearchQuery, SharedIdea } from '@ideas/contract';
import { isShared } from '@ideas/rules';
import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { dropCachedMedia } from '@/features/media';
import { api } from '@/shared/infra/api';
import { isRefusal } from '@/shared/infra/errors';
import { kept } from '@/shared/infra/kept-queries';
import { paged } from '@/shared/infra/paging';

export const ideaKeys = {
  all: ['ideas'],
  lists: ['ideas', 'list'],
  details: ['ideas', 'detail'],
  /** Queries under this key are refreshed with the idea, and dropped when access to it ends. */
  detail: (id: string): string[] => ['ideas', 'detail', id],
};

export type IdeaPages = InfiniteData<Page<Idea>>;
export type IdeaPagesQuery = UseInfiniteQueryOptions<
  Page<Idea>,
  Error,
  IdeaPages,
  unknown[],
  string | null
>;

export function ideaListQuery({
  view,
  groupId,
  sort = 'newest',
}: Partial<IdeaListQuery>): IdeaPagesQuery {
  const query = { view, groupId, sort };
  return {
    ...(view === 'shared' && sort === 'newest' && kept),
    queryKey: [...ideaKeys.lists, query],
    ...paged<Page<Idea>>('/ideas', query),
  };
}

export function ideaSearchQuery(query: Partial<SearchQuery>): IdeaPagesQuery {
  return {
    queryKey: [...ideaKeys.lists, 'search', query],
    ...paged<Page<Idea>>('/search', query),
  };
}

/** Rewrites the items of every cached list that holds this idea. */
export function changeInLists(
  client: QueryClient,
  id: string,
  change: (items: Idea[]) => Idea[],
): void {
  client.setQueriesData<IdeaPages>({ queryKey: ideaKeys.lists }, (data) =>
    data?.pages.some((page) => page.items.some((idea) => idea.id === id))
      ? { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) }
      : undefined,
  );
}

/** Everything that the device holds of a shared idea, but for its detail query. */
export function dropTraces(client: QueryClient, id: string): void {
  const queryKey = ideaKeys.detail(id);
  changeInLists(client, id, (items) => items.filter((idea) => idea.id !== id));
  client.removeQueries({ queryKey, predicate: (query) => query.queryKey.length > queryKey.length });
  dropCachedMedia(id).catch(noop);
}

/** Kept for reading offline. Null when nobody shares an idea of this id with the user. */
export function sharedIdeaQuery(
  id: string,
): UseQueryOptions<SharedIdea | null, Error, SharedIdea | null, string[]> {
  return queryOptions({
    ...kept,
    queryKey: ideaKeys.detail(id),
    staleTime: 0,
    queryFn: async ({ signal, client }) => {
      try {
        const idea = await api.get<Idea>(`/ideas/${encodeURIComponent(id)}`, { signal });
        return isShared(idea) ? idea : null;
      } catch (error) {
        if (!isRefusal(error, 'NOT_FOUND', 'INVALID')) throw error;
        dropTraces(client, id);
        return null;
      }
    },
  });
}

export function markOpened(id: string): Promise<void> {
  return api.post(`/ideas/${id}/opened`);
}

export function fileSharedIdea(id: string, groupId: string | null): Promise<void> {
  return api.put(`/ideas/${id}/placement`, { groupId });
}
