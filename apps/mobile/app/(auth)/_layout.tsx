import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function SignedOutLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
