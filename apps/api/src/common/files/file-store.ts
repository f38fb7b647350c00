import type { Readable } from 'node:stream';
import { Problem } from '../problem';

export interface ByteRange {
  start: number;
  /** Inclusive. */
  end: number;
}

export function unavailable(cause: unknown): never {
  throw new Problem('UNAVAILABLE', { cause });
}

/** Files by `folder/name`. A store that cannot be reached throws the problem `UNAVAILABLE`. */
export abstract class FileStore {
  /** Resolves once the whole file is durable. */
  abstract write(path: string, content: Buffer): Promise<void>;
  /** Null when there is no such file. */
  abstract read(path: string, range?: ByteRange): Promise<Readable | null>;
  /** Succeeds for files that are gone already. */
  abstract remove(paths: string[]): Promise<void>;
  /** The paths of the files in a folder. */
  abstract list(folder: string): Promise<string[]>;
}
