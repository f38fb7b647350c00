import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/core/ports/key-value-store';

export const keyValueStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
