import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256. */
export function digest(value: string | Buffer): string {
  return hash('sha256', value, 'base64url');
}
