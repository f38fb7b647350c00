import type { LiveEvent, NotificationPage } from '@ideas/contract';
import type { PushMessage } from '@/core/ports/push';
import type { ApiClient } from '@/shared/infra/api-client';
import { isolated } from '@/shared/lib/wording';
import { newsOf } from '../models/news';

/** An event names only an idea. It stands for that idea's newest notification, emitted once. */
export function pushFeed(
  api: Pick<ApiClient, 'get'>,
  emit: (message: PushMessage) => void,
): (events: LiveEvent[]) => Promise<void> {
  const emitted = new Set<string>();
  return async (events) => {
    const ideaIds = events.flatMap((event) => (event.type === 'notification' ? event.ideaId : []));
    if (ideaIds.length === 0) return;
    const { items } = await api.get<NotificationPage>('/notifications');
    const announced = items.filter(({ ideaId }) => {
      const place = ideaIds.indexOf(ideaId);
      if (place >= 0) ideaIds.splice(place, 1);
      return place >= 0;
    });
    for (const notification of announced.reverse()) {
      const { id, read, kind, ideaId, ideaTitle } = notification;
      if (read || emitted.has(id)) continue;
      emitted.add(id);
      emit({ kind, ideaId, text: `${newsOf(notification)}: ${isolated(ideaTitle)}` });
    }
  };
}
