import type { NotificationKind } from '@ideas/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { meQuery, useMe, usePlan } from '@/features/auth';
import { Card, Screen, SwitchRow, Text } from '@/shared/ui';
import { saveAlerts } from '../repositories/notification-queries';

const KINDS: { kind: NotificationKind; title: string; subtitle: string }[] = [
  { kind: 'shared', title: 'Shared ideas', subtitle: 'A friend shares an idea with you' },
  { kind: 'comment', title: 'Comments', subtitle: 'On your ideas, and those you take part in' },
  { kind: 'rating', title: 'Ratings', subtitle: 'A friend rates one of your ideas' },
];

export function AlertSettingsScreen(): ReactElement {
  const client = useQueryClient();
  const me = useMe();
  const { hasPro } = usePlan();
  const saving = useMutation({
    scope: { id: 'alerts' },
    mutationFn: saveAlerts,
    onSuccess: (profile) => client.setQueryData(meQuery.queryKey, profile),
  });
  const alerts = saving.isPending ? saving.variables : me.alerts;
  return (
    <Screen title="Notification settings">
      <View className="gap-2.5">
        <Card rows>
          {KINDS.map(({ kind, ...words }) => (
            <SwitchRow
              key={kind}
              {...words}
              value={alerts[kind]}
              onChange={(isOn) => saving.mutate({ ...alerts, [kind]: isOn })}
            />
          ))}
        </Card>
        <Text variant="detail" color="soft" className="px-4">
          Alerts appear while the app is open. Your list of notifications keeps everything, whatever
          you choose here.{!hasPro && ' News of your own ideas needs Pro.'}
        </Text>
      </View>
    </Screen>
  );
}
