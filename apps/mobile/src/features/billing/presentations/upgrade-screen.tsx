import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/features/auth';
import { Button, goBack, Screen, Text, toast } from '@/shared/ui';
import { localBilling } from '../infra/local-billing';
import { buy } from '../services/purchases';
import { Benefits } from './benefits';
import { useRestore } from './use-billing';

export function UpgradeScreen(): ReactElement {
  const account = useAccount();
  const price = useQuery({ queryKey: ['price'], queryFn: localBilling.getPrice });
  const { restore, isRestoring } = useRestore();
  const purchase = useMutation({
    mutationFn: () => buy(account, localBilling),
    onSuccess: () => {
      void account.queryClient.invalidateQueries();
      toast('Pro is active');
      goBack();
    },
  });
  return (
    <Screen
      title="Upgrade"
      kind="modal"
      footer={
        <>
          <Button label="Buy" busy={purchase.isPending} onPress={() => purchase.mutate()} />
          <Button kind="plain" compact label="Restore" busy={isRestoring} onPress={restore} />
        </>
      }
    >
      <Benefits />
      {price.data && <Text variant="headline">{price.data} a month</Text>}
    </Screen>
  );
}
