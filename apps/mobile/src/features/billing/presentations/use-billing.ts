import { useMutation, useQuery } from '@tanstack/react-query';
import type { Billing } from '@/core/ports/billing';
import { serverInfoQuery, useAccount } from '@/features/auth';
import { toast } from '@/shared/ui';
import { localBilling } from '../infra/local-billing';
import { restore } from '../services/purchases';

export function useRestore(): { restore: () => void; isRestoring: boolean } {
  const account = useAccount();
  const { data } = useQuery(serverInfoQuery);
  const billing: Billing | null = data?.acceptsLocalPurchases ? localBilling : null;
  const { mutate, isPending } = useMutation({
    mutationFn: () => restore(account, billing),
    onSuccess: (outcome) =>
      toast(outcome === 'pro' ? 'Pro is active' : 'No subscription to restore'),
  });
  return { restore: () => mutate(), isRestoring: isPending };
}
