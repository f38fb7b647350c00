export { PendingScreen as default } from '@/features/account-deletion/presentations/pending-screen';
