import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useListsFollowSync } from '@/features/idea/presentations/use-lists-follow-sync';

/** A screen that a link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  useListsFollowSync();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
