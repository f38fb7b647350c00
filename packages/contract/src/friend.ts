import { z } from 'zod';
import { handle, inviteCode } from './account';
import { id, instant, pageQuery, person } from './common';
import { LENGTH } from './limits';
import { paragraphs } from './text';

export const friendship = z.object({
  id,
  requesterId: id,
  addresseeId: id,
  /** A declined request still reads as pending to the requester. */
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: instant,
  user: person,
});
export type Friendship = z.infer<typeof friendship>;

export const friendListQuery = pageQuery.extend({
  view: z.enum(['all', 'accepted', 'incoming', 'outgoing']).default('all'),
});
export type FriendListQuery = z.infer<typeof friendListQuery>;

export const friendRequest = z
  .object({ handle: handle.optional(), inviteCode: inviteCode.optional() })
  .refine(
    (given) => (given.handle === undefined) !== (given.inviteCode === undefined),
    'Give either a handle or an invite code.',
  );
export type FriendRequest = z.infer<typeof friendRequest>;

export const friendAnswer = z.object({ status: z.enum(['accepted', 'declined']) });
export type FriendAnswer = z.infer<typeof friendAnswer>;

export const blockInput = z.object({ userId: id });

export const reportReason = z.enum(['spam', 'harassment', 'inappropriate', 'illegal', 'other']);
export type ReportReason = z.infer<typeof reportReason>;

export const reportInput = z
  .object({
    ideaId: id.optional(),
    commentId: id.optional(),
    userId: id.optional(),
    reason: reportReason.default('other'),
    note: paragraphs('The note', LENGTH.reportNote).optional(),
  })
  .refine(
    ({ ideaId, commentId, userId }) => [ideaId, commentId, userId].filter(Boolean).length === 1,
    'Report one idea, comment or person.',
  );
export type ReportInput = z.infer<typeof reportInput>;
