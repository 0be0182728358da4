import type { Pool } from 'pg';
import { describeError } from '@/server/database/errors';
import { createPool } from '@/server/database/pool';
import { migrateDatabase } from '@/server/migrate';
import { databaseSettingsSchema, loadSettings } from '@/server/settings';

/** Runs `operation` on the migrated database at DATABASE_URL, then closes the connections. */
export async function withDatabase<Result>(
  operation: (pool: Pool) => Promise<Result>
): Promise<Result> {
  const { DATABASE_URL } = loadSettings(databaseSettingsSchema);
  const pool = createPool(DATABASE_URL);
  try {
    await migrateDatabase(pool);
    return await operation(pool);
  } catch (error) {
    throw new Error(describeError(error, DATABASE_URL));
  } finally {
    await pool.end();
  }
}
