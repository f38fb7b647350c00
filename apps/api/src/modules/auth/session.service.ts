import type { Session } from '@ideas/contract';
import { DAY_MS, planAt } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock, HOUR_MS } from '../../common/clock';
import type { Viewer } from '../../common/http/viewer';
import { EVERY_MINUTE, Jobs } from '../../common/jobs/jobs';
import { LiveBus } from '../../common/live/live-bus';
import { Problem } from '../../common/problem';
import { digest, newSecret } from '../../common/secrets';
import { Database } from '../../database/database';
import { first, sql } from '../../database/sql';
import { toPerson } from '../profile/people';
import { redeemCode } from './one-time-codes';

export const SESSION_IDLE_MS = 90 * DAY_MS;

interface SessionRow {
  id: string;
  display_name: string | null;
  handle: string | null;
  trial_ends_at: string;
  pro_expires_at: string | null;
  deleting: boolean;
  last_used_at: string;
}

@Injectable()
export class SessionService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveBus,
    jobs: Jobs,
  ) {
    jobs.every(EVERY_MINUTE, 'drop-expired', () => this.dropExpired());
  }

  /** A wrong verifier uses the code up too. */
  async open(code: string, codeVerifier: string): Promise<Session> {
    const token = newSecret();
    const now = this.clock.now();
    const opened = await this.db.transaction(async (tx) => {
      const grant = await redeemCode(tx, 'sign-in', code, now);
      if (grant?.challenge !== digest(codeVerifier)) return false;
      await tx.rows(sql`
        INSERT INTO session (token_hash, profile_id, created_at, last_used_at)
        VALUES (${digest(token)}, ${grant.profile_id}, ${now}, ${now})`);
      return true;
    });
    if (!opened)
      throw new Problem('WRONG_CODE', { message: 'That sign-in has expired. Try again.' });
    return { token };
  }

  async identify(token: string): Promise<Viewer | null> {
    const tokenHash = digest(token);
    const row = await first<SessionRow>(
      this.db,
      sql`
      SELECT p.id, p.display_name, p.handle, p.trial_ends_at, p.pro_expires_at, s.last_used_at,
        p.deletion_requested_at IS NOT NULL AS deleting
      FROM session s JOIN profile p ON p.id = s.profile_id WHERE s.token_hash = ${tokenHash}`,
    );
    if (!row) return null;
    const now = this.clock.now();
    const idleMs = now.getTime() - Date.parse(row.last_used_at);
    if (idleMs >= SESSION_IDLE_MS) return null;
    if (idleMs > HOUR_MS) {
      await this.db.orm.session.updateMany({ where: { tokenHash }, data: { lastUsedAt: now } });
    }
    return {
      id: row.id,
      person: toPerson(row.id, row),
      plan: planAt({ trialEndsAt: row.trial_ends_at, proExpiresAt: row.pro_expires_at }, now),
      deletionPending: row.deleting,
      tokenHash,
    };
  }

  /** Why a token identifies no one. */
  async refusalOf(token: string | undefined): Promise<Problem> {
    const ended =
      token &&
      (await this.db.orm.endedSession.findUnique({
        where: { tokenHash: digest(token), expiresAt: { gt: this.clock.now() } },
      }));
    return ended
      ? new Problem('ACCOUNT_DELETED', { erasesAt: ended.erasesAt.toISOString() })
      : new Problem('SIGNED_OUT');
  }

  async stillOpen(tokenHashes: string[]): Promise<Set<string>> {
    const rows = await this.db.rows<{ token_hash: string }>(sql`
      SELECT token_hash FROM session
      WHERE token_hash = ANY(${tokenHashes}) AND last_used_at > ${this.clock.after(-SESSION_IDLE_MS)}`);
    return new Set(rows.map((row) => row.token_hash));
  }

  async close({ id, tokenHash }: Viewer): Promise<void> {
    await this.db.orm.session.deleteMany({ where: { tokenHash } });
    this.live.send([id], { type: 'sessions-ended' });
  }

  private async dropExpired(): Promise<void> {
    const { session, endedSession, oneTimeCode, attempt } = this.db.orm;
    const past = { lte: this.clock.now() };
    await session.deleteMany({
      where: { lastUsedAt: { lte: this.clock.after(-SESSION_IDLE_MS) } },
    });
    await endedSession.deleteMany({ where: { expiresAt: past } });
    await oneTimeCode.deleteMany({ where: { expiresAt: past } });
    await attempt.deleteMany({ where: { resetsAt: past } });
  }
}
