import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { summaryQuery } from '@/features/auth';
import { markRead, notificationsQuery } from '../repositories/notification-queries';

export function useMarkRead(meta?: { quiet: true }): UseMutationResult<void, Error, string | null> {
  const client = useQueryClient();
  return useMutation({
    meta,
    mutationFn: markRead,
    onSuccess: () =>
      Promise.all(
        [notificationsQuery, summaryQuery].map(({ queryKey }) =>
          client.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
