import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { first, sql, type Transaction } from '../../database/sql';
import { Clock, MINUTE_MS } from '../clock';
import { Settings } from '../config/settings';
import { EVERY_MINUTE, Jobs } from '../jobs/jobs';
import { Log } from '../log';
import { type Mail, type MailTransport, mailTransportFor } from './mail-transport';

const JOB = 'send-mail';
const RETRY_AFTER_MS = 2 * MINUTE_MS;
const GIVE_UP_AFTER_MS = 2 * DAY_MS;

@Injectable()
export class Mailer {
  private readonly transport: MailTransport;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly log: Log,
    settings: Settings,
  ) {
    this.transport = mailTransportFor(settings);
    jobs.every(EVERY_MINUTE, JOB, () => this.sendDue());
  }

  /** Sends the mail if the transaction commits. Unsent mail is erased with its account, if named. */
  async queue(tx: Transaction, profileId: string | null, mail: Mail): Promise<void> {
    await tx.rows(sql`
      INSERT INTO outgoing_mail (id, profile_id, recipient, subject, body, next_attempt_at, expires_at)
      VALUES (${randomUUID()}, ${profileId}, ${mail.to}, ${mail.subject}, ${mail.text},
        ${this.clock.now()}, ${this.clock.after(GIVE_UP_AFTER_MS)})`);
    tx.afterCommit(() => this.jobs.soon(JOB));
  }

  private async sendDue(): Promise<void> {
    const { outgoingMail } = this.db.orm;
    const now = this.clock.now();
    await outgoingMail.deleteMany({ where: { expiresAt: { lte: now } } });
    for (let mail = await this.claim(now); mail; mail = await this.claim(now)) {
      try {
        await this.transport(mail, mail.id);
        await outgoingMail.deleteMany({ where: { id: mail.id } });
      } catch (error) {
        this.log.failure('A mail was not sent and will be tried again', error);
      }
    }
  }

  private claim(dueAt: Date): Promise<(Mail & { id: string }) | undefined> {
    return first(
      this.db,
      sql`
      UPDATE outgoing_mail SET next_attempt_at = ${this.clock.after(RETRY_AFTER_MS)}
      WHERE id = (
        SELECT id FROM outgoing_mail WHERE next_attempt_at <= ${dueAt}
        ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
      RETURNING id, recipient AS to, subject, body AS text`,
    );
  }
}
