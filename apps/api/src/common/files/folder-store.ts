import { mkdir, open, readdir, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { type ByteRange, FileStore, unavailable } from './file-store';

function absentAs<Value>(value: Value): (error: NodeJS.ErrnoException) => Value {
  return (error) => (error.code === 'ENOENT' ? value : unavailable(error));
}

export class FolderStore extends FileStore {
  constructor(private readonly root: string) {
    super();
  }

  async write(path: string, content: Buffer): Promise<void> {
    const file = join(this.root, path);
    await mkdir(dirname(file), { recursive: true, mode: 0o700 }).catch(unavailable);
    await writeFile(file, content, { flush: true }).catch(unavailable);
  }

  async read(path: string, range?: ByteRange): Promise<Readable | null> {
    const file = await open(join(this.root, path)).catch(absentAs(null));
    return file?.createReadStream(range) ?? null;
  }

  async remove(paths: string[]): Promise<void> {
    const files = paths.map((path) => join(this.root, path));
    await Promise.all(files.map((file) => rm(file, { force: true }))).catch(unavailable);
    // A folder's name is an account's id, so an empty one goes too. `rmdir` refuses any other.
    await Promise.allSettled([...new Set(files.map(dirname))].map((folder) => rmdir(folder)));
  }

  async list(folder: string): Promise<string[]> {
    const names = await readdir(join(this.root, folder)).catch(absentAs<string[]>([]));
    return names.map((name) => `${folder}/${name}`);
  }
}
