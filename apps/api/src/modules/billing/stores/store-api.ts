import type { Subscription } from '../subscription';

export const STORE_TIMEOUT_MS = 8000;

export interface StoreApi {
  /** Null when the store knows no such subscription to this app's Pro. Rejects in an outage. */
  find(receipt: string): Promise<Subscription | null>;
}

export interface StoreReply {
  status: number;
  text: string;
}

/** The log keeps an error's kind and code, which is then the HTTP status. */
export class StoreError extends Error {
  constructor(readonly code: number) {
    super(`The store answered ${code}`);
  }
}

export async function callStore(url: string, token: string, json?: object): Promise<StoreReply> {
  const response = await fetch(url, {
    method: json ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(json),
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}
