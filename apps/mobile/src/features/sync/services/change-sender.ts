import type { OwnIdea } from '@ideas/contract';
import type { Device } from '@/core/ports/device';
import { isRefusal, OfflineError } from '@/shared/infra/errors';
import { type Change, type IdeaRecord, isDeleted, viewOf, withOutbox } from '../models/idea-record';
import {
  appliesCleanly,
  confirm,
  createAgain,
  drop,
  hasEditedContent,
  receive,
  revisionFor,
  withoutContent,
} from '../models/reconcile';
import type { IdeaServer } from '../repositories/idea-server';
import type { RecordStore } from '../repositories/record-store';
import type { NewMedia, OwnIdeas } from './own-ideas';

export class UnusableFileError extends Error {
  constructor() {
    super('Its file is missing or damaged. Edit the idea to add it again.');
  }
}

/** Sends one queued change and settles what the server makes of it, conflicts included. */
export class ChangeSender {
  constructor(
    private readonly device: Device,
    private readonly store: RecordStore,
    private readonly server: IdeaServer,
    private readonly ideas: OwnIdeas,
    private readonly onCopy: (title: string) => void,
  ) {}

  /** Rejects when the change has to be tried again. */
  async send(record: IdeaRecord, change: Change): Promise<void> {
    const { id } = record.base;
    const { newId } = this.device;
    try {
      const idea = await this.request(record, change);
      await this.store.update(id, (latest) => {
        if (change.kind === 'delete') return null;
        return idea ? confirm(latest, change, idea, newId) : drop(latest, change);
      });
    } catch (error) {
      if (isRefusal(error, 'EDIT_CONFLICT')) return this.settleConflict(id, change);
      if (isRefusal(error, 'IDEA_DELETED')) return this.settleDeletion(id);
      if (!isRefusal(error, 'NOT_FOUND') || change.kind === 'create') throw error;
      // Absent is either deleted or lost in a restore. Creating it again tells which.
      await this.store.update(id, (latest) =>
        isDeleted(latest) ? null : createAgain(latest, newId),
      );
    }
  }

  private async request(record: IdeaRecord, change: Change): Promise<OwnIdea | null> {
    const { base } = record;
    const baseRevision = revisionFor(record, change);
    switch (change.kind) {
      case 'create':
        return this.server.create(base);
      case 'edit':
        return this.server.edit(base.id, { ...change.fields, opId: change.opId, baseRevision });
      case 'upload': {
        const file = await this.openForUpload(change.file);
        if (file) return this.server.upload(base.id, file, baseRevision);
        if (change.ifPresent) return null;
        throw new UnusableFileError();
      }
      case 'delete':
        await this.server.delete(base.id, baseRevision);
        return null;
    }
  }

  /** A conversion is stored, because the server knows a repeated upload by its bytes. */
  private async openForUpload(key: string): Promise<Blob | null> {
    const { files, convertForUpload } = this.device;
    const file = await files.open(key);
    if (!file) return null;
    const converted = await convertForUpload(file).catch((error: unknown) => {
      throw error instanceof OfflineError ? error : new UnusableFileError();
    });
    if (!converted) return file;
    if (await files.open(key)) await files.write(key, converted);
    return files.open(key);
  }

  /** The server compares revisions only. When the values allow it, the change is sent again. */
  private async settleConflict(id: string, change: Change): Promise<void> {
    const theirs = await this.server.read(id);
    await this.store.update(id, (record) => receive(record, theirs, this.device.newId));
    const record = this.store.get(id);
    if (record?.outbox[0]?.opId !== change.opId || appliesCleanly(record, change)) return;

    const { mediaKey, mediaDurationSec: durationSec } = theirs;
    const needsDownload = mediaKey && !(await this.ideas.mediaOf(viewOf(record)));
    const downloaded = needsDownload
      ? { bytes: await this.server.download(mediaKey), durationSec }
      : null;
    await this.moveToCopy(id, downloaded, (latest) => withoutContent(latest.outbox));
  }

  /** The original leaves through its own outbox, so that one write settles both ideas. */
  private settleDeletion(id: string): Promise<void> {
    return this.moveToCopy(id, null, () => [
      { kind: 'delete', opId: this.device.newId(), seen: {} },
    ]);
  }

  private async moveToCopy(
    id: string,
    downloaded: NewMedia | null,
    remainder: (record: IdeaRecord) => Change[],
  ): Promise<void> {
    let copied: string | undefined;
    await this.store.transact([id], async (records) => {
      const record = records.get(id);
      if (!record) return;
      const next = withOutbox(record, remainder(record));
      const isWorthKeeping = isDeleted(next) ? hasEditedContent(record) : true;
      if (isWorthKeeping && !isDeleted(record)) {
        const mine = viewOf(record);
        const media = (await this.ideas.mediaOf(mine)) ?? downloaded;
        const copyId = this.device.newId();
        records.set(copyId, await this.ideas.copyRecord(copyId, mine, media));
        copied = mine.title;
      }
      records.set(id, next);
    });
    if (copied) this.onCopy(copied);
  }
}
