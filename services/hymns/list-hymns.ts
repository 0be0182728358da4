import type { FilterSelection } from '@/domain/filters';
import type { SqlExecutor } from '@/lib/sqlite/types';
import { buildSelectionCondition, type HymnSummary, SUMMARY_COLUMNS } from './hymn-summary';

export interface PageRange {
  offset: number;
  limit: number;
}

/** Returns one page of hymns, by songbook and then by number. */
export function listHymns(database: SqlExecutor, selection: FilterSelection, range: PageRange) {
  const condition = buildSelectionCondition(selection);
  // CROSS JOIN and INDEXED BY make SQLite read rows in index order instead of sorting them all.
  return database.queryRows<HymnSummary>(
    `SELECT ${SUMMARY_COLUMNS}
     FROM songbooks s CROSS JOIN hymns h INDEXED BY hymns_by_songbook ON h.songbook_id = s.id
     WHERE ${condition.sql}
     ORDER BY s.sort_order, s.id, h.number LIMIT ? OFFSET ?`,
    [...condition.params, range.limit, range.offset]
  );
}

/** Returns the hymns of `hymnIds` that exist, in the order of `hymnIds`. */
export function listHymnsById(database: SqlExecutor, hymnIds: string[]) {
  return database.queryRows<HymnSummary>(
    `SELECT ${SUMMARY_COLUMNS}
     FROM json_each(?) ids
     CROSS JOIN hymns h ON h.id = ids.value
     JOIN songbooks s ON s.id = h.songbook_id
     ORDER BY ids.key`,
    [JSON.stringify(hymnIds)]
  );
}

/** Returns the hymn with `number` from each songbook that has one. */
export function listHymnsByNumber(database: SqlExecutor, number: number) {
  return database.queryRows<HymnSummary>(
    `SELECT ${SUMMARY_COLUMNS}
     FROM songbooks s CROSS JOIN hymns h ON h.songbook_id = s.id AND h.number = ?
     ORDER BY s.sort_order, s.id`,
    [number]
  );
}

export async function countHymns(database: SqlExecutor): Promise<number> {
  const [row] = await database.queryRows<{ count: number }>('SELECT count(*) AS count FROM hymns');
  return row?.count ?? 0;
}
