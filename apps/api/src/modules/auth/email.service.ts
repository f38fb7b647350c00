import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Mailer } from '../../common/mail/mailer';
import { found, Problem } from '../../common/problem';
import { Throttle } from '../../common/throttle';
import { Database } from '../../database/database';
import { isUniqueViolation } from '../../database/faults';
import { first, sql, type Transaction } from '../../database/sql';
import { addressChangedMail, confirmationMail } from './auth-mails';
import { dropCodes, redeemCode, storeCode } from './one-time-codes';

/** Six digits are not unique by themselves, and must prove this very address. */
function boundCode(profileId: string, email: string, digits: string): string {
  return `${profileId} ${email} ${digits}`;
}

async function lockAddress(
  tx: Transaction,
  id: string,
): Promise<{ email: string; confirmed: boolean }> {
  return found(
    await first(
      tx,
      sql`
    SELECT email, email_confirmed_at IS NOT NULL AS confirmed
    FROM credential WHERE profile_id = ${id} FOR UPDATE`,
    ),
  );
}

/** Confirming and changing an account's address. */
@Injectable()
export class EmailService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
  ) {}

  async sendCode(tx: Transaction, profileId: string, email: string): Promise<void> {
    const digits = String(randomInt(100_000, 1_000_000));
    const code = boundCode(profileId, email, digits);
    await storeCode(tx, { purpose: 'confirm-email', code, profileId }, this.clock.now());
    await this.mailer.queue(tx, profileId, confirmationMail(email, digits));
  }

  async resend(id: string): Promise<void> {
    await this.throttle.count({ purpose: 'mail', subject: id });
    await this.db.transaction(async (tx) => {
      const { email, confirmed } = await lockAddress(tx, id);
      if (confirmed) return;
      await dropCodes(tx, id);
      await this.sendCode(tx, id, email);
    });
  }

  async confirm(id: string, digits: string): Promise<void> {
    await this.throttle.count({ purpose: 'confirm-email', subject: id });
    const now = this.clock.now();
    await this.db.transaction(async (tx) => {
      const { email, confirmed } = await lockAddress(tx, id);
      if (confirmed) return;
      const grant = await redeemCode(tx, 'confirm-email', boundCode(id, email, digits), now);
      if (!grant) throw new Problem('WRONG_CODE');
      await tx.rows(
        sql`UPDATE credential SET email_confirmed_at = ${now} WHERE profile_id = ${id}`,
      );
    });
  }

  /** The caller has checked the password. */
  async change(id: string, email: string): Promise<void> {
    await this.throttle.count({ purpose: 'mail', subject: id });
    await this.db
      .transaction(async (tx) => {
        const before = await lockAddress(tx, id);
        if (before.email === email) return;
        await tx.rows(sql`
          UPDATE credential SET email = ${email}, email_confirmed_at = NULL WHERE profile_id = ${id}`);
        await dropCodes(tx, id);
        await this.sendCode(tx, id, email);
        if (!before.confirmed) return;
        await this.mailer.queue(
          tx,
          id,
          addressChangedMail(before.email, this.settings.operator.email),
        );
      })
      .catch((error: unknown) => {
        throw isUniqueViolation(error) ? new Problem('EMAIL_TAKEN') : error;
      });
  }
}
