import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { OfflineError } from '@/shared/infra/errors';
import { toast, useColor } from '@/shared/ui';
import { finishSignIn } from '../services/sign-in';

const EXPIRED = 'That sign-in has expired. Please try again.';

/** Where the hosted page returns. On success, the router leaves it for the next stage. */
export function CallbackScreen(): ReactElement {
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  useEffect(() => {
    const giveUp = (message: string): void => {
      toast(message);
      router.dismissTo('/welcome');
    };
    finishSignIn({ code, state }).then(
      (signedIn) => signedIn || giveUp(EXPIRED),
      (error) => giveUp(error instanceof OfflineError ? error.message : EXPIRED),
    );
  }, [code, state]);
  return (
    <View className="flex-1 items-center justify-center bg-ground">
      <ActivityIndicator aria-label="Signing in" size="large" color={useColor('amber')} />
    </View>
  );
}
