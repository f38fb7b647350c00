import { type Queryable, type Sql, sql } from '../../database/sql';
import { friendshipsOf } from '../friend/friend.repository';
import { visibleIdeas } from '../idea/visibility';
import { people } from '../profile/people';

export type Row = Record<string, string | number | boolean | null>;

/** One JSON file of the export. */
export interface Section {
  name: string;
  title: string;
  /** Has a column `key`, a uuid that finds one row and is not exported. */
  rows: Sql;
  order: Sql;
}

const ROWS_AT_ONCE = 200;
const NEWEST = sql`"createdAt" DESC`;

/** Holds only the keys in memory, and no connection while the reader is slow. */
export async function* batchesOf(db: Queryable, { rows, order }: Section): AsyncGenerator<Row[]> {
  const keys = await db.rows<Row>(sql`SELECT key FROM (${rows}) r ORDER BY ${order}, key`);
  for (let start = 0; start < keys.length; start += ROWS_AT_ONCE) {
    const wanted = keys.slice(start, start + ROWS_AT_ONCE).map(({ key }) => key);
    // OFFSET 0 forces a look-up per key. Otherwise each batch reads all of the person's rows.
    const batch = await db.rows<Row>(sql`
      SELECT r.* FROM unnest(${wanted}::uuid[]) WITH ORDINALITY wanted (key, place),
        LATERAL (SELECT * FROM (${rows}) r WHERE r.key = wanted.key OFFSET 0) r
      ORDER BY place`);
    if (batch.length > 0) yield batch.map(({ key: _, ...row }) => row);
  }
}

export function ideasOf(id: string): Section {
  return {
    name: 'ideas',
    title: 'Ideas',
    order: NEWEST,
    rows: sql`
      SELECT i.id AS key, i.id, title, type, body, caption, media_duration_sec AS "mediaDurationSec",
        group_id AS "groupId", g.name AS "group", hearted, archived, rating_avg AS "ratingAvg",
        rating_count AS "ratingCount", comment_count AS "commentCount",
        i.created_at AS "createdAt", updated_at AS "updatedAt"
      FROM idea i LEFT JOIN idea_group g ON g.id = i.group_id WHERE i.owner_id = ${id}`,
  };
}

/**
 * Everything else that is held about a person. Of other people it has only what the app shows them
 * too: names, handles, and the titles of ideas that they can still see.
 */
export function recordsOf(id: string): Section[] {
  const idea = sql`t.idea_id AS "ideaId", (SELECT title FROM ${visibleIdeas(id)} v WHERE v.id = t.idea_id) AS idea`;
  const person = sql`p.display_name AS name, p.handle`;
  // Someone who ended a share may have changed their name since, so as not to be found.
  const otherSide = sql`CASE WHEN NOT t.removed THEN p.display_name END AS name,
    CASE WHEN NOT t.removed THEN p.handle END AS handle`;
  const created = sql`t.created_at AS "createdAt"`;
  const section = (name: string, title: string, rows: Sql, order = NEWEST): Section => ({
    name,
    title,
    rows,
    order,
  });
  return [
    section(
      'comments',
      'Comments you wrote',
      sql`SELECT t.id AS key, t.id, ${idea}, text, parent_id AS "parentId", ${created}
        FROM comment t WHERE author_id = ${id}`,
    ),
    section(
      'ratings',
      'Ratings you gave',
      sql`SELECT idea_id AS key, ${idea}, stars, updated_at AS "updatedAt"
        FROM rating t WHERE rater_id = ${id}`,
      sql`"updatedAt" DESC`,
    ),
    section(
      'groups',
      'Groups',
      sql`SELECT id AS key, id, name, ${created} FROM idea_group t WHERE owner_id = ${id}`,
    ),
    section(
      'friends',
      'Friends and requests',
      sql`SELECT t.id AS key, display_name AS name, handle, requester_id = ${id} AS "askedByYou",
          CASE WHEN status = 'accepted' THEN 'accepted' ELSE 'pending' END AS status, ${created}
        FROM ${friendshipsOf(id, 'all')} t
        UNION ALL SELECT t.id, ${person}, false, status, t.created_at
        FROM friendship t JOIN ${people} p ON p.id = requester_id
        WHERE addressee_id = ${id} AND status = 'declined'`,
    ),
    section(
      'shares-sent',
      'Ideas you shared',
      sql`SELECT t.id AS key, i.id AS "ideaId", i.title AS idea, ${otherSide}, removed, ${created}
        FROM share t JOIN idea i ON i.id = t.idea_id JOIN ${people} p ON p.id = t.recipient_id
        WHERE i.owner_id = ${id}`,
    ),
    section(
      'shares-received',
      'Ideas shared with you',
      sql`SELECT t.id AS key, ${idea}, ${otherSide}, removed, opened, g.name AS "group", ${created}
        FROM share t JOIN idea i ON i.id = t.idea_id JOIN ${people} p ON p.id = i.owner_id
        LEFT JOIN recipient_placement placed ON placed.idea_id = i.id AND placed.user_id = ${id}
        LEFT JOIN idea_group g ON g.id = placed.group_id WHERE t.recipient_id = ${id}`,
    ),
    section(
      'last-recipients',
      'Whom you last shared with',
      sql`SELECT recipient_id AS key, ${person} FROM last_recipient
        JOIN ${friendshipsOf(id, 'accepted')} p ON p.other_id = recipient_id WHERE owner_id = ${id}`,
      sql`handle`,
    ),
    section(
      'notifications',
      'Notifications',
      sql`SELECT t.id AS key, kind, ${idea}, read, ${created}
        FROM notification t JOIN ${people} p ON p.id = actor_id WHERE user_id = ${id}`,
    ),
    section(
      'blocks',
      'People you blocked',
      sql`SELECT p.id AS key, ${person}, ${created}
        FROM block t JOIN ${people} p ON p.id = blocked_id WHERE blocker_id = ${id}`,
    ),
    section(
      'reports',
      'Reports you made',
      sql`SELECT id AS key, reason, note, resolved, ${created} FROM report t WHERE reporter_id = ${id}`,
    ),
    section(
      'purchases',
      'Purchases',
      sql`SELECT md5(store || transaction_id)::uuid AS key, store, transaction_id AS "transactionId",
          standing, expires_at AS "expiresAt"
        FROM store_purchase WHERE profile_id = ${id}`,
      sql`"expiresAt" DESC`,
    ),
    section(
      'sign-ins',
      'Sign-ins',
      sql`SELECT md5(t.token_hash)::uuid AS key, platform, token AS "pushToken", ${created}, last_used_at AS "lastUsedAt"
        FROM session t LEFT JOIN device_token ON session_hash = t.token_hash WHERE profile_id = ${id}`,
    ),
    section(
      'deleted-ideas',
      'Ideas you deleted',
      sql`SELECT id AS key, id AS "ideaId" FROM deleted_idea WHERE owner_id = ${id}`,
      sql`"ideaId"`,
    ),
  ];
}
