import type { Profile } from '@ideas/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/shared/infra/api-client';

/** What belongs to one sign-in. None of it is used for the next. */
export interface Account {
  id: string;
  /** Bound to this sign-in's token. */
  api: ApiClient;
  queryClient: QueryClient;
}

export type Ending =
  | { reason: 'signed-out' | 'expired' | 'deleted-here' | 'erased' }
  | { reason: 'deleted-elsewhere'; erasesAt: string };

/** How the rest of the app follows the account. */
export interface AccountHooks {
  /** The account may use the app: it has a profile, and no deletion is pending. */
  start(account: Account, profile: Profile): Promise<void>;
  /** The sign-in is over. Also called for an account that never started. */
  end(account: Account, ending: Ending): Promise<void>;
}

export type Stage = 'signed-out' | 'needs-profile' | 'deletion-pending' | 'ready';

export function stageOf(profile: Profile): Stage {
  if (profile.deletionRequestedAt) return 'deletion-pending';
  return profile.handle ? 'ready' : 'needs-profile';
}
