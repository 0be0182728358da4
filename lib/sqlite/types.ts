import type { Observable } from '@/lib/observable';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and discards its rows. */
  runStatement(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows, keyed by column name. */
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/**
 * One SQLite database. Its `queryRows` is for reads only: it neither waits for an open transaction
 * nor observes its writes, and it may run on another connection, which has no temporary tables.
 */
export interface SqlDatabase extends SqlExecutor {
  /** Increases after each committed transaction, including those of other browser tabs. */
  revision: Observable<number>;
  /** Commits if `operation` resolves and rolls back if it rejects. Transactions are serialized. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Deletes the database file, even a corrupt one. The next statement creates an empty one. */
  deleteFile(): Promise<void>;
  close(): Promise<void>;
}

/**
 * What a platform provides: a database file in WAL mode, opened by the first statement. The
 * `SqlExecutor` methods use the write connection.
 */
export interface SqlBackend extends SqlExecutor, Pick<SqlDatabase, 'deleteFile' | 'close'> {
  /** Reads the last committed state, also while the write connection is in a transaction. */
  queryCommittedRows: SqlExecutor['queryRows'];
}

export interface OpenedDatabase {
  database: SqlDatabase;
  /** False if the data is held in memory only, because the browser offers no storage. */
  isPersistent: boolean;
}

export interface SqliteDriver {
  openDatabase(): Promise<OpenedDatabase>;
}
