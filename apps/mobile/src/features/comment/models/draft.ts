import type { CommentInput } from '@ideas/contract';

export interface ReplyTarget {
  /** The first comment of the conversation. */
  parentId: string;
  name: string;
}

export interface Draft {
  text: string;
  replyTo: ReplyTarget | null;
  /** The last send that the server did not confirm, and may have stored all the same. */
  attempt: CommentInput | null;
}

export const EMPTY_DRAFT: Draft = { text: '', replyTo: null, attempt: null };

/** The server ignores the text of a repeated id, so only an unchanged comment may reuse one. */
export function isRepeat({ attempt, replyTo }: Draft, text: string): boolean {
  return attempt?.text === text && attempt.parentId === replyTo?.parentId;
}

/** An unconfirmed draft goes back into the field, ahead of whatever was typed since. */
export function putBack(unconfirmed: Draft, typedSince: Draft): Draft {
  const text = [unconfirmed.text, typedSince.text].filter((part) => part.trim()).join('\n');
  return { ...unconfirmed, text };
}
