import { File, Paths } from 'expo-file-system';

/** Removes a working copy, so that no capture lingers in the cache. Other files are left alone. */
export function discard(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function takeBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await new File(uri).bytes();
  discard(uri);
  return bytes;
}
