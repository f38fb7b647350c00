import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A screen that a link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
