import { useMemo } from 'react';
import { useAccount } from '@/features/auth';
import { useLiveEvents } from '@/features/live';
import { pushFeed, useAlerts } from '@/features/notification';
import { createLocalPush } from '@/shared/infra/local-push';

const push = createLocalPush();

/** Live events refresh the screens and feed the local push, whose messages become alerts. */
export function useNews(): void {
  const { api } = useAccount();
  useLiveEvents(useMemo(() => pushFeed(api, push.emit), [api]));
  useAlerts(push);
}
