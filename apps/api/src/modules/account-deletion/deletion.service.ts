import { setTimeout as sleep } from 'node:timers/promises';
import type { DeletionPreview, DeletionReceipt } from '@ideas/contract';
import { erasureDate } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Jobs } from '../../common/jobs/jobs';
import { Mailer } from '../../common/mail/mailer';
import { Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { one, sql, type Transaction } from '../../database/sql';
import { friendshipsOf } from '../friend/friend.repository';
import { AccountState, type LockedAccount } from './account-state';
import { requestedMail } from './deletion-mails';
import { ERASE_ACCOUNTS } from './eraser';
import { UPDATE_LEDGER } from './ledger-keeper';

/** Long enough for most accounts to be gone by the reply. A larger one goes on after it. */
const WAIT_FOR_ERASURE_MS = 5000;

/** What a person can ask for. */
@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly state: AccountState,
    private readonly mailer: Mailer,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
  ) {}

  async preview(id: string): Promise<DeletionPreview> {
    const now = this.clock.now();
    const counts = await one<Omit<DeletionPreview, 'erasesAt'>>(
      this.db,
      sql`
      SELECT count(*) AS ideas, count(media_key) AS media,
        (SELECT count(*) FROM comment WHERE author_id = ${id} AND text IS NOT NULL) AS comments,
        (SELECT count(*) FROM rating WHERE rater_id = ${id}) AS ratings,
        (SELECT count(*) FROM ${friendshipsOf(id, 'accepted')} f) AS friends,
        (SELECT store FROM store_purchase WHERE profile_id = ${id}
          AND (standing IN ('renewing', 'suspended') OR standing = 'last-period' AND expires_at > ${now})
          ORDER BY expires_at DESC LIMIT 1) AS "subscribedThrough"
      FROM idea WHERE owner_id = ${id}`,
    );
    return { ...counts, erasesAt: erasureDate(now).toISOString() };
  }

  /** A repeat signs out again, and never moves the date. */
  request(id: string): Promise<DeletionReceipt> {
    return this.db.transaction(async (tx) => {
      const account = await this.lock(tx, id);
      const requestedAt = account.requestedAt
        ? new Date(account.requestedAt)
        : await this.decide(tx, account, 'requested');
      const erasesAt = erasureDate(requestedAt);
      await this.state.signOut(tx, account, erasesAt);
      if (!account.requestedAt && account.email) {
        await this.mailer.queue(tx, id, requestedMail(account.email, erasesAt, this.settings));
      }
      return { deletionRequestedAt: requestedAt.toISOString(), erasesAt: erasesAt.toISOString() };
    });
  }

  keep(id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await this.decide(tx, await this.lockPending(tx, id), 'kept');
    });
  }

  async eraseNow(id: string): Promise<void> {
    await this.db.transaction(async (tx) => {
      await this.state.beginErasure(tx, await this.lockPending(tx, id), { mailWhenDone: true });
    });
    // A run that fails is logged and retried, and the account is out of reach either way.
    const run = this.jobs.run(ERASE_ACCOUNTS).catch(() => undefined);
    await Promise.race([run, sleep(WAIT_FOR_ERASURE_MS, undefined, { ref: false })]);
  }

  private async lock(tx: Transaction, id: string): Promise<LockedAccount> {
    const account = await this.state.lock(tx, id);
    if (!account || account.erasing) throw new Problem('ERASURE_STARTED');
    return account;
  }

  private async lockPending(tx: Transaction, id: string): Promise<LockedAccount> {
    const account = await this.lock(tx, id);
    if (!account.requestedAt) throw new Problem('NO_DELETION_PENDING');
    return account;
  }

  private async decide(
    tx: Transaction,
    account: LockedAccount,
    decision: 'requested' | 'kept',
  ): Promise<Date> {
    // The ledger orders decisions by time, and the instances' clocks differ a little.
    const earliest = account.decidedAt ? Date.parse(account.decidedAt) + 1 : 0;
    const at = new Date(Math.max(this.clock.now().getTime(), earliest));
    await this.state.decide(tx, account, decision, at);
    tx.afterCommit(() => this.jobs.soon(UPDATE_LEDGER));
    return at;
  }
}
