import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useSyncStatus } from '@/features/sync';
import { refreshLists } from '../repositories/idea-cache';

/** Once the outbox has emptied, the server's lists and counts have changed. */
export function useListsFollowSync(): void {
  const client = useQueryClient();
  const { waiting, failed } = useSyncStatus();
  const isSending = waiting > failed;
  const wasSending = useRef(isSending);
  useEffect(() => {
    if (wasSending.current && !isSending) void refreshLists(client);
    wasSending.current = isSending;
  }, [client, isSending]);
}
