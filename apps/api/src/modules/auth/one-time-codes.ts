import { HOUR_MS, MINUTE_MS } from '../../common/clock';
import { digest } from '../../common/secrets';
import { first, type Queryable, sql } from '../../database/sql';

const LIFETIME_MS = {
  'sign-in': 2 * MINUTE_MS,
  'confirm-email': 24 * HOUR_MS,
  'reset-password': HOUR_MS,
} as const;

type Purpose = keyof typeof LIFETIME_MS;

interface NewCode {
  purpose: Purpose;
  code: string;
  profileId: string;
  challenge?: string;
}

export async function storeCode(
  db: Queryable,
  { purpose, code, profileId, challenge }: NewCode,
  now: Date,
): Promise<void> {
  await db.rows(sql`
    INSERT INTO one_time_code (code_hash, profile_id, purpose, challenge, expires_at)
    VALUES (${digest(code)}, ${profileId}, ${purpose}, ${challenge ?? null},
      ${new Date(now.getTime() + LIFETIME_MS[purpose])})
    ON CONFLICT (code_hash) DO UPDATE SET expires_at = excluded.expires_at`);
}

export function redeemCode(
  db: Queryable,
  purpose: Purpose,
  code: string,
  now: Date,
): Promise<{ profile_id: string; challenge: string | null } | undefined> {
  return first(
    db,
    sql`
    DELETE FROM one_time_code
    WHERE code_hash = ${digest(code)} AND purpose = ${purpose} AND expires_at > ${now}
    RETURNING profile_id, challenge`,
  );
}

export async function dropCodes(db: Queryable, profileId: string): Promise<void> {
  await db.rows(sql`DELETE FROM one_time_code WHERE profile_id = ${profileId}`);
}
