import type { Plan, Profile } from '@ideas/contract';
import { hasPro, planAt, trialDaysLeft } from '@ideas/rules';

export interface PlanNow {
  plan: Plan;
  hasPro: boolean;
  trialDaysLeft: number;
}

/**
 * The server's word, moved on by the time that has passed here since. So a trial ends offline
 * too, and a device whose clock is wrong still shows the server's plan.
 */
export function planNow(profile: Profile, fetchedAt: Date, now: Date): PlanNow {
  const byClock = planAt(profile, now);
  const ranOutSince = hasPro(profile.plan) && byClock !== planAt(profile, fetchedAt);
  const plan = ranOutSince ? byClock : profile.plan;
  const daysPassed =
    trialDaysLeft(profile.trialEndsAt, fetchedAt) - trialDaysLeft(profile.trialEndsAt, now);
  const daysLeft = Math.max(plan === 'trial' ? 1 : 0, profile.trialDaysLeft - daysPassed);
  return { plan, hasPro: hasPro(plan), trialDaysLeft: daysLeft };
}
