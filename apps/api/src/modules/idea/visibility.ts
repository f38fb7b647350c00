import { type Sql, sql } from '../../database/sql';
import { isStaying, people } from '../profile/people';

/**
 * The ideas that a viewer can see: their own, and those with a share to them that is not removed,
 * unless the owner's deletion is pending. Lists, search, TOP, media and notifications all read
 * this. `group_id` is the viewer's own group; `share_id` is null on their own ideas.
 */
export function visibleIdeas(viewerId: string): Sql {
  return sql`(
    SELECT i.id, i.owner_id, i.title, i.type, i.body, i.caption, i.search_text, i.media_key,
      i.media_duration_sec, i.archived, i.rating_avg, i.rating_count, i.comment_count, i.revision,
      i.created_at, i.updated_at, i.hearted, i.share_count,
      CASE WHEN s.id IS NULL THEN i.group_id ELSE placed.group_id END AS group_id,
      o.display_name, o.handle, o.pro_until,
      s.id AS share_id, s.created_at AS shared_at, s.opened,
      r.stars AS my_rating, r.idea_revision AS rated_revision
    FROM idea i
    JOIN ${people} o ON o.id = i.owner_id
    LEFT JOIN share s ON s.idea_id = i.id AND s.recipient_id = ${viewerId} AND NOT s.removed
    LEFT JOIN recipient_placement placed ON placed.idea_id = i.id AND placed.user_id = ${viewerId}
    LEFT JOIN rating r ON r.idea_id = i.id AND r.rater_id = ${viewerId}
    WHERE i.owner_id = ${viewerId} OR s.id IS NOT NULL)`;
}

export type Side = 'own' | 'shared';

/** Narrows `visibleIdeas` (as `v`) to one side, which the database then reads from one index. */
export function onSide(viewerId: string, side: Side): Sql {
  return side === 'own' ? sql`v.owner_id = ${viewerId}` : sql`v.share_id IS NOT NULL`;
}

/** The current recipients of an idea, as a uuid array. */
export function recipientsOf(ideaId: Sql): Sql {
  return sql`ARRAY(
    SELECT s.recipient_id FROM share s
    WHERE s.idea_id = ${ideaId} AND NOT s.removed AND ${isStaying('s.recipient_id')})`;
}
