import { type IdeaType, ideaCreate, ideaPatch, type Person } from '@ideas/contract';
import { pick } from 'es-toolkit';
import type { Device } from '@/core/ports/device';
import {
  type Change,
  FILING_FIELDS,
  type IdeaFields,
  type IdeaRecord,
  isDeleted,
  type LocalIdea,
  mediaIdentity,
  recordOf,
  TEXT_FIELDS,
  type Upload,
  viewOf,
  withOutbox,
} from '../models/idea-record';
import { differing } from '../models/reconcile';
import { draftKey, type MediaOwner, mediaFile } from '../models/storage-keys';
import type { RecordStore } from '../repositories/record-store';
import { removeUnder } from '../repositories/remove-under';

export interface NewMedia {
  bytes: Uint8Array<ArrayBuffer>;
  durationSec: number | null;
}

export interface NewIdea extends IdeaFields {
  type: IdeaType;
  title: string;
  media?: NewMedia | null;
}

export interface IdeaEdit extends IdeaFields {
  media?: NewMedia | null;
}

/** What the user does to own ideas. Each call resolves once the change is safe on the device. */
export class OwnIdeas {
  constructor(
    private readonly device: Device,
    private readonly owner: Person,
    private readonly store: RecordStore,
  ) {}

  /** Resolves to the idea's id. */
  async create(input: NewIdea): Promise<string> {
    const id = this.device.newId();
    await this.store.transact([], async (records) => {
      records.set(id, await this.draftRecord(id, input));
    });
    return id;
  }

  /**
   * `seen` is the idea as it was when the user began. Only what differs from it is changed.
   * Resolves to the idea's id, which is a new one when the idea was deleted in the meantime.
   */
  async edit(seen: LocalIdea, { media, ...wanted }: IdeaEdit): Promise<string> {
    const clean = ideaPatch.parse(wanted);
    const text = differing(TEXT_FIELDS, seen, clean);
    const fields = pick(clean, [...text, ...differing(FILING_FIELDS, seen, clean)]);
    let { id } = seen;
    await this.store.transact([id], async (records) => {
      const record = records.get(id);
      if (!record || isDeleted(record)) {
        if (text.length === 0 && !media) return;
        id = this.device.newId();
        const edited = { ...seen, ...fields };
        records.set(id, await this.copyRecord(id, edited, media ?? (await this.mediaOf(seen))));
        return;
      }
      const changes: Change[] = [];
      if (Object.keys(fields).length > 0) {
        changes.push({ kind: 'edit', opId: this.device.newId(), fields, seen: pick(seen, text) });
      }
      if (media) changes.push(await this.keepMedia(seen, media, mediaIdentity(seen)));
      if (changes.length > 0) records.set(id, withOutbox(record, [...record.outbox, ...changes]));
    });
    return id;
  }

  /** Hearts, archives or moves an idea. */
  file(id: string, fields: Pick<IdeaFields, (typeof FILING_FIELDS)[number]>): Promise<void> {
    const change: Change = { kind: 'edit', opId: this.device.newId(), fields, seen: {} };
    return this.store.update(id, (record) =>
      isDeleted(record) ? record : { ...record, outbox: [...record.outbox, change] },
    );
  }

  /** An unfinished edit of the idea goes with it. */
  async delete(id: string): Promise<void> {
    await this.store.update(id, (record) => {
      if (isDeleted(record)) return record;
      // Behind an unconfirmed create nothing has been sent, and nothing needs to be.
      const kept = record.outbox[0]?.kind === 'create' ? withOutbox(record, []) : record;
      const idea = viewOf(kept);
      const seen = { ...pick(idea, TEXT_FIELDS), media: mediaIdentity(idea) ?? undefined };
      const change: Change = { kind: 'delete', opId: this.device.newId(), seen };
      return withOutbox(kept, [...kept.outbox, change]);
    });
    await removeUnder(this.device, draftKey(this.owner.id, `${id}/`));
  }

  retry(id: string): Promise<void> {
    return this.store.update(id, (record) => withOutbox(record, record.outbox));
  }

  /** The idea's media, if this device has captured or downloaded it. */
  async mediaOf(idea: LocalIdea): Promise<NewMedia | null> {
    const key = idea.localFile ?? (idea.mediaKey && mediaFile(this.owner.id, idea, idea.mediaKey));
    const file = key ? await this.device.files.open(key) : null;
    if (!file) return null;
    return { bytes: new Uint8Array(await file.arrayBuffer()), durationSec: idea.mediaDurationSec };
  }

  /** A private idea with the same content. When its media is gone, the caption lives on as a note. */
  copyRecord(id: string, idea: LocalIdea, media: NewMedia | null): Promise<IdeaRecord> {
    const copy = { ...pick(idea, ['type', 'groupId', 'hearted', ...TEXT_FIELDS]), media };
    const isBereft = idea.type !== 'note' && !media;
    const asNote: NewIdea = { ...copy, type: 'note', body: idea.caption, caption: null };
    return this.draftRecord(id, isBereft ? asNote : copy);
  }

  private async draftRecord(id: string, { media, ...input }: NewIdea): Promise<IdeaRecord> {
    const clean = ideaCreate.parse({ ...input, id });
    const now = new Date().toISOString();
    const outbox: Change[] = [{ kind: 'create', opId: this.device.newId(), seen: {} }];
    if (media) outbox.push(await this.keepMedia(clean, media, null));
    return recordOf(
      {
        ...pick(clean, ['id', 'type', 'title']),
        ownerId: this.owner.id,
        author: this.owner,
        body: clean.body || null,
        caption: clean.caption || null,
        groupId: clean.groupId ?? null,
        hearted: clean.hearted ?? false,
        archived: clean.archived ?? false,
        mediaKey: null,
        mediaDurationSec: null,
        ratingAvg: null,
        ratingCount: 0,
        commentCount: 0,
        shareCount: 0,
        revision: 0,
        createdAt: now,
        updatedAt: now,
      },
      outbox,
    );
  }

  private async keepMedia(idea: MediaOwner, media: NewMedia, over: string | null): Promise<Upload> {
    const opId = this.device.newId();
    const file = mediaFile(this.owner.id, idea, opId);
    await this.device.files.write(file, media.bytes);
    return { kind: 'upload', opId, file, durationSec: media.durationSec, seen: { media: over } };
  }
}
