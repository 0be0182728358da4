import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createSqlDatabase } from '@/lib/sqlite/sql-database';
import type { SqliteDriver } from '@/lib/sqlite/types';
import { createMemoryFile, createWasmBackend } from '@/lib/sqlite/wasm-backend';

// SQLite logs each failed statement, and tests provoke failures.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });

export const sqliteModule = initializeSqlite();
let fileCount = 0;

export interface MemoryDriver extends SqliteDriver {
  /** Returns the content of the database file, without its write-ahead log. */
  readFile(): Promise<Uint8Array>;
  writeFile(content: Uint8Array): Promise<void>;
}

/** Returns a driver for a new in-memory file, which outlives its connections as a real one does. */
export function createMemoryDriver(): MemoryDriver {
  const path = `/test-${fileCount++}.db`;
  return {
    async openDatabase() {
      const sqlite3 = await sqliteModule;
      const backend = createWasmBackend(sqlite3, createMemoryFile(sqlite3, path));
      return { database: createSqlDatabase(backend), isPersistent: true };
    },
    async readFile() {
      const sqlite3 = await sqliteModule;
      const connection = new sqlite3.oo1.DB(`file:${path}?immutable=1`, 'r');
      const content = sqlite3.capi.sqlite3_js_db_export(connection);
      connection.close();
      return content;
    },
    async writeFile(content) {
      (await sqliteModule).capi.sqlite3_js_posix_create_file(path, new Uint8Array(content));
    },
  };
}
