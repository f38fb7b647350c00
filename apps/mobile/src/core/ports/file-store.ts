/** Files that outlive the app. They are found by key, because a phone's folders can move. */
export interface FileStore {
  write(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** The file as a part for a multipart form, or null when there is none. */
  open(key: string): Promise<Blob | null>;
  /** An address that an image or a player can show now. Never store it. */
  uri(key: string): Promise<string | null>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}
