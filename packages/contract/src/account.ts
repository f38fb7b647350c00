import { z } from 'zod';
import { id, instant } from './common';
import { INVITE_ALPHABET, INVITE_LENGTH, LENGTH } from './limits';
import { oneLine, opaque, unpasted } from './text';

export const email = z
  .string('Enter your email address.')
  .max(300, 'That address is too long.')
  .overwrite((value) => unpasted(value).toLowerCase())
  .regex(z.regexes.html5Email, 'Enter an email address like name@example.com.')
  .regex(/@.+\../, 'Enter an email address like name@example.com.');

/** Normalised, because keyboards differ in how they compose accents. */
export const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(LENGTH.password.max, `A password can have at most ${LENGTH.password.max} characters.`)
  .normalize('NFKC');
export const newPassword = password.min(
  LENGTH.password.min,
  `A password needs at least ${LENGTH.password.min} characters.`,
);

export const handle = z
  .string('Enter a handle.')
  .overwrite((value) => unpasted(value).replace(/^@/, '').toLowerCase())
  .regex(
    new RegExp(`^[a-z0-9_]{${LENGTH.handle.min},${LENGTH.handle.max}}$`),
    `A handle has ${LENGTH.handle.min} to ${LENGTH.handle.max} characters: a–z, 0–9 and _.`,
  );

export const inviteCode = z
  .string('Enter an invite code.')
  .overwrite((value) => unpasted(value).replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`),
    `An invite code has ${INVITE_LENGTH} letters and digits, and never 0, O, 1, I or L.`,
  );

export const plan = z.enum(['free', 'trial', 'pro']);
export type Plan = z.infer<typeof plan>;

export const store = z.enum(['local', 'apple', 'google']);
export type Store = z.infer<typeof store>;

/** Which kinds of notification raise an alert. The list always holds them all. */
export const alerts = z.object({ shared: z.boolean(), comment: z.boolean(), rating: z.boolean() });
export type Alerts = z.infer<typeof alerts>;

export const profile = z.object({
  id,
  authSubject: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  /** Null, like `handle`, until the profile is set up. */
  displayName: z.string().nullable(),
  handle: z.string().nullable(),
  inviteCode: z.string(),
  createdAt: instant,
  plan,
  trialEndsAt: instant,
  trialDaysLeft: z.int(),
  proExpiresAt: instant.nullable(),
  deletionRequestedAt: instant.nullable(),
  erasesAt: instant.nullable(),
  alerts,
});
export type Profile = z.infer<typeof profile>;

export const sessionRequest = z.object({ code: opaque(200), codeVerifier: opaque(128) });
export const session = z.object({ token: z.string() });
export type Session = z.infer<typeof session>;

export const profileInput = z.object({
  displayName: oneLine('The name', LENGTH.displayName),
  handle,
});
export type ProfileInput = z.infer<typeof profileInput>;

export const emailChange = z.object({ email, password });
export type EmailChange = z.infer<typeof emailChange>;

export const emailConfirmation = z.object({
  code: z
    .string()
    .overwrite((value) => unpasted(value).replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'The code has 6 digits.'),
});

export const deviceInput = z.object({ token: opaque(1000), platform: z.enum(['ios', 'android']) });
export type DeviceInput = z.infer<typeof deviceInput>;

/** The counts behind badges, banners and the system groups. */
export const summary = z.object({
  unreadNotifications: z.int(),
  incomingRequests: z.int(),
  toRate: z.int(),
  sharedWithMe: z.int(),
  top: z.int(),
  archived: z.int(),
  /** Own ideas with at least one recipient: those that pause without Pro. */
  sharedByMe: z.int(),
});
export type Summary = z.infer<typeof summary>;

export const serverInfo = z.object({
  operatorName: z.string(),
  contactEmail: z.string(),
  /** False in production. */
  acceptsLocalPurchases: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfo>;
