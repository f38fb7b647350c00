export function discard(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function takeBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await (await fetch(uri)).arrayBuffer();
  discard(uri);
  return new Uint8Array(bytes);
}
