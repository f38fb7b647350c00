import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { match } from 'ts-pattern';
import { useMe, usePlan } from '@/features/auth';
import { counted, longDate } from '@/shared/lib/wording';
import { Button, Card, IconTile, Text } from '@/shared/ui';

const NAMES = { free: 'Free', trial: 'Trial', pro: 'Pro' } as const;

export function PlanCard(): ReactElement {
  const { plan, trialDaysLeft } = usePlan();
  const { proExpiresAt } = useMe();
  const detail = match(plan)
    .with('trial', () => `${counted(trialDaysLeft, 'day')} left`)
    .with('pro', () => proExpiresAt && `Active until ${longDate(proExpiresAt)}`)
    .with('free', () => 'Pro lets you share your ideas')
    .exhaustive();
  return (
    <Card role="region" aria-label="Your plan">
      <View className="flex-row items-center gap-3">
        <IconTile icon={plan === 'free' ? 'sparkles-outline' : 'sparkles'} size={48} />
        <View className="flex-1">
          <Text variant="section">{NAMES[plan]}</Text>
          <Text color="soft">{detail}</Text>
        </View>
      </View>
      {plan !== 'pro' && <Button label="Upgrade" onPress={() => router.push('/upgrade')} />}
    </Card>
  );
}
