import { z } from 'zod';
import { id, instant, person } from './common';
import { LENGTH } from './limits';
import { paragraphs } from './text';

/** A removed comment has no author and no text. A thread lists each reply after its parent. */
export const comment = z.object({
  id,
  ideaId: id,
  authorId: id.nullable(),
  author: person.nullable(),
  text: z.string().nullable(),
  parentId: id.nullable(),
  createdAt: instant,
  deleted: z.boolean(),
});
export type Comment = z.infer<typeof comment>;

export const commentText = paragraphs('The comment', LENGTH.comment);

/** A reply to a reply joins the thread of their common parent. */
export const commentInput = z.object({ id, text: commentText, parentId: id.nullish() });
export type CommentInput = z.infer<typeof commentInput>;

/** One of the caller's comments. The title is null when they can no longer see the idea. */
export const myComment = z.object({
  id,
  ideaId: id,
  ideaTitle: z.string().nullable(),
  text: z.string(),
  createdAt: instant,
});
export type MyComment = z.infer<typeof myComment>;
