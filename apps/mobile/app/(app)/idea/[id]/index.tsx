export { DetailScreen as default } from '@/features/idea/presentations/detail/detail-screen';
