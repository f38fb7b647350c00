import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount, useMe, useSignOut } from '@/features/auth';
import { longDate } from '@/shared/lib/wording';
import { Button, Card, confirm, IconTile, Screen, Text, toast } from '@/shared/ui';
import { eraseMutation, keepMutation } from '../repositories/deletion-queries';
import { ExportControl } from './export-control';
import { useExport } from './use-export';

export function PendingScreen(): ReactElement {
  const account = useAccount();
  const { email, erasesAt } = useMe();
  const signOut = useSignOut();
  const download = useExport();
  const keep = useMutation({ ...keepMutation, onSuccess: () => toast('Your account is back') });
  const erase = useMutation(eraseMutation);
  const isDeciding = keep.isPending || erase.isPending;

  async function askToErase(): Promise<void> {
    const agreed = await confirm({
      title: 'Erase everything now?',
      message: 'This cannot be undone. Download your data first if you want a copy.',
      action: 'Erase for good',
      destructive: true,
    });
    if (agreed) erase.mutate(account);
  }

  return (
    <Screen kind="root" title="Deletion pending">
      <View className="grow justify-center">
        <Card className="items-center gap-1 px-5 py-6">
          <IconTile icon="hourglass-outline" size={56} />
          <Text color="soft" className="mt-3 text-center">
            Your account will be erased on
          </Text>
          <Text variant="headline" className="text-center">
            {erasesAt && longDate(erasesAt)}
          </Text>
          <Text variant="detail" color="soft" className="max-w-full text-center">
            {email}
          </Text>
          <Text color="soft" className="mt-3 text-center">
            No one can see it now. If you keep it, your ideas, friends, ratings and comments come
            back as they were.
          </Text>
        </Card>
      </View>
      <View className="gap-2.5">
        <Button
          label="Keep my account"
          busy={keep.isPending}
          disabled={isDeciding}
          onPress={() => keep.mutate(account)}
        />
        <ExportControl download={download} kind="secondary" />
        <View className="flex-row flex-wrap">
          <Button
            kind="plain-danger"
            label="Erase now"
            className="grow"
            busy={erase.isPending}
            disabled={isDeciding || download.status === 'pending'}
            onPress={askToErase}
          />
          <Button
            kind="plain"
            label="Sign out"
            className="grow"
            disabled={isDeciding}
            onPress={signOut}
          />
        </View>
      </View>
    </Screen>
  );
}
