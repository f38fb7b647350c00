import { OfflineError } from '@/shared/infra/errors';

/**
 * Browsers record Opus, and the server stores only AAC. The encoder is a large download, so a take
 * is converted just before its upload, when there is a connection. Null means no change.
 */
export async function convertForUpload(file: Blob): Promise<Uint8Array<ArrayBuffer> | null> {
  const isMp4 = (await file.slice(4, 8).text()) === 'ftyp';
  if (isMp4 || !file.type.startsWith('audio/')) return null;
  const { encodeAac } = await import('./encode-aac').catch((error: unknown) => {
    throw new OfflineError(error);
  });
  return encodeAac(file);
}
