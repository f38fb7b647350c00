import { match } from 'ts-pattern';
import { discardLastExport } from '@/features/account-deletion/infra/export-file';
import type { AccountHooks } from '@/features/auth/models/account';
import { crashReports } from '@/features/crash-report';
import { accountData, startSync, stopSync } from '@/features/sync';

/** What starts and ends with a signed-in account. */
export const accountHooks: AccountHooks = {
  async start({ id, api }, { displayName, handle }) {
    await startSync({ id, displayName: displayName ?? '', handle: handle ?? '' }, api);
  },

  async end({ id }, ending) {
    // The next person to sign in here has not agreed.
    void crashReports?.setEnabled(false);
    await stopSync();
    await match(ending)
      .with({ reason: 'deleted-here' }, { reason: 'erased' }, () => accountData.wipe(id))
      .with({ reason: 'deleted-elsewhere' }, ({ erasesAt }) => accountData.holdUntil(id, erasesAt))
      .otherwise(() => accountData.keepOnlyUnsynced(id));
    discardLastExport();
  },
};
