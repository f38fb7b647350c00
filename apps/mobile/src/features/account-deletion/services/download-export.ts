import { EXPORT_SIZE_HEADER } from '@ideas/contract';
import type { ApiClient } from '@/shared/infra/api-client';
import { OfflineError } from '@/shared/infra/errors';
import { createExportFile } from '../infra/export-file';
import { type ExportProgress, progressOf } from '../models/export-file';

/** Hands over the whole export, or leaves nothing of it. */
export async function downloadExport(
  api: ApiClient,
  signal: AbortSignal,
  onProgress: (progress: ExportProgress) => void,
): Promise<void> {
  const { body, headers } = await api.open('/me/export', { signal, timeout: false });
  if (!body) throw new OfflineError();
  const estimate = Number(headers.get(EXPORT_SIZE_HEADER));
  const reader = body.getReader();
  const file = createExportFile();
  try {
    for (let bytes = 0; ; ) {
      const chunk = await reader.read().catch((cause) => Promise.reject(new OfflineError(cause)));
      signal.throwIfAborted();
      if (chunk.done) break;
      file.append(chunk.value);
      bytes += chunk.value.length;
      onProgress(progressOf(bytes, estimate));
    }
  } catch (error) {
    file.discard();
    reader.cancel().catch(() => undefined);
    throw error;
  }
  await file.handOver();
}
