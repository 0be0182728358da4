import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createTaskQueue } from '@/lib/task-queue';
import { createSqlDatabase } from './sql-database';
import type { SqlBackend, SqliteDriver } from './types';

const DATABASE_NAME = 'hymns.db';
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;`;

async function openConnection(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(DATABASE_NAME, {
    useNewConnection: true,
    // The default also finalizes FTS5's own statements, which crashes on close (expo/expo#38168).
    finalizeUnusedStatementsBeforeClosing: false,
  });
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    return connection;
  } catch (error) {
    // A corrupt file cannot be deleted while it has an open connection.
    await connection.closeAsync();
    throw error;
  }
}

/**
 * expo-sqlite runs calls on a thread pool and cannot close a connection with a statement in
 * progress, so the calls of each connection are queued.
 */
function createLazyConnection() {
  const enqueueTask = createTaskQueue();
  let connection: SQLiteDatabase | undefined;
  return {
    runTask: <Result>(task: (connection: SQLiteDatabase) => Promise<Result>) =>
      enqueueTask(async () => {
        connection ??= await openConnection();
        return task(connection);
      }),
    close: (afterClose?: () => Promise<void>) =>
      enqueueTask(async () => {
        await connection?.closeAsync();
        connection = undefined;
        await afterClose?.();
      }),
  };
}

/** In WAL mode, a second connection reads the last commit without waiting for the writer. */
function createExpoBackend(): SqlBackend {
  const writer = createLazyConnection();
  const reader = createLazyConnection();
  return {
    executeScript: (sql) => writer.runTask((connection) => connection.execAsync(sql)),
    async runStatement(sql, params = []) {
      await writer.runTask((connection) => connection.runAsync(sql, params));
    },
    queryRows: (sql, params = []) =>
      writer.runTask((connection) => connection.getAllAsync(sql, params)),
    queryCommittedRows: (sql, params = []) =>
      reader.runTask((connection) => connection.getAllAsync(sql, params)),
    close: () => writer.close(reader.close),
    // Nested, so that neither connection reopens before the file is deleted.
    deleteFile: () => writer.close(() => reader.close(() => deleteDatabaseAsync(DATABASE_NAME))),
  };
}

export const sqliteDriver: SqliteDriver = {
  openDatabase: async () => ({
    database: createSqlDatabase(createExpoBackend()),
    isPersistent: true,
  }),
};
