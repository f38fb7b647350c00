export { FriendScreen as default } from '@/features/friend/presentations/friend-screen';
