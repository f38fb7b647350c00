import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import type { Billing } from '@/core/ports/billing';
import { serverInfoQuery, usePlan, useSummary } from '@/features/auth';
import { counted } from '@/shared/lib/wording';
import { Banner, goBack, IconTile, Loaded, Screen, Text } from '@/shared/ui';
import { Benefits } from './benefits';
import { Checkout } from './checkout';
import { billingFor } from './use-billing';

function Pitch(): ReactElement {
  const { plan, trialDaysLeft } = usePlan();
  const shared = useSummary()?.sharedByMe ?? 0;
  const situation = {
    pro: 'You have Pro. Thank you.',
    trial: `Your trial has ${counted(trialDaysLeft, 'day')} left.`,
    free:
      shared > 0
        ? `Pro resumes ${counted(shared, 'paused idea')} at once.`
        : 'Capturing ideas stays free. Pro lets you share them.',
  }[plan];
  return (
    <View className="items-center gap-2">
      <IconTile icon="sparkles" size={64} />
      <Text variant="headline" heading={2} className="mt-2 text-center">
        Hear what friends think
      </Text>
      <Text color="soft" className="text-center">
        {situation}
      </Text>
    </View>
  );
}

function SmallPrint({ billing: { storeName } }: { billing: Billing }): ReactElement {
  return (
    <Text variant="detail" color="soft" className="text-center">
      {storeName
        ? `Billed through ${storeName}, starting today. It renews every month until you cancel there, at least a day before the month ends.`
        : 'This is a test server. Buying grants one month and charges nothing.'}{' '}
      If Pro ends, sharing pauses and nothing is deleted.
    </Text>
  );
}

/** Also when Pro arrives by itself, as after a parent's approval. */
function useCloseOnUpgrade(isPro: boolean): void {
  const [wasPro] = useState(isPro);
  useFocusEffect(
    useCallback(() => {
      if (isPro && !wasPro) goBack();
    }, [isPro, wasPro]),
  );
}

export function UpgradeScreen(): ReactElement {
  const server = useQuery(serverInfoQuery);
  const billing = billingFor(server.data);
  const isPro = usePlan().plan === 'pro';
  useCloseOnUpgrade(isPro);
  const offer = billing ? (
    <Checkout billing={billing} />
  ) : (
    <Banner
      tone="accent"
      icon="phone-portrait-outline"
      title="Subscribe in the phone app"
      message="Sign in there with this account. Pro then works here too."
    />
  );
  return (
    <Screen title="Upgrade" kind="modal" footer={server.data && !isPro && offer}>
      <Loaded query={server}>
        {() => (
          <>
            <Pitch />
            <Benefits />
            {billing && !isPro && <SmallPrint billing={billing} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
