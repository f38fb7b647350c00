import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { EVERY_MINUTE, Jobs } from '../../common/jobs/jobs';
import { Log } from '../../common/log';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';
import { ProfileService } from '../profile/profile.service';
import { claimDue, type StoredPurchase, saveTerms, updatePlans } from './purchase.repository';
import { Stores } from './stores/stores';
import { isPaid, SOONEST_CHECK_MS, type Subscription, termsAt } from './subscription';

const AT_ONCE = 20;
/** A shutdown waits for the run, so what is left by then goes to the next one. */
const RUN_MS = 20_000;

/** Brings renewals, grace periods, refunds and lapses to the plan, with the app closed. */
@Injectable()
export class SubscriptionCheck {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly profiles: ProfileService,
    private readonly stores: Stores,
    jobs: Jobs,
  ) {
    jobs.every(EVERY_MINUTE, 'check-subscriptions', () => this.checkDue());
  }

  private async checkDue(): Promise<void> {
    const dueAt = this.clock.now();
    const deadline = this.clock.after(RUN_MS);
    while (this.clock.now() < deadline) {
      const until = this.clock.after(SOONEST_CHECK_MS);
      const due = await claimDue(this.db, { dueAt, until, limit: AT_ONCE });
      if (due.length === 0) return;
      const answered = await Promise.all(
        due.map(async (purchase) => ({ purchase, ...(await this.ask(purchase)) })),
      );
      for (const { purchase, word, heardAt } of answered) await this.apply(purchase, word, heardAt);
    }
  }

  /** Only the store's own word ends a period early. In an outage, its last word stands. */
  private async ask(purchase: StoredPurchase): Promise<{ word: Subscription; heardAt: Date }> {
    const last = { ...purchase, expiresAt: new Date(purchase.expiresAt) };
    const heardAt = this.clock.now();
    try {
      const found = await this.stores.find(purchase.store, purchase.transactionId);
      if (found && isPaid(found, heardAt)) await this.stores.acknowledge(found);
      return { word: found ?? { ...last, standing: 'last-period' }, heardAt };
    } catch (error) {
      this.log.failure('A subscription could not be checked', error);
      return { word: last, heardAt: new Date(purchase.heardAt) };
    }
  }

  private async apply(purchase: StoredPurchase, word: Subscription, heardAt: Date): Promise<void> {
    const changed = await this.db.transaction(async (tx) => {
      // Not lockPeople, which refuses an account that is to be deleted: it may yet be kept.
      await tx.rows(sql`SELECT 1 FROM profile WHERE id = ${purchase.profileId} FOR NO KEY UPDATE`);
      await saveTerms(tx, purchase, termsAt(word, this.clock.now()), heardAt);
      return updatePlans(tx, [purchase.profileId]);
    });
    for (const id of changed) await this.profiles.announce(id);
  }
}
