import type { LiveEvent } from '@ideas/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noop, uniq } from 'es-toolkit';
import { meQuery, summaryQuery } from '@/features/auth/repositories/account-queries';
import { friendKeys } from '@/features/friend/repositories/friend-queries';
import { groupsQuery } from '@/features/group/repositories/group-queries';
import {
  ideaKeys,
  refreshAllIdeas,
  refreshIdea,
  refreshLists,
} from '@/features/idea/repositories/idea-cache';
import { notificationsQuery } from '@/features/notification/repositories/notification-queries';
import { syncNow } from '@/features/sync';

/** With more changed ideas than this, refreshing all takes fewer requests. */
const MOST_SINGLE_REFRESHES = 3;

const LIVE_KEYS: QueryKey[] = [
  ideaKeys.all,
  friendKeys.all,
  summaryQuery.queryKey,
  groupsQuery.queryKey,
  notificationsQuery.queryKey,
];

/** Invalidating does not restart a query's first load, whose answer may predate the event. */
function repeatFirstLoads(client: QueryClient): void {
  const loading = LIVE_KEYS.flatMap((queryKey) =>
    client.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' }),
  );
  for (const { state, promise, queryKey } of loading) {
    if (state.data !== undefined) continue;
    promise?.then(() => client.invalidateQueries({ queryKey, exact: true }), noop);
  }
}

/** Fetches again whatever these events touch, each thing once. */
export async function refreshFor(client: QueryClient, events: LiveEvent[]): Promise<void> {
  const types = new Set(events.map((event) => event.type));
  const ideaIds = uniq(events.flatMap((event) => ('ideaId' in event ? event.ideaId : [])));
  const everything = types.has('everything');
  const allIdeas = everything || ideaIds.length > MOST_SINGLE_REFRESHES;
  const invalidate = (queryKey: QueryKey): Promise<void> => client.invalidateQueries({ queryKey });

  repeatFirstLoads(client);
  await Promise.all([
    everything && invalidate(meQuery.queryKey),
    (everything || types.has('friends')) && invalidate(friendKeys.all),
    types.has('friends') && invalidate(summaryQuery.queryKey),
    types.has('groups') && Promise.all([refreshLists(client), syncNow()]),
    ideaIds.length > 0 && invalidate(friendKeys.shares),
    (everything || ideaIds.length > 0) && invalidate(notificationsQuery.queryKey),
    allIdeas ? refreshAllIdeas(client) : Promise.all(ideaIds.map((id) => refreshIdea(client, id))),
  ]);
}
