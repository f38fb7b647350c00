import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { saveSession } from '@/features/auth/repositories/saved-session';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});
jest.mock('expo-audio', () => ({
  IOSOutputFormat: {},
  AudioQuality: {},
  setAudioModeAsync: async () => {},
  getRecordingPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-iap', () => ({
  initConnection: () => Promise.reject(new Error('The store is out of reach')),
  purchaseUpdatedListener: () => ({ remove() {} }),
}));
// expo-router's test helper would swap in a stub that lacks what heroui-native needs.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('../../node_modules/react-native-reanimated/src'),
);

const ADA = {
  id: '7d1f3c52-8a4e-4b6f-9c0d-2e5a7b9c1d3f',
  displayName: 'Ada',
  handle: 'ada',
  email: 'ada@example.com',
  emailConfirmed: true,
  inviteCode: 'ABC234',
  plan: 'trial',
  trialEndsAt: new Date(Date.now() + 5 * 86_400_000).toISOString(),
  proExpiresAt: null,
  deletionRequestedAt: null,
  alerts: { shared: true, comment: true, rating: true },
};

const HEADINGS = {
  '/groups': 'Groups',
  '/search': 'Search',
  '/friends': 'Friends',
  '/profile': 'Profile',
  '/list/shared': 'Shared with me',
  '/notifications': 'Notifications',
  '/rate': 'Rate ideas',
  '/upgrade': 'Upgrade',
  '/settings/blocked': 'Blocked people',
  '/settings/comments': 'My comments',
  '/settings/export': 'Your data',
  '/settings/delete-account': 'Delete account',
};

test('with its phone adapters, the app starts cold and offline, keeps a note, and opens its screens', async () => {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await saveSession({ token: 'token', profile: ADA, fetchedAt: Date.now() });
  renderRouter('./app');

  await screen.findByText('Capture your first idea', {}, { timeout: 20_000 });
  fireEvent.press(screen.getAllByLabelText('New idea')[0]);
  fireEvent.changeText(await screen.findByLabelText('Your idea'), 'A kite that mows the lawn');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Local', {}, { timeout: 20_000 })).toBeTruthy();
  expect(screen.getAllByText('A kite that mows the lawn')).toHaveLength(2);

  for (const [path, name] of Object.entries(HEADINGS)) {
    act(() => router.navigate(path));
    expect(await screen.findByRole('heading', { name })).toBeTruthy();
  }
}, 300_000);
