import type { KeyObject } from 'node:crypto';
import { APP_ID, PRO_PRODUCT_ID } from '@ideas/contract';
import { z } from 'zod';
import type { Standing, Subscription } from '../subscription';
import { callStore, type StoreApi, StoreError, type StoreReply } from './store-api';

const STATUS = { active: 1, billingRetry: 3, gracePeriod: 4 } as const;
/** An invalid transaction id, and an original or any transaction that is not found. */
const UNKNOWN_TRANSACTION = [4000006, 4040005, 4040010];

const entry = z.object({
  status: z.int(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(entry) })) });
const transactionInfo = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});
const renewalInfo = z.object({
  autoRenewStatus: z.int(),
  gracePeriodExpiresDate: z.number().optional(),
});

interface AppStoreAccess {
  issuerId: string;
  keyId: string;
  key: KeyObject;
  url: string;
  sandboxUrl: string;
}

function isUnknown({ status, text }: StoreReply): boolean {
  return [400, 404].includes(status) && UNKNOWN_TRANSACTION.includes(JSON.parse(text).errorCode);
}

function standingOf(status: number, renews: boolean): Standing {
  if (status === STATUS.gracePeriod) return 'renewing';
  if (status === STATUS.active) return renews ? 'renewing' : 'last-period';
  return status === STATUS.billingRetry ? 'suspended' : 'ended';
}

/** The signed parts come straight from Apple over TLS, so their signatures are not checked. */
async function read(item: z.infer<typeof entry>): Promise<Subscription | null> {
  const { decodeJwt } = await import('jose');
  const transaction = transactionInfo.parse(decodeJwt(item.signedTransactionInfo));
  if (transaction.bundleId !== APP_ID || transaction.productId !== PRO_PRODUCT_ID) return null;
  const renewal = renewalInfo.parse(decodeJwt(item.signedRenewalInfo));
  const graceEnd = item.status === STATUS.gracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return {
    transactionId: transaction.originalTransactionId,
    standing: standingOf(item.status, renewal.autoRenewStatus === 1),
    expiresAt: new Date(graceEnd ?? transaction.expiresDate),
    buyerId: transaction.appAccountToken,
  };
}

/** The App Store Server API's "Get All Subscription Statuses". */
export class AppStore implements StoreApi {
  constructor(private readonly access: AppStoreAccess) {}

  async find(transactionId: string): Promise<Subscription | null> {
    if (!/^\d{1,30}$/.test(transactionId)) return null;
    const reply = await this.ask(`/inApps/v1/subscriptions/${transactionId}`);
    if (isUnknown(reply)) return null;
    if (reply.status !== 200) throw new StoreError(reply.status);
    const { data } = statuses.parse(JSON.parse(reply.text));
    const found = await Promise.all(data.flatMap((group) => group.lastTransactions).map(read));
    const ours = found.filter((subscription) => subscription !== null);
    return (
      ours.find((subscription) => subscription.transactionId === transactionId) ??
      ours.sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime())[0] ??
      null
    );
  }

  /**
   * App Review and TestFlight buy in the sandbox. Production does not know those purchases, and
   * answers 401 until the app's first release.
   */
  private async ask(path: string): Promise<StoreReply> {
    const token = await this.signToken();
    const live = await callStore(this.access.url + path, token);
    if (live.status !== 401 && !isUnknown(live)) return live;
    const sandbox = await callStore(this.access.sandboxUrl + path, token);
    return isUnknown(sandbox) ? live : sandbox;
  }

  private async signToken(): Promise<string> {
    const { SignJWT } = await import('jose');
    return new SignJWT({ bid: APP_ID })
      .setProtectedHeader({ alg: 'ES256', kid: this.access.keyId, typ: 'JWT' })
      .setIssuer(this.access.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(this.access.key);
  }
}
