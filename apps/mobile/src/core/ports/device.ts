import type { FileStore } from './file-store';
import type { Instances } from './instances';
import type { KeyValueStore } from './key-value-store';

/** What local-first code needs of the device that it runs on. */
export interface Device {
  values: KeyValueStore;
  files: FileStore;
  instances: Instances;
  newId(): string;
  /** A captured file in the format that the server stores, or null when it is so already. */
  convertForUpload(file: Blob): Promise<Uint8Array<ArrayBuffer> | null>;
}
