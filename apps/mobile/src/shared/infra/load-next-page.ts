import type { InfiniteData } from '@tanstack/react-query';

interface Pages {
  data: InfiniteData<unknown> | undefined;
  hasNextPage: boolean;
}

interface PagedQuery extends Pages {
  fetchNextPage(options: { cancelRefetch: false }): Promise<Pages & { isError: boolean }>;
}

const MAX_TRIES = 10;

/** A refresh, as after a live event, takes the place of a request for more. So it asks again. */
export async function loadNextPage(query: PagedQuery): Promise<void> {
  const loaded = query.data?.pages.length ?? 0;
  for (let tries = 0; query.hasNextPage && tries < MAX_TRIES; tries++) {
    const { data, hasNextPage, isError } = await query.fetchNextPage({ cancelRefetch: false });
    if (isError || !hasNextPage || (data?.pages.length ?? 0) > loaded) return;
  }
}
