import type { Profile } from '@ideas/contract';
import type { Billing, Receipt } from '@/core/ports/billing';
import { type Account, meQuery } from '@/features/auth';

export type Outcome = 'pro' | 'cancelled' | 'pending' | 'nothing';

function adopt({ queryClient }: Account, profile: Profile): Outcome {
  queryClient.setQueryData(meQuery.queryKey, profile);
  return profile.plan === 'pro' ? 'pro' : 'nothing';
}

/** The store hears last, so a purchase that the server missed is offered again. */
export async function redeem(account: Account, { finish, ...input }: Receipt): Promise<Outcome> {
  const outcome = adopt(account, await account.api.post<Profile>('/me/purchase', input));
  await finish().catch(() => {});
  return outcome;
}

export async function buy(account: Account, billing: Billing): Promise<Outcome> {
  const result = await billing.purchase();
  return typeof result === 'string' ? result : redeem(account, result);
}

/** Pro belongs to the account, so one bought on another device counts as restored too. */
export async function restore(account: Account, billing: Billing | null): Promise<Outcome> {
  const result = await billing?.restore();
  if (result === 'cancelled') return result;
  return result ? redeem(account, result) : adopt(account, await account.api.get<Profile>('/me'));
}
