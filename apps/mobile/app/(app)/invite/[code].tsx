export { InvitationScreen as default } from '@/features/friend/presentations/invitation-screen';
