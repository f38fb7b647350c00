export type { LocalIdea, SyncState } from './models/idea-record';
export { FRONT_SIZE, type IdeaFilter } from './models/idea-views';
export {
  accountData,
  currentSession,
  ownIdeas,
  startSync,
  stopSync,
  syncNow,
} from './presentations/sync-session';
export * from './presentations/use-own-ideas';
