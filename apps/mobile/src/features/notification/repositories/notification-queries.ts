import type { Alerts, NotificationPage, Profile } from '@ideas/contract';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { api } from '@/shared/infra/api';
import { paged } from '@/shared/infra/paging';

export const notificationsQuery = infiniteQueryOptions({
  queryKey: ['notifications'],
  ...paged<NotificationPage>('/notifications'),
});

/** Those about one idea, or all. */
export function markRead(ideaId: string | null): Promise<void> {
  return api.post('/notifications/read', undefined, { query: { ideaId } });
}

export function saveAlerts(alerts: Alerts): Promise<Profile> {
  return api.put('/me/alerts', alerts);
}
