import { PAGE, type Page } from '@ideas/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { api } from './api';
import type { CallOptions } from './api-client';

type Cursor = string | null;

interface Paging<Reply> {
  initialPageParam: Cursor;
  getNextPageParam: (last: Reply) => Cursor;
  queryFn: (context: { pageParam: Cursor; signal: AbortSignal }) => Promise<Reply>;
}

/** Spread into `infiniteQueryOptions`, for any list of the API. */
export function paged<Reply extends Page<unknown>>(
  path: string,
  query?: CallOptions['query'],
): Paging<Reply> {
  return {
    initialPageParam: null,
    getNextPageParam: (last) => last.nextCursor,
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { query: { ...query, cursor: pageParam }, signal }),
  };
}

/** An item whose rank changed between two requests can come twice. */
export function itemsOf<Item extends { id: string }>(data?: InfiniteData<Page<Item>>): Item[] {
  return uniqBy(data?.pages.flatMap((page) => page.items) ?? [], (item) => item.id);
}

/** Every page, for a list that a picker needs whole. */
export async function fetchAll<Item>(path: string, options: CallOptions = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const query: CallOptions['query'] = { ...options.query, limit: PAGE.max, cursor };
    const page: Page<Item> = await api.get(path, { ...options, query });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
