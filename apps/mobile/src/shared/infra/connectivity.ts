import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { API_URL } from './api-address';

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 10_000;
const HEALTH_URL = `${API_URL}/health`;

/** Online means that our API answers. */
export const connectivity = create<{ online: boolean }>(() => ({ online: true }));

export function useOnline(): boolean {
  return connectivity((state) => state.online);
}

export function noteReachability(online: boolean): void {
  if (connectivity.getState().online !== online) connectivity.setState({ online });
}

async function probe(): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  const answered = await fetch(HEALTH_URL, { cache: 'no-store', signal: controller.signal }).then(
    () => true,
    () => false,
  );
  clearTimeout(timer);
  if (answered) noteReachability(true);
}

/** NetInfo can keep saying "offline" after the network is back, so the API is asked as well. */
export function watchConnectivity(): () => void {
  // Left alone, NetInfo would probe a host of Google's.
  NetInfo.configure({ reachabilityUrl: HEALTH_URL, reachabilityShouldRun: () => false });
  const probeIfOffline = (): void => {
    if (!connectivity.getState().online) void probe();
  };
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) noteReachability(false);
    else probeIfOffline();
  });
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
