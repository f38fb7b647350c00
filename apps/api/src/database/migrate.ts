import { join } from 'node:path';
import type { Pool } from 'pg';

/** Applies the missing migrations in one transaction. An instance that starts meanwhile waits. */
export async function migrate(pool: Pool): Promise<void> {
  const { default: Postgrator } = await import('postgrator');
  const client = await pool.connect();
  try {
    await client.query("BEGIN; SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await new Postgrator({
      driver: 'pg',
      migrationPattern: join(__dirname, '../../migrations/*.sql'),
      newline: 'LF',
      execQuery: (text) => client.query(text),
    }).migrate();
    await client.query('COMMIT');
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}
