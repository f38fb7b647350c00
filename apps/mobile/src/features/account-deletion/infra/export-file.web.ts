import { EXPORT_FILE_NAME } from '@ideas/contract';
import type { ExportFile } from '../models/export-file';

let lastUrl: string | undefined;

export function discardLastExport(): void {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
}

/** Chunks are held as blobs, which the browser may move to its disk. */
export function createExportFile(): ExportFile {
  const parts: Blob[] = [];
  discardLastExport();
  return {
    append: (chunk) => void parts.push(new Blob([chunk])),
    async handOver() {
      lastUrl = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      const link = { href: lastUrl, download: EXPORT_FILE_NAME };
      Object.assign(document.createElement('a'), link).click();
    },
    discard: () => void parts.splice(0),
  };
}
