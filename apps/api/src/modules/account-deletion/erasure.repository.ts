import { daysAfter, ERASURE_DELAY_DAYS } from '@ideas/rules';
import { HOUR_MS } from '../../common/clock';
import { first, type Queryable, raw, type Sql, sql, type Transaction } from '../../database/sql';

export const BATCH = 500;
/** The job runs every minute, and waits ten at most for an upload. */
const OVERDUE_AFTER_MS = HOUR_MS;

export interface PendingDeletion {
  id: string;
  requestedAt: string;
  dueAt: string;
  state: 'pending' | 'erasing' | 'overdue';
  failures: number;
}

/** Every account that is pending or being erased, the earliest due first. */
export function pendingDeletions(now: Date): Sql {
  return sql`(
    SELECT id, deletion_requested_at AS "requestedAt", due AS "dueAt",
      CASE WHEN due < ${new Date(now.getTime() - OVERDUE_AFTER_MS)} THEN 'overdue'
        WHEN started_at IS NOT NULL THEN 'erasing' ELSE 'pending' END AS state,
      coalesce(failures, 0) AS failures
    FROM profile LEFT JOIN erasure ON profile_id = id,
      least(started_at, deletion_requested_at + make_interval(days => ${ERASURE_DELAY_DAYS})) due
    WHERE deletion_requested_at IS NOT NULL ORDER BY due, id)`;
}

export async function accountsToErase(db: Queryable, now: Date): Promise<string[]> {
  const rows = await db.rows<{ id: string }>(sql`
    SELECT id FROM profile LEFT JOIN erasure ON profile_id = id
    WHERE deletion_requested_at IS NOT NULL
      AND (started_at IS NOT NULL OR deletion_requested_at <= ${daysAfter(now, -ERASURE_DELAY_DAYS)})
    ORDER BY coalesce(failures, 0), deletion_requested_at`);
  return rows.map((row) => row.id);
}

function batchOf(table: string, condition: Sql): Sql {
  return sql`ctid = ANY(ARRAY(SELECT ctid FROM ${raw(table)} t WHERE ${condition} LIMIT ${BATCH}))`;
}

function deleteBatch(table: string, condition: Sql): Sql {
  return sql`DELETE FROM ${raw(table)} WHERE ${batchOf(table, condition)} RETURNING 1`;
}

/**
 * The statements that erase whatever an account can have without limit. Each takes one batch, and
 * is repeated until it answers no row. All the rest goes by cascade with the profile.
 */
export function erasureSteps(id: string): Sql[] {
  const mine = sql`author_id = ${id}`;
  const unanswered = sql`NOT EXISTS (SELECT FROM comment reply WHERE reply.parent_id = t.id)`;
  return [
    deleteBatch('idea', sql`owner_id = ${id}`),
    deleteBatch('deleted_idea', sql`owner_id = ${id}`),
    deleteBatch('notification', sql`user_id = ${id}`),
    deleteBatch('notification', sql`actor_id = ${id}`),
    deleteBatch('rating', sql`rater_id = ${id}`),
    deleteBatch('share', sql`recipient_id = ${id}`),
    deleteBatch('recipient_placement', sql`user_id = ${id}`),
    // Replies go first, and then the comments that only those had answered.
    deleteBatch('comment', sql`${mine} AND ${unanswered}`),
    sql`UPDATE comment SET author_id = NULL, text = NULL WHERE ${batchOf('comment', mine)} RETURNING 1`,
  ];
}

/** The last step. Answers nothing when another instance has taken it. */
export async function eraseProfile(
  tx: Transaction,
  id: string,
): Promise<{ email: string | null } | undefined> {
  await tx.rows(sql`SELECT FROM profile WHERE id = ${id} FOR UPDATE`);
  const erasure = await first<{ email: string | null }>(
    tx,
    sql`SELECT email FROM erasure WHERE profile_id = ${id}`,
  );
  if (!erasure) return undefined;
  await tx.rows(sql`
    UPDATE report SET reporter_id = NULL, subject_id = NULL, idea_id = NULL, comment_id = NULL,
      note = NULL, resolved = true
    WHERE reporter_id = ${id} OR subject_id = ${id}`);
  await tx.rows(sql`DELETE FROM profile WHERE id = ${id}`);
  return erasure;
}
