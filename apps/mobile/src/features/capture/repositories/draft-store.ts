import type { IdeaType } from '@ideas/contract';
import type { Device } from '@/core/ports/device';
import type { LocalIdea } from '@/features/sync';
import { draftKey, extensionOf } from '@/features/sync/models/storage-keys';
import { parseVersioned } from '@/features/sync/models/versioned';
import { removeUnder } from '@/features/sync/repositories/remove-under';
import type { NewMedia } from '@/features/sync/services/own-ideas';
import type { IdeaForm } from '../models/idea-form';

export const MEDIA_TYPES = ['photo', 'voice'] as const;
export type MediaType = Exclude<IdeaType, 'note'>;

export interface DraftMedia extends NewMedia {
  /** Null when storage refused the file, which then exists in memory only. */
  uri: string | null;
}
export type MediaByType = Partial<Record<MediaType, DraftMedia>>;

export interface DraftText {
  form: IdeaForm;
  /** For an edit: the idea as it was when the edit began. */
  editing: LocalIdea | null;
}

export interface Draft extends DraftText {
  media: MediaByType;
}

interface StoredText extends DraftText {
  version: 1;
}

interface StoredMedia {
  version: 1;
  file: string;
  durationSec: number | null;
}

/** The unsaved work of one editor: the new idea's, or that of an edit. Writes keep their order. */
export class DraftStore {
  private readonly prefix: string;

  constructor(
    private readonly device: Device,
    accountId: string,
    ideaId: string | undefined,
  ) {
    this.prefix = draftKey(accountId, `${ideaId ?? 'new'}/`);
  }

  load(): Promise<Draft | null> {
    return this.inTurn(async () => {
      const text = parseVersioned<StoredText>(await this.device.values.get(this.key('text')), 1);
      if (!text) return null;
      const [photo, voice] = await Promise.all(MEDIA_TYPES.map((type) => this.readMedia(type)));
      return { form: text.form, editing: text.editing, media: { photo, voice } };
    });
  }

  saveText(text: DraftText): Promise<void> {
    const stored: StoredText = { version: 1, ...text };
    return this.inTurn(() => this.device.values.set(this.key('text'), JSON.stringify(stored)));
  }

  /** Resolves to an address that shows the file. */
  saveMedia(type: MediaType, { bytes, durationSec }: NewMedia): Promise<string | null> {
    const { files, values, newId } = this.device;
    return this.inTurn(async () => {
      const earlier = await files.keys(this.key(type));
      const file = this.key(`${type}-${newId()}.${extensionOf(type)}`);
      await files.write(file, bytes);
      const stored: StoredMedia = { version: 1, file, durationSec };
      await values.set(this.key(type), JSON.stringify(stored));
      await files.remove(earlier);
      return files.uri(file);
    });
  }

  clear(): Promise<void> {
    return this.inTurn(() => removeUnder(this.device, this.prefix));
  }

  private async readMedia(type: MediaType): Promise<DraftMedia | undefined> {
    const { files, values } = this.device;
    const stored = parseVersioned<StoredMedia>(await values.get(this.key(type)), 1);
    const file = stored && (await files.open(stored.file));
    if (!stored || !file) return undefined;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { bytes, durationSec: stored.durationSec, uri: await files.uri(stored.file) };
  }

  private key(name: string): string {
    return this.prefix + name;
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.device.instances.exclusive(this.prefix, task);
  }
}
