import { type IdeaAction, refusalOf, type Standing } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { LiveBus } from '../../common/live/live-bus';
import { found, Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { empty, first, type Queryable, type Sql, sql, type Transaction } from '../../database/sql';
import { lockPeople } from '../profile/people';
import { isProAt, VISIBLE_COLUMNS, type VisibleIdeaRow } from './idea.mapper';
import { recipientsOf, visibleIdeas } from './visibility';

export interface Access<Row = VisibleIdeaRow> {
  idea: Row;
  standing: Standing;
}

/** An idea's id, with everyone who can see it. */
export interface Audience {
  id: string;
  owner_id: string;
  recipient_ids: string[];
}

export type LockedIdea = VisibleIdeaRow & Audience;

/** For `lockPeople`. */
export function ownerOf(ideaId: string): Sql {
  return sql`ARRAY(SELECT owner_id FROM idea WHERE id = ${ideaId})`;
}

/** For the few writes that need no access to the idea. */
export async function audienceOf(db: Queryable, ideaId: string): Promise<Audience> {
  return found(
    await first<Audience>(
      db,
      sql`
    SELECT id, owner_id, ${recipientsOf(sql`idea.id`)} AS recipient_ids FROM idea WHERE id = ${ideaId}`,
    ),
  );
}

/** The permission check with which every use of one idea begins. */
@Injectable()
export class IdeaAccess {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveBus,
  ) {}

  toRead(viewerId: string, ideaId: string, action: IdeaAction): Promise<Access> {
    return this.check(this.db, viewerId, ideaId, action, empty);
  }

  /** Locks the viewer and the owner first, so the answer holds until the transaction ends. */
  async toWrite(
    tx: Transaction,
    viewerId: string,
    ideaId: string,
    action: IdeaAction,
  ): Promise<Access<LockedIdea>> {
    await lockPeople(tx, viewerId, ownerOf(ideaId));
    return this.check(
      tx,
      viewerId,
      ideaId,
      action,
      sql`, ${recipientsOf(sql`v.id`)} AS recipient_ids`,
    );
  }

  /** Tells everyone who can see the idea that it changed. */
  announce(tx: Transaction, idea: Audience): void {
    this.live.publish(tx, [idea.owner_id, ...idea.recipient_ids], {
      type: 'idea',
      ideaId: idea.id,
    });
  }

  /** For a change that only the viewer can see. */
  announceTo(tx: Transaction, viewerId: string, ideaId: string): void {
    this.live.publish(tx, [viewerId], { type: 'idea', ideaId });
  }

  private async check<Row extends VisibleIdeaRow>(
    db: Queryable,
    viewerId: string,
    ideaId: string,
    action: IdeaAction,
    moreColumns: Sql,
  ): Promise<Access<Row>> {
    const idea = found(
      await first<Row>(
        db,
        sql`
      SELECT ${VISIBLE_COLUMNS} ${moreColumns} FROM ${visibleIdeas(viewerId)} v WHERE v.id = ${ideaId}`,
      ),
    );
    const standing: Standing = {
      role: idea.owner_id === viewerId ? 'owner' : 'recipient',
      ownerHasPro: isProAt(idea.pro_until, this.clock.now()),
    };
    const refusal = refusalOf(action, standing);
    if (refusal) throw new Problem(refusal);
    return { idea, standing };
  }
}
