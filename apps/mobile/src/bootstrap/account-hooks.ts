import { match } from 'ts-pattern';
import { discardLastExport } from '@/features/account-deletion/infra/export-file';
import type { AccountHooks } from '@/features/auth/models/account';
import { accountData, startSync, stopSync } from '@/features/sync';

/** What starts and ends with a signed-in account. */
export const accountHooks: AccountHooks = {
  async start({ id, api }, { displayName, handle }) {
    await startSync({ id, displayName: displayName ?? '', handle: handle ?? '' }, api);
  },

  async end({ id }, ending) {
    await stopSync();
    await match(ending)
      .with({ reason: 'deleted-here' }, { reason: 'erased' }, () => accountData.wipe(id))
      .with({ reason: 'deleted-elsewhere' }, ({ erasesAt }) => accountData.holdUntil(id, erasesAt))
      .otherwise(() => accountData.keepOnlyUnsynced(id));
    discardLastExport();
  },
};
