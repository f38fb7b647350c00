import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { loadNextPage } from '@/shared/infra/load-next-page';

test.each(['before', 'after'])(
  'the next page loads though a refresh starts just %s it',
  async (when) => {
    const client = new QueryClient();
    const list = new InfiniteQueryObserver(client, {
      queryKey: ['list'],
      initialPageParam: 0,
      getNextPageParam: (page) => page + 1,
      queryFn: ({ pageParam }) => new Promise((resolve) => setTimeout(resolve, 5, pageParam)),
    });
    const stop = list.subscribe(() => {});
    await list.refetch();

    if (when === 'before') void client.invalidateQueries();
    const loading = loadNextPage(list.getCurrentResult());
    if (when === 'after') void client.invalidateQueries();
    await loading;

    expect(list.getCurrentResult().data.pages).toEqual([0, 1]);
    stop();
  },
);
