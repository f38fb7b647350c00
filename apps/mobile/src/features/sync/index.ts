export type { LocalIdea, SyncState } from './models/idea-record';
export {
  accountData,
  currentSession,
  ownIdeas,
  startSync,
  stopSync,
  syncNow,
} from './presentations/sync-session';
export * from './presentations/use-own-ideas';
