import type { Idea, IdeaType } from '@ideas/contract';
import { accountKey } from '@/core/ports/key-value-store';

export type MediaSize = 'full' | 'thumbnail';
export type MediaOwner = Pick<Idea, 'id' | 'type'>;

export const HELD_PREFIX = 'held/';

export const recordKey = (accountId: string, ideaId = ''): string =>
  accountKey(accountId, `idea/${ideaId}`);
export const cursorKey = (accountId: string): string => accountKey(accountId, 'cursor');
export const frontKey = (accountId: string): string => accountKey(accountId, 'front');
export const draftKey = (accountId: string, name = ''): string =>
  accountKey(accountId, `draft/${name}`);
export const mediaFolder = (accountId: string, ideaId: string): string =>
  accountKey(accountId, `media/${ideaId}/`);

export const storageLock = (accountId: string): string => `storage:${accountId}`;

export function extensionOf(type: IdeaType): string {
  return type === 'photo' ? 'jpg' : 'm4a';
}

/** `name` is the server's media key for a download, and a random id for a capture. */
export function mediaFile(
  accountId: string,
  idea: MediaOwner,
  name: string,
  size: MediaSize = 'full',
): string {
  return `${mediaFolder(accountId, idea.id)}${name}.${size}.${extensionOf(idea.type)}`;
}
