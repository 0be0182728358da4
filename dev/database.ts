import pg from 'pg';
import { describeError } from '@/server/database/errors';
import { createPool } from '@/server/database/pool';
import { databaseSettingsSchema, loadSettings } from '@/server/settings';

const DEFAULT_DATABASE_URL = 'postgres://descant:descant@localhost:5432/descant';
const MAINTENANCE_DATABASE = 'postgres';
const DATABASE_NAME_IN_URL = /^([^/]*\/\/[^/?]*)\/?([^?]*)/;

const settingsSchema = databaseSettingsSchema.partial();

export function getDatabaseUrl(): string {
  return loadSettings(settingsSchema).DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the address of the database `name` on the PostgreSQL server at DATABASE_URL. */
export function getSiblingDatabaseUrl(name: string): string {
  // Not the URL class: it rejects the host-less form that addresses a Unix socket.
  return getDatabaseUrl().replace(DATABASE_NAME_IN_URL, `$1/${name}`);
}

/** Runs a statement that concerns a whole database. Its errors are written for a terminal. */
export async function runMaintenanceQuery(sql: string, params?: unknown[]) {
  const pool = createPool(getSiblingDatabaseUrl(MAINTENANCE_DATABASE));
  try {
    return await pool.query(sql, params);
  } catch (error) {
    throw new Error(describeError(error, getDatabaseUrl()));
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = new pg.Client(databaseUrl).database ?? MAINTENANCE_DATABASE;
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`
    );
  }
}
