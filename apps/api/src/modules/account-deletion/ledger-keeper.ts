import { erasureDate } from '@ideas/rules';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { StartError } from '../../common/config/settings';
import { EVERY_MINUTE, Jobs } from '../../common/jobs/jobs';
import { Log } from '../../common/log';
import { Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { first, sql, type Transaction } from '../../database/sql';
import { AccountState, type LockedAccount } from './account-state';
import { LEDGER_NAME, Ledger, type LedgerEntry } from './ledger';

export const UPDATE_LEDGER = 'update-ledger';
const EVERY_HOUR = '0 * * * *';

type Standing = Pick<LockedAccount, 'decidedAt' | 'erasing'>;

function isNewTo({ decidedAt, erasing }: Standing, { event, at }: LedgerEntry): boolean {
  return !erasing && (event === 'erased' || !decidedAt || new Date(decidedAt) < at);
}

/** Keeps the ledger up with the database, and a restored database up with the ledger. */
@Injectable()
export class LedgerKeeper implements OnApplicationBootstrap {
  private appliedSinceStart = false;

  constructor(
    private readonly db: Database,
    private readonly ledger: Ledger,
    private readonly state: AccountState,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    jobs.every(EVERY_MINUTE, UPDATE_LEDGER, async () => {
      await this.catchUp();
      await this.recordDecisions();
    });
    jobs.every(EVERY_HOUR, 'expire-ledger', async () => {
      await this.catchUp();
      await ledger.dropExpired();
    });
  }

  /** Runs before the server listens. Only a database that may be a restored one needs the store. */
  async onApplicationBootstrap(): Promise<void> {
    try {
      await this.catchUp();
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      if (await this.mayBeRestored()) {
        throw new StartError(
          'The database was restored or has crashed, and the deletion ledger in the media store cannot be read. Start again when the store is back.',
        );
      }
      this.log.failure('The deletion ledger cannot be read, and will be tried again', error);
    }
  }

  /** Applies the ledger after a start, and after a restore beneath a running server. */
  async catchUp(): Promise<void> {
    if (this.appliedSinceStart && !(await this.mayBeRestored())) return;
    const entries = await this.ledger.read();
    const accounts = await this.db.rows<Standing & { id: string; name: string }>(sql`
      SELECT id, ${LEDGER_NAME} AS name, deletion_decided_at AS "decidedAt", started_at IS NOT NULL AS erasing
      FROM profile LEFT JOIN erasure ON profile_id = id
      WHERE ${LEDGER_NAME} IN (SELECT unnest(${[...entries.keys()]}::text[]))`);
    for (const account of accounts) {
      const entry = entries.get(account.name);
      if (!entry || !isNewTo(account, entry)) continue;
      await this.db.transaction((tx) => this.apply(tx, account.id, entry));
    }
    await this.db.rows(sql`
      WITH earlier AS (DELETE FROM ledger_applied)
      INSERT INTO ledger_applied VALUES (pg_current_xact_id()::xid)`);
    this.appliedSinceStart = true;
  }

  private async mayBeRestored(): Promise<boolean> {
    return !(await first(this.db, sql`SELECT 1 FROM ledger_applied WHERE xmin = written_by`));
  }

  private async apply(tx: Transaction, id: string, entry: LedgerEntry): Promise<void> {
    const { event, at } = entry;
    const account = await this.state.lock(tx, id);
    if (!account || !isNewTo(account, entry)) return;
    if (event === 'erased') {
      if (!account.requestedAt) await this.state.decide(tx, account, 'requested', at);
      await this.state.beginErasure(tx, account, { mailWhenDone: false });
    } else {
      await this.state.decide(tx, account, event, at);
      if (event === 'requested') await this.state.signOut(tx, account, erasureDate(at));
      // The request that came before ended these sign-ins, and the backup brought them back.
      else await tx.rows(sql`DELETE FROM session WHERE profile_id = ${id}`);
    }
  }

  /** After the commit, so that an outage of the media store stops no one from leaving or staying. */
  private async recordDecisions(): Promise<void> {
    const behind = await this.db.rows<{ id: string; at: string; pending: boolean }>(sql`
      SELECT id, deletion_decided_at AS at, deletion_requested_at IS NOT NULL AS pending
      FROM profile WHERE ledger_behind`);
    for (const { id, at, pending } of behind) {
      await this.ledger.record(id, { event: pending ? 'requested' : 'kept', at: new Date(at) });
      await this.db.rows(sql`
        UPDATE profile SET ledger_behind = false WHERE id = ${id} AND deletion_decided_at = ${at}`);
    }
  }
}
