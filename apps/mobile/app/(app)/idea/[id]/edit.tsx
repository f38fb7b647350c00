export { EditIdeaScreen as default } from '@/features/capture/presentations/editor-screens';
