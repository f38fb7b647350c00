import { APP_ID, PRO_PRODUCT_ID, type Store } from '@ideas/contract';

const STORES = {
  apple: { name: 'The App Store', url: 'https://apps.apple.com/account/subscriptions' },
  google: {
    name: 'Google Play',
    url: `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${APP_ID}`,
  },
} as const;

/** Where a subscription is cancelled. A local purchase stands in for this device's store. */
export function cancellingAt(store: Store, platform: string): { name: string; url: string } {
  return STORES[store === 'local' ? (platform === 'ios' ? 'apple' : 'google') : store];
}
