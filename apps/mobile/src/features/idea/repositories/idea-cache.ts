import type { Idea, SharedIdea } from '@ideas/contract';
import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { summaryQuery } from '@/features/auth/repositories/account-queries';
import { groupsQuery } from '@/features/group/repositories/group-queries';
import { syncNow } from '@/features/sync';
import { fetchAll } from '@/shared/infra/paging';
import { changeInLists, dropTraces, ideaKeys, sharedIdeaQuery } from './idea-queries';

export { ideaKeys };

/** Shows a change to a shared idea at once, on its detail and in every list. */
export function patchSharedIdea(client: QueryClient, id: string, patch: Partial<SharedIdea>): void {
  client.setQueryData<SharedIdea | null>(
    ideaKeys.detail(id),
    (idea) => idea && { ...idea, ...patch },
  );
  changeInLists(client, id, (items) =>
    items.map((idea) => (idea.id === id ? { ...idea, ...patch } : idea)),
  );
}

/** The server's lists, and the counts that follow them. */
export async function refreshLists(client: QueryClient): Promise<void> {
  const keys = [ideaKeys.lists, summaryQuery.queryKey, groupsQuery.queryKey];
  await Promise.all(keys.map((queryKey) => client.invalidateQueries({ queryKey })));
}

/** Access to a shared idea has ended. */
export function forgetIdea(client: QueryClient, id: string): void {
  client.setQueryData(ideaKeys.detail(id), null);
  dropTraces(client, id);
  void refreshLists(client);
}

function recheck(client: QueryClient, id: string): Promise<unknown> {
  return client.fetchQuery(sharedIdeaQuery(id)).catch(noop);
}

/** After a change to one idea, made here or elsewhere. It never rejects. */
export async function refreshIdea(client: QueryClient, id: string): Promise<void> {
  await Promise.all([
    client.invalidateQueries({ queryKey: ideaKeys.detail(id) }),
    client.getQueryData(ideaKeys.detail(id)) && recheck(client, id),
    refreshLists(client),
    syncNow(),
  ]);
}

/** Two lists say which opened ideas are still shared, however many were opened. */
async function recheckOpenedIdeas(client: QueryClient): Promise<void> {
  const opened = client
    .getQueriesData<SharedIdea | null>({
      queryKey: ideaKeys.details,
      predicate: ({ queryKey }) => queryKey.length === ideaKeys.details.length + 1,
    })
    .flatMap(([, idea]) => idea?.id ?? []);
  if (opened.length === 0) return;
  const lists = await Promise.all(
    ['shared', 'archived'].map((view) => fetchAll<Idea>('/ideas', { query: { view } })),
  );
  const visible = new Set(lists.flat().map((idea) => idea.id));
  for (const id of opened) if (!visible.has(id)) await recheck(client, id);
}

/** After a time in which anything may have changed. It never rejects. */
export async function refreshAllIdeas(client: QueryClient): Promise<void> {
  await Promise.all([
    client.invalidateQueries({ queryKey: ideaKeys.details }),
    recheckOpenedIdeas(client).catch(noop),
    refreshLists(client),
    syncNow(),
  ]);
}
