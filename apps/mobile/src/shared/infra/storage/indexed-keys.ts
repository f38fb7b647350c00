import { promisifyRequest, type UseStore } from 'idb-keyval';

export async function keysWithPrefix(table: UseStore, prefix: string): Promise<string[]> {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const keys = await table('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
  return keys.map(String);
}
