import { randomUUID } from 'node:crypto';
import type { FriendSharePage, Page, PageQuery, Share, ShareInput } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { found, Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { first, one, sql } from '../../database/sql';
import { removeComments } from '../comment/comment.repository';
import { CommentService } from '../comment/comment.service';
import { findFriendship, friendshipsOf } from '../friend/friend.repository';
import { IdeaAccess } from '../idea/idea-access';
import { Notifier } from '../notification/notifier';
import { people } from '../profile/people';
import {
  endShares,
  liveSharesOf,
  pageOfShares,
  pageOfSharesBetween,
  rememberRecipients,
  type ShareRow,
  startShares,
  toShare,
} from './share.repository';

@Injectable()
export class ShareService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: IdeaAccess,
    private readonly comments: CommentService,
    private readonly notifier: Notifier,
  ) {}

  /** All or nothing, in the same few statements for any number of recipients. */
  share(ownerId: string, { ideaId, recipientIds, question }: ShareInput): Promise<Page<Share>> {
    const picked = [...new Set(recipientIds)];
    return this.db.transaction(async (tx) => {
      const { idea } = await this.access.toWrite(tx, ownerId, ideaId, 'share');
      if (idea.type !== 'note' && !idea.media_key) throw new Problem('IDEA_NOT_SYNCED');
      const friends = await one<{ count: number }>(
        tx,
        sql`
        SELECT count(*) FROM ${friendshipsOf(ownerId, 'accepted')} f WHERE other_id = ANY(${picked})`,
      );
      if (friends.count < picked.length) throw new Problem('NOT_FRIENDS');

      const current = new Set(idea.recipient_ids);
      const added = picked.filter((id) => !current.has(id));
      if (added.length > 0) {
        // Posted first, so that the new recipients hear of the share alone.
        if (question)
          await this.comments.add(tx, ownerId, idea, { id: randomUUID(), text: question });
        await startShares(tx, ideaId, added, this.clock.now());
        await rememberRecipients(tx, ownerId, picked);
        await this.notifier.shared(tx, idea, added);
        this.access.announce(tx, { ...idea, recipient_ids: [...current, ...added] });
      }
      const rows = await tx.rows<ShareRow>(
        liveSharesOf(ideaId, sql`s.recipient_id = ANY(${picked})`),
      );
      return { items: rows.map((row) => toShare(row, true)), nextCursor: null };
    });
  }

  async list(ownerId: string, ideaId: string, page: PageQuery): Promise<Page<Share>> {
    const { standing } = await this.access.toRead(ownerId, ideaId, 'manage');
    return pageOfShares(this.db, ideaId, standing.ownerHasPro, page);
  }

  async listWithFriend(
    viewerId: string,
    friendshipId: string,
    page: PageQuery,
  ): Promise<FriendSharePage> {
    const friend = found(await findFriendship(this.db, viewerId, friendshipId));
    return pageOfSharesBetween(this.db, viewerId, friend.other_id, page, this.clock.now());
  }

  /** Those of the last picked people who are still friends. */
  async lastRecipients(ownerId: string): Promise<string[]> {
    const rows = await this.db.rows<{ other_id: string }>(sql`
      SELECT other_id FROM ${friendshipsOf(ownerId, 'accepted')} f
      JOIN last_recipient ON owner_id = ${ownerId} AND recipient_id = other_id`);
    return rows.map((row) => row.other_id);
  }

  /** The owner removes a recipient, or the recipient leaves. */
  end(viewerId: string, id: string, deleteComments: boolean): Promise<void> {
    return this.db.transaction(async (tx) => {
      const share = found(
        await first<{ idea_id: string; recipient_id: string }>(
          tx,
          sql`
        SELECT idea_id, recipient_id FROM share JOIN ${people} p ON p.id = recipient_id WHERE share.id = ${id}`,
        ),
      );
      const { idea, standing } = await this.access.toWrite(tx, viewerId, share.idea_id, 'read');
      const leaving = share.recipient_id === viewerId;
      if (!leaving && standing.role !== 'owner') throw new Problem('NOT_FOUND');
      await endShares(tx, sql`s.id = ${id}`);
      if (leaving && deleteComments)
        await removeComments(tx, idea.id, sql`author_id = ${viewerId}`);
      this.access.announce(tx, idea);
    });
  }

  /** Opening an idea also reads the notification that it was shared. */
  markOpened(viewerId: string, ideaId: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const { idea } = await this.access.toWrite(tx, viewerId, ideaId, 'receive');
      if (idea.opened) return;
      await tx.rows(sql`UPDATE share SET opened = true WHERE id = ${idea.share_id}`);
      await tx.rows(sql`
        UPDATE notification SET read = true WHERE idea_id = ${ideaId} AND user_id = ${viewerId} AND kind = 'shared'`);
      this.access.announceTo(tx, viewerId, ideaId);
    });
  }
}
