import type { Store } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Settings, StartError, type Variables } from '../../../common/config/settings';
import { Log } from '../../../common/log';
import { Problem } from '../../../common/problem';
import type { Subscription } from '../subscription';
import { AppStore } from './app-store';
import { PlayStore } from './play-store';
import type { StoreApi } from './store-api';

function appStoreOf(env: Variables): AppStore | undefined {
  const { APPLE_ISSUER_ID: issuerId, APPLE_KEY_ID: keyId, APPLE_KEY_FILE: key } = env;
  if (issuerId && keyId && key) {
    const addresses = { url: env.APPLE_API_URL, sandboxUrl: env.APPLE_SANDBOX_URL };
    return new AppStore({ issuerId, keyId, key, ...addresses });
  }
  if (issuerId || keyId || key) {
    throw new StartError('APPLE_ISSUER_ID, APPLE_KEY_ID, APPLE_KEY_FILE: set all three or none.');
  }
  return undefined;
}

/** The stores that the operator has given keys for. */
@Injectable()
export class Stores {
  private readonly apis: Partial<Record<Store, StoreApi>>;

  constructor(
    { env }: Settings,
    private readonly log: Log,
  ) {
    this.apis = {
      apple: appStoreOf(env),
      google: env.GOOGLE_KEY_FILE && new PlayStore(env.GOOGLE_KEY_FILE, env.GOOGLE_API_URL),
    };
  }

  async find(store: Store, receipt: string): Promise<Subscription | null> {
    const api = this.apis[store];
    if (!api) {
      const message = 'This server does not take purchases from that store.';
      throw new Problem('PURCHASE_REFUSED', { message });
    }
    return api.find(receipt).catch((cause: unknown) => {
      const message = 'The store is not answering. Try again in a moment.';
      throw new Problem('UNAVAILABLE', { message, cause });
    });
  }

  /** Call it once Pro is granted. After a failure, the next check acknowledges. */
  async acknowledge(subscription: Subscription): Promise<void> {
    await subscription.acknowledge?.().catch((error: unknown) => {
      this.log.failure('A purchase was not acknowledged', error);
    });
  }
}
