export { NewIdeaScreen as default } from '@/features/capture/presentations/editor-screens';
