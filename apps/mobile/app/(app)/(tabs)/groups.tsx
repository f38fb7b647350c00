export { GroupsScreen as default } from '@/features/group/presentations/groups-screen';
