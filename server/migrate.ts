import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

// The build copies this directory next to the bundles, so the same relative path works in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies the pending migrations and returns their names. Concurrent callers wait on a lock. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}
