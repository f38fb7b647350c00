import { daysAfter } from '@ideas/rules';
import { expect, test } from 'vitest';
import { planNow } from '@/features/auth/models/plan-now';

const day = (days) => daysAfter('2027-01-01T12:00:00Z', days);
const TRIAL = { plan: 'trial', trialEndsAt: day(14), proExpiresAt: null, trialDaysLeft: 14 };
const PAID = { ...TRIAL, plan: 'pro', proExpiresAt: day(30) };
const FREE = { ...TRIAL, plan: 'free', trialDaysLeft: 0 };

test.each([
  ['counts down between fetches', TRIAL, 0, 11.5, 'trial', 3],
  ['ends a trial without the server', TRIAL, 0, 14, 'free', 0],
  ['ends a subscription without the server', PAID, 0, 31, 'free', 0],
  ['trusts the server over a clock that runs ahead', TRIAL, 400, 400, 'trial', 14],
  ['trusts the server over a clock that runs behind', FREE, 0, 1, 'free', 0],
])('the plan %s', (_, profile, fetched, now, plan, trialDaysLeft) => {
  expect(planNow(profile, day(fetched), day(now))).toEqual({
    plan,
    trialDaysLeft,
    hasPro: plan !== 'free',
  });
});
