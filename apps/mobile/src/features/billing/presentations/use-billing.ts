import type { ServerInfo } from '@ideas/contract';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import type { Billing } from '@/core/ports/billing';
import { serverInfoQuery, useAccount, usePlan } from '@/features/auth';
import { localBilling } from '../infra/local-billing';
import { storeBilling } from '../infra/store-billing';
import { redeem } from '../services/purchases';

const RETRY_MS = 60_000;
const ENTITLEMENT = ['entitlement'];

/** A release build for a phone always sells through its store. Null: nothing sells here. */
export function billingFor(server: ServerInfo | undefined): Billing | null {
  return server?.acceptsLocalPurchases && (__DEV__ || !storeBilling) ? localBilling : storeBilling;
}

export function useBilling(): Billing | null {
  return billingFor(useQuery(serverInfoQuery).data);
}

/**
 * Hands the server what the store sold without its knowing: a late payment, or a purchase whose
 * confirmation was cut off. As a query, it runs again on reconnecting and on returning to the app.
 */
export function useLatePurchases(): void {
  const account = useAccount();
  const billing = useBilling();
  const { plan } = usePlan();
  useQuery({
    queryKey: ENTITLEMENT,
    enabled: billing?.onPurchase !== undefined && plan !== 'pro',
    queryFn: async () => {
      const receipt = await billing?.currentEntitlement();
      return receipt ? redeem(account, receipt) : 'nothing';
    },
    refetchInterval: ({ state }) => state.data === 'unconfirmed' && RETRY_MS,
  });
  useEffect(
    () =>
      billing?.onPurchase?.((receipt) => {
        const remember = (outcome: string): unknown =>
          account.queryClient.setQueryData(ENTITLEMENT, outcome);
        redeem(account, receipt).then(remember, noop);
      }),
    [account, billing],
  );
}
