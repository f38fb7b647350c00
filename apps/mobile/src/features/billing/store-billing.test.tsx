import { APP_ID } from '@ideas/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { ApiError, OfflineError } from '@/shared/infra/errors';
import { createQueryClient } from '@/shared/infra/query-client';
import { localBilling } from './infra/local-billing';
import { storeBilling } from './infra/store-billing';
import { billingFor, useLatePurchases } from './presentations/use-billing';
import { buy, restore } from './services/purchases';

// expo-iap's own JavaScript runs. Only its native module is replaced.
let mockNative = null;
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_, name) => mockNative?.[name] }),
  getNativeModule: () => mockNative,
  NATIVE_ERROR_CODES: {},
}));

let mockAccount = null;
jest.mock('@/features/auth', () => ({
  meQuery: { queryKey: ['me'] },
  serverInfoQuery: { queryKey: ['info'], queryFn: () => ({ acceptsLocalPurchases: false }) },
  useAccount: () => mockAccount,
  usePlan: () => ({ plan: 'free' }),
}));

const IS_APPLE = Platform.OS === 'ios';
const INPUT = IS_APPLE
  ? { store: 'apple', receipt: '2000000123' }
  : { store: 'google', receipt: 'play-token' };
const PURCHASE = {
  id: '2000000123',
  transactionId: IS_APPLE ? '2000000123' : 'GPA.1234',
  purchaseToken: IS_APPLE ? 'signed.transaction.jws' : 'play-token',
  productId: 'pro_monthly',
  purchaseState: 'purchased',
  store: INPUT.store,
  transactionDate: 1,
  quantity: 1,
  isAutoRenewing: true,
};

function offer(token, ...phases) {
  const pricingPhaseList = phases.map(([billingPeriod, formattedPrice]) => ({
    billingPeriod,
    formattedPrice,
  }));
  return { offerTokenAndroid: token, pricingPhasesAndroid: { pricingPhaseList } };
}

const PRODUCT = {
  id: 'pro_monthly',
  platform: Platform.OS,
  displayPrice: IS_APPLE ? '2,99 €' : 'Free',
  subscriptionOffers: [
    offer('intro', ['P1M', 'Free'], ['P1M', '2,99 €']),
    offer('yearly', ['P1Y', '29,99 €']),
    offer('base', ['P1M', '2,99 €']),
  ],
};

const storeError = (code) => Object.assign(new Error(code), { code });
const refusal = (code) => new ApiError(409, { code, message: code });
const planHere = () => mockAccount.queryClient.getQueryData(['me']).plan;
let finished = jest.fn();
let listeners = new Set();

beforeEach(() => {
  finished = jest.fn();
  listeners = new Set();
  mockNative = {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [PRODUCT]),
    requestPurchase: jest.fn(async () => (IS_APPLE ? PURCHASE : [PURCHASE])),
    getAvailableItems: jest.fn(async () => []),
    syncIOS: jest.fn(async () => true),
    deepLinkToSubscriptionsAndroid: jest.fn(),
    finishTransaction: finished,
    acknowledgePurchaseAndroid: finished,
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  mockAccount = {
    id: '5b0f6f5c-8c1f-4b8e-9a53-0c2f5d3f7a11',
    queryClient: createQueryClient(jest.fn()),
    api: {
      get: jest.fn(async () => ({ plan: 'free' })),
      post: jest.fn(async () => ({ plan: 'pro' })),
    },
  };
  mockAccount.queryClient.setDefaultOptions({ queries: { gcTime: Number.POSITIVE_INFINITY } });
});

test('a release build sells through the store, whatever the server accepts', () => {
  expect(billingFor({ acceptsLocalPurchases: true })).toBe(localBilling);
  expect(billingFor({ acceptsLocalPurchases: false })).toBe(storeBilling);
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  expect(billingFor({ acceptsLocalPurchases: true })).toBe(storeBilling);
  release.restore();
});

test("the price is the store's monthly one, and a missing product is an error", async () => {
  expect(await storeBilling.getPrice()).toBe('2,99 €');
  mockNative.fetchProducts.mockResolvedValue([]);
  await expect(storeBilling.getPrice()).rejects.toThrow('pro_monthly');
});

