import type { Idea, IdeaType, OwnIdea, Person, ShareStatus } from '@ideas/contract';
import { raw } from '../../database/sql';
import { type NameColumns, toPerson } from '../profile/people';

export interface OwnIdeaRow {
  id: string;
  title: string;
  type: IdeaType;
  body: string | null;
  caption: string | null;
  media_key: string | null;
  media_duration_sec: number | null;
  group_id: string | null;
  archived: boolean;
  rating_avg: number | null;
  rating_count: number;
  comment_count: number;
  revision: number;
  created_at: string;
  updated_at: string;
  hearted: boolean;
  share_count: number;
}

export interface VisibleIdeaRow extends OwnIdeaRow, NameColumns {
  owner_id: string;
  pro_until: string;
  share_id: string | null;
  shared_at: string | null;
  opened: boolean | null;
  my_rating: number | null;
  rated_revision: number | null;
}

const OWN = `id, title, type, body, caption, media_key, media_duration_sec, group_id, archived,
  rating_avg, rating_count, comment_count, revision, created_at, updated_at, hearted, share_count`;
export const OWN_COLUMNS = raw(OWN);
export const VISIBLE_COLUMNS = raw(`${OWN}, owner_id, display_name, handle, pro_until,
  share_id, shared_at, opened, my_rating, rated_revision`);

type ForAnyone = Omit<OwnIdea, 'hearted' | 'shareCount'>;

function forAnyone(row: OwnIdeaRow, author: Person): ForAnyone {
  return {
    id: row.id,
    ownerId: author.id,
    author,
    title: row.title,
    type: row.type,
    body: row.body,
    caption: row.caption,
    mediaKey: row.media_key,
    mediaDurationSec: row.media_duration_sec,
    groupId: row.group_id,
    archived: row.archived,
    ratingAvg: row.rating_avg,
    ratingCount: row.rating_count,
    commentCount: row.comment_count,
    revision: row.revision,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

export function toOwnIdea(row: OwnIdeaRow, owner: Person): OwnIdea {
  return Object.assign(forAnyone(row, owner), {
    hearted: row.hearted,
    shareCount: row.share_count,
  });
}

export function isProAt(proUntil: string, now: Date): boolean {
  return Date.parse(proUntil) > now.getTime();
}

export function liveShareStatus(ownerHasPro: boolean): ShareStatus {
  return ownerHasPro ? 'active' : 'paused';
}

/** A recipient's copy has none of the owner's private fields. */
export function toIdea(row: VisibleIdeaRow, now: Date): Idea {
  const author = toPerson(row.owner_id, row);
  if (row.share_id === null || row.shared_at === null) return toOwnIdea(row, author);
  return Object.assign(forAnyone(row, author), {
    share: {
      id: row.share_id,
      status: liveShareStatus(isProAt(row.pro_until, now)),
      createdAt: row.shared_at,
      opened: row.opened === true,
    },
    myRating: row.my_rating,
    editedSinceRating: row.rated_revision !== null && row.rated_revision < row.revision,
  });
}
