import { randomUUID } from 'expo-crypto';
import type { Device } from '@/core/ports/device';
import { fileStore } from './file-store';
import { instances } from './instances';
import { keyValueStore } from './key-value-store';
import { convertForUpload } from './uploadable';

export const device: Device = {
  values: keyValueStore,
  files: fileStore,
  instances,
  newId: randomUUID,
  convertForUpload,
};
