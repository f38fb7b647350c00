export { BlockedScreen as default } from '@/features/friend/presentations/blocked-screen';
