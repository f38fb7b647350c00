import type { Session } from '@ideas/contract';
import * as Crypto from 'expo-crypto';
import { api } from '@/shared/infra/api';
import { storedValue } from '@/shared/infra/stored-value';
import { redirectUri, visitHostedPage } from './hosted-page';
import { beginSession, sessionAtRest } from './session';

export type Intent = 'sign-up' | 'sign-in';

export interface ReturnLink {
  code?: string | null;
  state?: string | null;
}

/** Stored, because the system may close the app while the browser is in front. */
const attemptStore = storedValue<{ state: string; codeVerifier: string }>('sign-in-attempt');

let latestReturn: { link: string; outcome: Promise<boolean> } | null = null;

function randomText(): string {
  const bytes = Crypto.getRandomValues(new Uint8Array(32));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function challengeOf(codeVerifier: string): Promise<string> {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

export async function signIn(intent: Intent): Promise<void> {
  await sessionAtRest();
  // Offline, this says so, where the browser would show an error page of its own.
  await api.get('/info');
  const attempt = { state: randomText(), codeVerifier: randomText() };
  await attemptStore.write(attempt);
  const query = new URLSearchParams({
    intent,
    redirect_uri: redirectUri,
    state: attempt.state,
    code_challenge: await challengeOf(attempt.codeVerifier),
    code_challenge_method: 'S256',
  });
  const link = await visitHostedPage(api.url(`/auth/authorize?${query}`));
  if (!link) return;
  const { searchParams } = new URL(link);
  await finishSignIn({ code: searchParams.get('code'), state: searchParams.get('state') });
}

async function exchange({ code, state }: ReturnLink): Promise<boolean> {
  const attempt = await attemptStore.read();
  if (!code || !attempt || attempt.state !== state) return false;
  const { codeVerifier } = attempt;
  const { token } = await api.post<Session>('/auth/session', { code, codeVerifier });
  await attemptStore.clear();
  await beginSession(token);
  return true;
}

/**
 * Resolves to false for a link that this device did not ask for. The same link can come both from
 * the browser and as a deep link, and its code works only once, so the two share one exchange.
 */
export function finishSignIn(returned: ReturnLink): Promise<boolean> {
  const link = `${returned.state} ${returned.code}`;
  if (latestReturn?.link !== link) latestReturn = { link, outcome: exchange(returned) };
  return latestReturn.outcome;
}
