import { randomUUID } from 'expo-crypto';
import type { Device } from '@/core/ports/device';
import { fileStore } from './file-store';
import { instances } from './instances';
import { keyValueStore } from './key-value-store';

export const device: Device = {
  values: keyValueStore,
  files: fileStore,
  instances,
  newId: randomUUID,
};
