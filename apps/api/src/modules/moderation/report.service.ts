import type { ReportInput } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { found, Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { first, sql, type Transaction } from '../../database/sql';
import { findComment } from '../comment/comment.repository';
import { CommentService } from '../comment/comment.service';
import { IdeaService } from '../idea/idea.service';
import { audienceOf, IdeaAccess, ownerOf } from '../idea/idea-access';
import { lockPeople, people } from '../profile/people';

export interface OpenReport {
  id: string;
  date: string;
  reason: string;
  note: string | null;
  reporter: string | null;
  about: string | null;
  idea: string | null;
  comment: string | null;
  media: string | null;
}

@Injectable()
export class ReportService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: IdeaAccess,
    private readonly ideas: IdeaService,
    private readonly comments: CommentService,
  ) {}

  file(reporterId: string, input: ReportInput): Promise<void> {
    return this.db.transaction(async (tx) => {
      const subjectId = await this.subjectOf(tx, reporterId, input);
      if (subjectId === reporterId)
        throw new Problem('INVALID', { message: 'You cannot report yourself.' });
      found(
        await first(
          tx,
          sql`
        INSERT INTO report (reporter_id, subject_id, idea_id, comment_id, reason, note, created_at)
        SELECT ${reporterId}, id, ${input.ideaId ?? null}, ${input.commentId ?? null}, ${input.reason},
          ${input.note || null}, ${this.clock.now()}
        FROM ${people} p WHERE id = ${subjectId} RETURNING 1`,
        ),
      );
    });
  }

  /** For the operator, with the reported content as it is now. */
  listOpen(): Promise<OpenReport[]> {
    return this.db.rows(sql`
      SELECT r.id, r.created_at AS date, r.reason, r.note, reporter.handle AS reporter,
        subject.handle AS about, nullif(concat_ws(E'\n', i.title, i.body, i.caption), '') AS idea,
        c.text AS comment, i.owner_id || '/' || i.media_key AS media
      FROM report r
      LEFT JOIN profile reporter ON reporter.id = r.reporter_id
      LEFT JOIN profile subject ON subject.id = r.subject_id
      LEFT JOIN idea i ON i.id = r.idea_id
      LEFT JOIN comment c ON c.id = r.comment_id
      WHERE NOT r.resolved ORDER BY r.created_at`);
  }

  async dismiss(id: string): Promise<void> {
    found(
      await first(this.db, sql`UPDATE report SET resolved = true WHERE id = ${id} RETURNING 1`),
    );
  }

  /** Deletes the reported idea or comment, and resolves every report of it. */
  takeDown(id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const target = await first<{ idea_id: string; comment_id: string | null }>(
        tx,
        sql`
        SELECT coalesce(r.idea_id, c.idea_id) AS idea_id, r.comment_id
        FROM report r LEFT JOIN comment c ON c.id = r.comment_id
        WHERE r.id = ${id} AND coalesce(r.idea_id, r.comment_id) IS NOT NULL`,
      );
      if (!target)
        throw new Problem('NOT_FOUND', {
          message: 'That report names no idea or comment that still exists.',
        });
      const { idea_id, comment_id } = target;
      await tx.rows(sql`SELECT FROM profile WHERE id = ANY(${ownerOf(idea_id)}) FOR NO KEY UPDATE`);
      const reported = comment_id ? sql`comment_id = ${comment_id}` : sql`idea_id = ${idea_id}`;
      await tx.rows(sql`UPDATE report SET resolved = true WHERE ${reported}`);
      if (comment_id) await this.comments.remove(tx, { id: comment_id, idea_id });
      else await this.ideas.remove(tx, await audienceOf(tx, idea_id));
    });
  }

  /** Whom the report is about. One can report only what one can see. */
  private async subjectOf(
    tx: Transaction,
    reporterId: string,
    { ideaId, commentId, userId }: ReportInput,
  ): Promise<string> {
    if (ideaId) return (await this.access.toWrite(tx, reporterId, ideaId, 'receive')).idea.owner_id;
    if (commentId) {
      const comment = found(await findComment(tx, commentId));
      await this.access.toWrite(tx, reporterId, comment.idea_id, 'seeOthersComments');
      return found(comment.text === null ? null : comment.author_id);
    }
    await lockPeople(tx, reporterId);
    return found(userId);
  }
}
