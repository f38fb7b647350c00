import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createLocalPush } from '@/shared/infra/local-push';
import { toast } from '@/shared/ui';
import { useAlerts } from './use-alerts';

const mockApi = { put: jest.fn(async () => {}) };
const mockMe = { alerts: { shared: true, comment: false, rating: true } };

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({ usePathname: () => '/idea/open' }));
jest.mock('@/shared/ui', () => ({ toast: jest.fn() }));
jest.mock('@/features/auth', () => ({ useAccount: () => ({ api: mockApi }), useMe: () => mockMe }));

async function mount(isAllowed) {
  const push = { ...createLocalPush(), requestPermission: async () => isAllowed };
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  renderHook(() => useAlerts(push), { wrapper });
  await waitFor(() => expect(client.getQueryData(['push', 'permission'])).toBe(isAllowed));
  return push;
}

beforeEach(() => jest.clearAllMocks());

test('with permission, the phone registers, and only wanted news from elsewhere alerts', async () => {
  const push = await mount(true);
  await waitFor(() => expect(mockApi.put).toHaveBeenCalled());
  const device = { token: await push.getToken(), platform: Platform.OS };
  expect(mockApi.put.mock.calls).toEqual([['/me/device', device]]);

  push.emit({ kind: 'comment', ideaId: 'other', text: 'Switched off' });
  push.emit({ kind: 'rating', ideaId: 'open', text: 'On screen' });
  push.emit({ kind: 'shared', ideaId: 'other', text: 'Wanted' });
  expect(toast.mock.calls.map(([text]) => text)).toEqual(['Wanted']);
});

test('without permission, nothing registers or alerts', async () => {
  const push = await mount(false);
  push.emit({ kind: 'shared', ideaId: 'other', text: 'Wanted' });
  expect(toast).not.toHaveBeenCalled();
  expect(mockApi.put).not.toHaveBeenCalled();
});
