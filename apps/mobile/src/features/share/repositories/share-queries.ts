import type { Share, UserIds } from '@ideas/contract';
import { type QueryClient, queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { friendKeys } from '@/features/friend/repositories/friend-queries';
import { ideaKeys, refreshIdea } from '@/features/idea/repositories/idea-cache';
import { api } from '@/shared/infra/api';
import { fetchAll } from '@/shared/infra/paging';

function recipientsKey(ideaId: string): string[] {
  return [...ideaKeys.detail(ideaId), 'recipients'];
}

export function recipientsQuery(ideaId: string): UseQueryOptions<Share[]> {
  return {
    queryKey: recipientsKey(ideaId),
    queryFn: ({ signal }) => fetchAll<Share>('/shares', { query: { ideaId }, signal }),
  };
}

export const lastPickedQuery = queryOptions({
  queryKey: [...friendKeys.all, 'last-picked'],
  staleTime: 0,
  queryFn: ({ signal }) => api.get<UserIds>('/shares/last', { signal }),
});

export async function membersOf(groupId: string): Promise<string[]> {
  return (await api.get<UserIds>(`/groups/${groupId}/members`)).userIds;
}

/** Shows at once what the server has confirmed, then fetches all that follows from it. */
export function changeRecipients(
  client: QueryClient,
  ideaId: string,
  change: (shares: Share[]) => Share[],
): void {
  client.setQueryData<Share[]>(recipientsKey(ideaId), (shares) => shares && change(shares));
  void client.invalidateQueries({ queryKey: friendKeys.shares });
  void refreshIdea(client, ideaId);
}
