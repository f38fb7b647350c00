import { accountData } from '@/features/sync';
import { counted } from '@/shared/lib/wording';
import { confirm, toastError } from '@/shared/ui';
import { endSession } from '../services/session';
import { useAccount } from './use-account';

async function askAndSignOut(accountId: string): Promise<void> {
  const unsynced = await accountData.countUnsynced(accountId);
  const agreed = await confirm({
    title: 'Sign out?',
    message:
      unsynced > 0
        ? `${counted(unsynced, 'idea has', 'ideas have')} not synced yet. That work stays on this device for the next time that you sign in here.`
        : 'Your ideas stay in your account, and leave this device.',
    action: 'Sign out',
    destructive: unsynced > 0,
  });
  if (agreed) await endSession({ reason: 'signed-out' });
}

export function useSignOut(): () => Promise<void> {
  const { id } = useAccount();
  return () => askAndSignOut(id).catch(toastError);
}
