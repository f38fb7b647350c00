import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { LiveBus } from '../../common/live/live-bus';
import { digest } from '../../common/secrets';
import { first, one, type Sql, sql, type Transaction } from '../../database/sql';
import { dropCodes } from '../auth/one-time-codes';
import { SESSION_IDLE_MS } from '../auth/session.service';
import { friendshipsOf } from '../friend/friend.repository';
import { recountAll } from '../idea/totals.repository';

export interface LockedAccount {
  id: string;
  /** Null once erasure has begun. */
  email: string | null;
  requestedAt: string | null;
  decidedAt: string | null;
  erasing: boolean;
}

/** The ideas in whose totals an account counts. */
function countedIn(id: string): Sql {
  return sql`SELECT idea_id FROM rating WHERE rater_id = ${id}
    UNION SELECT idea_id FROM share WHERE recipient_id = ${id} AND NOT removed
    UNION SELECT idea_id FROM comment WHERE author_id = ${id}`;
}

export async function forgetAttempts(
  tx: Transaction,
  id: string,
  email: string | null,
): Promise<void> {
  const subjects = (email ? [id, email] : [id]).map((subject) => digest(subject));
  await tx.rows(sql`DELETE FROM attempt WHERE subject = ANY(${subjects})`);
}

/** The steps between active, pending and being erased. Each takes what `lock` answered. */
@Injectable()
export class AccountState {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveBus,
  ) {}

  /**
   * Locks the account and the owners of the ideas that it counts in, in the order of `lockPeople`.
   * Its friends are locked too, since sharing with it takes only the sharer's lock.
   */
  async lock(tx: Transaction, id: string): Promise<LockedAccount | undefined> {
    const lockAll = sql`
      SELECT FROM profile WHERE id = ANY(${id}::uuid || ARRAY(
        SELECT owner_id FROM idea WHERE id IN (${countedIn(id)})
        UNION SELECT other_id FROM ${friendshipsOf(id, 'accepted')} f))
      ORDER BY id FOR NO KEY UPDATE`;
    await tx.rows(lockAll);
    // A write that we waited for may have added an owner. None can now.
    await tx.rows(lockAll);
    return first(
      tx,
      sql`
      SELECT id, email, deletion_requested_at AS "requestedAt", deletion_decided_at AS "decidedAt",
        EXISTS (SELECT FROM erasure e WHERE e.profile_id = id) AS erasing
      FROM profile LEFT JOIN credential ON profile_id = id WHERE id = ${id}`,
    );
  }

  /** Hides the account from everyone, or brings it back. */
  async decide(
    tx: Transaction,
    { id }: LockedAccount,
    decision: 'requested' | 'kept',
    at: Date,
  ): Promise<void> {
    await tx.rows(sql`
      UPDATE profile SET deletion_requested_at = ${decision === 'requested' ? at : null},
        deletion_decided_at = ${at}, ledger_behind = true
      WHERE id = ${id}`);
    const { ids } = await one<{ ids: string[] }>(tx, sql`SELECT ARRAY(${countedIn(id)}) AS ids`);
    await recountAll(tx, ids);

    const witnesses = await tx.rows<{ id: string }>(sql`
      SELECT owner_id AS id FROM idea WHERE id = ANY(${ids})
      UNION SELECT recipient_id FROM share WHERE idea_id = ANY(${ids}) AND NOT removed
      UNION SELECT unnest(ARRAY[requester_id, addressee_id]) FROM friendship
        WHERE requester_id = ${id} OR addressee_id = ${id}
      UNION SELECT blocker_id FROM block WHERE blocked_id = ${id}`);
    const others = witnesses.map((row) => row.id).filter((other) => other !== id);
    this.live.publish(tx, others, { type: 'everything' });
  }

  /** Ends every sign-in, with its device token and streams. The tokens then answer `ACCOUNT_DELETED`. */
  async signOut(tx: Transaction, { id }: LockedAccount, erasesAt: Date): Promise<void> {
    await dropCodes(tx, id);
    await tx.rows(sql`
      WITH ended AS (DELETE FROM session WHERE profile_id = ${id} RETURNING token_hash)
      INSERT INTO ended_session (token_hash, erases_at, expires_at)
      SELECT token_hash, ${erasesAt}, ${this.clock.after(SESSION_IDLE_MS)} FROM ended
      ON CONFLICT DO NOTHING`);
    this.live.publish(tx, [id], { type: 'sessions-ended' });
  }

  /** The point of no return for a hidden account: no one can sign in to it, and its address is free. */
  async beginErasure(
    tx: Transaction,
    account: LockedAccount,
    { mailWhenDone }: { mailWhenDone: boolean },
  ): Promise<void> {
    const { id, email } = account;
    const now = this.clock.now();
    await tx.rows(sql`
      INSERT INTO erasure (profile_id, email, started_at)
      VALUES (${id}, ${mailWhenDone ? email : null}, ${now})`);
    await tx.rows(sql`DELETE FROM credential WHERE profile_id = ${id}`);
    await tx.rows(sql`DELETE FROM outgoing_mail WHERE profile_id = ${id}`);
    await forgetAttempts(tx, id, email);
    await this.signOut(tx, account, now);
  }
}
