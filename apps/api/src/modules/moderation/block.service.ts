import type { Page, PageQuery, Person } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { LiveBus } from '../../common/live/live-bus';
import { newestFirst } from '../../common/paging';
import { found, Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { allOf, first, sql } from '../../database/sql';
import { FriendService } from '../friend/friend.service';
import { lockPeople, type NameColumns, people, toPerson } from '../profile/people';

const NEWEST = newestFirst('b');

@Injectable()
export class BlockService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveBus,
    private readonly friends: FriendService,
  ) {}

  async list(viewerId: string, page: PageQuery): Promise<Page<Person>> {
    const rows = await this.db.rows<NameColumns & { id: string; created_at: string }>(sql`
      SELECT * FROM (
        SELECT p.id, p.display_name, p.handle, block.created_at
        FROM block JOIN ${people} p ON p.id = blocked_id WHERE blocker_id = ${viewerId}) b
      WHERE ${allOf(NEWEST.after(page.cursor))} ${NEWEST.window(page)}`);
    return NEWEST.page(rows, page, (row) => toPerson(row.id, row));
  }

  async block(viewerId: string, otherId: string): Promise<void> {
    if (otherId === viewerId) throw new Problem('INVALID', { message: 'That is you.' });
    await this.db.transaction(async (tx) => {
      await lockPeople(tx, viewerId, [otherId]);
      found(await first(tx, sql`SELECT 1 FROM ${people} p WHERE id = ${otherId}`));
      await tx.rows(sql`
        INSERT INTO block (blocker_id, blocked_id, created_at)
        VALUES (${viewerId}, ${otherId}, ${this.clock.now()}) ON CONFLICT DO NOTHING`);
      await this.friends.part(tx, viewerId, otherId);
      await tx.rows(sql`
        DELETE FROM notification WHERE user_id = ${viewerId} AND actor_id = ${otherId}
          OR user_id = ${otherId} AND actor_id = ${viewerId}`);
    });
  }

  unblock(viewerId: string, otherId: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await lockPeople(tx, viewerId, [otherId]);
      const lifted = await first(
        tx,
        sql`
        DELETE FROM block WHERE blocker_id = ${viewerId} AND blocked_id = ${otherId} RETURNING 1`,
      );
      if (!lifted) return;
      // A request that the block dropped would swallow their next one too.
      await tx.rows(
        sql`DELETE FROM friendship WHERE requester_id = ${otherId} AND addressee_id = ${viewerId}`,
      );
      this.live.publish(tx, [viewerId], { type: 'everything' });
    });
  }
}
