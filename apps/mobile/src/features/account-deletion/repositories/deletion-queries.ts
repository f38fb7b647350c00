import type { DeletionPreview, Profile } from '@ideas/contract';
import { mutationOptions, queryOptions } from '@tanstack/react-query';
import { type Account, type Ending, endSession, meQuery } from '@/features/auth';
import { accountData } from '@/features/sync';
import { api } from '@/shared/infra/api';
import { isRefusal } from '@/shared/infra/errors';

export const previewQuery = queryOptions({
  queryKey: ['deletion-preview'],
  queryFn: ({ signal }) => api.get<DeletionPreview>('/me/deletion-preview', { signal }),
  staleTime: 0,
  gcTime: 0,
});

/** Only once the server has confirmed. */
async function leave({ id }: Account, ending: Ending): Promise<void> {
  await endSession(ending);
  // A 401 on another call may have ended the session first, which keeps unsynced work.
  await accountData.wipe(id);
}

export const requestMutation = mutationOptions({
  async mutationFn(account: Account) {
    // This refusal answers a second try, after the reply to the first was lost.
    await account.api.delete('/me').catch((error) => {
      if (!isRefusal(error, 'ACCOUNT_DELETED')) throw error;
    });
    await leave(account, { reason: 'deleted-here' });
  },
});

/** When another device has kept the account already, its profile moves this one on too. */
function followProfile(error: Error, { queryClient }: Account): void {
  if (isRefusal(error, 'NO_DELETION_PENDING')) void queryClient.invalidateQueries(meQuery);
}

export const keepMutation = mutationOptions({
  async mutationFn(account: Account) {
    const profile = await account.api.post<Profile>('/me/restore');
    await account.queryClient.cancelQueries(meQuery);
    account.queryClient.setQueryData(meQuery.queryKey, profile);
  },
  onError: followProfile,
});

export const eraseMutation = mutationOptions({
  async mutationFn(account: Account) {
    await account.api.post('/me/erase');
    await leave(account, { reason: 'erased' });
  },
  onError: followProfile,
});
