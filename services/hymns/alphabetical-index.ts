import type { FilterSelection } from '@/domain/filters';
import type { SqlExecutor } from '@/lib/sqlite/types';
import { buildSelectionCondition, type HymnSummary, SUMMARY_COLUMNS } from './hymn-summary';
import type { PageRange } from './list-hymns';

export const INDEX_KINDS = ['titles', 'firstLines'] as const;

export type IndexKind = (typeof INDEX_KINDS)[number];

export interface IndexQuery {
  kind: IndexKind;
  selection: FilterSelection;
  fromInitial: string;
}

export interface IndexEntry extends HymnSummary {
  text: string;
  /** The first character of the folded `text`. */
  initial: string;
}

const TEXT_COLUMNS: Record<IndexKind, string> = { titles: 'h.title', firstLines: 'h.first_line' };

/** Returns one page of the entries from `fromInitial` onward, in alphabetical order. */
export function listIndexEntries(database: SqlExecutor, query: IndexQuery, range: PageRange) {
  const column = TEXT_COLUMNS[query.kind];
  const condition = buildSelectionCondition(query.selection);
  return database.queryRows<IndexEntry>(
    `SELECT ${SUMMARY_COLUMNS}, ${column} AS text, substr(${column}_key, 1, 1) AS initial
     FROM hymns h CROSS JOIN songbooks s ON s.id = h.songbook_id
     WHERE ${column}_key >= ? AND ${condition.sql}
     ORDER BY ${column}_key, s.sort_order, h.number LIMIT ? OFFSET ?`,
    [query.fromInitial, ...condition.params, range.limit, range.offset]
  );
}

export async function listIndexInitials(
  database: SqlExecutor,
  kind: IndexKind,
  selection: FilterSelection
): Promise<string[]> {
  const condition = buildSelectionCondition(selection);
  const rows = await database.queryRows<{ initial: string }>(
    `SELECT DISTINCT substr(${TEXT_COLUMNS[kind]}_key, 1, 1) AS initial FROM hymns h
     WHERE initial <> '' AND ${condition.sql} ORDER BY initial`,
    condition.params
  );
  return rows.map(({ initial }) => initial);
}