test('buying names the account, has the server confirm, then finishes', async () => {
  expect(await buy(mockAccount, storeBilling)).toBe('pro');
  expect(mockNative.requestPurchase.mock.calls[0][0]).toMatchObject(
    IS_APPLE
      ? { request: { apple: { sku: 'pro_monthly', appAccountToken: mockAccount.id } } }
      : {
          obfuscatedAccountId: mockAccount.id,
          subscriptionOffers: [{ sku: 'pro_monthly', offerToken: 'base' }],
        },
  );
  expect(mockAccount.api.post.mock.calls).toEqual([['/me/purchase', INPUT]]);
  expect(finished).toHaveBeenCalledTimes(1);
  expect(planHere()).toBe('pro');
});

test.each([
  ['cancelled', () => Promise.reject(storeError('user-cancelled'))],
  ['pending', () => Promise.reject(storeError('deferred-payment'))],
  ['pending', async () => [{ ...PURCHASE, purchaseState: 'pending' }]],
  ['store-failed', () => Promise.reject(storeError('billing-unavailable'))],
])('a purchase that ends %s changes nothing', async (outcome, answer) => {
  mockNative.requestPurchase.mockImplementation(answer);
  expect(await buy(mockAccount, storeBilling)).toBe(outcome);
  expect(mockAccount.api.post).not.toHaveBeenCalled();
  expect(finished).not.toHaveBeenCalled();
  expect(planHere()).toBe('free');
});

test('buying what the store account owns already restores it', async () => {
  mockNative.requestPurchase.mockRejectedValue(storeError('already-owned'));
  mockNative.getAvailableItems.mockResolvedValue([PURCHASE]);
  expect(await buy(mockAccount, storeBilling)).toBe('pro');
});

test('no one is charged while the server is out of reach, or has Pro from elsewhere', async () => {
  mockAccount.api.get.mockRejectedValueOnce(new OfflineError()).mockResolvedValue({ plan: 'pro' });
  await expect(buy(mockAccount, storeBilling)).rejects.toThrow(OfflineError);
  expect(await buy(mockAccount, storeBilling)).toBe('pro');
  expect(mockNative.requestPurchase).not.toHaveBeenCalled();
});

test('a purchase that the server misses or refuses stays unfinished', async () => {
  mockAccount.api.post.mockRejectedValueOnce(new OfflineError());
  expect(await buy(mockAccount, storeBilling)).toBe('unconfirmed');
  mockAccount.api.post.mockRejectedValueOnce(refusal('PURCHASE_TAKEN'));
  await expect(buy(mockAccount, storeBilling)).rejects.toMatchObject({ code: 'PURCHASE_TAKEN' });
  expect(finished).not.toHaveBeenCalled();
  expect(planHere()).toBe('free');
});

test('restoring presents the subscription, and no other product', async () => {
  const other = { ...PURCHASE, productId: 'coins' };
  mockNative.getAvailableItems.mockResolvedValue([other]);
  expect(await restore(mockAccount, storeBilling)).toBe('nothing');
  mockNative.getAvailableItems.mockResolvedValue([other, PURCHASE]);
  expect(await restore(mockAccount, storeBilling)).toBe('pro');
  expect(mockAccount.api.post.mock.calls).toEqual([['/me/purchase', INPUT]]);
  expect(mockNative.syncIOS).toHaveBeenCalledTimes(IS_APPLE ? 2 : 0);
});

test("managing opens the store's subscription page", async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await storeBilling.manage();
  if (IS_APPLE) expect(open).toHaveBeenCalledWith(expect.stringContaining('apps.apple.com'));
  else {
    expect(mockNative.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
      skuAndroid: 'pro_monthly',
      packageNameAndroid: APP_ID,
    });
  }
});

describe('with no tap', () => {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={mockAccount.queryClient}>{children}</QueryClientProvider>
  );

  test('a purchase left over from before is confirmed at the start', async () => {
    mockNative.getAvailableItems.mockResolvedValue([PURCHASE]);
    renderHook(useLatePurchases, { wrapper });
    await waitFor(() => expect(planHere()).toBe('pro'), { timeout: 30_000 });
    expect(mockNative.syncIOS).not.toHaveBeenCalled();
  });

  test('a payment that arrives late is confirmed, until the account signs out', async () => {
    const { unmount } = renderHook(useLatePurchases, { wrapper });
    await act(async () => {
      for (const listener of listeners) listener(PURCHASE);
    });
    await waitFor(() => expect(finished).toHaveBeenCalled(), { timeout: 30_000 });
    expect(planHere()).toBe('pro');
    unmount();
    expect(listeners.size).toBe(0);
  });
});
