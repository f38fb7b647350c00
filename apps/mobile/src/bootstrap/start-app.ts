import '@/shared/infra/polyfills';
import type { QueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { restoreSession } from '@/features/auth/services/session';
import { accountData } from '@/features/sync';
import { watchConnectivity } from '@/shared/infra/connectivity';
import { createQueryClient, refetchOnReturn } from '@/shared/infra/query-client';
import { device } from '@/shared/infra/storage/device';
import { toastError } from '@/shared/ui';
import { accountHooks } from './account-hooks';

export const signedOutQueries: QueryClient = createQueryClient(toastError);

export function openSession(): Promise<void> {
  return restoreSession({
    hooks: accountHooks,
    store: device.values,
    createQueryClient: () => createQueryClient(toastError),
  });
}

/** Runs once, before the first render. */
export function startApp(): void {
  void SplashScreen.preventAutoHideAsync();
  watchConnectivity();
  refetchOnReturn();
  void accountData.purgeExpired().then(openSession, openSession).finally(SplashScreen.hide);
}
