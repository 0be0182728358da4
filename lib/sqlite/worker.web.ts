import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { createObservable } from '@/lib/observable';
import { openOpfsBackend } from './opfs-backend.web';
import type { SqlBackend } from './types';
import { createMemoryFile, createWasmBackend } from './wasm-backend';

// At each start SQLite warns that it cannot install its other OPFS VFS, which is not used here.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const isTabHidden = createObservable(false);
// The build gives the wasm file the same base name as this script.
const sqliteModule = initializeSqlite({ locateFile: () => import.meta.url.replace(/js$/, 'wasm') });
const opfsBackend = openOpfsBackend(sqliteModule, isTabHidden).catch(() => null);

const workerApi = {
  setTabHidden: isTabHidden.setValue,
  isPersistent: async () => (await opfsBackend) !== null,
  async getBackend(): Promise<SqlBackend> {
    const sqlite3 = await sqliteModule;
    return proxy(
      (await opfsBackend) ?? createWasmBackend(sqlite3, createMemoryFile(sqlite3, '/hymns.db'))
    );
  },
};

export type SqliteWorkerApi = typeof workerApi;

expose(workerApi);
