import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount, usePlan } from '@/features/auth';
import { Row, toast, toastError } from '@/shared/ui';
import { restore } from '../services/purchases';
import { NOTICES } from './notices';
import { useBilling } from './use-billing';

export function SubscriptionRows(): ReactElement {
  const account = useAccount();
  const billing = useBilling();
  const manage = usePlan().plan === 'pro' && billing?.manage;
  const restoring = useMutation({
    mutationFn: () => restore(account, billing),
    onSuccess: (outcome) => {
      const notice = NOTICES[outcome];
      if (notice) toast(notice.title);
    },
  });
  return (
    <>
      {manage && (
        <Row
          icon="card-outline"
          title="Manage subscription"
          onPress={() => manage().catch(toastError)}
        />
      )}
      <Row
        icon="refresh-outline"
        title="Restore purchases"
        chevron={false}
        disabled={restoring.isPending}
        onPress={() => restoring.mutate()}
      />
    </>
  );
}
