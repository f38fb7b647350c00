/** Text that outlives the app. Every method rejects when the device refuses it. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  /** Writes all of the entries or none. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/**
 * Where an account's values and files live. Signing out and deleting the account clear whatever
 * is kept under this prefix, so a cache needs no clean-up of its own.
 */
export function accountKey(accountId: string, name = ''): string {
  return `account/${accountId}/${name}`;
}
