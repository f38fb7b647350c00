import type { Summary } from '@ideas/contract';
import { TOP } from '@ideas/rules';
import { one, type Queryable, type Sql, sql } from '../../database/sql';
import { friendshipsOf } from '../friend/friend.repository';
import { countIdeas } from '../idea/idea-list.repository';
import { selectionOf } from '../idea/selections';
import { unreadCountOf } from '../notification/notification.repository';

export function summaryOf(db: Queryable, viewerId: string, now: Date): Promise<Summary> {
  const count = (view: 'to-rate' | 'shared' | 'top' | 'archived'): Sql =>
    countIdeas(viewerId, selectionOf(view, now));
  return one(
    db,
    sql`
    SELECT ${unreadCountOf(viewerId)} AS "unreadNotifications",
      (SELECT count(*) FROM ${friendshipsOf(viewerId, 'incoming')} f) AS "incomingRequests",
      ${count('to-rate')} AS "toRate",
      ${count('shared')} AS "sharedWithMe",
      least(${count('top')}, ${TOP.size}) AS top,
      ${count('archived')} AS archived,
      ${countIdeas(viewerId, { sides: ['own'], where: sql`v.share_count > 0` })} AS "sharedByMe"`,
  );
}
