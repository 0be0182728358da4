export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and discards its rows. */
  runStatement(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows, keyed by column name. */
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite database. Statements outside a transaction never observe its uncommitted writes. */
export interface SqlDatabase extends SqlExecutor {
  /** Commits if `operation` resolves and rolls back if it rejects. Transactions are serialized. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
