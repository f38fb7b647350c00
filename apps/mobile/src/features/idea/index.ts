export { IdeaContent } from './presentations/idea-content';
export { useMarkOpened } from './presentations/use-mark-opened';
