import { createStore, delMany, get, getMany, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '@/core/ports/key-value-store';
import { keysWithPrefix } from './indexed-keys';

const table = createStore('idea-sharing-values', 'values');

export const keyValueStore: KeyValueStore = {
  get: async (key) => (await get<string>(key, table)) ?? null,
  getMany: async (keys) => (await getMany<string>(keys, table)).map((value) => value ?? null),
  set: (key, value) => set(key, value, table),
  setMany: (entries) => setMany(entries, table),
  remove: (keys) => delMany(keys, table),
  keys: (prefix) => keysWithPrefix(table, prefix),
};
