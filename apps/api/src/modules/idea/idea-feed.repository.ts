import { type IdeaChanges, id, type PageQuery, type Person } from '@ideas/contract';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../common/paging';
import { one, type Queryable, sql } from '../../database/sql';
import { OWN_COLUMNS, type OwnIdeaRow, toOwnIdea } from './idea.mapper';

const NIL = '00000000-0000-0000-0000-000000000000';
const feedCursor = z.tuple([z.string().max(64), z.int().min(0), id]);

type Change = { change_id: string; position: number } & (OwnIdeaRow | { id: null });

/**
 * A restore changes the epoch: a dump recreates the table under a new oid, and recovery from
 * archived logs starts a new timeline. A disk snapshot shows only as a position that went back.
 */
function feedState(db: Queryable, ownerId: string): Promise<{ epoch: string; position: number }> {
  return one(
    db,
    sql`
    SELECT left(md5(concat_ws(' ', 'idea_feed'::regclass::oid,
        (SELECT oid FROM pg_database WHERE datname = current_database()),
        (pg_control_system()).system_identifier, (pg_control_checkpoint()).timeline_id)), 12) AS epoch,
      coalesce((SELECT position FROM idea_feed WHERE owner_id = ${ownerId}), 0) AS position`,
  );
}

export async function changesOf(
  db: Queryable,
  owner: Person,
  { cursor, limit }: PageQuery,
): Promise<IdeaChanges> {
  const given = cursor ? decodeCursor(feedCursor, cursor) : undefined;
  const state = await feedState(db, owner.id);
  const reset = given !== undefined && (given[0] !== state.epoch || given[1] > state.position);
  const [, position, lastId] = given && !reset ? given : [state.epoch, 0, NIL];

  const next = sql`WHERE owner_id = ${owner.id} AND (feed_position, id) > (${position}, ${lastId})
    ORDER BY feed_position, id LIMIT ${limit + 1}`;
  const rows = await db.rows<Change>(sql`
    SELECT change_id, position, ${OWN_COLUMNS}
    FROM ((SELECT id, feed_position FROM idea ${next})
      UNION ALL (SELECT id, feed_position FROM deleted_idea ${next})) change (change_id, position)
    LEFT JOIN idea ON id = change_id AND owner_id = ${owner.id}
    ORDER BY position, change_id LIMIT ${limit + 1}`);

  const changes = rows.slice(0, limit);
  const last = changes.at(-1);
  return {
    items: changes.flatMap((change) => (change.id === null ? [] : toOwnIdea(change, owner))),
    deletedIds: changes.flatMap((change) => (change.id === null ? change.change_id : [])),
    nextCursor: encodeCursor([state.epoch, last?.position ?? position, last?.change_id ?? lastId]),
    hasMore: rows.length > limit,
    reset,
  };
}
