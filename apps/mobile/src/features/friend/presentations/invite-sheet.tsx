import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { Share, View } from 'react-native';
import { useMe } from '@/features/auth';
import { API_URL } from '@/shared/infra/api-address';
import { Button, confirm, Failure, Sheet, type SheetControl, Text } from '@/shared/ui';
import { renewingCode } from '../repositories/friend-mutations';
import { QrCode } from './qr-code';

const HINT = 'A friend scans this or enters the code, and you get their request.';

export function InviteSheet(sheet: SheetControl): ReactElement {
  const { inviteCode } = useMe();
  const [notice, setNotice] = useState<string | null>(null);
  const renewal = useMutation({ ...renewingCode, meta: { quiet: true } });
  // The web app's address, which opens for someone who has not installed anything.
  const link = `${API_URL}/app/invite/${inviteCode}`;

  const copy = async (name: 'Code' | 'Link', text: string): Promise<void> => {
    const isCopied = await setStringAsync(text).catch(() => false);
    setNotice(isCopied ? `${name} copied` : `Copying is not allowed here. Send this: ${text}`);
  };
  // Many desktop browsers have no share sheet. A browser reports a cancelled one as an error.
  const sendLink = (): void => {
    Share.share({
      message: `Be my friend on Idea Sharing, with code ${inviteCode}: ${link}`,
    }).catch((error: Error) => (error.name === 'AbortError' ? undefined : copy('Link', link)));
  };
  const renew = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Get a new code?',
      message: 'The old code and its links stop working. Your friends and requests stay.',
      action: 'Get a new code',
    });
    if (agreed) renewal.mutate(undefined, { onSuccess: () => setNotice('This is your new code') });
  };

  return (
    <Sheet
      {...sheet}
      title="My invite code"
      onClosed={() => {
        setNotice(null);
        renewal.reset();
      }}
      footer={
        <>
          <Failure error={renewal.error} />
          <Button icon="share-outline" label="Send link" onPress={sendLink} />
          <View className="flex-row gap-2">
            <Button
              compact
              kind="secondary"
              icon="copy-outline"
              label="Copy code"
              className="flex-1"
              onPress={() => copy('Code', inviteCode)}
            />
            <Button
              compact
              kind="secondary"
              icon="refresh"
              label="Renew"
              className="flex-1"
              busy={renewal.isPending}
              onPress={renew}
            />
          </View>
        </>
      }
    >
      <QrCode text={link} label="QR code of my invite link" />
      <View className="gap-1">
        <Text selectable variant="title" className="text-center tracking-[6px]">
          {inviteCode}
        </Text>
        <Text aria-live="polite" color={notice ? 'good' : 'soft'} className="min-h-12 text-center">
          {notice ?? HINT}
        </Text>
      </View>
    </Sheet>
  );
}
