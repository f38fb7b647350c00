export { WelcomeScreen as default } from '@/features/auth/presentations/welcome-screen';
