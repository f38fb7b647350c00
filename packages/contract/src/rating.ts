import { z } from 'zod';
import { id, instant, pageOf, person } from './common';

const STARS = 'Give a whole number of stars from 1 to 5.';

export const ratingInput = z.object({ stars: z.int(STARS).min(1, STARS).max(5, STARS) });

export const ratingResult = z.object({
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  myRating: z.int().nullable(),
});
export type RatingResult = z.infer<typeof ratingResult>;

export const rating = z.object({
  ideaId: id,
  raterId: id,
  rater: person,
  stars: z.int(),
  updatedAt: instant,
  beforeLastEdit: z.boolean(),
  /** False once the share has ended; the rating still counts. */
  stillShared: z.boolean(),
});
export type Rating = z.infer<typeof rating>;

/** The ratings are paged, latest first; the other fields always cover the whole idea. */
export const ratingDetails = pageOf(rating).extend({
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  /** How many gave 1, 2, 3, 4 and 5 stars. */
  distribution: z.array(z.int()).length(5),
  /** Current recipients who have not rated. */
  waitingFor: z.array(person),
});
export type RatingDetails = z.infer<typeof ratingDetails>;
