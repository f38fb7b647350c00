/** Null for text that is missing, damaged, or written by a later release. */
export function parseVersioned<Stored extends { version: number }>(
  text: string | null | undefined,
  version: Stored['version'],
): Stored | null {
  try {
    const stored: Stored | null = JSON.parse(text ?? 'null');
    return stored?.version === version ? stored : null;
  } catch {
    return null;
  }
}
