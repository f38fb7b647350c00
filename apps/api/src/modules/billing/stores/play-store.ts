import { APP_ID, PRO_PRODUCT_ID } from '@ideas/contract';
import type { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { ServiceAccount } from '../store-settings';
import type { Standing, Subscription } from '../subscription';
import {
  callStore,
  STORE_TIMEOUT_MS,
  type StoreApi,
  StoreError,
  type StoreReply,
} from './store-api';

/** A malformed token, an unknown one, and one that expired more than 60 days ago. */
const UNKNOWN_TOKEN = [400, 404, 410];

const STANDINGS = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'last-period',
  SUBSCRIPTION_STATE_PENDING: 'suspended',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'ended',
} as const satisfies Record<string, Standing>;

const purchase = z.object({
  subscriptionState: z.enum(Object.keys(STANDINGS) as (keyof typeof STANDINGS)[]),
  acknowledgementState: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  /** A purchase that was never paid has no expiry. */
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

/** The Google Play Developer API's subscription purchases. The address names the app. */
export class PlayStore implements StoreApi {
  private auth: Promise<JWT> | undefined;

  constructor(
    private readonly account: ServiceAccount,
    private readonly url: string,
  ) {}

  async find(token: string): Promise<Subscription | null> {
    if (!/^[\w-][\w.-]*$/.test(token)) return null;
    const { status, text } = await this.call(`subscriptionsv2/tokens/${token}`);
    if (UNKNOWN_TOKEN.includes(status)) return null;
    if (status !== 200) throw new StoreError(status);
    const found = purchase.parse(JSON.parse(text));
    const item = found.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
    if (!item) return null;
    const isWaiting = found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      transactionId: token,
      standing: STANDINGS[found.subscriptionState],
      expiresAt: item.expiryTime ?? new Date(0),
      buyerId: found.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      acknowledge: isWaiting ? () => this.acknowledge(token) : undefined,
    };
  }

  /** Play refunds a purchase that is not acknowledged within three days. */
  private async acknowledge(token: string): Promise<void> {
    const path = `subscriptions/${PRO_PRODUCT_ID}/tokens/${token}:acknowledge`;
    const { status } = await this.call(path, {});
    if (status >= 300) throw new StoreError(status);
  }

  private async call(path: string, json?: object): Promise<StoreReply> {
    this.auth ??= this.signIn();
    const { token } = await (await this.auth).getAccessToken();
    const purchases = `${this.url}/androidpublisher/v3/applications/${APP_ID}/purchases`;
    return callStore(`${purchases}/${path}`, token ?? '', json);
  }

  private async signIn(): Promise<JWT> {
    const { JWT } = await import('google-auth-library');
    return new JWT({
      email: this.account.client_email,
      key: this.account.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      // This client only fetches tokens, and would ignore the address that the key file names.
      transporterOptions: {
        timeout: STORE_TIMEOUT_MS,
        fetchImplementation: (_url, request) => fetch(this.account.token_uri, request),
      },
    });
  }
}
