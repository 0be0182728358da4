import type { SqlExecutor, SqlValue } from './types';

/** Keeps a statement below SQLite's limit of 32,766 parameters, for up to 65 columns. */
const MAX_ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, which all have the same column names as keys, in the same order. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: Record<string, SqlValue>[]
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await executor.runStatement(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap((row) => Object.values(row))
    );
  }
}
