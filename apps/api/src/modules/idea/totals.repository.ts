import { averageOf } from '@ideas/rules';
import { empty, type Sql, sql, type Transaction } from '../../database/sql';
import { isStaying } from '../profile/people';
import { recipientsOf } from './visibility';

// An idea stores its totals, so that lists can show and sort them. They leave out people whose
// deletion is pending. The caller holds the locks of the ideas' owners.

export interface RatingTotal {
  ratingAvg: number | null;
  ratingCount: number;
}

const SHARE_COUNT = sql`share_count = cardinality(${recipientsOf(sql`idea.id`)})`;
const COMMENT_COUNT = sql`comment_count = (
  SELECT count(*) FROM comment
  WHERE idea_id = idea.id AND text IS NOT NULL AND ${isStaying('author_id')})`;

export async function recountRatings(
  tx: Transaction,
  ideaIds: string[],
  alsoSet: Sql = empty,
): Promise<RatingTotal[]> {
  const rows = await tx.rows<{ sum: number; count: number }>(sql`
    SELECT total.* FROM unnest(${ideaIds}::uuid[]) WITH ORDINALITY given (id, n), LATERAL (
      SELECT coalesce(sum(stars), 0) AS sum, count(*) FROM rating
      WHERE idea_id = given.id AND ${isStaying('rater_id')}) total
    ORDER BY n`);
  const totals = rows.map(({ sum, count }) => ({
    ratingAvg: averageOf(sum, count),
    ratingCount: count,
  }));
  await tx.rows(sql`
    UPDATE idea SET rating_avg = total.avg, rating_count = total.count ${alsoSet}
    FROM unnest(${ideaIds}::uuid[], ${totals.map((total) => total.ratingAvg)}::numeric[],
      ${totals.map((total) => total.ratingCount)}::int[]) total (id, avg, count)
    WHERE idea.id = total.id`);
  return totals;
}

export async function recountShares(tx: Transaction, ideaIds: string[]): Promise<void> {
  await tx.rows(sql`UPDATE idea SET ${SHARE_COUNT} WHERE id = ANY(${ideaIds})`);
}

export async function recountComments(tx: Transaction, ideaIds: string[]): Promise<void> {
  await tx.rows(sql`UPDATE idea SET ${COMMENT_COUNT} WHERE id = ANY(${ideaIds})`);
}

/** Writes each idea once, since writing the row is most of the cost. */
export async function recountAll(tx: Transaction, ideaIds: string[]): Promise<void> {
  await recountRatings(tx, ideaIds, sql`, ${SHARE_COUNT}, ${COMMENT_COUNT}`);
}

/** Posting does not count the thread again, since a thread has no limit. */
export async function countNewComment(tx: Transaction, ideaId: string): Promise<void> {
  await tx.rows(sql`UPDATE idea SET comment_count = comment_count + 1 WHERE id = ${ideaId}`);
}
