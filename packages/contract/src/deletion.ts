import { z } from 'zod';
import { store } from './account';
import { instant } from './common';

export const deletionPreview = z.object({
  ideas: z.int(),
  media: z.int(),
  comments: z.int(),
  ratings: z.int(),
  friends: z.int(),
  erasesAt: instant,
  /** The store of a running subscription, which keeps billing until it is cancelled there. */
  subscribedThrough: store.nullable(),
});
export type DeletionPreview = z.infer<typeof deletionPreview>;

export const deletionReceipt = z.object({ deletionRequestedAt: instant, erasesAt: instant });
export type DeletionReceipt = z.infer<typeof deletionReceipt>;

export const EXPORT_FILE_NAME = 'idea-sharing-export.zip';
/** Roughly how many bytes `GET /me/export` will send. It zips as it sends, so it has no length. */
export const EXPORT_SIZE_HEADER = 'x-estimated-length';
