import { randomUUID } from 'node:crypto';
import type { Group, Idea } from '@ideas/contract';
import { mayCreateGroup } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { Viewer } from '../../common/http/viewer';
import { LiveBus } from '../../common/live/live-bus';
import { Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { isUniqueViolation } from '../../database/faults';
import { one, sql, type Transaction } from '../../database/sql';
import { toIdea } from '../idea/idea.mapper';
import { IdeaAccess } from '../idea/idea-access';
import { lockPeople } from '../profile/people';
import { getGroup, requireOwnGroup } from './group.repository';

/** Names are unique ignoring case, whatever the database's locale. */
function keyOf(name: string): string {
  return name.normalize('NFC').toUpperCase().toLowerCase();
}

@Injectable()
export class GroupService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveBus,
    private readonly access: IdeaAccess,
  ) {}

  create({ id: ownerId, plan }: Viewer, name: string): Promise<Group> {
    return this.change(ownerId, async (tx) => {
      const { count } = await one<{ count: number }>(
        tx,
        sql`SELECT count(*) FROM idea_group WHERE owner_id = ${ownerId}`,
      );
      if (!mayCreateGroup(plan, count)) throw new Problem('GROUP_LIMIT');
      const group = {
        id: randomUUID(),
        ownerId,
        name,
        ideaCount: 0,
        createdAt: this.clock.now().toISOString(),
      };
      await tx.rows(sql`
        INSERT INTO idea_group (id, owner_id, name, name_key, created_at)
        VALUES (${group.id}, ${ownerId}, ${name}, ${keyOf(name)}, ${group.createdAt})`);
      return group;
    });
  }

  rename(ownerId: string, id: string, name: string): Promise<Group> {
    return this.change(ownerId, async (tx) => {
      await tx.rows(sql`
        UPDATE idea_group SET name = ${name}, name_key = ${keyOf(name)}
        WHERE id = ${id} AND owner_id = ${ownerId}`);
      return getGroup(tx, ownerId, id);
    });
  }

  /** Its ideas become ungrouped, which the feed then reports. */
  delete(ownerId: string, id: string): Promise<void> {
    return this.change(ownerId, async (tx) => {
      await requireOwnGroup(tx, ownerId, id);
      await tx.rows(sql`DELETE FROM idea_group WHERE id = ${id}`);
      this.live.publish(tx, [ownerId], { type: 'everything' });
    });
  }

  /** Files an idea that was shared with the viewer. */
  place(viewerId: string, ideaId: string, groupId: string | null): Promise<Idea> {
    return this.db.transaction(async (tx) => {
      const { idea } = await this.access.toWrite(tx, viewerId, ideaId, 'receive');
      await tx.rows(
        sql`DELETE FROM recipient_placement WHERE idea_id = ${ideaId} AND user_id = ${viewerId}`,
      );
      if (groupId) {
        await requireOwnGroup(tx, viewerId, groupId);
        await tx.rows(sql`
          INSERT INTO recipient_placement (idea_id, user_id, group_id) VALUES (${ideaId}, ${viewerId}, ${groupId})`);
      }
      this.access.announceTo(tx, viewerId, ideaId);
      return toIdea({ ...idea, group_id: groupId }, this.clock.now());
    });
  }

  private change<Result>(
    ownerId: string,
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.db
      .transaction(async (tx) => {
        await lockPeople(tx, ownerId);
        this.live.publish(tx, [ownerId], { type: 'groups' });
        return work(tx);
      })
      .catch((error: unknown) => {
        throw isUniqueViolation(error) ? new Problem('GROUP_NAME_TAKEN') : error;
      });
  }
}
