import type { PurchaseInput } from '@ideas/contract';

/** A store's word that something was bought. It counts only once the server has confirmed it. */
export interface Receipt extends PurchaseInput {
  /** Tells the store that Pro was delivered. Until then the store keeps offering the purchase. */
  finish(): Promise<void>;
}

/** Sells the monthly subscription. A method rejects when the store refuses or cannot be reached. */
export interface Billing {
  /** Completes "Billed through …". Null where nothing is charged. */
  storeName: string | null;
  /** As the store words it, such as "2,99 €". */
  getPrice(): Promise<string>;
  /** `pending` waits for a payment or for a parent's approval. */
  purchase(accountId: string): Promise<Receipt | 'cancelled' | 'pending'>;
  /** Asks the store afresh, which may ask the user to sign in to it. */
  restore(): Promise<Receipt | 'cancelled' | null>;
  /** What this device knows to be paid for. Never prompts. */
  currentEntitlement(): Promise<Receipt | null>;
  /** Purchases that complete by themselves: renewals, approvals, late payments. */
  onPurchase?(listener: (receipt: Receipt) => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  manage?(): Promise<void>;
}
