import type { PageQuery, RatingDetails } from '@ideas/contract';
import { averageOf } from '@ideas/rules';
import { Ordering, timeAndId } from '../../common/paging';
import { allOf, type Queryable, sql } from '../../database/sql';
import { type NameColumns, people, toPerson } from '../profile/people';
import { liveSharesOf, type ShareRow } from '../share/share.repository';

interface RatingRow extends NameColumns {
  rater_id: string;
  stars: number;
  idea_revision: number;
  updated_at: string;
  still_shared: boolean;
}

const LATEST = new Ordering<RatingRow>(['r.updated_at', 'r.rater_id'], timeAndId, (row) => [
  row.updated_at,
  row.rater_id,
]);

export async function detailsOf(
  db: Queryable,
  idea: { id: string; revision: number },
  page: PageQuery,
): Promise<RatingDetails> {
  const ratings = sql`rating r JOIN ${people} p ON p.id = r.rater_id AND r.idea_id = ${idea.id}`;
  const rows = await db.rows<RatingRow>(sql`
    SELECT r.rater_id, r.stars, r.idea_revision, r.updated_at, p.display_name, p.handle,
      EXISTS (SELECT FROM share WHERE idea_id = r.idea_id AND recipient_id = r.rater_id AND NOT removed) AS still_shared
    FROM ${ratings} WHERE ${allOf(LATEST.after(page.cursor))} ${LATEST.window(page)}`);
  const bars = await db.rows<{ stars: number; count: number }>(
    sql`SELECT stars, count(*) FROM ${ratings} GROUP BY stars`,
  );
  const unrated = sql`NOT EXISTS (SELECT FROM rating WHERE idea_id = s.idea_id AND rater_id = s.recipient_id)`;
  const waiting = await db.rows<ShareRow>(
    sql`${liveSharesOf(idea.id, unrated)} ORDER BY p.display_name, p.id`,
  );

  const ratingCount = bars.reduce((total, { count }) => total + count, 0);
  const starSum = bars.reduce((total, { stars, count }) => total + stars * count, 0);
  return {
    ...LATEST.page(rows, page, (row) => ({
      ideaId: idea.id,
      raterId: row.rater_id,
      rater: toPerson(row.rater_id, row),
      stars: row.stars,
      updatedAt: row.updated_at,
      beforeLastEdit: row.idea_revision < idea.revision,
      stillShared: row.still_shared,
    })),
    ratingAvg: averageOf(starSum, ratingCount),
    ratingCount,
    distribution: [1, 2, 3, 4, 5].map(
      (stars) => bars.find((bar) => bar.stars === stars)?.count ?? 0,
    ),
    waitingFor: waiting.map((row) => toPerson(row.recipient_id, row)),
  };
}
