export { ListScreen as default } from '@/features/idea/presentations/list-screen';
