import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Billing } from '@/core/ports/billing';
import { useAccount } from '@/features/auth';
import { messageOf } from '@/shared/infra/errors';
import { openPage } from '@/shared/lib/open-page';
import { Banner, Button, Text, toast } from '@/shared/ui';
import { buy, restore } from '../services/purchases';
import { NOTICES } from './notices';

/** The price, the buttons and what came of them. */
export function Checkout({ billing }: { billing: Billing }): ReactElement {
  const account = useAccount();
  const price = useQuery({ queryKey: ['price', billing.storeName], queryFn: billing.getPrice });
  const { mutate, data, error, isPending, variables } = useMutation({
    meta: { quiet: true },
    mutationFn: (step: typeof buy) => step(account, billing),
    onSuccess: (outcome) => {
      if (outcome === 'pro') toast(NOTICES.pro.title);
    },
  });
  const notice = error
    ? { title: messageOf(error), tone: 'danger' as const }
    : data && NOTICES[data];
  return (
    <>
      <View aria-live="polite">{notice && <Banner {...notice} />}</View>
      {price.isError && !price.data ? (
        <Banner
          title="The store didn't send the price"
          action={{ label: 'Try again', onPress: price.refetch }}
        />
      ) : (
        <Text variant="section" className="text-center">
          {price.data ? `${price.data} a month` : 'Getting the price…'}
        </Text>
      )}
      <Button
        label="Buy"
        busy={isPending && variables === buy}
        disabled={isPending || !price.data}
        onPress={() => mutate(buy)}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button
          compact
          kind="plain"
          label="Restore"
          busy={isPending && variables === restore}
          disabled={isPending}
          onPress={() => mutate(restore)}
        />
        <Button compact kind="plain" label="Terms" onPress={() => openPage('/terms')} />
        <Button compact kind="plain" label="Privacy" onPress={() => openPage('/privacy')} />
      </View>
    </>
  );
}
