import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlBackend, SqlValue } from './types';

// WAL, because opfs-sahpool always reports a reserved lock, so SQLite would never replay a rollback
// journal after a crash. The wasm build has no shared memory, so WAL needs exclusive locking.
// Pages are large because each file access is a call to the browser, and slow in a private window.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 32768;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;`;

/** A database file in a VFS that takes no locks. */
export interface WasmFile {
  uri: string;
  deleteContent(): void;
}

export interface WasmBackend extends SqlBackend {
  isInTransaction(): boolean;
}

/** Returns a file at `path` in the wasm module's in-memory file system. */
export function createMemoryFile(sqlite3: Sqlite3Static, path: string): WasmFile {
  return {
    uri: `file:${path}?vfs=unix-none`,
    deleteContent: () => sqlite3.capi.sqlite3_js_posix_create_file(path, new Uint8Array(0)),
  };
}

function selectRows<Row>(connection: Database, sql: string, params: SqlValue[] = []): Row[] {
  // Binding an empty array throws if the statement has no parameters.
  return connection.selectObjects(sql, params.length > 0 ? params : undefined) as Row[];
}

export function createWasmBackend(sqlite3: Sqlite3Static, file: WasmFile): WasmBackend {
  let writeConnection: Database | undefined;
  let snapshotConnection: Database | undefined;

  function getWriteConnection(): Database {
    if (writeConnection) return writeConnection;
    const connection = new sqlite3.oo1.DB(file.uri, 'c');
    try {
      writeConnection = connection.exec(CONNECTION_PRAGMAS);
      return writeConnection;
    } catch (error) {
      connection.close();
      throw error;
    }
  }

  /** An immutable connection ignores the log, which holds all of the open transaction's writes. */
  function getSnapshotConnection(): Database {
    snapshotConnection ??= new sqlite3.oo1.DB(`${file.uri}&immutable=1`, 'r');
    return snapshotConnection;
  }

  function closeSnapshotConnection(): void {
    snapshotConnection?.close();
    snapshotConnection = undefined;
  }

  function isInTransaction(): boolean {
    const { sqlite3_txn_state, SQLITE_TXN_WRITE } = sqlite3.capi;
    return !!writeConnection && sqlite3_txn_state(writeConnection, 'main') === SQLITE_TXN_WRITE;
  }

  async function runOnWriteConnection<Result>(operation: (connection: Database) => Result) {
    try {
      return operation(getWriteConnection());
    } finally {
      if (!isInTransaction()) closeSnapshotConnection();
    }
  }

  function closeConnections(): void {
    closeSnapshotConnection();
    writeConnection?.close();
    writeConnection = undefined;
  }

  return {
    isInTransaction,
    executeScript: (sql) => runOnWriteConnection((connection) => void connection.exec(sql)),
    runStatement: (sql, params) =>
      runOnWriteConnection((connection) => void selectRows(connection, sql, params)),
    queryRows: (sql, params) =>
      runOnWriteConnection((connection) => selectRows(connection, sql, params)),
    queryCommittedRows: async (sql, params) =>
      selectRows(isInTransaction() ? getSnapshotConnection() : getWriteConnection(), sql, params),
    close: async () => closeConnections(),
    async deleteFile() {
      closeConnections();
      file.deleteContent();
    },
  };
}
