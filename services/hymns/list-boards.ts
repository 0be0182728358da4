import type { Board } from '@/domain/setlist';
import type { SqlExecutor } from '@/lib/sqlite/types';

/** Returns every published board, earliest first. */
export async function listBoards(database: SqlExecutor): Promise<Board[]> {
  const rows = await database.queryRows<Omit<Board, 'entries'> & { entries: string }>(
    'SELECT id, name, date, entries_json AS entries, version FROM boards ORDER BY date, version'
  );
  return rows.map((row) => ({ ...row, entries: JSON.parse(row.entries) }));
}
