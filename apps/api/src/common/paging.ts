import { id, instant, type Page, type PageQuery } from '@ideas/contract';
import { z } from 'zod';
import { join, raw, type Sql, sql } from '../database/sql';
import { Problem } from './problem';

type KeyValue = string | number;

export function encodeCursor(key: KeyValue[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(schema: z.ZodType<Key>, cursor: string): Key {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Problem('INVALID', { message: 'cursor: That is not a cursor of this list.' });
  }
}

/** A total order of rows, paged by the last row's key so that ties and inserts cannot shift it. */
export class Ordering<Row> {
  readonly orderBy: Sql;

  constructor(
    private readonly columns: string[],
    private readonly key: z.ZodType<KeyValue[]>,
    private readonly keyOf: (row: Row) => KeyValue[],
    private readonly direction: 'ASC' | 'DESC' = 'DESC',
  ) {
    this.orderBy = raw(`ORDER BY ${columns.map((column) => `${column} ${direction}`).join(', ')}`);
  }

  /** The condition for the rows after the cursor, for `allOf`. */
  after(cursor: string | undefined): Sql | undefined {
    if (!cursor) return undefined;
    const key = join(decodeCursor(this.key, cursor));
    const operator = this.direction === 'ASC' ? '>' : '<';
    return sql`${raw(`(${this.columns.join(', ')}) ${operator}`)} (${key})`;
  }

  /** Takes one row more than the page, to know whether another follows. */
  window({ limit }: PageQuery): Sql {
    return sql`${this.orderBy} LIMIT ${limit + 1}`;
  }

  page<Item, Full extends Row>(
    rows: Full[],
    { limit }: PageQuery,
    toItem: (row: Full) => Item,
  ): Page<Item> {
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: rows.slice(0, limit).map(toItem),
      nextCursor: last ? encodeCursor(this.keyOf(last)) : null,
    };
  }
}

export const timeAndId = z.tuple([instant, id]);

/** Newest first, for a table or alias with `created_at` and `id`. */
export function newestFirst(table: string): Ordering<{ created_at: string; id: string }> {
  return new Ordering([`${table}.created_at`, `${table}.id`], timeAndId, (row) => [
    row.created_at,
    row.id,
  ]);
}
