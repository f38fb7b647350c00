import type { DeviceInput } from '@ideas/contract';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { Push } from '@/core/ports/push';
import { useAccount, useMe } from '@/features/auth';
import { toast } from '@/shared/ui';

/** The API knows only the two phones, so a browser counts as Android. */
const PLATFORM: DeviceInput['platform'] = Platform.OS === 'ios' ? 'ios' : 'android';

/** Once per sign-in, and again on reconnecting if that failed. */
function useRegistration(push: Push, isAllowed: boolean): void {
  const { api } = useAccount();
  useQuery({
    queryKey: ['push', 'device'],
    enabled: isAllowed,
    staleTime: Number.POSITIVE_INFINITY,
    refetchOnReconnect: true,
    queryFn: async () => {
      const device: DeviceInput = { token: await push.getToken(), platform: PLATFORM };
      await api.put('/me/device', device);
      return device;
    },
  });
}

/** Shows a pushed message as an alert, unless its kind is off or it is on screen already. */
export function useAlerts(push: Push): void {
  const { alerts } = useMe();
  const path = usePathname();
  const { data: isAllowed = false } = useQuery({
    queryKey: ['push', 'permission'],
    queryFn: () => push.requestPermission(),
  });
  useRegistration(push, isAllowed);
  useEffect(() => {
    if (!isAllowed) return;
    return push.onReceive(({ kind, ideaId, text }) => {
      if (!alerts[kind] || path === `/idea/${ideaId}` || path === '/notifications') return;
      toast(text, { label: 'Open', onPress: () => router.push(`/idea/${ideaId}`) });
    });
  }, [push, isAllowed, alerts, path]);
}
