import type { Device } from '@/core/ports/device';

/** Removes the values and then the files whose keys begin with the prefix. */
export async function removeUnder(
  { values, files }: Device,
  prefix: string,
  isKept: (key: string) => boolean = () => false,
): Promise<void> {
  for (const store of [values, files]) {
    const keys = (await store.keys(prefix)).filter((key) => !isKept(key));
    if (keys.length > 0) await store.remove(keys);
  }
}
