import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getSiblingDatabaseUrl,
  runMaintenanceQuery,
} from '@/dev/database';
import { createPool } from '@/server/database/pool';
import { migrateDatabase } from '@/server/migrate';

type TestDatabase = Awaited<ReturnType<typeof createEmptyDatabase>>;

/** Creates a throw-away database without tables, on the PostgreSQL server at DATABASE_URL. */
export async function createEmptyDatabase() {
  const name = `descant_test_${randomBytes(8).toString('hex')}`;
  const url = getSiblingDatabaseUrl(name);
  await createDatabaseIfMissing(url);
  const pool = createPool(url);

  async function drop(): Promise<void> {
    await pool.end();
    await runMaintenanceQuery(`DROP DATABASE ${name}`);
  }
  return { name, url, pool, drop };
}

/** Creates a migrated throw-away database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.pool);
  return database;
}
