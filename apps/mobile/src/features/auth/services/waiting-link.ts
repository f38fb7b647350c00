import { DAY_MS } from '@ideas/rules';
import { storedValue } from '@/shared/infra/stored-value';

const MAX_WAIT_MS = 7 * DAY_MS;
/** The end of a link to an invitation or an idea, whatever its scheme, host and base path. */
const SENT_LINK = /\/(?:invite|idea)\/[\w%-]+(?=\/?(?:[?#]|$))/;

const store = storedValue<{ path: string; openedAt: number }>('waiting-link');

/** Keeps a link that arrived before the app could show it, through sign-up and restarts. */
export async function keepLink(url: string): Promise<void> {
  const path = SENT_LINK.exec(url)?.[0];
  if (path) await store.write({ path, openedAt: Date.now() });
}

export async function takeLink(): Promise<string | null> {
  const link = await store.read();
  if (!link) return null;
  await store.clear();
  return Date.now() - link.openedAt < MAX_WAIT_MS ? link.path : null;
}
