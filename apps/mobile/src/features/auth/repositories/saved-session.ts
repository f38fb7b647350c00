import type { Profile } from '@ideas/contract';
import { storedValue } from '@/shared/infra/stored-value';
import { tokenStore } from './token-store';

export interface KnownProfile {
  profile: Profile;
  fetchedAt: number;
}

export interface SavedSession extends KnownProfile {
  token: string;
}

const profileStore = storedValue<KnownProfile>('session-profile');

async function clear(): Promise<void> {
  await Promise.all([tokenStore.clear(), profileStore.clear()]);
}

/** The keychain outlives an uninstall and the profile does not, so a lone token is thrown away. */
export async function readSession(): Promise<SavedSession | null> {
  const [token, known] = await Promise.all([tokenStore.read(), profileStore.read()]);
  if (token && known) return { token, ...known };
  await clear();
  return null;
}

export async function saveSession({ token, ...known }: SavedSession): Promise<void> {
  await Promise.all([tokenStore.write(token), profileStore.write(known)]);
}

/** Another browser tab may have signed in since, and its session is not ours to touch. */
async function isSaved(token: string): Promise<boolean> {
  return (await tokenStore.read()) === token;
}

export async function updateSession({ token, ...known }: SavedSession): Promise<void> {
  if (await isSaved(token)) await profileStore.write(known);
}

export async function forgetSession(token: string): Promise<void> {
  if (await isSaved(token)) await clear();
}
