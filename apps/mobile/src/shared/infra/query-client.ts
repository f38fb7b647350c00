import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { connectivity } from './connectivity';
import { ApiError } from './errors';

const FRESH_MS = 15_000;

/**
 * Nothing waits for a connection: a call fails at once with `OfflineError`, and queries run again
 * on reconnecting. A failed mutation goes to `showError`, unless its meta says `quiet`.
 */
export function createQueryClient(showError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.quiet) showError(error);
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: FRESH_MS,
        retry: (failures, error) =>
          failures < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function refetchOnReturn(): void {
  onlineManager.setEventListener((setOnline) =>
    connectivity.subscribe(({ online }) => setOnline(online)),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}
