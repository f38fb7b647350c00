import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** A small value of the device, not of an account. One of another version reads as absent. */
export function storedValue<Value>(key: string, version = 1): StoredValue<Value> {
  return {
    async read() {
      const text = await AsyncStorage.getItem(key);
      const [, stored] = attempt(() => JSON.parse(text ?? 'null'));
      return stored?.version === version ? stored.value : null;
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    clear: () => AsyncStorage.removeItem(key),
  };
}
