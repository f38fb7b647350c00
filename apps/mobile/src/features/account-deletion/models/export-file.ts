/** The zip file while it arrives. */
export interface ExportFile {
  append(chunk: Uint8Array<ArrayBuffer>): void;
  /** Gives the whole file to the person. */
  handOver(): Promise<void>;
  discard(): void;
}

export interface ExportProgress {
  bytes: number;
  /** Below 100 until the end, since the size is an estimate. */
  percent: number;
}

export function progressOf(bytes: number, estimatedBytes: number): ExportProgress {
  const percent = estimatedBytes > 0 ? Math.floor((100 * bytes) / estimatedBytes) : 0;
  return { bytes, percent: Math.min(99, percent) };
}

export function inMegabytes(bytes: number): string {
  const megabytes = bytes / 1_000_000;
  return `${megabytes.toLocaleString('en', { maximumFractionDigits: megabytes < 10 ? 1 : 0 })} MB`;
}
