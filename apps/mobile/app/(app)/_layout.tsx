import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useNews } from '@/bootstrap/use-news';
import { useLatePurchases } from '@/features/billing';
import { useListsFollowSync } from '@/features/idea/presentations/use-lists-follow-sync';

/** A screen that a link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const EDITOR = { animation: 'slide_from_bottom' } as const;

export default function AppLayout(): ReactElement {
  useListsFollowSync();
  useNews();
  useLatePurchases();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="idea/new" options={EDITOR} />
      <Stack.Screen name="idea/[id]/edit" options={EDITOR} />
    </Stack>
  );
}
