export type { ShownIdea } from './models/shown-idea';
export { IdeaCard } from './presentations/idea-card';
export { IdeaContent } from './presentations/idea-content';
export { useMarkOpened } from './presentations/use-mark-opened';
