import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
  compress: boolean;
}

/**
 * Asks for each entry only when the one before has been read, so memory stays flat. A failure
 * destroys the stream, which a client sees as a broken download and never as a complete file.
 */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  const closed = new AbortController();
  output.once('close', () => closed.abort());
  zip.on('error', fail);

  async function fill(): Promise<void> {
    for await (const { path, content, compress } of entries) {
      zip.addReadStream(content, path, { compress });
      await finished(addAbortSignal(closed.signal, content));
    }
    zip.end();
  }
  fill().catch(fail);
  return output;
}
