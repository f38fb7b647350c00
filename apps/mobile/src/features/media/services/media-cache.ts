import type { Idea } from '@ideas/contract';
import type { FileStore } from '@/core/ports/file-store';
import { type MediaSize, mediaFile, mediaFolder } from '@/features/sync/models/storage-keys';
import type { IdeaServer } from '@/features/sync/repositories/idea-server';

export type IdeaWithMedia = Pick<
  Idea,
  'id' | 'ownerId' | 'type' | 'title' | 'mediaKey' | 'mediaDurationSec'
> & { localFile?: string | null };

/** One account's photos and recordings. What was shown once can be shown offline. */
export class MediaCache {
  constructor(
    private readonly files: FileStore,
    private readonly server: IdeaServer,
    private readonly accountId: string,
  ) {}

  /** Null when the media is neither here nor on the server. */
  async uriOf(idea: IdeaWithMedia, size: MediaSize, signal?: AbortSignal): Promise<string | null> {
    const { mediaKey, localFile } = idea;
    const captured = localFile ? await this.files.uri(localFile) : null;
    if (captured || !mediaKey) return captured;

    const key = mediaFile(this.accountId, idea, mediaKey, size);
    const cached = await this.files.uri(key);
    if (cached) return cached;

    const bytes = await this.server.download(mediaKey, size);
    // Access may have ended, or the account left, while the file was on its way.
    signal?.throwIfAborted();
    // The sync engine clears replaced media of own ideas.
    if (idea.ownerId !== this.accountId) await this.drop(idea.id, mediaKey);
    await this.files.write(key, bytes);
    return this.files.uri(key);
  }

  async drop(ideaId: string, exceptMediaKey?: string): Promise<void> {
    const keys = await this.files.keys(mediaFolder(this.accountId, ideaId));
    await this.files.remove(keys.filter((key) => !exceptMediaKey || !key.includes(exceptMediaKey)));
  }
}
