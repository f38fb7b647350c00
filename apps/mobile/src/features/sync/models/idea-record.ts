import type { OwnIdea } from '@ideas/contract';
import { mediaFile } from './storage-keys';

export const MAX_ATTEMPTS = 3;
export const TEXT_FIELDS = ['title', 'body', 'caption'] as const;
export const FILING_FIELDS = ['groupId', 'hearted', 'archived'] as const;

export type IdeaText = Pick<OwnIdea, (typeof TEXT_FIELDS)[number]>;
export type IdeaFiling = Pick<OwnIdea, (typeof FILING_FIELDS)[number]>;
export type IdeaFields = Partial<IdeaText & IdeaFiling>;

/** What the user saw when making a change. It tells a conflict from an edit of another field. */
export interface Seen extends Partial<IdeaText> {
  media?: string | null;
}

interface Queued<Kind> {
  kind: Kind;
  opId: string;
  seen: Seen;
}

export interface Upload extends Queued<'upload'> {
  file: string;
  durationSec: number | null;
  /** Media that a restored server lost, which this device may not have either. */
  ifPresent?: true;
}

export type Change =
  Queued<'create'> | (Queued<'edit'> & { fields: IdeaFields }) | Upload | Queued<'delete'>;

export interface IdeaRecord {
  version: 1;
  /** The server's last word on the idea. Revision 0 means that the server does not have it. */
  base: OwnIdea;
  outbox: Change[];
  /** The captured file that `base.mediaKey` was made from. */
  original: string | null;
  /** Failures of the outbox's first change, and the reason for the last one. */
  attempts: number;
  problem: string | null;
}

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** An own idea as screens show it: the server's version with the outbox applied. */
export interface LocalIdea extends OwnIdea {
  syncState: SyncState;
  /** Why it failed. */
  syncProblem: string | null;
  /** The key of its media in the file store, when it was captured on this device. */
  localFile: string | null;
}

export function recordOf(base: OwnIdea, outbox: Change[] = []): IdeaRecord {
  return { version: 1, base, outbox, original: null, attempts: 0, problem: null };
}

export function withOutbox(record: IdeaRecord, outbox: Change[]): IdeaRecord {
  return { ...record, outbox, attempts: 0, problem: null };
}

export function isDeleted(record: IdeaRecord): boolean {
  return record.outbox.at(-1)?.kind === 'delete';
}

/** A deletion never gives up, because there is no card left to show Retry on. */
export function hasFailed(record: IdeaRecord): boolean {
  return record.attempts >= MAX_ATTEMPTS && !isDeleted(record);
}

function syncStateOf(record: IdeaRecord, isSending: boolean): SyncState {
  if (hasFailed(record)) return 'failed';
  if (record.outbox.length > 0) return isSending ? 'uploading' : 'local';
  const awaitsMediaFromElsewhere = record.base.type !== 'note' && !record.base.mediaKey;
  return awaitsMediaFromElsewhere ? 'uploading' : 'synced';
}

export function viewOf(record: IdeaRecord, isSending = false): LocalIdea {
  const idea: LocalIdea = {
    ...record.base,
    syncState: syncStateOf(record, isSending),
    syncProblem: hasFailed(record) ? record.problem : null,
    localFile: record.original,
  };
  for (const change of record.outbox) {
    if (change.kind === 'edit') Object.assign(idea, change.fields);
    if (change.kind === 'upload') {
      idea.localFile = change.file;
      idea.mediaDurationSec = change.durationSec;
    }
  }
  return idea;
}

/** Names an idea's media in a way that stays the same when a captured file is uploaded. */
export function mediaIdentity(idea: LocalIdea): string | null {
  return idea.localFile ?? idea.mediaKey;
}

/** Every file that the record may have on the device. */
export function filesOf({ base, outbox, original }: IdeaRecord): string[] {
  const files = outbox.flatMap((change) => (change.kind === 'upload' ? [change.file] : []));
  if (original) files.push(original);
  if (base.mediaKey) {
    files.push(mediaFile(base.ownerId, base, base.mediaKey, 'full'));
    files.push(mediaFile(base.ownerId, base, base.mediaKey, 'thumbnail'));
  }
  return files;
}
