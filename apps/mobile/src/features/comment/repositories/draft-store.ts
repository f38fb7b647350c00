import { noop } from 'es-toolkit';
import { create } from 'zustand';
import { accountKey } from '@/core/ports/key-value-store';
import { parseVersioned } from '@/features/sync/models/versioned';
import { device } from '@/shared/infra/storage/device';
import { type Draft, EMPTY_DRAFT, putBack, type ReplyTarget } from '../models/draft';

/** An idea has one field under its thread, and one under its stars. */
export type DraftSlot = 'thread' | 'suggestion';

export interface DraftState {
  draft: Draft;
  /** What has left the field and is on its way to the server. */
  sending: Draft | null;
  problem: string | null;
}

const UNTOUCHED: DraftState = { draft: EMPTY_DRAFT, sending: null, problem: null };

const useDrafts = create<Record<string, DraftState>>(() => ({}));

export function draftKeyOf(accountId: string, ideaId: string, slot: DraftSlot): string {
  return accountKey(accountId, `draft/comment/${ideaId}/${slot}`);
}

export function useDraftState(key: string): DraftState {
  return useDrafts((states) => states[key] ?? UNTOUCHED);
}

/** The same object while only the text changes. */
export function useDraftTarget(key: string): ReplyTarget | null {
  return useDrafts((states) => states[key]?.draft.replyTo ?? null);
}

export function draftState(key: string): DraftState {
  return useDrafts.getState()[key] ?? UNTOUCHED;
}

function show(key: string, change: Partial<DraftState>): void {
  useDrafts.setState({ [key]: { ...draftState(key), ...change } });
}

export async function loadDraft(key: string): Promise<void> {
  const text = await device.values.get(key).catch(noop);
  const stored = parseVersioned<{ version: 1; draft: Draft }>(text ?? null, 1);
  if (stored && draftState(key) === UNTOUCHED) show(key, { draft: stored.draft });
}

/**
 * The device keeps what a failure would leave in the field, so closing the app during a send loses
 * nothing. If it refuses the write, the text is still on screen.
 */
export function changeDraft(key: string, change: Partial<DraftState>): void {
  show(key, { problem: null, ...change });
  const { draft: typed, sending } = draftState(key);
  const draft = sending ? putBack(sending, typed) : typed;
  const written = draft.text
    ? device.values.set(key, JSON.stringify({ version: 1, draft }))
    : device.values.remove([key]);
  written.catch(noop);
}

export function editDraft(key: string, change: Partial<Draft>): void {
  changeDraft(key, { draft: { ...draftState(key).draft, ...change } });
}

/** Writes nothing: the device has this text already, or has just been wiped on purpose. */
export function rollBack(key: string, problem: string): void {
  const { draft, sending } = draftState(key);
  show(key, { draft: sending ? putBack(sending, draft) : draft, sending: null, problem });
}
