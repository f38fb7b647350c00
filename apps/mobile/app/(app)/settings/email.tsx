export { EmailScreen as default } from '@/features/auth/presentations/email-screen';
