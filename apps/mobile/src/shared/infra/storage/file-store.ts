import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/core/ports/file-store';

/** One flat folder. A key's slashes become a sign that needs no escaping in a file URI. */
const SEPARATOR = '~';

function folder(): Directory {
  return new Directory(Paths.document, 'files');
}

function fileAt(key: string): File {
  return new File(folder(), key.replaceAll('/', SEPARATOR));
}

function existing(key: string): File | null {
  const file = fileAt(key);
  return file.exists ? file : null;
}

export const fileStore: FileStore = {
  async write(key, bytes) {
    folder().create({ idempotent: true });
    // A file appears under its key only when it is whole.
    const partial = fileAt(`${key}.partial`);
    partial.create({ overwrite: true });
    partial.write(bytes);
    await partial.move(fileAt(key), { overwrite: true });
  },
  open: async (key) => existing(key),
  uri: async (key) => existing(key)?.uri ?? null,
  async remove(keys) {
    for (const key of keys) existing(key)?.delete();
  },
  async keys(prefix) {
    if (!folder().exists) return [];
    return folder()
      .list()
      .map((entry) => entry.name.replaceAll(SEPARATOR, '/'))
      .filter((key) => key.startsWith(prefix));
  },
};
