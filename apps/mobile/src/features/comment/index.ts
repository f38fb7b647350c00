export { CommentThread } from './presentations/comment-thread';
export { OpeningQuestion } from './presentations/opening-question';
export { SuggestionBox } from './presentations/suggestion-box';
export { useComposer } from './presentations/use-composer';
