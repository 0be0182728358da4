import { sqliteModule } from './sqlite';

/**
 * The part of expo-sqlite that the phone driver calls, on SQLite's wasm build. Like the native
 * module, it refuses to delete a file that has an open connection. It has no write-ahead log.
 */
export async function createFakeExpoSqlite() {
  const sqlite3 = await sqliteModule;
  const path = '/expo.db';
  const connections = new Set();

  async function writeFile(content) {
    sqlite3.capi.sqlite3_js_posix_create_file(path, content);
  }

  async function openDatabaseAsync() {
    const connection = new sqlite3.oo1.DB(path, 'c');
    connections.add(connection);
    const getAllAsync = async (sql, params) =>
      connection.selectObjects(sql, params.length > 0 ? params : undefined);
    return {
      execAsync: async (sql) => void connection.exec(sql),
      runAsync: getAllAsync,
      getAllAsync,
      async closeAsync() {
        connection.close();
        connections.delete(connection);
      },
    };
  }

  async function deleteDatabaseAsync() {
    if (connections.size > 0) throw new Error('Unable to delete a database that is open.');
    await writeFile(new Uint8Array(0));
  }

  return { module: { openDatabaseAsync, deleteDatabaseAsync }, writeFile };
}
