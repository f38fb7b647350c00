import type { Person } from '@ideas/contract';
import { pick } from 'es-toolkit';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { ApiClient } from '@/shared/infra/api-client';
import { connectivity } from '@/shared/infra/connectivity';
import { device } from '@/shared/infra/storage/device';
import { toast } from '@/shared/ui';
import type { IdeaFiling, LocalIdea } from '../models/idea-record';
import { NO_IDEAS, type OwnIdeasState } from '../repositories/record-store';
import { AccountData } from '../services/account-data';
import type { IdeaEdit, NewIdea } from '../services/own-ideas';
import { SyncEngine } from '../services/sync-engine';
import { SyncSchedule } from '../services/sync-schedule';

/** The first round reads every record, which must not compete with the first paint. */
const FIRST_ROUND_MS = 700;

export interface SyncSession {
  accountId: string;
  engine: SyncEngine;
  schedule: SyncSchedule;
  stop(): void;
}

interface SessionState extends OwnIdeasState {
  session: SyncSession | null;
}

export const useSyncState = create<SessionState>(() => ({ ...NO_IDEAS, session: null }));
export const accountData = new AccountData(device);

function announceCopy(title: string): void {
  toast(`“${title}” also changed on another device. Your version is kept as a private copy.`);
}

/** Opens an account's ideas and keeps them in sync until `stopSync`. */
export function startSync(account: Person, api: ApiClient): void {
  stopSync();
  const owner = pick(account, ['id', 'displayName', 'handle']);
  const engine = new SyncEngine({ device, owner, api, onCopy: announceCopy });
  const schedule = new SyncSchedule(() => engine.sync());
  const stopMirroring = engine.store.state.subscribe((state) => useSyncState.setState(state));
  const stopWatching = connectivity.subscribe(({ online }) => online && schedule.wake());
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void schedule.now();
  });
  const stop = (): void => {
    schedule.stop();
    stopMirroring();
    stopWatching();
    foreground.remove();
    engine.store.close();
  };
  useSyncState.setState({ session: { accountId: owner.id, engine, schedule, stop } });

  Promise.all([engine.store.loadFront(), accountData.release(owner.id)]).then(
    () => schedule.after(engine.store.state.getState().hasPulled ? FIRST_ROUND_MS : 0),
    () => schedule.after(0),
  );
}

export function stopSync(): void {
  useSyncState.getState().session?.stop();
  useSyncState.setState({ ...NO_IDEAS, session: null });
}

/** Sends what waits and reads the feed. It never rejects. */
export async function syncNow(): Promise<void> {
  await useSyncState.getState().session?.schedule.now();
}

export function currentSession(): SyncSession {
  const { session } = useSyncState.getState();
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

async function change<Result>(work: (engine: SyncEngine) => Promise<Result>): Promise<Result> {
  const { engine, schedule } = currentSession();
  const result = await work(engine);
  void schedule.now();
  return result;
}

/** Each action resolves once it is safe on the device, and rejects when storage refuses it. */
export const ownIdeas = {
  create: (idea: NewIdea): Promise<string> => change(({ ideas }) => ideas.create(idea)),
  edit: (seen: LocalIdea, edit: IdeaEdit): Promise<string> =>
    change(({ ideas }) => ideas.edit(seen, edit)),
  file: (id: string, filing: Partial<IdeaFiling>): Promise<void> =>
    change(({ ideas }) => ideas.file(id, filing)),
  delete: (id: string): Promise<void> => change(({ ideas }) => ideas.delete(id)),
  retry: (id: string): Promise<void> => change(({ ideas }) => ideas.retry(id)),
  retryAll: (): Promise<void> =>
    change(async ({ ideas, store }) => {
      for (const idea of store.state.getState().ideas) {
        if (idea.syncState === 'failed') await ideas.retry(idea.id);
      }
    }),
};
