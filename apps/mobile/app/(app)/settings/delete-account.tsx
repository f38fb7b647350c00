export { DeleteAccountScreen as default } from '@/features/account-deletion/presentations/delete-account-screen';
