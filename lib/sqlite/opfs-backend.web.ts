import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Observable } from '@/lib/observable';
import { createTaskQueue } from '@/lib/task-queue';
import { POOL_NAME, waitForAccessHandles } from './pool-files.web';
import { createTabLock } from './tab-lock.web';
import type { SqlBackend } from './types';
import { createWasmBackend } from './wasm-backend';

export const DATABASE_PATH = '/hymns.db';
const POOL_FILES = [DATABASE_PATH, `${DATABASE_PATH}-wal`, `${DATABASE_PATH}-journal`];

/**
 * Opens the database in the origin private file system, or rejects if the browser offers none.
 * Only one tab can have the files open. Between transactions, a tab closes them if another tab asks
 * for them, or if `isTabHidden`, since the browser may then freeze it.
 */
export async function openOpfsBackend(
  sqliteModule: Promise<Sqlite3Static>,
  isTabHidden: Observable<boolean>
): Promise<SqlBackend> {
  const enqueueTask = createTaskQueue();
  const lock = createTabLock(() => enqueueTask(releaseFilesIfNeeded));

  async function acquireFiles<Result>(openPool: () => Promise<Result>): Promise<Result> {
    await lock.acquire();
    try {
      await waitForAccessHandles();
      return await openPool();
    } catch (error) {
      lock.release();
      throw error;
    }
  }

  async function installPool() {
    const sqlite3 = await sqliteModule;
    const pool = await sqlite3.installOpfsSAHPoolVfs({
      name: POOL_NAME,
      directory: POOL_NAME,
      initialCapacity: POOL_FILES.length,
    });
    // The pool is short of files if a tab closed while it was first created.
    await pool.reserveMinimumCapacity(POOL_FILES.length);
    const backend = createWasmBackend(sqlite3, {
      uri: `file:${DATABASE_PATH}?vfs=${POOL_NAME}`,
      deleteContent() {
        for (const path of POOL_FILES) pool.unlink(path);
      },
    });
    return { pool, backend };
  }

  async function releaseFilesIfNeeded(): Promise<void> {
    if (!lock.isHeld() || !(lock.isRequested() || isTabHidden.getSnapshot())) return;
    const { pool, backend } = await installation;
    if (backend.isInTransaction()) return;
    await backend.close();
    pool.pauseVfs();
    lock.release();
  }

  function runWithFiles<Result>(operation: (backend: SqlBackend) => Promise<Result>) {
    return enqueueTask(async () => {
      const { pool, backend } = await installation;
      if (!lock.isHeld()) await acquireFiles(() => pool.unpauseVfs());
      return operation(backend);
    }).finally(() => void enqueueTask(releaseFilesIfNeeded));
  }

  const installation = enqueueTask(() => acquireFiles(installPool));
  await installation;
  isTabHidden.subscribe(() => enqueueTask(releaseFilesIfNeeded));
  return {
    executeScript: (sql) => runWithFiles((backend) => backend.executeScript(sql)),
    runStatement: (sql, params) => runWithFiles((backend) => backend.runStatement(sql, params)),
    queryRows: (sql, params) => runWithFiles((backend) => backend.queryRows(sql, params)),
    queryCommittedRows: (sql, params) =>
      runWithFiles((backend) => backend.queryCommittedRows(sql, params)),
    deleteFile: () => runWithFiles((backend) => backend.deleteFile()),
    close: () => runWithFiles((backend) => backend.close()),
  };
}
