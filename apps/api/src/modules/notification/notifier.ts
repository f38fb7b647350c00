import type { NotificationKind } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { LiveBus } from '../../common/live/live-bus';
import { type Sql, sql, type Transaction } from '../../database/sql';
import { isBlockedWith } from '../friend/friend.repository';
import { isProAt } from '../idea/idea.mapper';
import type { LockedIdea } from '../idea/idea-access';

interface Happening {
  kind: NotificationKind;
  actorId: string;
  commentId?: string;
  stars?: number;
}

/** Who hears of what. It writes in the caller's transaction, under the plan of that moment. */
@Injectable()
export class Notifier {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveBus,
  ) {}

  shared(tx: Transaction, idea: LockedIdea, recipientIds: string[]): Promise<void> {
    const recipients = sql`SELECT unnest(${recipientIds}::uuid[])`;
    return this.notify(tx, idea, recipients, { kind: 'shared', actorId: idea.owner_id });
  }

  /** The owner, and the current recipients who take part by having rated or commented. */
  commented(tx: Transaction, idea: LockedIdea, actorId: string, commentId: string): Promise<void> {
    const listeners = sql`
      SELECT id FROM unnest(${[...idea.recipient_ids, ...this.ownerOnPro(idea)]}::uuid[]) listener (id)
      WHERE id <> ${actorId} AND NOT ${isBlockedWith(actorId, sql`listener.id`)}
        AND (id = ${idea.owner_id}
          OR id IN (SELECT rater_id FROM rating WHERE idea_id = ${idea.id})
          OR id IN (SELECT author_id FROM comment WHERE idea_id = ${idea.id}))`;
    return this.notify(tx, idea, listeners, { kind: 'comment', actorId, commentId });
  }

  /** A change replaces the rater's unread notification, and a withdrawal removes it. */
  async rated(
    tx: Transaction,
    idea: LockedIdea,
    actorId: string,
    stars: number | null,
  ): Promise<void> {
    if (idea.my_rating !== null) {
      await tx.rows(sql`
        DELETE FROM notification WHERE idea_id = ${idea.id} AND user_id = ${idea.owner_id}
          AND actor_id = ${actorId} AND kind = 'rating' AND NOT read`);
    }
    if (stars === null) return;
    const owner = sql`SELECT unnest(${this.ownerOnPro(idea)}::uuid[])`;
    await this.notify(tx, idea, owner, { kind: 'rating', actorId, stars });
  }

  private ownerOnPro(idea: LockedIdea): string[] {
    return isProAt(idea.pro_until, this.clock.now()) ? [idea.owner_id] : [];
  }

  private async notify(
    tx: Transaction,
    idea: LockedIdea,
    users: Sql,
    { kind, actorId, commentId, stars }: Happening,
  ): Promise<void> {
    const rows = await tx.rows<{ user_id: string }>(sql`
      INSERT INTO notification (user_id, kind, idea_id, actor_id, comment_id, stars, created_at)
      SELECT id, ${kind}, ${idea.id}, ${actorId}, ${commentId ?? null}, ${stars ?? null}, ${this.clock.now()}
      FROM (${users}) listener (id) RETURNING user_id`);
    this.live.publish(
      tx,
      rows.map((row) => row.user_id),
      { type: 'notification', ideaId: idea.id },
    );
  }
}
