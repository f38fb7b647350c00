/** Text lengths, in Unicode code points after trimming. */
export const LENGTH = {
  title: { min: 1, max: 80 },
  body: { min: 0, max: 5000 },
  caption: { min: 0, max: 1000 },
  comment: { min: 1, max: 1000 },
  groupName: { min: 1, max: 30 },
  displayName: { min: 2, max: 40 },
  handle: { min: 3, max: 20 },
  password: { min: 8, max: 256 },
  reportNote: { min: 0, max: 1000 },
  query: { min: 0, max: 200 },
} as const;

export const MEDIA = {
  photoMaxSide: 2048,
  photoQuality: 0.8,
  photoMaxPixels: 64_000_000,
  thumbnailSide: 320,
  voiceMaxSec: 300,
  /** A recorder that is told to stop at the cap runs a little past it. */
  voiceGraceSec: 5,
  maxBytes: 20 * 1024 * 1024,
} as const;

export const PAGE = { default: 20, max: 100 } as const;
export const MAX_RECIPIENTS_PER_REQUEST = 2000;

/** Leaves out 0, O, 1, I and L, which people confuse. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 6;

/** The app's link scheme, which is also its bundle id and package name. */
export const APP_ID = 'app.ideasharing.mobile';
export const APP_REDIRECT_URI = `${APP_ID}://callback`;
export const PRO_PRODUCT_ID = 'pro_monthly';
