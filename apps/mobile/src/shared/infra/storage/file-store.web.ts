import { createStore, delMany, get, set } from 'idb-keyval';
import type { FileStore } from '@/core/ports/file-store';
import { keysWithPrefix } from './indexed-keys';

const table = createStore('idea-sharing-files', 'files');
const objectUrls = new Map<string, string>();
const TYPES: Record<string, string> = { jpg: 'image/jpeg', m4a: 'audio/mp4' };

function forgetUrl(key: string): void {
  const url = objectUrls.get(key);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(key);
}

export const fileStore: FileStore = {
  write: (key, bytes) => set(key, new Blob([bytes], { type: TYPES[key.slice(-3)] }), table),
  open: async (key) => (await get<Blob>(key, table)) ?? null,
  async uri(key) {
    const blob = await get<Blob>(key, table);
    if (!blob) return null;
    const url = objectUrls.get(key) ?? URL.createObjectURL(blob);
    objectUrls.set(key, url);
    return url;
  },
  async remove(keys) {
    await delMany(keys, table);
    keys.forEach(forgetUrl);
  },
  keys: (prefix) => keysWithPrefix(table, prefix),
};
