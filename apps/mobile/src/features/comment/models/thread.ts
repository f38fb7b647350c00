import type { Comment } from '@ideas/contract';

export interface ShownComment extends Comment {
  /** The server has not confirmed it yet. */
  isSending?: boolean;
}

export interface Conversation {
  first: ShownComment;
  replies: ShownComment[];
}

/**
 * Puts each reply under its parent, keeping the given order. A reply whose parent is hidden from
 * the viewer starts a conversation of its own.
 */
export function conversationsOf(comments: ShownComment[]): Conversation[] {
  const byId = new Map<string, Conversation>();
  for (const comment of comments) {
    const parent = comment.parentId === null ? undefined : byId.get(comment.parentId);
    if (parent) parent.replies.push(comment);
    else byId.set(comment.id, { first: comment, replies: [] });
  }
  return [...byId.values()];
}

export function asRemoved(comment: Comment): Comment {
  return { ...comment, deleted: true, text: null, author: null, authorId: null };
}
