import type { Notification, NotificationKind, NotificationPage, PageQuery } from '@ideas/contract';
import { hasPro, may } from '@ideas/rules';
import type { Viewer } from '../../common/http/viewer';
import { newestFirst } from '../../common/paging';
import { allOf, one, type Queryable, type Sql, sql } from '../../database/sql';
import { visibleIdeas } from '../idea/visibility';
import { type NameColumns, people, toPerson } from '../profile/people';

interface NotificationRow extends NameColumns {
  id: string;
  kind: NotificationKind;
  idea_id: string;
  title: string;
  actor_id: string;
  stars: number | null;
  read: boolean;
  created_at: string;
  unread: number;
}

const NEWEST = newestFirst('n');

/** Only while the viewer can see both the idea and the actor. */
function notificationsOf(viewerId: string): Sql {
  return sql`notification n
    JOIN ${visibleIdeas(viewerId)} v ON v.id = n.idea_id
    JOIN ${people} actor ON actor.id = n.actor_id
    WHERE n.user_id = ${viewerId}`;
}

export function unreadCountOf(viewerId: string): Sql {
  return sql`(SELECT count(*) FROM ${notificationsOf(viewerId)} AND NOT n.read)`;
}

function toNotification(row: NotificationRow, { id, plan }: Viewer): Notification {
  const shown =
    row.kind !== 'rating' || may('seeRatingDetails', { role: 'owner', ownerHasPro: hasPro(plan) });
  return {
    id: row.id,
    userId: id,
    kind: row.kind,
    ideaId: row.idea_id,
    ideaTitle: row.title,
    actorId: shown ? row.actor_id : null,
    actor: shown ? toPerson(row.actor_id, row) : null,
    stars: shown ? row.stars : null,
    createdAt: row.created_at,
    read: row.read,
  };
}

export async function pageOfNotifications(
  db: Queryable,
  viewer: Viewer,
  page: PageQuery,
): Promise<NotificationPage> {
  const unread = sql`${unreadCountOf(viewer.id)} AS unread`;
  const rows = await db.rows<NotificationRow>(sql`
    SELECT n.id, n.kind, n.idea_id, v.title, n.actor_id, actor.display_name, actor.handle, n.stars,
      n.read, n.created_at, ${unread}
    FROM ${notificationsOf(viewer.id)} AND ${allOf(NEWEST.after(page.cursor))} ${NEWEST.window(page)}`);
  const counted = rows[0] ?? (await one<{ unread: number }>(db, sql`SELECT ${unread}`));
  return {
    ...NEWEST.page(rows, page, (row) => toNotification(row, viewer)),
    unreadCount: counted.unread,
  };
}

/** Those that are hidden for now stay unread, in case their actor keeps the account. */
export async function markRead(db: Queryable, viewerId: string, ideaId?: string): Promise<void> {
  const unread = allOf(sql`NOT n.read`, ideaId !== undefined && sql`n.idea_id = ${ideaId}`);
  await db.rows(sql`
    UPDATE notification SET read = true
    WHERE id IN (SELECT n.id FROM ${notificationsOf(viewerId)} AND ${unread})`);
}
