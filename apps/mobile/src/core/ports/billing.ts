import type { PurchaseInput } from '@ideas/contract';

/** A store's word that something was bought. It counts only once the server has confirmed it. */
export interface Receipt extends PurchaseInput {
  /** Tells the store that Pro was delivered. Until then the store keeps offering the purchase. */
  finish(): Promise<void>;
}

/** Sells the monthly subscription to one account. */
export interface Billing {
  /** As the store words it, such as "2,99 €". */
  getPrice(): Promise<string>;
  /** Rejects when the store refuses. `pending` waits for a payment or a parent's approval. */
  purchase(): Promise<Receipt | 'cancelled' | 'pending'>;
  /** Asks the store afresh, which may ask the user to sign in to it. */
  restore(): Promise<Receipt | 'cancelled' | null>;
  /** What this device knows to be paid for. Never prompts. */
  currentEntitlement(): Promise<Receipt | null>;
}
