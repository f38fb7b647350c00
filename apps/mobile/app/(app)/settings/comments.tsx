export { MyCommentsScreen as default } from '@/features/comment/presentations/my-comments-screen';
