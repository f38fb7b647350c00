import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWaitingLink } from '@/features/auth/presentations/use-waiting-link';
import { useSession } from '@/features/auth/services/session';
import { EmptyState } from '@/shared/ui';
import { openSession } from './start-app';

/** Each stage of the account has routes of its own, and can reach no others. */
export function RootStack(): ReactElement | null {
  const stage = useSession((session) => session.stage);
  const failure = useSession((session) => session.failure);
  useWaitingLink(stage);

  if (failure) {
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          icon="alert-circle-outline"
          title="Can't open this device's storage"
          message="Free up some space, then try again."
          action={{ label: 'Try again', onPress: openSession }}
        />
      </View>
    );
  }
  if (stage === null) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signed-out'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'needs-profile'}>
        <Stack.Screen name="set-up" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'deletion-pending'}>
        <Stack.Screen name="deletion-pending" />
      </Stack.Protected>
    </Stack>
  );
}
