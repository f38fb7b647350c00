import type { IdeaType } from '@ideas/contract';
import { searchTextOf } from '@ideas/rules';
import { first, one, type Queryable, type Sql, sql, type Transaction } from '../../database/sql';
import { OWN_COLUMNS, type OwnIdeaRow } from './idea.mapper';

export interface IdeaFields {
  title: string;
  body: string | null;
  caption: string | null;
  groupId: string | null;
  hearted: boolean;
  archived: boolean;
}

export interface NewIdea extends IdeaFields {
  id: string;
  type: IdeaType;
  createdAt: Date | string;
}

/** A group that is gone, or someone else's, means ungrouped. */
function ownGroup(ownerId: string, groupId: string | null): Sql {
  return sql`(SELECT id FROM idea_group WHERE id = ${groupId} AND owner_id = ${ownerId})`;
}

/** Nothing when the id is in use, or was deleted. */
export function insertIdea(
  tx: Transaction,
  ownerId: string,
  idea: NewIdea,
  now: Date,
): Promise<OwnIdeaRow | undefined> {
  return first(
    tx,
    sql`
    INSERT INTO idea (id, owner_id, title, type, body, caption, search_text, group_id, hearted,
      archived, created_at, updated_at)
    SELECT ${idea.id}, ${ownerId}, ${idea.title}, ${idea.type}, ${idea.body}, ${idea.caption},
      ${searchTextOf(idea)}, ${ownGroup(ownerId, idea.groupId)}, ${idea.hearted}, ${idea.archived},
      ${idea.createdAt}, ${now}
    WHERE NOT EXISTS (SELECT FROM deleted_idea WHERE owner_id = ${ownerId} AND id = ${idea.id})
    ON CONFLICT (id) DO NOTHING RETURNING ${OWN_COLUMNS}`,
  );
}

export function findOwnIdea(
  db: Queryable,
  ownerId: string,
  id: string,
): Promise<OwnIdeaRow | undefined> {
  return first(db, sql`SELECT ${OWN_COLUMNS} FROM idea WHERE id = ${id} AND owner_id = ${ownerId}`);
}

export async function wasDeleted(db: Queryable, ownerId: string, id: string): Promise<boolean> {
  return Boolean(
    await first(db, sql`SELECT 1 FROM deleted_idea WHERE owner_id = ${ownerId} AND id = ${id}`),
  );
}

/** `editedAt` is null for a change that is no edit of the content. */
function revise(editedAt: Date | null): Sql {
  return sql`revision = revision + ${editedAt ? 1 : 0}, updated_at = coalesce(${editedAt}, updated_at)`;
}

export function updateIdea(
  tx: Transaction,
  ownerId: string,
  id: string,
  fields: IdeaFields,
  editedAt: Date | null,
): Promise<OwnIdeaRow> {
  return one(
    tx,
    sql`
    UPDATE idea SET title = ${fields.title}, body = ${fields.body}, caption = ${fields.caption},
      search_text = ${searchTextOf(fields)}, group_id = ${ownGroup(ownerId, fields.groupId)},
      hearted = ${fields.hearted}, archived = ${fields.archived}, ${revise(editedAt)}
    WHERE id = ${id} RETURNING ${OWN_COLUMNS}`,
  );
}

/** Hands the idea a recorded file, and gives up any that it held. */
export async function attachMedia(
  tx: Transaction,
  id: string,
  media: { key: string; durationSec: number | null },
  editedAt: Date | null,
): Promise<OwnIdeaRow> {
  await discardMedia(tx, id);
  await tx.rows(
    sql`UPDATE media_file SET idea_id = ${id}, discard_after = NULL WHERE key = ${media.key}`,
  );
  return one(
    tx,
    sql`
    UPDATE idea SET media_key = ${media.key}, media_duration_sec = ${media.durationSec}, ${revise(editedAt)}
    WHERE id = ${id} RETURNING ${OWN_COLUMNS}`,
  );
}

async function discardMedia(tx: Transaction, ideaId: string): Promise<void> {
  await tx.rows(
    sql`UPDATE media_file SET idea_id = NULL, discard_after = 'epoch' WHERE idea_id = ${ideaId}`,
  );
}

/** False when the edit was applied before. */
export async function recordEdit(tx: Transaction, ideaId: string, opId: string): Promise<boolean> {
  return Boolean(
    await first(
      tx,
      sql`
    INSERT INTO applied_edit VALUES (${ideaId}, ${opId}) ON CONFLICT DO NOTHING RETURNING 1`,
    ),
  );
}

/** Its shares, ratings, comments and notifications go by cascade, and its file by the sweep. */
export async function deleteIdea(tx: Transaction, ownerId: string, id: string): Promise<void> {
  await discardMedia(tx, id);
  await tx.rows(sql`DELETE FROM idea WHERE id = ${id}`);
  await markDeleted(tx, ownerId, id);
}

export async function markDeleted(tx: Transaction, ownerId: string, id: string): Promise<void> {
  await tx.rows(sql`
    INSERT INTO deleted_idea (owner_id, id) VALUES (${ownerId}, ${id}) ON CONFLICT DO NOTHING`);
}
