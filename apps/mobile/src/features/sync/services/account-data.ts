import type { Device } from '@/core/ports/device';
import { accountKey } from '@/core/ports/key-value-store';
import { filesOf, type IdeaRecord, isDeleted } from '../models/idea-record';
import { cursorKey, draftKey, HELD_PREFIX, recordKey, storageLock } from '../models/storage-keys';
import { parseVersioned } from '../models/versioned';
import { removeUnder } from '../repositories/remove-under';

/** What happens to an account's data on this device when the account leaves it. */
export class AccountData {
  constructor(private readonly device: Device) {}

  /** Ideas whose text, media or filing exists only on this device. */
  async countUnsynced(accountId: string): Promise<number> {
    const unsynced = [...(await this.unsyncedRecords(accountId)).values()];
    return unsynced.filter((record) => record && !isDeleted(record)).length;
  }

  /** For a sign-out or a 401: clears all but unsynced ideas and drafts. */
  keepOnlyUnsynced(accountId: string): Promise<void> {
    return this.device.instances.exclusive(storageLock(accountId), async () => {
      const unsynced = await this.unsyncedRecords(accountId);
      const files = [...unsynced.values()].flatMap((record) => (record ? filesOf(record) : []));
      const kept = new Set([...unsynced.keys(), ...files]);
      await this.clear(accountId, (key) => kept.has(key) || key.startsWith(draftKey(accountId)));
    });
  }

  wipe(accountId: string): Promise<void> {
    return this.device.instances.exclusive(storageLock(accountId), async () => {
      await this.clear(accountId, () => false);
      await this.release(accountId);
    });
  }

  /** Keeps only unsynced work, and that only until the date, unless the account returns. */
  async holdUntil(accountId: string, date: string): Promise<void> {
    await this.device.values.set(HELD_PREFIX + accountId, date);
    await this.keepOnlyUnsynced(accountId);
  }

  release(accountId: string): Promise<void> {
    return this.device.values.remove([HELD_PREFIX + accountId]);
  }

  async purgeExpired(now = new Date()): Promise<void> {
    for (const key of await this.device.values.keys(HELD_PREFIX)) {
      const date = await this.device.values.get(key);
      if (date && new Date(date) <= now) await this.wipe(key.slice(HELD_PREFIX.length));
    }
  }

  /** By storage key. A record that this release cannot read is null, and might be unsynced. */
  private async unsyncedRecords(accountId: string): Promise<Map<string, IdeaRecord | null>> {
    const keys = await this.device.values.keys(recordKey(accountId));
    const texts = await this.device.values.getMany(keys);
    const records = keys.map((key, at) => [key, parseVersioned<IdeaRecord>(texts[at], 1)] as const);
    return new Map(records.filter(([, record]) => !record || record.outbox.length > 0));
  }

  private async clear(accountId: string, isKept: (key: string) => boolean): Promise<void> {
    // Without its cursor, a device that stops halfway reads the whole feed again.
    await this.device.values.remove([cursorKey(accountId)]);
    await removeUnder(this.device, accountKey(accountId), isKept);
  }
}
