import type { FriendSharePage, IdeaType, Page, PageQuery, Share } from '@ideas/contract';
import { newestFirst } from '../../common/paging';
import { allOf, one, type Queryable, type Sql, sql, type Transaction } from '../../database/sql';
import { isProAt, liveShareStatus } from '../idea/idea.mapper';
import { recountShares } from '../idea/totals.repository';
import { type NameColumns, people, toPerson } from '../profile/people';

export interface ShareRow extends NameColumns {
  id: string;
  idea_id: string;
  recipient_id: string;
  created_at: string;
}

const NEWEST = newestFirst('s');

export function toShare(row: ShareRow, ownerHasPro: boolean): Share {
  return {
    id: row.id,
    ideaId: row.idea_id,
    recipientId: row.recipient_id,
    recipient: toPerson(row.recipient_id, row),
    status: liveShareStatus(ownerHasPro),
    createdAt: row.created_at,
  };
}

export function liveSharesOf(ideaId: string, where: Sql): Sql {
  return sql`
    SELECT s.id, s.idea_id, s.recipient_id, s.created_at, p.display_name, p.handle
    FROM share s JOIN ${people} p ON p.id = s.recipient_id
    WHERE s.idea_id = ${ideaId} AND NOT s.removed AND ${where}`;
}

export async function pageOfShares(
  db: Queryable,
  ideaId: string,
  ownerHasPro: boolean,
  page: PageQuery,
): Promise<Page<Share>> {
  const rest = liveSharesOf(ideaId, allOf(NEWEST.after(page.cursor)));
  const rows = await db.rows<ShareRow>(sql`${rest} ${NEWEST.window(page)}`);
  return NEWEST.page(rows, page, (row) => toShare(row, ownerHasPro));
}

/** Creates the shares, or revives removed ones as new. */
export async function startShares(
  tx: Transaction,
  ideaId: string,
  recipientIds: string[],
  now: Date,
): Promise<void> {
  await tx.rows(sql`
    INSERT INTO share (idea_id, recipient_id, created_at)
    SELECT ${ideaId}, unnest(${recipientIds}::uuid[]), ${now}
    ON CONFLICT (idea_id, recipient_id)
    DO UPDATE SET removed = false, opened = false, created_at = excluded.created_at`);
  await recountShares(tx, [ideaId]);
}

export async function rememberRecipients(
  tx: Transaction,
  ownerId: string,
  recipientIds: string[],
): Promise<void> {
  await tx.rows(sql`
    WITH dropped AS (
      DELETE FROM last_recipient WHERE owner_id = ${ownerId}
        AND recipient_id NOT IN (SELECT unnest(${recipientIds}::uuid[])))
    INSERT INTO last_recipient SELECT ${ownerId}, unnest(${recipientIds}::uuid[]) ON CONFLICT DO NOTHING`);
}

/** A condition on `share s`: the shares of two people, in both directions. */
export function sharesBetween(a: string, b: string): Sql {
  return sql`s.recipient_id IN (${a}, ${b}) AND (SELECT owner_id FROM idea WHERE id = s.idea_id) IN (${a}, ${b})`;
}

/** Ends access, with the recipient's placement and notifications. Ratings and comments stay. */
export async function endShares(tx: Transaction, which: Sql): Promise<void> {
  const ended = await tx.rows<{ idea_id: string }>(sql`
    WITH ended AS (
      UPDATE share s SET removed = true
      WHERE NOT s.removed AND ${which} RETURNING s.idea_id, s.recipient_id),
    unfiled AS (DELETE FROM recipient_placement WHERE (idea_id, user_id) IN (TABLE ended)),
    forgotten AS (DELETE FROM notification WHERE (idea_id, user_id) IN (TABLE ended))
    SELECT idea_id FROM ended`);
  await recountShares(
    tx,
    ended.map((share) => share.idea_id),
  );
}

interface FriendShareRow {
  id: string;
  created_at: string;
  idea_id: string;
  title: string;
  type: IdeaType;
  sent: boolean;
  pro_until: string;
}

export async function pageOfSharesBetween(
  db: Queryable,
  viewerId: string,
  otherId: string,
  page: PageQuery,
  now: Date,
): Promise<FriendSharePage> {
  const shares = sql`(
    SELECT s.id, s.created_at, s.idea_id, i.title, i.type, i.owner_id = ${viewerId} AS sent, o.pro_until
    FROM share s JOIN idea i ON i.id = s.idea_id JOIN profile o ON o.id = i.owner_id
    WHERE NOT s.removed AND ${sharesBetween(viewerId, otherId)})`;
  const counts = await one<{ sentCount: number; receivedCount: number }>(
    db,
    sql`
    SELECT count(*) FILTER (WHERE sent) AS "sentCount", count(*) FILTER (WHERE NOT sent) AS "receivedCount"
    FROM ${shares} s`,
  );
  const rows = await db.rows<FriendShareRow>(sql`
    SELECT * FROM ${shares} s WHERE ${allOf(NEWEST.after(page.cursor))} ${NEWEST.window(page)}`);
  const listed = NEWEST.page(rows, page, (row) => ({
    id: row.id,
    direction: row.sent ? ('sent' as const) : ('received' as const),
    status: liveShareStatus(isProAt(row.pro_until, now)),
    createdAt: row.created_at,
    idea: { id: row.idea_id, title: row.title, type: row.type },
  }));
  return { ...listed, ...counts };
}
