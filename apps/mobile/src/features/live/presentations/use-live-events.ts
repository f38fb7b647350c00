import type { LiveEvent } from '@ideas/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/features/auth';
import { connectivity } from '@/shared/infra/connectivity';
import { inBatches } from '../services/batches';
import { EventStream } from '../services/event-stream';
import { refreshFor } from '../services/refresh';

/**
 * Keeps the screens current while the app is in front and online. Every stream opens with
 * `everything`, so connecting again is also catching up. `onEvents` must keep its identity.
 */
export function useLiveEvents(onEvents: (events: LiveEvent[]) => Promise<void>): void {
  const { api, queryClient } = useAccount();
  useEffect(() => {
    const mounted = new AbortController();
    const handle = (events: LiveEvent[]): Promise<unknown> =>
      Promise.all([refreshFor(queryClient, events), onEvents(events)]);
    const stream = new EventStream(api, inBatches(handle, mounted.signal));
    const follow = (): void => {
      if (connectivity.getState().online && AppState.currentState !== 'background') stream.resume();
      else stream.pause();
    };
    const appState = AppState.addEventListener('change', follow);
    const unsubscribe = connectivity.subscribe(follow);
    follow();
    return () => {
      appState.remove();
      unsubscribe();
      stream.pause();
      mounted.abort();
    };
  }, [api, queryClient, onEvents]);
}
