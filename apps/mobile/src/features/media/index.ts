export { formatDuration } from './models/duration';
export { IdeaMedia } from './presentations/idea-media';
export { IdeaThumbnail, TYPE_ICONS } from './presentations/idea-thumbnail';
export { dropCachedMedia } from './presentations/media-queries';
export { Photo } from './presentations/photo';
export { TakePlayer } from './presentations/take-player';
