import { type IdeaView, id, instant, type SearchQuery } from '@ideas/contract';
import { searchWords, TOP } from '@ideas/rules';
import { z } from 'zod';
import { newestFirst, Ordering, timeAndId } from '../../common/paging';
import { allOf, raw, type Sql, sql } from '../../database/sql';
import type { OwnIdeaRow } from './idea.mapper';
import type { Side } from './visibility';

/** A part of the viewer's visible ideas. `where` reads them as `v`. */
export interface Selection {
  sides: Side[];
  where: Sql;
}

const BOTH: Side[] = ['own', 'shared'];
const current = raw('NOT v.archived');

export function selectionOf(view: IdeaView, now: Date): Selection {
  switch (view) {
    case 'own':
      return { sides: ['own'], where: current };
    case 'hearted':
      return { sides: ['own'], where: sql`${current} AND v.hearted` };
    case 'shared':
      return { sides: ['shared'], where: current };
    case 'to-rate':
      return {
        sides: ['shared'],
        where: sql`${current} AND v.my_rating IS NULL AND v.pro_until > ${now}`,
      };
    case 'top':
      return {
        sides: BOTH,
        where: sql`${current} AND ${raw(`v.rating_count >= ${TOP.minCount} AND v.rating_avg >= ${TOP.minAverage}`)}`,
      };
    case 'archived':
      return { sides: BOTH, where: raw('v.archived') };
  }
}

export const EVERY_CURRENT_IDEA: Selection = { sides: BOTH, where: current };

export function inGroup({ sides, where }: Selection, groupId: string | undefined): Selection {
  return { sides, where: allOf(where, groupId !== undefined && sql`v.group_id = ${groupId}`) };
}

export function matching({ q, type, groupId, authorId, archived }: SearchQuery): Selection {
  const patterns = searchWords(q).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const where = allOf(
    sql`v.archived = ${archived}`,
    type !== undefined && sql`v.type = ${type}`,
    authorId !== undefined && sql`v.owner_id = ${authorId}`,
    patterns.length > 0 && sql`v.search_text LIKE ALL(${patterns}::text[])`,
  );
  return inGroup({ sides: BOTH, where }, groupId);
}

export type IdeaOrdering = Ordering<OwnIdeaRow & { shared_at?: string | null }>;

export const BY_CREATION: IdeaOrdering = newestFirst('v');

export const BY_SHARING: IdeaOrdering = new Ordering(['v.shared_at', 'v.id'], timeAndId, (row) => [
  row.shared_at ?? row.created_at,
  row.id,
]);

/** Unrated last; ties go to the count, then to the newest. */
export const BY_RATING: IdeaOrdering = new Ordering(
  ['coalesce(v.rating_avg, 0)', 'v.rating_count', 'v.created_at', 'v.id'],
  z.tuple([z.number(), z.int32(), instant, id]),
  (row) => [row.rating_avg ?? 0, row.rating_count, row.created_at, row.id],
);
