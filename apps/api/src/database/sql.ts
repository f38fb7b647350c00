import { empty, join, raw, type Sql, sqltag } from '@prisma/client/runtime/client';

export { empty, join, raw, type Sql, sqltag as sql };

/** The pool or a transaction. Times come back as ISO strings, and all numbers as numbers. */
export interface Queryable {
  rows<Row>(query: Sql): Promise<Row[]>;
}

export interface Transaction extends Queryable {
  /** Runs once the transaction has committed, and never if it has not. */
  afterCommit(effect: () => void): void;
}

export async function first<Row>(db: Queryable, query: Sql): Promise<Row | undefined> {
  return (await db.rows<Row>(query))[0];
}

/** For a statement that always returns a row. */
export async function one<Row>(db: Queryable, query: Sql): Promise<Row> {
  const row = await first<Row>(db, query);
  if (!row) throw new Error('A statement that always returns a row returned none');
  return row;
}

/** The conditions that are given, joined with AND. */
export function allOf(...conditions: (Sql | false | undefined)[]): Sql {
  const given = conditions.filter((condition): condition is Sql => Boolean(condition));
  return given.length > 0 ? join(given, ' AND ') : raw('true');
}
