export type { Account, Ending } from './models/account';
export { ProfileForm } from './presentations/profile-form';
export { useAccount, useMe, usePlan, useSummary } from './presentations/use-account';
export { useSignOut } from './presentations/use-sign-out';
export { meQuery, serverInfoQuery, summaryQuery } from './repositories/account-queries';
export { endSession } from './services/session';
