import type { Profile } from '@ideas/contract';
import { noop } from 'es-toolkit';
import type { Billing, Receipt } from '@/core/ports/billing';
import { type Account, meQuery } from '@/features/auth';
import { isRefusal } from '@/shared/infra/errors';

/** `unconfirmed` is paid at the store, while the server could not be told or could not check. */
export type Outcome = 'pro' | 'nothing' | 'cancelled' | 'pending' | 'unconfirmed' | 'store-failed';

function adopt({ queryClient }: Account, profile: Profile): Outcome {
  const before = queryClient.getQueryData(meQuery.queryKey);
  queryClient.setQueryData(meQuery.queryKey, profile);
  if (before?.plan !== profile.plan) void queryClient.invalidateQueries();
  return profile.plan === 'pro' ? 'pro' : 'nothing';
}

async function askServer(account: Account): Promise<Outcome> {
  return adopt(account, await account.api.get<Profile>('/me'));
}

/** The store hears last, so a purchase that the server missed is offered again. */
export async function redeem(account: Account, { finish, ...input }: Receipt): Promise<Outcome> {
  try {
    const profile = await account.api.post<Profile>('/me/purchase', input);
    finish().catch(noop);
    return adopt(account, profile);
  } catch (error) {
    if (isRefusal(error, 'PURCHASE_REFUSED', 'PURCHASE_TAKEN')) throw error;
    return isRefusal(error, 'PURCHASE_PENDING') ? 'pending' : 'unconfirmed';
  }
}

/** Asks the server first, so that no one pays while it is out of reach, or pays twice. */
export async function buy(account: Account, billing: Billing): Promise<Outcome> {
  if ((await askServer(account)) === 'pro') return 'pro';
  const result = await billing.purchase(account.id).catch(() => 'store-failed' as const);
  return typeof result === 'string' ? result : redeem(account, result);
}

/** Pro belongs to the account, so one bought on another device counts as restored too. */
export async function restore(account: Account, billing: Billing | null): Promise<Outcome> {
  if ((await askServer(account)) === 'pro') return 'pro';
  const result = await billing?.restore().catch(() => 'store-failed' as const);
  if (!result) return 'nothing';
  return typeof result === 'string' ? result : redeem(account, result);
}
