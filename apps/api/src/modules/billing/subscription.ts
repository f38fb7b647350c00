import { DAY_MS } from '@ideas/rules';
import { HOUR_MS, MINUTE_MS } from '../../common/clock';

/** `suspended` is unpaid but may come back: pending, on hold, paused, or in billing retry. */
export type Standing = 'renewing' | 'last-period' | 'suspended' | 'ended';

/** A subscription to Pro, as a store describes it. */
export interface Subscription {
  /** Stays the same across renewals. */
  transactionId: string;
  standing: Standing;
  /** The end of the paid period, or of the store's grace period. */
  expiresAt: Date;
  /** The account that the app named when it was bought. */
  buyerId?: string;
  /** Present while the store waits to hear that Pro was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface Terms {
  standing: Standing;
  expiresAt: Date;
  extendedUntil: Date | null;
  checkAfter: Date | null;
}

const RENEWAL_MARGIN_MS = HOUR_MS;
const LONGEST_EXTENSION_MS = 7 * DAY_MS;
export const SOONEST_CHECK_MS = 10 * MINUTE_MS;

export function isPaid({ standing, expiresAt }: Subscription, now: Date): boolean {
  return standing === 'renewing' || (standing === 'last-period' && expiresAt > now);
}

/**
 * What follows from a store's last word. Applied again to the same word while the store is
 * silent, it keeps a renewing subscriber on Pro an hour at a time, for up to a week.
 */
export function termsAt(subscription: Subscription, moment: Date): Terms {
  const { standing } = subscription;
  const now = moment.getTime();
  const expiry = subscription.expiresAt.getTime();
  if (!isPaid(subscription, moment)) {
    const mayReturn = standing === 'suspended';
    return {
      standing: mayReturn ? standing : 'ended',
      expiresAt: new Date(Math.min(expiry, now)),
      extendedUntil: null,
      checkAfter: mayReturn ? new Date(now + HOUR_MS) : null,
    };
  }
  const extended = Math.min(
    Math.max(expiry, now) + RENEWAL_MARGIN_MS,
    expiry + LONGEST_EXTENSION_MS,
  );
  return {
    standing,
    expiresAt: subscription.expiresAt,
    extendedUntil: standing === 'renewing' ? new Date(extended) : null,
    // At expiry for the renewal, and daily for a refund.
    checkAfter: new Date(Math.min(now + DAY_MS, Math.max(expiry, now + SOONEST_CHECK_MS))),
  };
}
