import type { Comment, MyComment, Page, PageQuery } from '@ideas/contract';
import { z } from 'zod';
import { newestFirst, Ordering } from '../../common/paging';
import { allOf, first, type Queryable, type Sql, sql, type Transaction } from '../../database/sql';
import { isBlockedWith } from '../friend/friend.repository';
import { recountComments } from '../idea/totals.repository';
import { visibleIdeas } from '../idea/visibility';
import { type NameColumns, people, toPerson } from '../profile/people';

export interface CommentRow {
  id: string;
  idea_id: string;
  author_id: string | null;
  text: string | null;
  parent_id: string | null;
  position: number;
  parent_position: number | null;
  created_at: string;
}

const THREAD = new Ordering<CommentRow>(
  ['coalesce(c.parent_position, c.position)', 'c.position'],
  z.tuple([z.int(), z.int()]),
  (row) => [row.parent_position ?? row.position, row.position],
  'ASC',
);
const NEWEST = newestFirst('c');

/** `author` is null when the comment's author is gone or about to be. */
export function toComment(row: CommentRow, author: Comment['author']): Comment {
  const shown = author !== null && row.text !== null;
  return {
    id: row.id,
    ideaId: row.idea_id,
    authorId: shown ? author.id : null,
    author: shown ? author : null,
    text: shown ? row.text : null,
    parentId: row.parent_id,
    createdAt: row.created_at,
    deleted: !shown,
  };
}

export function findComment(db: Queryable, id: string): Promise<CommentRow | undefined> {
  return first(db, sql`SELECT * FROM comment WHERE id = ${id}`);
}

export async function pageOfThread(
  db: Queryable,
  viewerId: string,
  ideaId: string,
  withOthers: boolean,
  page: PageQuery,
): Promise<Page<Comment>> {
  const where = allOf(
    sql`c.idea_id = ${ideaId}`,
    // A block by someone who is leaving is as invisible as they are.
    withOthers ? sql`NOT ${isBlockedWith(viewerId, sql`p.id`)}` : sql`c.author_id = ${viewerId}`,
    THREAD.after(page.cursor),
  );
  const rows = await db.rows<CommentRow & NameColumns & { shown_id: string | null }>(sql`
    SELECT c.*, p.id AS shown_id, p.display_name, p.handle
    FROM comment c LEFT JOIN ${people} p ON p.id = c.author_id WHERE ${where} ${THREAD.window(page)}`);
  return THREAD.page(rows, page, (row) =>
    toComment(row, row.shown_id ? toPerson(row.shown_id, row) : null),
  );
}

export async function pageOfOwnComments(
  db: Queryable,
  authorId: string,
  page: PageQuery,
): Promise<Page<MyComment>> {
  const rows = await db.rows<CommentRow & { text: string; title: string | null }>(sql`
    SELECT c.*, (SELECT title FROM ${visibleIdeas(authorId)} v WHERE v.id = c.idea_id)
    FROM comment c JOIN idea i ON i.id = c.idea_id JOIN ${people} o ON o.id = i.owner_id
    WHERE ${allOf(sql`c.author_id = ${authorId} AND c.text IS NOT NULL`, NEWEST.after(page.cursor))}
    ${NEWEST.window(page)}`);
  return NEWEST.page(rows, page, (row) => ({
    id: row.id,
    ideaId: row.idea_id,
    ideaTitle: row.title,
    text: row.text,
    createdAt: row.created_at,
  }));
}

/** Erases the text of some of an idea's comments, and their notifications. Replies stay. */
export async function removeComments(tx: Transaction, ideaId: string, which: Sql): Promise<void> {
  await tx.rows(sql`
    WITH removed AS (UPDATE comment SET text = NULL WHERE idea_id = ${ideaId} AND ${which} RETURNING id)
    DELETE FROM notification WHERE comment_id IN (TABLE removed)`);
  await recountComments(tx, [ideaId]);
}
