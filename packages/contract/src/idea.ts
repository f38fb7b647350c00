import { z } from 'zod';
import { flag, id, instant, pageOf, pageQuery, person } from './common';
import { LENGTH } from './limits';
import { oneLine, paragraphs } from './text';

export const ideaType = z.enum(['note', 'photo', 'voice']);
export type IdeaType = z.infer<typeof ideaType>;

export const shareStatus = z.enum(['active', 'paused', 'removed']);
export type ShareStatus = z.infer<typeof shareStatus>;

const ideaForAnyone = z.object({
  id,
  ownerId: id,
  author: person,
  title: z.string(),
  type: ideaType,
  body: z.string().nullable(),
  caption: z.string().nullable(),
  mediaKey: z.string().nullable(),
  mediaDurationSec: z.int().nullable(),
  /** The viewer's own group: for a recipient, where they filed the idea. */
  groupId: id.nullable(),
  archived: z.boolean(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  commentCount: z.int(),
  /** Starts at 1. It and `updatedAt` move only when the title, text or media changes. */
  revision: z.int(),
  createdAt: instant,
  updatedAt: instant,
});

export const ownIdea = ideaForAnyone.extend({ hearted: z.boolean(), shareCount: z.int() });
export type OwnIdea = z.infer<typeof ownIdea>;

export const sharedIdea = ideaForAnyone.extend({
  share: z.object({ id, status: shareStatus, createdAt: instant, opened: z.boolean() }),
  myRating: z.int().nullable(),
  editedSinceRating: z.boolean(),
});
export type SharedIdea = z.infer<typeof sharedIdea>;

export const idea = z.union([ownIdea, sharedIdea]);
export type Idea = OwnIdea | SharedIdea;

export const ideaTitle = oneLine('The title', LENGTH.title);
export const ideaBody = paragraphs('The note', LENGTH.body);
export const ideaCaption = paragraphs('The caption', LENGTH.caption);

const editable = {
  body: ideaBody.nullish(),
  caption: ideaCaption.nullish(),
  groupId: id.nullish(),
  hearted: z.boolean().optional(),
  archived: z.boolean().optional(),
};

export const ideaCreate = z.object({
  id,
  title: ideaTitle,
  type: ideaType,
  ...editable,
  /** When it was captured, which offline is earlier than its arrival. */
  createdAt: z.iso.datetime({ offset: true }).optional(),
});
export type IdeaCreate = z.infer<typeof ideaCreate>;

const MAX_REVISION = 2 ** 31 - 1;

export const ideaPatch = z.object({
  title: ideaTitle.optional(),
  ...editable,
  /** A repeated `opId` changes nothing and answers with the idea as it is now. */
  opId: id.optional(),
  /** A change of text that was made on another revision answers `EDIT_CONFLICT`. */
  baseRevision: z.int().min(1).max(MAX_REVISION).optional(),
});
export type IdeaPatch = z.infer<typeof ideaPatch>;

/** For a delete or an upload: the revision that the device had seen. */
export const revisionQuery = z.object({
  baseRevision: z.coerce.number().int().min(1).max(MAX_REVISION).optional(),
});

export const ideaView = z.enum(['own', 'hearted', 'shared', 'to-rate', 'top', 'archived']);
export type IdeaView = z.infer<typeof ideaView>;

export const ideaSort = z.enum(['newest', 'rating']);
export type IdeaSort = z.infer<typeof ideaSort>;

export const ideaListQuery = pageQuery.extend({
  view: ideaView.optional(),
  groupId: id.optional(),
  sort: ideaSort.default('newest'),
});
export type IdeaListQuery = z.infer<typeof ideaListQuery>;

export const searchQuery = pageQuery.extend({
  q: oneLine('The search', LENGTH.query).default(''),
  type: ideaType.optional(),
  groupId: id.optional(),
  authorId: id.optional(),
  /** True searches the archive instead of the other ideas. */
  archived: flag.default(false),
});
export type SearchQuery = z.infer<typeof searchQuery>;

export const ideaPage = pageOf(idea);

export const changesQuery = pageQuery.extend({
  limit: pageQuery.shape.limit.unwrap().default(100),
});

export const ideaChanges = z.object({
  items: z.array(ownIdea),
  deletedIds: z.array(id),
  /** Where to continue, now or later. */
  nextCursor: z.string(),
  hasMore: z.boolean(),
  /**
   * The database was restored since the given cursor, so this page starts from the beginning.
   * An idea that the whole feed neither lists nor deletes is missing on the server.
   */
  reset: z.boolean(),
});
export type IdeaChanges = z.infer<typeof ideaChanges>;

export const placementInput = z.object({ groupId: id.nullable() });
export const mediaQuery = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
