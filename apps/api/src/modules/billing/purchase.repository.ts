import type { Store } from '@ideas/contract';
import { first, type Queryable, type Sql, sql, type Transaction } from '../../database/sql';
import type { Standing, Terms } from './subscription';

export interface PurchaseKey {
  store: Store;
  transactionId: string;
}

export interface StoredPurchase extends PurchaseKey {
  profileId: string;
  standing: Standing;
  expiresAt: string;
  heardAt: string;
}

function matching({ store, transactionId }: PurchaseKey): Sql {
  return sql`store = ${store} AND transaction_id = ${transactionId}`;
}

export async function holderOf(db: Queryable, key: PurchaseKey): Promise<string | undefined> {
  const query = sql`SELECT profile_id AS id FROM store_purchase WHERE ${matching(key)}`;
  return (await first<{ id: string }>(db, query))?.id;
}

/** Answers false, and writes nothing, if another account holds it and `takeOver` is not set. */
export async function bindPurchase(
  tx: Transaction,
  key: PurchaseKey,
  given: { profileId: string; expiresAt: Date; takeOver: boolean },
): Promise<boolean> {
  const bound = await tx.rows(sql`
    INSERT INTO store_purchase AS p (store, transaction_id, profile_id, expires_at)
    VALUES (${key.store}, ${key.transactionId}, ${given.profileId}, ${given.expiresAt})
    ON CONFLICT (store, transaction_id) DO UPDATE SET profile_id = excluded.profile_id
    WHERE p.profile_id = excluded.profile_id OR ${given.takeOver}
    RETURNING 1`);
  return bound.length > 0;
}

/** A slow answer never replaces one that was asked for later. */
export async function saveTerms(
  tx: Transaction,
  key: PurchaseKey,
  terms: Terms,
  heardAt: Date,
): Promise<void> {
  await tx.rows(sql`
    UPDATE store_purchase SET standing = ${terms.standing}, expires_at = ${terms.expiresAt},
      extended_until = ${terms.extendedUntil}, check_after = ${terms.checkAfter},
      heard_at = ${heardAt}
    WHERE ${matching(key)} AND (heard_at IS NULL OR heard_at <= ${heardAt})`);
}

export async function localExpiry(db: Queryable, profileId: string): Promise<string | undefined> {
  const query = sql`
    SELECT expires_at FROM store_purchase WHERE profile_id = ${profileId} AND store = 'local'
    ORDER BY expires_at DESC LIMIT 1`;
  return (await first<{ expires_at: string }>(db, query))?.expires_at;
}

/** Sets each locked profile's `pro_expires_at` from its purchases. Answers those that changed. */
export async function updatePlans(tx: Transaction, profileIds: string[]): Promise<string[]> {
  const changed = await tx.rows<{ id: string }>(sql`
    UPDATE profile SET pro_expires_at = paid.until
    FROM unnest(${profileIds}::uuid[]) AS given (id), LATERAL (
      SELECT max(greatest(expires_at, extended_until)) AS until
      FROM store_purchase WHERE profile_id = given.id) AS paid
    WHERE profile.id = given.id AND pro_expires_at IS DISTINCT FROM paid.until
    RETURNING profile.id`);
  return changed.map(({ id }) => id);
}

/** Takes purchases that are due for a check, and hides them from other instances for a while. */
export function claimDue(
  db: Queryable,
  { dueAt, until, limit }: { dueAt: Date; until: Date; limit: number },
): Promise<StoredPurchase[]> {
  return db.rows(sql`
    WITH due AS (
      SELECT store, transaction_id FROM store_purchase WHERE check_after <= ${dueAt}
      ORDER BY check_after LIMIT ${limit} FOR UPDATE SKIP LOCKED)
    UPDATE store_purchase p SET check_after = ${until} FROM due
    WHERE p.store = due.store AND p.transaction_id = due.transaction_id
    RETURNING p.store, p.transaction_id AS "transactionId", profile_id AS "profileId", standing,
      expires_at AS "expiresAt", heard_at AS "heardAt"`);
}
