import type { Alerts, NotificationPage, Profile } from '@ideas/contract';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { api } from '@/shared/infra/api';
import { paged } from '@/shared/infra/paging';

export const notificationsQuery = infiniteQueryOptions({
  queryKey: ['notifications'],
  ...paged<NotificationPage>('/notifications'),
});

export function markAllRead(): Promise<void> {
  return api.post('/notifications/read');
}

export function saveAlerts(alerts: Alerts): Promise<Profile> {
  return api.put('/me/alerts', alerts);
}
