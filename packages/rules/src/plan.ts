import type { Plan } from '@ideas/contract';

export const DAY_MS = 86_400_000;
export const TRIAL_DAYS = 14;
export const TRIAL_WARNING_DAYS = 3;
export const FREE_GROUP_LIMIT = 3;
export const ERASURE_DELAY_DAYS = 14;

/** Dates as the API sends them, or as the database client returns them. */
type Moment = string | Date;

export interface PlanDates {
  trialEndsAt: Moment;
  proExpiresAt: Moment | null;
}

function msUntil(moment: Moment, now: Date): number {
  return new Date(moment).getTime() - now.getTime();
}

export function daysAfter(moment: Moment, days: number): Date {
  return new Date(new Date(moment).getTime() + days * DAY_MS);
}

export function planAt({ trialEndsAt, proExpiresAt }: PlanDates, now: Date): Plan {
  if (proExpiresAt !== null && msUntil(proExpiresAt, now) > 0) return 'pro';
  return msUntil(trialEndsAt, now) > 0 ? 'trial' : 'free';
}

export function hasPro(plan: Plan): boolean {
  return plan !== 'free';
}

export function trialDaysLeft(trialEndsAt: Moment, now: Date): number {
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil(msUntil(trialEndsAt, now) / DAY_MS)));
}

export function mayCreateGroup(plan: Plan, ownedGroups: number): boolean {
  return hasPro(plan) || ownedGroups < FREE_GROUP_LIMIT;
}

export function erasureDate(requestedAt: Moment): Date {
  return daysAfter(requestedAt, ERASURE_DELAY_DAYS);
}
