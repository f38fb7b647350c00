import { randomUUID } from 'node:crypto';
import { daysAfter, TRIAL_DAYS } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { hash, verify } from 'argon2';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { LiveBus } from '../../common/live/live-bus';
import { Mailer } from '../../common/mail/mailer';
import { Problem } from '../../common/problem';
import { newSecret } from '../../common/secrets';
import { type Attempt, Throttle } from '../../common/throttle';
import { Database } from '../../database/database';
import { first, one, sql } from '../../database/sql';
import { unusedInviteCode } from '../profile/invite-code';
import { resetMail } from './auth-mails';
import { EmailService } from './email.service';
import { dropCodes, redeemCode, storeCode } from './one-time-codes';

export interface Login {
  email: string;
  password: string;
  /** The caller's network address. */
  origin: string;
}

/** Argon2id at OWASP's first recommended cost. */
function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });
}

@Injectable()
export class CredentialService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
    private readonly mailer: Mailer,
    private readonly emails: EmailService,
    private readonly live: LiveBus,
    private readonly settings: Settings,
  ) {}

  /** Creates the account, starts its trial, and answers its id. */
  async signUp({ email, password, origin }: Login): Promise<string> {
    await this.throttle.count({ purpose: 'sign-up', subject: origin });
    const passwordHash = await hashPassword(password);
    const id = randomUUID();
    const now = this.clock.now();
    await this.db.transaction(async (tx) => {
      await tx.rows(sql`
        INSERT INTO profile (id, auth_subject, invite_code, created_at, trial_ends_at)
        VALUES (${id}, ${randomUUID()}, ${await unusedInviteCode(tx)}, ${now}, ${daysAfter(now, TRIAL_DAYS)})`);
      const created = await first(
        tx,
        sql`
        INSERT INTO credential (profile_id, email, password_hash, terms_accepted_at)
        VALUES (${id}, ${email}, ${passwordHash}, ${now}) ON CONFLICT DO NOTHING RETURNING 1`,
      );
      if (!created) throw new Problem('EMAIL_TAKEN');
      await this.emails.sendCode(tx, id, email);
    });
    return id;
  }

  /** Answers the account's id. Only wrong passwords count against the throttles. */
  async verify({ email, password, origin }: Login): Promise<string> {
    const attempts: Attempt[] = [
      { purpose: 'passwords-from-address', subject: origin },
      { purpose: 'password-from-address', subject: email, origin },
      { purpose: 'password-of-account', subject: email },
    ];
    for (const attempt of attempts) await this.throttle.count(attempt);
    const credential = await this.db.orm.credential.findUnique({ where: { email } });
    // An unknown address takes as long as a wrong password.
    if (!credential) await hashPassword(password);
    if (!credential || !(await verify(credential.passwordHash, password))) {
      throw new Problem('WRONG_PASSWORD', { message: 'That email or password is not right.' });
    }
    for (const attempt of attempts) await this.throttle.refund(attempt);
    return credential.profileId;
  }

  /** Answers alike whether or not the address has a confirmed account. */
  async mailResetLink(email: string): Promise<void> {
    await this.throttle.count({ purpose: 'mail', subject: email });
    await this.db.transaction(async (tx) => {
      const account = await first<{ profile_id: string }>(
        tx,
        sql`
        SELECT profile_id FROM credential
        WHERE email = ${email} AND email_confirmed_at IS NOT NULL FOR SHARE`,
      );
      if (!account) return;
      const code = newSecret();
      const profileId = account.profile_id;
      await storeCode(tx, { purpose: 'reset-password', code, profileId }, this.clock.now());
      const link = `${this.settings.publicUrl}/auth/reset?token=${code}`;
      await this.mailer.queue(tx, profileId, resetMail(email, link));
    });
  }

  async resetPassword(code: string, password: string): Promise<void> {
    const passwordHash = await hashPassword(password);
    const email = await this.db.transaction(async (tx) => {
      const grant = await redeemCode(tx, 'reset-password', code, this.clock.now());
      if (!grant) {
        throw new Problem('WRONG_CODE', {
          message: 'This link has expired or was used. Ask for a new one.',
        });
      }
      const id = grant.profile_id;
      await dropCodes(tx, id);
      await tx.rows(sql`DELETE FROM session WHERE profile_id = ${id}`);
      this.live.publish(tx, [id], { type: 'sessions-ended' });
      const changed = await one<{ email: string }>(
        tx,
        sql`
        UPDATE credential SET password_hash = ${passwordHash} WHERE profile_id = ${id} RETURNING email`,
      );
      return changed.email;
    });
    // The guesses that led to the reset must not lock out the new password.
    await this.throttle.forget(email);
  }
}
