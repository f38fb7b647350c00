import type { Billing } from '@/core/ports/billing';

/** A browser has no store. */
export const storeBilling: Billing | null = null;
