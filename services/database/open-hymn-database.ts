import { isCorruptionError } from '@/lib/sqlite/errors';
import type { OpenedDatabase, SqlDatabase, SqlExecutor, SqliteDriver } from '@/lib/sqlite/types';
import { ensureSearchIndex } from '@/services/search/search-index';
import { MIGRATIONS } from './migrations';

async function readSchemaVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.queryRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const schemaVersion = await readSchemaVersion(database);
  // A later release wrote the file. It holds only a copy of the server's data.
  if (schemaVersion > MIGRATIONS.length) await database.deleteFile();
  if (schemaVersion !== MIGRATIONS.length) {
    await database.runTransaction(async (transaction) => {
      // The version is read again because another browser tab may have migrated meanwhile.
      for (const migration of MIGRATIONS.slice(await readSchemaVersion(transaction))) {
        await transaction.executeScript(migration);
      }
      await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  await ensureSearchIndex(database);
}

/**
 * Opens and migrates the device's database. Whenever an operation finds the file corrupt, the file
 * is replaced by an empty database, which the next sync fills, and the operation runs again.
 */
export async function openHymnDatabase(driver: SqliteDriver): Promise<OpenedDatabase> {
  const { database, isPersistent } = await driver.openDatabase();
  let recovery: Promise<void> | undefined;

  async function recreateDatabase(): Promise<void> {
    try {
      await database.deleteFile();
      await migrateDatabase(database);
    } finally {
      recovery = undefined;
    }
  }

  async function runWithRecovery<Result>(operation: () => Promise<Result>): Promise<Result> {
    await recovery;
    try {
      return await operation();
    } catch (error) {
      if (!recovery && !isCorruptionError(error)) throw error;
      recovery ??= recreateDatabase();
      await recovery;
      return operation();
    }
  }

  await runWithRecovery(() => migrateDatabase(database));
  return {
    isPersistent,
    database: {
      ...database,
      executeScript: (sql) => runWithRecovery(() => database.executeScript(sql)),
      runStatement: (sql, params) => runWithRecovery(() => database.runStatement(sql, params)),
      queryRows: (sql, params) => runWithRecovery(() => database.queryRows(sql, params)),
      runTransaction: (operation) => runWithRecovery(() => database.runTransaction(operation)),
    },
  };
}
