import { randomUUID } from 'node:crypto';
import type { FriendAnswer, FriendRequest, Friendship, Person } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { Viewer } from '../../common/http/viewer';
import { LiveBus } from '../../common/live/live-bus';
import { found, Problem } from '../../common/problem';
import { Throttle } from '../../common/throttle';
import { Database } from '../../database/database';
import { first, one, sql, type Transaction } from '../../database/sql';
import { lockPeople, type NameColumns, people, toPerson } from '../profile/people';
import { endShares, sharesBetween } from '../share/share.repository';
import {
  between,
  type FriendRow,
  type FriendshipRow,
  findFriendship,
  toFriendship,
} from './friend.repository';

@Injectable()
export class FriendService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveBus,
    private readonly throttle: Throttle,
  ) {}

  async lookUp(viewerId: string, { handle, inviteCode }: FriendRequest): Promise<Person> {
    await this.throttle.count({ purpose: 'look-up', subject: viewerId });
    const named = handle ? sql`handle = ${handle}` : sql`invite_code = ${inviteCode}`;
    const row = await first<NameColumns & { id: string }>(
      this.db,
      sql`
      SELECT id, display_name, handle FROM ${people} p WHERE ${named} AND handle IS NOT NULL`,
    );
    if (!row) throw new Problem('NO_SUCH_PERSON');
    return toPerson(row.id, row);
  }

  async request({ id: viewerId, person }: Viewer, request: FriendRequest): Promise<Friendship> {
    if (!person.handle) throw new Problem('PROFILE_REQUIRED');
    const other = await this.lookUp(viewerId, request);
    if (other.id === viewerId) throw new Problem('INVALID', { message: 'That is you.' });

    return this.db.transaction(async (tx) => {
      await lockPeople(tx, viewerId, [other.id]);
      const blocks = await tx.rows<{ blocker_id: string }>(sql`
        SELECT blocker_id FROM block
        WHERE (blocker_id, blocked_id) IN ((${viewerId}::uuid, ${other.id}::uuid), (${other.id}, ${viewerId}))`);
      if (blocks.some((block) => block.blocker_id === viewerId)) throw new Problem('BLOCKED');

      // To someone who blocked the viewer, the request is born declined, which looks like pending.
      // A request that crosses the other's makes a friendship; a repeated one changes nothing.
      const { id, status } = await one<FriendshipRow>(
        tx,
        sql`
        INSERT INTO friendship AS f (id, requester_id, addressee_id, status, created_at)
        VALUES (${randomUUID()}, ${viewerId}, ${other.id}, ${blocks.length > 0 ? 'declined' : 'pending'}, ${this.clock.now()})
        ON CONFLICT (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
        DO UPDATE SET status = CASE WHEN f.addressee_id = excluded.requester_id THEN 'accepted' ELSE f.status END
        RETURNING id, status`,
      );
      this.live.publish(tx, status === 'declined' ? [viewerId] : [viewerId, other.id], {
        type: 'friends',
      });
      return toFriendship(found(await findFriendship(tx, viewerId, id)));
    });
  }

  answer(viewerId: string, id: string, { status }: FriendAnswer): Promise<Friendship> {
    return this.db.transaction(async (tx) => {
      const row = await this.lock(tx, viewerId, id);
      if (row.status === 'accepted' && status === 'accepted') return toFriendship(row);
      if (row.status === 'accepted' || row.addressee_id !== viewerId)
        throw new Problem('NOT_YOUR_REQUEST');
      await tx.rows(sql`UPDATE friendship SET status = ${status} WHERE id = ${id}`);
      this.live.publish(tx, status === 'accepted' ? [viewerId, row.other_id] : [viewerId], {
        type: 'friends',
      });
      return toFriendship({ ...row, status });
    });
  }

  /** Removes a friend or cancels a request. Removing a request to me declines it, silently. */
  remove(viewerId: string, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const row = await this.lock(tx, viewerId, id);
      await this.part(tx, viewerId, row.other_id);
    });
  }

  /** Ends whatever ties two people, with all their shares. The caller holds both locks. */
  async part(tx: Transaction, viewerId: string, otherId: string): Promise<void> {
    const declined = await first(
      tx,
      sql`
      UPDATE friendship SET status = 'declined'
      WHERE requester_id = ${otherId} AND addressee_id = ${viewerId} AND status <> 'accepted' RETURNING 1`,
    );
    const ended =
      !declined &&
      (await first(
        tx,
        sql`DELETE FROM friendship WHERE ${between(viewerId, otherId)} RETURNING 1`,
      ));
    await endShares(tx, sharesBetween(viewerId, otherId));
    this.live.publish(tx, ended ? [viewerId, otherId] : [viewerId], { type: 'everything' });
  }

  private async lock(tx: Transaction, viewerId: string, id: string): Promise<FriendRow> {
    await lockPeople(
      tx,
      viewerId,
      sql`(SELECT ARRAY[requester_id, addressee_id] FROM friendship WHERE id = ${id})`,
    );
    return found(await findFriendship(tx, viewerId, id));
  }
}
