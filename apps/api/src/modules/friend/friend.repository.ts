import type { FriendListQuery, Friendship, Page } from '@ideas/contract';
import { newestFirst } from '../../common/paging';
import { allOf, first, type Queryable, raw, type Sql, sql } from '../../database/sql';
import { type NameColumns, people, toPerson } from '../profile/people';

export interface FriendshipRow {
  id: string;
  requester_id: string;
  addressee_id: string;
  status: Friendship['status'];
  created_at: string;
}

export type FriendRow = FriendshipRow & NameColumns & { other_id: string };

const NEWEST = newestFirst('f');

/** By view, the statuses shown of what I sent and of what I received. A decline is never shown. */
const SHOWN = {
  all: { sent: 'true', received: "status <> 'declined'" },
  accepted: { sent: "status = 'accepted'", received: "status = 'accepted'" },
  incoming: { sent: 'false', received: "status = 'pending'" },
  outgoing: { sent: "status <> 'accepted'", received: 'false' },
} as const;

export function friendshipsOf(viewerId: string, view: FriendListQuery['view']): Sql {
  const { sent, received } = SHOWN[view];
  return sql`(
    SELECT f.*, p.display_name, p.handle FROM (
      SELECT *, addressee_id AS other_id FROM friendship WHERE requester_id = ${viewerId} AND ${raw(sent)}
      UNION ALL
      SELECT *, requester_id FROM friendship WHERE addressee_id = ${viewerId} AND ${raw(received)}) f
    JOIN ${people} p ON p.id = f.other_id)`;
}

export function toFriendship(row: FriendRow): Friendship {
  const declinedByThem = row.status === 'declined' && row.addressee_id === row.other_id;
  return {
    id: row.id,
    requesterId: row.requester_id,
    addresseeId: row.addressee_id,
    status: declinedByThem ? 'pending' : row.status,
    createdAt: row.created_at,
    user: toPerson(row.other_id, row),
  };
}

export async function pageOfFriendships(
  db: Queryable,
  viewerId: string,
  query: FriendListQuery,
): Promise<Page<Friendship>> {
  const rows = await db.rows<FriendRow>(sql`
    SELECT * FROM ${friendshipsOf(viewerId, query.view)} f
    WHERE ${allOf(NEWEST.after(query.cursor))} ${NEWEST.window(query)}`);
  return NEWEST.page(rows, query, toFriendship);
}

export function findFriendship(
  db: Queryable,
  viewerId: string,
  id: string,
): Promise<FriendRow | undefined> {
  return first(db, sql`SELECT * FROM ${friendshipsOf(viewerId, 'all')} f WHERE id = ${id}`);
}

export async function friendIdsOf(db: Queryable, viewerId: string): Promise<string[]> {
  const rows = await db.rows<{ other_id: string }>(
    sql`SELECT other_id FROM ${friendshipsOf(viewerId, 'accepted')} f`,
  );
  return rows.map((row) => row.other_id);
}

/** The condition for the one friendship row of two people. */
export function between(a: string, b: string): Sql {
  const [low, high] = a < b ? [a, b] : [b, a];
  return sql`least(requester_id, addressee_id) = ${low} AND greatest(requester_id, addressee_id) = ${high}`;
}

/** Whether either of the two has blocked the other. */
export function isBlockedWith(userId: string, other: Sql): Sql {
  return sql`EXISTS (SELECT FROM block WHERE blocker_id = ${userId} AND blocked_id = ${other}
    OR blocker_id = ${other} AND blocked_id = ${userId})`;
}
