export { SetUpScreen as default } from '@/features/auth/presentations/set-up-screen';
