import type { ProblemBody, Profile } from '@ideas/contract';
import { type QueryClient, QueryObserver } from '@tanstack/react-query';
import { Mutex, noop } from 'es-toolkit';
import { create } from 'zustand';
import type { KeyValueStore } from '@/core/ports/key-value-store';
import { apiFor, onUnauthorized, setApiToken } from '@/shared/infra/api';
import { keepQueries } from '@/shared/infra/kept-queries';
import {
  type Account,
  type AccountHooks,
  type Ending,
  type Stage,
  stageOf,
} from '../models/account';
import { meQuery } from '../repositories/account-queries';
import {
  forgetSession,
  type KnownProfile,
  readSession,
  type SavedSession,
  saveSession,
  updateSession,
} from '../repositories/saved-session';

export interface SessionParts {
  hooks: AccountHooks;
  store: KeyValueStore;
  createQueryClient: () => QueryClient;
}

interface SessionState {
  /** Null until the saved session has been read. */
  stage: Stage | null;
  /** The latest account. It stays after its end, for the screens that are still fading out. */
  latest: (KnownProfile & { account: Account }) | null;
  /** Why the last sign-in ended, for Welcome to explain. */
  ending: Ending | null;
  /** The device's storage could not be opened. */
  failure: unknown;
}

export const useSession = create<SessionState>(() => ({
  stage: null,
  latest: null,
  ending: null,
  failure: null,
}));

let parts: SessionParts;
let live: { account: Account; token: string; started: boolean; stop: () => void } | null = null;
const turns = new Mutex();

/** Opening, following and ending never overlap, so a late clean-up cannot hit the next account. */
async function inTurn(work: () => Promise<void>): Promise<void> {
  await turns.acquire();
  try {
    await work();
  } finally {
    turns.release();
  }
}

function fail(failure: unknown): void {
  useSession.setState({ failure });
}

async function follow(account: Account, known: KnownProfile): Promise<void> {
  if (live?.account !== account) return;
  const stage = stageOf(known.profile);
  await updateSession({ token: live.token, ...known }).catch(noop);
  if (stage === 'ready' && !live.started) {
    await parts.hooks.start(account, known.profile);
    live.started = true;
  }
  useSession.setState({ stage, latest: { account, ...known }, ending: null });
}

async function open({ token, profile, fetchedAt }: SavedSession): Promise<void> {
  const queryClient = parts.createQueryClient();
  const account = { id: profile.id, api: apiFor(token), queryClient };
  const stopKeeping = await keepQueries(queryClient, parts.store, account.id);
  setApiToken(token);
  queryClient.setQueryData(meQuery.queryKey, profile, { updatedAt: fetchedAt });
  const me = new QueryObserver(queryClient, {
    ...meQuery,
    refetchOnMount: 'always',
    notifyOnChangeProps: ['data', 'dataUpdatedAt'],
  });
  const stopFollowing = me.subscribe(({ data, dataUpdatedAt }) => {
    if (data)
      inTurn(() => follow(account, { profile: data, fetchedAt: dataUpdatedAt })).catch(fail);
  });
  const stop = (): void => {
    stopFollowing();
    stopKeeping();
    void queryClient.cancelQueries();
  };
  live = { account, token, started: false, stop };
  await follow(account, { profile, fetchedAt });
}

/** Opens the saved session, with no need for a network. Call again to retry after a failure. */
export function restoreSession(given: SessionParts): Promise<void> {
  parts = given;
  onUnauthorized((problem) => endSession(endingOf(problem)).catch(fail));
  return inTurn(async () => {
    live?.stop();
    live = null;
    const saved = await readSession();
    if (saved) await open(saved);
    else useSession.setState({ stage: 'signed-out' });
    useSession.setState({ failure: null });
  }).catch(fail);
}

export async function beginSession(token: string): Promise<void> {
  const profile = await apiFor(token).get<Profile>('/me');
  await inTurn(async () => {
    if (live) return;
    const session = { token, profile, fetchedAt: Date.now() };
    await saveSession(session);
    await open(session).catch(fail);
  });
}

/** Only `ACCOUNT_DELETED` carries the date. */
function endingOf({ erasesAt }: ProblemBody): Ending {
  return erasesAt ? { reason: 'deleted-elsewhere', erasesAt } : { reason: 'expired' };
}

/** The token goes last: if the app dies halfway, the next start gets a 401 and cleans up again. */
export function endSession(ending: Ending): Promise<void> {
  return inTurn(async () => {
    if (!live) return;
    const { account, token, stop } = live;
    live = null;
    stop();
    setApiToken(null);
    if (ending.reason === 'signed-out') account.api.delete('/auth/session').catch(noop);
    useSession.setState({ stage: 'signed-out', ending });
    await parts.hooks.end(account, ending).finally(() => forgetSession(token));
  });
}

/** Resolves once no sign-in is being opened or cleaned up. */
export function sessionAtRest(): Promise<void> {
  return inTurn(async () => {});
}
