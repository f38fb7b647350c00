export { GroupScreen as default } from '@/features/group/presentations/group-screen';
