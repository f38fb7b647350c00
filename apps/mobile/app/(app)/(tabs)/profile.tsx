export { ProfileScreen as default } from '@/features/profile/presentations/profile-screen';
