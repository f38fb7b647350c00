import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/features/auth';
import { accountData, useSyncStatus } from '@/features/sync';
import { counted } from '@/shared/lib/wording';
import { Banner } from '@/shared/ui';

/** Ideas that only this device has, and what that means here. */
export function UnsyncedBanner({ message }: { message: string }): ReactElement | null {
  const { id } = useAccount();
  const { waiting, failed } = useSyncStatus();
  const { data: count = 0 } = useQuery({
    queryKey: ['unsynced', waiting, failed],
    queryFn: () => accountData.countUnsynced(id),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  if (count === 0) return null;
  const title = `${counted(count, 'idea on this device has', 'ideas on this device have')} not synced`;
  return <Banner tone="danger" icon="cloud-offline-outline" title={title} message={message} />;
}
