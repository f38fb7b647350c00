import { APP_ID, PRO_PRODUCT_ID } from '@ideas/contract';
import { noop } from 'es-toolkit';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import { match } from 'ts-pattern';
import type { Billing, Receipt } from '@/core/ports/billing';

const IS_APPLE = Platform.OS === 'ios';

function receiptOf(purchase: Purchase): Receipt | null {
  const receipt = IS_APPLE ? purchase.transactionId : purchase.purchaseToken;
  const isPaid = purchase.productId === PRO_PRODUCT_ID && purchase.purchaseState === 'purchased';
  if (!isPaid || !receipt) return null;
  return {
    store: IS_APPLE ? 'apple' : 'google',
    receipt,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function firstReceipt(purchases: Purchase[]): Receipt | null {
  return purchases.map(receiptOf).find(Boolean) ?? null;
}

/** Play sells a subscription through an offer. The base plan is the one with a single price. */
async function findOffer(): Promise<{ price: string; offerToken?: string }> {
  await initConnection();
  const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'subs' });
  const product = products?.[0] as ProductSubscription | undefined;
  if (product?.platform === 'ios') return { price: product.displayPrice };
  for (const offer of product?.subscriptionOffers ?? []) {
    const [phase, next] = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
    if (phase?.billingPeriod === 'P1M' && !next && offer.offerTokenAndroid) {
      return { price: phase.formattedPrice, offerToken: offer.offerTokenAndroid };
    }
  }
  throw new Error(`The store does not offer ${PRO_PRODUCT_ID} by the month`);
}

async function currentEntitlement(): Promise<Receipt | null> {
  await initConnection();
  return firstReceipt(await getAvailablePurchases());
}

async function purchase(accountId: string): ReturnType<Billing['purchase']> {
  const { offerToken } = await findOffer();
  const sku = PRO_PRODUCT_ID;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  try {
    const result = await requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: accountId },
        google: { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers },
      },
    });
    const purchases = [result ?? []].flat();
    return firstReceipt(purchases) ?? (purchases.length > 0 ? 'pending' : 'cancelled');
  } catch (error) {
    return match(error)
      .with({ code: ErrorCode.UserCancelled }, () => 'cancelled' as const)
      .with(
        { code: ErrorCode.DeferredPayment },
        { code: ErrorCode.Pending },
        () => 'pending' as const,
      )
      .with({ code: ErrorCode.AlreadyOwned }, async () => (await currentEntitlement()) ?? 'pending')
      .otherwise(() => Promise.reject(error));
  }
}

/** The App Store or Google Play, through expo-iap. Connecting again while connected is free. */
export const storeBilling: Billing | null = {
  storeName: IS_APPLE ? 'the App Store' : 'Google Play',
  getPrice: async () => (await findOffer()).price,
  purchase,
  currentEntitlement,

  async restore() {
    await initConnection();
    return restorePurchases().then(currentEntitlement, (error: unknown) =>
      match(error)
        .with({ code: ErrorCode.UserCancelled }, () => 'cancelled' as const)
        .otherwise(() => Promise.reject(error)),
    );
  },

  onPurchase(listener) {
    const subscription = purchaseUpdatedListener((update) => {
      const receipt = receiptOf(update);
      if (receipt) listener(receipt);
    });
    initConnection().catch(noop);
    return () => subscription.remove();
  },

  async manage() {
    await initConnection();
    await deepLinkToSubscriptions({ skuAndroid: PRO_PRODUCT_ID, packageNameAndroid: APP_ID });
  },
};
