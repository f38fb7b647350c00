import type { OwnIdea } from '@ideas/contract';
import { pick } from 'es-toolkit';
import {
  type Change,
  FILING_FIELDS,
  type IdeaRecord,
  MAX_ATTEMPTS,
  recordOf,
  TEXT_FIELDS,
  type Upload,
  withOutbox,
} from './idea-record';
import { mediaFile } from './storage-keys';

type NewId = () => string;

/** No idea reaches this revision, so the server accepts only a change that it has already. */
const NO_REVISION = 2 ** 31 - 1;

export function differing<Field extends string>(
  fields: readonly Field[],
  from: Partial<Record<Field, unknown>>,
  to: Partial<Record<Field, unknown>>,
): Field[] {
  return fields.filter(
    (field) => to[field] !== undefined && (to[field] || null) !== (from[field] || null),
  );
}

/** Whether the change would overwrite nothing that its author had not seen. */
export function appliesCleanly({ base, original }: IdeaRecord, change: Change): boolean {
  const moved = differing(TEXT_FIELDS, base, change.seen);
  const clashing = change.kind === 'edit' ? differing(moved, base, change.fields) : moved;
  const { media } = change.seen;
  const isSameMedia =
    media === undefined || !base.mediaKey || media === (original ?? base.mediaKey);
  return clashing.length === 0 && isSameMedia;
}

export function revisionFor(record: IdeaRecord, change: Change): number {
  return appliesCleanly(record, change) ? Math.max(1, record.base.revision) : NO_REVISION;
}

/** Whether the outbox holds text or media that replaces what the server has. */
export function hasEditedContent({ base, outbox }: IdeaRecord): boolean {
  return outbox.some(
    (change) =>
      (change.kind === 'edit' && differing(TEXT_FIELDS, base, change.fields).length > 0) ||
      (change.kind === 'upload' && !change.ifPresent && Boolean(change.seen.media)),
  );
}

/** What is left of an outbox when its text and media have moved to a copy. */
export function withoutContent(outbox: Change[]): Change[] {
  return outbox.flatMap((change): Change[] => {
    if (change.kind !== 'edit') return change.kind === 'delete' ? [change] : [];
    const fields = pick(change.fields, FILING_FIELDS);
    return Object.keys(fields).length > 0 ? [{ ...change, fields, seen: {} }] : [];
  });
}

function uploadAgain({ base, original }: IdeaRecord, over: string | null, newId: NewId): Upload[] {
  if (!base.mediaKey) return [];
  const file = original ?? mediaFile(base.ownerId, base, base.mediaKey);
  const durationSec = base.mediaDurationSec;
  return [
    { kind: 'upload', opId: newId(), seen: { media: over }, file, durationSec, ifPresent: true },
  ];
}

/** For an idea that the server should have and does not. It answers whether it was deleted. */
export function createAgain(record: IdeaRecord, newId: NewId): IdeaRecord {
  if (record.outbox.some(({ kind }) => kind === 'create' || kind === 'delete')) return record;
  return withOutbox({ ...record, base: { ...record.base, revision: 0, mediaKey: null } }, [
    { kind: 'create', opId: newId(), seen: {} },
    ...uploadAgain(record, null, newId),
    ...record.outbox,
  ]);
}

/**
 * Replies are handled one at a time, so content that changed without a higher revision means that
 * the server was restored. If nobody has edited it there since, the lost edits apply again.
 * Otherwise they are queued so that they conflict, which keeps both versions.
 */
function lostChanges(record: IdeaRecord, idea: OwnIdea, isReset: boolean, newId: NewId): Change[] {
  const { base } = record;
  if (idea.revision > base.revision) return idea.mediaKey ? [] : uploadAgain(record, null, newId);

  const isUntouched = idea.updatedAt <= base.updatedAt;
  const lostText = differing(TEXT_FIELDS, idea, base);
  const lostFiling = isReset && isUntouched ? differing(FILING_FIELDS, idea, base) : [];
  const changes: Change[] = [];
  if (lostText.length + lostFiling.length > 0) {
    const fields = pick(base, [...lostText, ...lostFiling]);
    const seen = pick(isUntouched ? idea : base, lostText);
    changes.push({ kind: 'edit', opId: newId(), fields, seen });
  }
  if (idea.mediaKey !== base.mediaKey && (isUntouched || !idea.mediaKey || record.original)) {
    changes.push(...uploadAgain(record, isUntouched ? idea.mediaKey : null, newId));
  }
  return changes;
}

/** Takes in the server's version of an idea, and keeps what the server does not have. */
export function receive(
  record: IdeaRecord | null,
  idea: OwnIdea,
  newId: NewId,
  isReset = false,
): IdeaRecord {
  if (!record) return recordOf(idea);
  const original = idea.mediaKey === record.base.mediaKey ? record.original : null;
  const next = { ...record, base: idea, original };
  const lost = lostChanges(record, idea, isReset, newId);
  return lost.length > 0 ? withOutbox(next, [...lost, ...record.outbox]) : next;
}

/** Takes a change that the server has stored off the outbox. */
export function confirm(
  record: IdeaRecord,
  change: Change,
  idea: OwnIdea,
  newId: NewId,
): IdeaRecord {
  const sent = drop(record, change);
  if (change.kind === 'upload') {
    sent.base = { ...sent.base, mediaKey: idea.mediaKey };
    sent.original = change.file;
  }
  return receive(sent, idea, newId);
}

export function drop(record: IdeaRecord, change: Change): IdeaRecord {
  return withOutbox(
    record,
    record.outbox.filter(({ opId }) => opId !== change.opId),
  );
}

export interface Failure {
  problem: string;
  /** Sending the same again cannot help, and the server has certainly not stored it. */
  isFinal: boolean;
}

/**
 * Counts a failure. An upload that a later one or a deletion makes pointless is given up, but not
 * while it may have arrived, because the later change would then conflict with it.
 */
export function fail(record: IdeaRecord, change: Change, failure: Failure): IdeaRecord {
  const [first, ...rest] = record.outbox;
  if (first?.opId !== change.opId) return record;
  const attempts = record.attempts + 1;
  const heir = rest.find(({ kind }) => kind === 'upload' || kind === 'delete');
  const blocksDeletion = heir?.kind === 'delete' && attempts >= MAX_ATTEMPTS;
  if (change.kind !== 'upload' || !heir || !(failure.isFinal || blocksDeletion)) {
    return { ...record, attempts, problem: failure.problem };
  }
  const { media } = change.seen;
  const seen = { ...heir.seen, media: heir.kind === 'delete' ? (media ?? undefined) : media };
  return withOutbox(
    record,
    rest.map((queued) => (queued === heir ? { ...heir, seen } : queued)),
  );
}
