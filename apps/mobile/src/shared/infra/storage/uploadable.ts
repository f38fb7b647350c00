/** Phones capture in the formats that the server stores, so there is nothing to convert. */
export async function convertForUpload(_file: Blob): Promise<Uint8Array<ArrayBuffer> | null> {
  return null;
}
