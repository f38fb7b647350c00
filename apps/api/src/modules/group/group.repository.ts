import type { Group, Page, PageQuery } from '@ideas/contract';
import { Ordering, timeAndId } from '../../common/paging';
import { found } from '../../common/problem';
import { allOf, first, type Queryable, type Sql, sql } from '../../database/sql';
import { selectIdeas } from '../idea/idea-list.repository';
import { EVERY_CURRENT_IDEA, inGroup } from '../idea/selections';
import { recipientsOf } from '../idea/visibility';

const OLDEST_FIRST = new Ordering<Group>(
  ['g.created_at', 'g.id'],
  timeAndId,
  (group) => [group.createdAt, group.id],
  'ASC',
);

export async function requireOwnGroup(db: Queryable, ownerId: string, id: string): Promise<void> {
  found(await first(db, sql`SELECT 1 FROM idea_group WHERE id = ${id} AND owner_id = ${ownerId}`));
}

function selectGroups(ownerId: string, where: Sql): Sql {
  return sql`
    SELECT g.id, g.owner_id AS "ownerId", g.name, coalesce(filed.count, 0) AS "ideaCount",
      g.created_at AS "createdAt"
    FROM idea_group g LEFT JOIN (
      SELECT group_id, count(*) FROM ${selectIdeas(ownerId, EVERY_CURRENT_IDEA, sql`group_id`)} v
      GROUP BY group_id) filed ON filed.group_id = g.id
    WHERE g.owner_id = ${ownerId} AND ${where}`;
}

export async function getGroup(db: Queryable, ownerId: string, id: string): Promise<Group> {
  return found(await first<Group>(db, selectGroups(ownerId, sql`g.id = ${id}`)));
}

export async function pageOfGroups(
  db: Queryable,
  ownerId: string,
  page: PageQuery,
): Promise<Page<Group>> {
  const rest = selectGroups(ownerId, allOf(OLDEST_FIRST.after(page.cursor)));
  const rows = await db.rows<Group>(sql`${rest} ${OLDEST_FIRST.window(page)}`);
  return OLDEST_FIRST.page(rows, page, (group) => group);
}

/** The authors of the shared ideas filed in the group, and the recipients of the own ideas there. */
export async function membersOf(db: Queryable, ownerId: string, id: string): Promise<string[]> {
  const members = sql`CASE WHEN v.share_id IS NULL THEN ${recipientsOf(sql`v.id`)} ELSE ARRAY[v.owner_id] END AS ids`;
  const rows = await db.rows<{ id: string }>(sql`
    SELECT DISTINCT unnest(ids) AS id FROM ${selectIdeas(ownerId, inGroup(EVERY_CURRENT_IDEA, id), members)} v`);
  return rows.map((row) => row.id);
}
