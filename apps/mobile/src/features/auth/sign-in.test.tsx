import { createHash } from 'node:crypto';
import { APP_REDIRECT_URI } from '@ideas/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const PROFILE = { id: 'ada', handle: 'ada', deletionRequestedAt: null };
const NOTHING_KEPT = { keys: async () => [], getMany: async () => [], remove: async () => {} };

let authorization: URLSearchParams;
let exchanges: number;

/** The three routes of a sign-in. Like the API, it checks the verifier and takes a code once. */
async function server(request) {
  const { pathname } = new URL(request.url);
  if (pathname === '/me') return Response.json(PROFILE);
  if (pathname !== '/auth/session') return Response.json({});
  const { codeVerifier } = await request.json();
  const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  exchanges += 1;
  return exchanges === 1 && challenge === authorization.get('code_challenge')
    ? Response.json({ token: 'secret-token' })
    : Response.json({ code: 'WRONG_CODE', message: 'Used.' }, { status: 400 });
}

/** A new process: fresh modules over the same storage and keychain. */
async function launch() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-secure-store', () => SecureStore);
  jest.doMock('expo-web-browser', () => WebBrowser);
  const { QueryClient } = require('@tanstack/react-query');
  const { restoreSession, useSession } = require('./services/session');
  const start = jest.fn();
  await restoreSession({
    hooks: { start, end: async () => {} },
    store: NOTHING_KEPT,
    createQueryClient: () =>
      new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } }),
  });
  return { ...require('./services/sign-in'), start, stage: () => useSession.getState().stage };
}

function browser(onReturn) {
  WebBrowser.openAuthSessionAsync.mockImplementation(async (url) => {
    authorization = new URL(url).searchParams;
    return onReturn();
  });
}

const returned = () => ({ code: 'one-time', state: authorization.get('state') });
const success = () => ({
  type: 'success',
  url: `${APP_REDIRECT_URI}?${new URLSearchParams(returned())}`,
});
const dismissed = () => ({ type: 'dismiss' });

function expectSignedInOnce(app) {
  expect(app.stage()).toBe('ready');
  expect(exchanges).toBe(1);
  expect(app.start).toHaveBeenCalledTimes(1);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  SecureStore.keychain.clear();
  exchanges = 0;
  globalThis.fetch = server;
});

test('a sign-in returns to the app scheme, and only the keychain holds the token', async () => {
  const app = await launch();
  browser(success);
  await app.signIn('sign-in');
  expectSignedInOnce(app);
  expect(authorization.get('redirect_uri')).toBe(APP_REDIRECT_URI);
  expect([...SecureStore.keychain.values()]).toEqual(['secret-token']);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('secret-token');
});

test('the browser reports "dismissed" while the return link arrives', async () => {
  const app = await launch();
  browser(dismissed);
  await app.signIn('sign-in');
  expect(await app.finishSignIn(returned())).toBe(true);
  expectSignedInOnce(app);
});

test('the return link arrives twice', async () => {
  const app = await launch();
  let deepLink: Promise<boolean>;
  browser(() => {
    deepLink = app.finishSignIn(returned());
    return success();
  });
  await app.signIn('sign-in');
  expect(await deepLink).toBe(true);
  expectSignedInOnce(app);
});

test('the return link arrives on a cold start', async () => {
  browser(dismissed);
  await (await launch()).signIn('sign-up');
  const app = await launch();
  await app.finishSignIn(returned());
  expectSignedInOnce(app);
});

test('a link with another state is ignored, and the right one still works', async () => {
  const app = await launch();
  browser(dismissed);
  await app.signIn('sign-in');
  expect(await app.finishSignIn({ code: 'theirs', state: 'not-ours' })).toBe(false);
  expect(app.stage()).toBe('signed-out');
  await app.finishSignIn(returned());
  expectSignedInOnce(app);
});

test('the app opens signed in with no network', async () => {
  browser(success);
  await (await launch()).signIn('sign-in');
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  expect((await launch()).stage()).toBe('ready');
});

test('a token that survives a reinstall in the keychain leads to Welcome', async () => {
  browser(success);
  await (await launch()).signIn('sign-in');
  await AsyncStorage.clear();
  expect((await launch()).stage()).toBe('signed-out');
  expect(SecureStore.keychain.size).toBe(0);
});
