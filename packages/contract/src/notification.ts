import { z } from 'zod';
import { id, instant, pageOf, person } from './common';

export const notificationKind = z.enum(['rating', 'comment', 'shared']);
export type NotificationKind = z.infer<typeof notificationKind>;

/** For an owner on the free plan, a rating notification has no actor and no stars. */
export const notification = z.object({
  id,
  userId: id,
  kind: notificationKind,
  ideaId: id,
  ideaTitle: z.string(),
  actorId: id.nullable(),
  actor: person.nullable(),
  stars: z.int().nullable(),
  createdAt: instant,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

export const notificationPage = pageOf(notification).extend({ unreadCount: z.int() });
export type NotificationPage = z.infer<typeof notificationPage>;

/** Without `ideaId`, all notifications are marked as read. */
export const readQuery = z.object({ ideaId: id.optional() });

/** One `data:` line of `GET /events`. It says what to fetch again, by id only. */
export const liveEvent = z.discriminatedUnion('type', [
  /** The idea, its ratings, its comments or the access to it changed. */
  z.object({ type: z.literal('idea'), ideaId: id }),
  z.object({ type: z.literal('notification'), ideaId: id }),
  z.object({ type: z.literal('friends') }),
  z.object({ type: z.literal('groups') }),
  /** Anything may have changed. Every stream opens with it. */
  z.object({ type: z.literal('everything') }),
]);
export type LiveEvent = z.infer<typeof liveEvent>;

/** The server writes a comment line this often, so a longer silence means a dead connection. */
export const HEARTBEAT_MS = 20_000;
