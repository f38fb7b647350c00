export { CallbackScreen as default } from '@/features/auth/presentations/callback-screen';
