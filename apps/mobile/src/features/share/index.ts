export { LeaveSheet } from './presentations/leave-sheet';
export { ShareButton } from './presentations/share-button';
