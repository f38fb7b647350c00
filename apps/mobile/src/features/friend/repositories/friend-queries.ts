import type { FriendSharePage, Friendship, Page, Person } from '@ideas/contract';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { summaryQuery } from '@/features/auth/repositories/account-queries';
import { api } from '@/shared/infra/api';
import { kept } from '@/shared/infra/kept-queries';
import { fetchAll, paged } from '@/shared/infra/paging';

/** Live events say when friends change, so the whole list is rarely fetched for its age. */
const FRESH_MS = 5 * 60_000;

export const friendKeys = { all: ['friends'], shares: ['friends', 'shares'] };

/** Every friend and request, so that searching them needs no connection. */
export const friendshipsQuery = queryOptions({
  ...kept,
  queryKey: [...friendKeys.all, 'list'],
  staleTime: FRESH_MS,
  queryFn: ({ signal }) => fetchAll<Friendship>('/friends', { signal }),
});

export const blockedQuery = infiniteQueryOptions({
  queryKey: [...friendKeys.all, 'blocked'],
  ...paged<Page<Person>>('/blocks'),
});

export function friendSharesQuery(
  friendshipId: string,
): UseInfiniteQueryOptions<
  FriendSharePage,
  Error,
  InfiniteData<FriendSharePage>,
  string[],
  string | null
> {
  return {
    queryKey: [...friendKeys.shares, friendshipId],
    ...paged<FriendSharePage>(`/friends/${friendshipId}/shares`),
  };
}

/** Look-ups are rate-limited, so nothing repeats one that has answered. */
export function inviterQuery(code: string): UseQueryOptions<Person> {
  return {
    queryKey: ['inviter', code],
    staleTime: Number.POSITIVE_INFINITY,
    refetchOnReconnect: true,
    gcTime: 0,
    queryFn: ({ signal }) => api.get(`/invites/${encodeURIComponent(code)}`, { signal }),
  };
}

/** Shows at once what the server has confirmed of one person. Null ends the tie. */
export function noteFriendship(client: QueryClient, userId: string, now: Friendship | null): void {
  client.setQueryData(
    friendshipsQuery.queryKey,
    (all) => all && [...(now ? [now] : []), ...all.filter(({ user }) => user.id !== userId)],
  );
  void client.invalidateQueries({ queryKey: friendKeys.all });
  void client.invalidateQueries({ queryKey: summaryQuery.queryKey });
}
