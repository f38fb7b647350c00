export { FriendsScreen as default } from '@/features/friend/presentations/friends-screen';
