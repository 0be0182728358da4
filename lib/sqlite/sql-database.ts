import { createObservable } from '@/lib/observable';
import { createTaskQueue } from '@/lib/task-queue';
import type { SqlBackend, SqlDatabase, SqlExecutor } from './types';

const CHECKPOINT_SQL = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** Adds transactions and write serialization to `backend`. */
export function createSqlDatabase(backend: SqlBackend): SqlDatabase {
  const enqueueWrite = createTaskQueue();
  const revision = createObservable(0);

  async function runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>) {
    // During a transaction the wasm backend reads the main file alone, so it must be up to date.
    await backend.executeScript(`${CHECKPOINT_SQL}; BEGIN IMMEDIATE`);
    try {
      const result = await operation(backend);
      await backend.executeScript('COMMIT');
      revision.setValue(revision.getSnapshot() + 1);
      return result;
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
      await backend.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    } finally {
      // This only frees the log's disk space, so its failure does not change the outcome.
      await backend.executeScript(CHECKPOINT_SQL).catch(() => undefined);
    }
  }

  return {
    revision,
    queryRows: (sql, params) => backend.queryCommittedRows(sql, params),
    executeScript: (sql) => enqueueWrite(() => backend.executeScript(sql)),
    runStatement: (sql, params) => enqueueWrite(() => backend.runStatement(sql, params)),
    runTransaction: (operation) => enqueueWrite(() => runTransaction(operation)),
    deleteFile: () => enqueueWrite(() => backend.deleteFile()),
    close: () => enqueueWrite(() => backend.close()),
  };
}
