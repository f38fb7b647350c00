import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_LENGTH } from '@ideas/contract';
import { first, type Queryable, sql } from '../../database/sql';

export async function unusedInviteCode(db: Queryable): Promise<string> {
  const letter = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  const code = Array.from({ length: INVITE_LENGTH }, letter).join('');
  const taken = await first(db, sql`SELECT 1 FROM profile WHERE invite_code = ${code}`);
  return taken ? unusedInviteCode(db) : code;
}
