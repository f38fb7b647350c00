import { hash } from 'node:crypto';
import { DAY_MS } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { FileStore } from '../../common/files/file-store';
import { sql } from '../../database/sql';
import { LEDGER_DAYS } from './retention';

const FOLDER = 'deletion-ledger';
const ENTRY = /\/v1\.([0-9a-f]{64})\.(\d+)\.(requested|kept|erased)$/;

export interface LedgerEntry {
  event: 'requested' | 'kept' | 'erased';
  at: Date;
}

/** A profile's name in the ledger, as `record` computes it. */
export const LEDGER_NAME = sql`encode(sha256(convert_to(id::text, 'UTF8')), 'hex')`;

function outranks(entry: LedgerEntry, other: LedgerEntry): boolean {
  return other.event !== 'erased' && (entry.event === 'erased' || entry.at > other.at);
}

/**
 * What people decided about their accounts, kept outside the database so that a restore cannot
 * undo it. An entry is an empty file whose name says it all, so instances never overwrite each
 * other, no entry is ever half written, and one listing reads the whole ledger.
 */
@Injectable()
export class Ledger {
  constructor(
    private readonly files: FileStore,
    private readonly clock: Clock,
  ) {}

  record(accountId: string, { event, at }: LedgerEntry): Promise<void> {
    const name = `v1.${hash('sha256', accountId)}.${at.getTime()}.${event}`;
    return this.files.write(`${FOLDER}/${name}`, Buffer.alloc(0));
  }

  /** Dated by the day, so that an erasure that is retried for long neither expires nor piles up. */
  recordErasure(accountId: string): Promise<void> {
    const today = Math.floor(this.clock.now().getTime() / DAY_MS) * DAY_MS;
    return this.record(accountId, { event: 'erased', at: new Date(today) });
  }

  /** Each account's last word, by `LEDGER_NAME`. An erasure is final. */
  async read(): Promise<Map<string, LedgerEntry>> {
    const latest = new Map<string, LedgerEntry>();
    for (const entry of await this.entries()) {
      const other = latest.get(entry.name);
      if (!other || outranks(entry, other)) latest.set(entry.name, entry);
    }
    return latest;
  }

  async dropExpired(): Promise<void> {
    const limit = this.clock.after(-LEDGER_DAYS * DAY_MS);
    const expired = (await this.entries()).filter(({ at }) => at < limit);
    if (expired.length > 0) await this.files.remove(expired.map(({ path }) => path));
  }

  private async entries(): Promise<(LedgerEntry & { path: string; name: string })[]> {
    return (await this.files.list(FOLDER)).flatMap((path) => {
      const [, name, ms, event] = ENTRY.exec(path) ?? [];
      if (!name) return [];
      return { path, name, at: new Date(Number(ms)), event: event as LedgerEntry['event'] };
    });
  }
}
