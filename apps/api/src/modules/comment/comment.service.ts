import type { Comment, CommentInput, Page, PageQuery } from '@ideas/contract';
import { may } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { Viewer } from '../../common/http/viewer';
import { found, Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { first, sql, type Transaction } from '../../database/sql';
import { audienceOf, IdeaAccess, type LockedIdea, ownerOf } from '../idea/idea-access';
import { countNewComment } from '../idea/totals.repository';
import { Notifier } from '../notification/notifier';
import { lockPeople } from '../profile/people';
import {
  type CommentRow,
  findComment,
  pageOfThread,
  removeComments,
  toComment,
} from './comment.repository';

/** The comment under which a reply goes: its parent, or that one's parent. */
async function threadStart(
  tx: Transaction,
  ideaId: string,
  parentId: string,
): Promise<{ id: string; position: number }> {
  const parent = await findComment(tx, parentId);
  if (parent?.idea_id !== ideaId) {
    throw new Problem('INVALID', { message: 'The comment that this answers is not on this idea.' });
  }
  return { id: parent.parent_id ?? parent.id, position: parent.parent_position ?? parent.position };
}

@Injectable()
export class CommentService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: IdeaAccess,
    private readonly notifier: Notifier,
  ) {}

  async list(viewerId: string, ideaId: string, page: PageQuery): Promise<Page<Comment>> {
    const { standing } = await this.access.toRead(viewerId, ideaId, 'read');
    return pageOfThread(this.db, viewerId, ideaId, may('seeOthersComments', standing), page);
  }

  post(viewer: Viewer, ideaId: string, input: CommentInput): Promise<Comment> {
    return this.db.transaction(async (tx) => {
      const { idea } = await this.access.toWrite(tx, viewer.id, ideaId, 'comment');
      const row = (await this.add(tx, viewer.id, idea, input)) ?? (await findComment(tx, input.id));
      if (row?.author_id !== viewer.id || row.idea_id !== ideaId) throw new Problem('ID_TAKEN');
      return toComment(row, viewer.person);
    });
  }

  /** Nothing when a comment with this id exists already. */
  async add(
    tx: Transaction,
    authorId: string,
    idea: LockedIdea,
    { id, text, parentId }: CommentInput,
  ): Promise<CommentRow | undefined> {
    const parent = parentId ? await threadStart(tx, idea.id, parentId) : undefined;
    const row = await first<CommentRow>(
      tx,
      sql`
      INSERT INTO comment (id, idea_id, author_id, text, parent_id, parent_position, created_at)
      VALUES (${id}, ${idea.id}, ${authorId}, ${text}, ${parent?.id ?? null}, ${parent?.position ?? null}, ${this.clock.now()})
      ON CONFLICT (id) DO NOTHING RETURNING *`,
    );
    if (!row) return undefined;
    await countNewComment(tx, idea.id);
    await this.notifier.commented(tx, idea, authorId, id);
    this.access.announce(tx, idea);
    return row;
  }

  /** An author needs no access to the idea for this. */
  delete(viewerId: string, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const comment = found(await findComment(tx, id));
      if (comment.author_id !== viewerId) {
        await this.access.toWrite(tx, viewerId, comment.idea_id, 'read');
        throw new Problem('AUTHOR_ONLY');
      }
      await lockPeople(tx, viewerId, ownerOf(comment.idea_id));
      await this.remove(tx, comment);
    });
  }

  /** The caller holds the lock of the idea's owner. */
  async remove(
    tx: Transaction,
    { id, idea_id }: Pick<CommentRow, 'id' | 'idea_id'>,
  ): Promise<void> {
    await removeComments(tx, idea_id, sql`id = ${id}`);
    this.access.announce(tx, await audienceOf(tx, idea_id));
  }
}
