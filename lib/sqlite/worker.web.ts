import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { createObservable } from '@/lib/observable';
import { DATABASE_PATH, openOpfsBackend } from './opfs-backend.web';
import { readPoolFiles } from './pool-files.web';
import type { SqlBackend } from './types';
import { createMemoryFile, createWasmBackend } from './wasm-backend';

// At each start SQLite warns that it cannot install its other OPFS VFS, which is not used here.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const isTabHidden = createObservable(false);
// The build gives the wasm file the same base name as this script.
const sqliteModule = initializeSqlite({ locateFile: () => import.meta.url.replace(/js$/, 'wasm') });
const opfsBackend = openOpfsBackend(sqliteModule, isTabHidden).catch(() => null);

/** Starts from the stored copy, if there is one, so that a full device still reads offline. */
async function openMemoryBackend(): Promise<SqlBackend> {
  const sqlite3 = await sqliteModule;
  for (const { path, content } of await readPoolFiles().catch(() => [])) {
    sqlite3.capi.sqlite3_js_posix_create_file(path, content);
  }
  return createWasmBackend(sqlite3, createMemoryFile(sqlite3, DATABASE_PATH));
}

const workerApi = {
  setTabHidden: isTabHidden.setValue,
  isPersistent: async () => (await opfsBackend) !== null,
  async getBackend(): Promise<SqlBackend> {
    return proxy((await opfsBackend) ?? (await openMemoryBackend()));
  },
};

export type SqliteWorkerApi = typeof workerApi;

expose(workerApi);
