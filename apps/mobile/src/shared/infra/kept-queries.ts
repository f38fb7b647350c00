import { DAY_MS } from '@ideas/rules';
import {
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { attempt, noop } from 'es-toolkit';
import { accountKey, type KeyValueStore } from '@/core/ports/key-value-store';
import { isRefusal } from './errors';

const VERSION = 1;
const MAX_AGE_MS = 90 * DAY_MS;
const MAX_PAGES = 5;

/** Spread into a query's options to keep its data on the device, for reading offline. */
export const kept = { meta: { kept: true }, gcTime: Number.POSITIVE_INFINITY } as const;

type StoredQuery = DehydratedState['queries'][number] & { version: number };

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serialize({ queryKey, queryHash, meta, state }: Query): string {
  const data = isPaged(state.data)
    ? {
        pages: state.data.pages.slice(0, MAX_PAGES),
        pageParams: state.data.pageParams.slice(0, MAX_PAGES),
      }
    : state.data;
  const stored = { ...state, data, fetchStatus: 'idle', isInvalidated: true };
  return JSON.stringify({ version: VERSION, queryKey, queryHash, meta, state: stored });
}

function usable(text: string | null): StoredQuery | null {
  const [, query] = attempt<StoredQuery | null, Error>(() => JSON.parse(text ?? 'null'));
  const isCurrent =
    query?.version === VERSION && Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS;
  return isCurrent ? query : null;
}

/**
 * Loads the account's `kept` queries, then mirrors them to the device, one key each, until the
 * returned function is called. A query leaves the device when it is removed or answers 404.
 * It is only a cache, so a write that the device refuses is dropped.
 */
export async function keepQueries(
  client: QueryClient,
  store: KeyValueStore,
  accountId: string,
): Promise<() => void> {
  const prefix = accountKey(accountId, 'query/');
  const keys = await store.keys(prefix);
  const stored = (await store.getMany(keys)).map(usable);
  store.remove(keys.filter((_, place) => !stored[place])).catch(noop);
  hydrate(
    client,
    { mutations: [], queries: stored.filter((query) => query !== null) },
    { defaultOptions: { queries: { gcTime: kept.gcTime } } },
  );

  return client.getQueryCache().subscribe((event) => {
    if (!event.query.meta?.kept) return;
    const key = prefix + event.query.queryHash;
    const action = event.type === 'updated' ? event.action : null;
    if (action?.type === 'success') {
      store.set(key, serialize(event.query)).catch(noop);
    } else if (
      event.type === 'removed' ||
      (action?.type === 'error' && isRefusal(action.error, 'NOT_FOUND'))
    ) {
      store.remove([key]).catch(noop);
    }
  });
}
