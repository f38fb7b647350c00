import type { Idea, Page, PageQuery, Person } from '@ideas/contract';
import { allOf, empty, join, type Queryable, type Sql, sql } from '../../database/sql';
import {
  OWN_COLUMNS,
  type OwnIdeaRow,
  toIdea,
  toOwnIdea,
  VISIBLE_COLUMNS,
  type VisibleIdeaRow,
} from './idea.mapper';
import type { IdeaOrdering, Selection } from './selections';
import { onSide, visibleIdeas } from './visibility';

/** The selected ideas' columns, as a subquery. `window` applies to each side by itself. */
export function selectIdeas(
  viewerId: string,
  { sides, where }: Selection,
  columns: Sql,
  window: Sql = empty,
): Sql {
  const branches = sides.map(
    (side) => sql`(
    SELECT ${columns} FROM ${visibleIdeas(viewerId)} v
    WHERE ${onSide(viewerId, side)} AND ${where} ${window})`,
  );
  return sql`(${join(branches, ' UNION ALL ')})`;
}

export function countIdeas(viewerId: string, selection: Selection): Sql {
  return sql`(SELECT count(*) FROM ${selectIdeas(viewerId, selection, sql`1`)} v)`;
}

export async function pageOfIdeas(
  db: Queryable,
  viewer: Person,
  { sides, where }: Selection,
  ordering: IdeaOrdering,
  page: PageQuery,
  now: Date,
): Promise<Page<Idea>> {
  const rest = { sides, where: allOf(where, ordering.after(page.cursor)) };
  const window = ordering.window(page);
  const read = <Row>(columns: Sql): Promise<Row[]> =>
    db.rows(sql`SELECT * FROM ${selectIdeas(viewer.id, rest, columns, window)} v ${window}`);

  if (sides.includes('shared')) {
    return ordering.page(await read<VisibleIdeaRow>(VISIBLE_COLUMNS), page, (row) =>
      toIdea(row, now),
    );
  }
  return ordering.page(await read<OwnIdeaRow>(OWN_COLUMNS), page, (row) => toOwnIdea(row, viewer));
}
