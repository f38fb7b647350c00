import { z } from 'zod';
import { flag, id, instant, pageOf, pageQuery, person } from './common';
import { ideaType, shareStatus } from './idea';
import { LENGTH, MAX_RECIPIENTS_PER_REQUEST } from './limits';
import { paragraphs } from './text';

export const share = z.object({
  id,
  ideaId: id,
  recipientId: id,
  recipient: person,
  status: shareStatus,
  createdAt: instant,
});
export type Share = z.infer<typeof share>;

export const shareInput = z.object({
  ideaId: id,
  recipientIds: z.array(id).min(1, 'Pick at least one friend.').max(MAX_RECIPIENTS_PER_REQUEST),
  question: paragraphs('The question', { ...LENGTH.comment, min: 0 }).nullish(),
});
export type ShareInput = z.infer<typeof shareInput>;

export const shareListQuery = pageQuery.extend({ ideaId: id });

/** `deleteComments` removes the caller's own comments as they leave. */
export const shareEndQuery = z.object({ deleteComments: flag.default(false) });

export const friendShare = z.object({
  id,
  direction: z.enum(['sent', 'received']),
  status: shareStatus,
  createdAt: instant,
  idea: z.object({ id, title: z.string(), type: ideaType }),
});
export type FriendShare = z.infer<typeof friendShare>;

export const friendSharePage = pageOf(friendShare).extend({
  sentCount: z.int(),
  receivedCount: z.int(),
});
export type FriendSharePage = z.infer<typeof friendSharePage>;
