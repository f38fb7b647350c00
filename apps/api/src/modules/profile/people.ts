import type { Person } from '@ideas/contract';
import { Problem } from '../../common/problem';
import { raw, type Sql, sql, type Transaction } from '../../database/sql';

export interface NameColumns {
  display_name: string | null;
  handle: string | null;
}

export function toPerson(id: string, { display_name, handle }: NameColumns): Person {
  return { id, displayName: display_name ?? '', handle: handle ?? '' };
}

/** The profiles that others may know of. Join this, not `profile`, to show a person. */
export const people = raw('(SELECT * FROM profile WHERE deletion_requested_at IS NULL)');

/** The same for counting: it looks only among the few who are leaving, and reads no profile. */
export function isStaying(idColumn: string): Sql {
  return raw(`NOT EXISTS (
    SELECT FROM profile WHERE profile.id = ${idColumn} AND deletion_requested_at IS NOT NULL)`);
}

/**
 * Every write starts here, locking its actor and the people whose data it changes. So writes that
 * could contradict each other take turns, and a deletion request is either before or after each.
 * Locking in the order of ids rules out deadlocks. `others` is a uuid array.
 */
export async function lockPeople(
  tx: Transaction,
  actorId: string,
  others: Sql | string[] = [],
): Promise<void> {
  const locked = await tx.rows<{ id: string; deleting: boolean }>(sql`
    SELECT id, deletion_requested_at IS NOT NULL AS deleting FROM profile
    WHERE id = ANY(${others}::uuid[] || ${actorId}::uuid) ORDER BY id FOR NO KEY UPDATE`);
  const actor = locked.find(({ id }) => id === actorId);
  if (!actor) throw new Problem('SIGNED_OUT');
  if (actor.deleting) throw new Problem('DELETION_PENDING');
}
