import { randomUUID } from 'expo-crypto';
import type { Push, PushMessage } from '@/core/ports/push';
import { storedValue } from './stored-value';

export interface LocalPush extends Push {
  emit(message: PushMessage): void;
}

/** Push without a vendor: it delivers what `emit` is given, so only while the app is open. */
export function createLocalPush(): LocalPush {
  const listeners = new Set<(message: PushMessage) => void>();
  const stored = storedValue<string>('push-token');
  return {
    // Its alerts are drawn inside the app, which needs no leave of the system.
    requestPermission: async () => true,
    async getToken() {
      const token = (await stored.read()) ?? `local-${randomUUID()}`;
      await stored.write(token);
      return token;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(message) {
      for (const listener of listeners) listener(message);
    },
  };
}
