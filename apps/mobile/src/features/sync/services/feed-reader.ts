import type { IdeaChanges } from '@ideas/contract';
import type { Device } from '@/core/ports/device';
import { createAgain, receive } from '../models/reconcile';
import type { IdeaServer } from '../repositories/idea-server';
import type { RecordStore, Records } from '../repositories/record-store';

/** Brings in what changed on the server: other devices' work, ratings, shares and deletions. */
export class FeedReader {
  constructor(
    private readonly device: Device,
    private readonly store: RecordStore,
    private readonly server: IdeaServer,
  ) {}

  async pull(): Promise<void> {
    let saved = await this.store.cursor();
    let page = await this.server.changes(saved);
    const isReset = page.reset;
    const listed = new Set<string>();

    for (;;) {
      const current = page;
      const ids = [...page.items.map(({ id }) => id), ...page.deletedIds];
      for (const id of ids) listed.add(id);
      if (isReset && !page.hasMore) await this.queueMissing(listed);
      // An interrupted reset must start again, so its cursor is saved only at the end.
      const to = isReset && page.hasMore ? null : page.nextCursor;
      if (ids.length > 0 || to !== saved) {
        const apply = (records: Records): void => this.apply(current, records, isReset);
        await this.store.transact(ids, apply, { from: saved, to });
      }
      if (!page.hasMore) return;
      saved = to ?? saved;
      page = await this.server.changes(page.nextCursor);
      if (page.reset) throw new Error('The server was restored while its feed was being read.');
    }
  }

  private apply(page: IdeaChanges, records: Records, isReset: boolean): void {
    for (const idea of page.items) {
      records.set(idea.id, receive(records.get(idea.id) ?? null, idea, this.device.newId, isReset));
    }
    // A record with queued changes learns of its deletion when it sends them, and keeps them.
    for (const id of page.deletedIds) {
      if (records.get(id)?.outbox.length === 0) records.set(id, null);
    }
  }

  private queueMissing(listed: Set<string>): Promise<void> {
    const ids = this.store.all().flatMap(({ base }) => (listed.has(base.id) ? [] : [base.id]));
    return this.store.transact(ids, (records) => {
      for (const [id, record] of records) {
        if (record) records.set(id, createAgain(record, this.device.newId));
      }
    });
  }
}
