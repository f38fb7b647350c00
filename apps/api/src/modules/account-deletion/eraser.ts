import { erasureDate } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { FileStore } from '../../common/files/file-store';
import { EVERY_MINUTE, Jobs } from '../../common/jobs/jobs';
import { Mailer } from '../../common/mail/mailer';
import { Database } from '../../database/database';
import { one, type Sql, sql } from '../../database/sql';
import { pathOf } from '../media/media-sweep';
import { AccountState, forgetAttempts } from './account-state';
import { erasedMail } from './deletion-mails';
import {
  accountsToErase,
  BATCH,
  eraseProfile,
  erasureSteps,
  type PendingDeletion,
  pendingDeletions,
} from './erasure.repository';
import { Ledger } from './ledger';
import { LedgerKeeper } from './ledger-keeper';

export const ERASE_ACCOUNTS = 'erase-accounts';

/** Erases the accounts that are due. Every step can be repeated, here or on another instance. */
@Injectable()
export class Eraser {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: FileStore,
    private readonly ledger: Ledger,
    private readonly keeper: LedgerKeeper,
    private readonly state: AccountState,
    private readonly mailer: Mailer,
    jobs: Jobs,
  ) {
    jobs.every(EVERY_MINUTE, ERASE_ACCOUNTS, () => this.eraseDue());
  }

  list(): Promise<PendingDeletion[]> {
    return this.db.rows(sql`SELECT * FROM ${pendingDeletions(this.clock.now())} d`);
  }

  async countOverdue(): Promise<number> {
    const overdue = sql`SELECT count(*) FROM ${pendingDeletions(this.clock.now())} d WHERE state = 'overdue'`;
    return (await one<{ count: number }>(this.db, overdue)).count;
  }

  /** One account that fails holds up no other. */
  private async eraseDue(): Promise<void> {
    // A restored database can hold a request that was since taken back.
    await this.keeper.catchUp();
    const errors: unknown[] = [];
    for (const id of await accountsToErase(this.db, this.clock.now())) {
      try {
        if (await this.begin(id)) await this.erase(id);
      } catch (error) {
        errors.push(error);
        await this.db.rows(
          sql`UPDATE erasure SET failures = failures + 1 WHERE profile_id = ${id}`,
        );
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  /** False when the account was kept, or erased, since it was found due. */
  private begin(id: string): Promise<boolean> {
    return this.db.transaction(async (tx) => {
      const account = await this.state.lock(tx, id);
      if (!account?.requestedAt) return false;
      if (account.erasing) return true;
      if (erasureDate(account.requestedAt) > this.clock.now()) return false;
      await this.state.beginErasure(tx, account, { mailWhenDone: true });
      return true;
    });
  }

  private async erase(id: string): Promise<void> {
    await this.ledger.recordErasure(id);
    await this.removeRecordedFiles(id);
    // No upload can start, but one that is being written would land after us. A later run goes on.
    if (await this.db.orm.mediaFile.findFirst({ where: { ownerId: id } })) return;
    // What was uploaded after a backup has no record once that backup is restored.
    const strays = await this.files.list(id);
    for (let start = 0; start < strays.length; start += BATCH) {
      await this.files.remove(strays.slice(start, start + BATCH));
    }

    for (const step of erasureSteps(id)) while (await this.runBatch(id, step));
    await this.db.transaction(async (tx) => {
      const erased = await eraseProfile(tx, id);
      if (!erased) return;
      await forgetAttempts(tx, id, erased.email);
      if (erased.email) await this.mailer.queue(tx, null, erasedMail(erased.email));
    });
  }

  private async removeRecordedFiles(ownerId: string): Promise<void> {
    const { mediaFile } = this.db.orm;
    const settled = [{ discardAfter: null }, { discardAfter: { lte: this.clock.now() } }];
    for (;;) {
      const batch = await mediaFile.findMany({ where: { ownerId, OR: settled }, take: BATCH });
      if (batch.length === 0) return;
      await this.files.remove(batch.map(pathOf));
      await mediaFile.deleteMany({ where: { key: { in: batch.map(({ key }) => key) } } });
    }
  }

  /** Instances take turns on the erasure's row, so that an empty batch means that none is left. */
  private runBatch(id: string, step: Sql): Promise<boolean> {
    return this.db.transaction(async (tx) => {
      const held = await tx.rows(sql`SELECT FROM erasure WHERE profile_id = ${id} FOR UPDATE`);
      return held.length > 0 && (await tx.rows(step)).length > 0;
    });
  }
}
