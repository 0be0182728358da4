import type { FilterSelection } from '@/domain/filters';
import { createSnippet } from '@/domain/snippet';
import type { SqlExecutor, SqlValue } from '@/lib/sqlite/types';
import type { SearchField, SearchResult, TextRange } from './types';

export const MAX_RESULT_COUNT = 200;

export type IndexedResult = SearchResult & { rowId: number };

/** The hymns that one step of a search may return. */
export interface SearchScope {
  database: SqlExecutor;
  selection: FilterSelection;
  /** The hymns that earlier steps returned, which are left out. */
  found: { rowId: number }[];
}

export interface HymnRow {
  rowId: number;
  id: string;
  songbookAbbr: string;
  number: number;
  title: string;
  languageId: string;
}

interface HymnQuery {
  /** A SELECT whose `row_id` column names the hymns. Other clauses refer to it as `hit`. */
  source: string;
  extraColumns: string[];
  /** The sort keys that precede songbook order and number. */
  sortKeys?: string[];
  /** The values of `?1`, `?2`… in the other properties. */
  params: SqlValue[];
  limit: number;
}

/** Returns the SQL conditions on `hymns` that apply `selection`, and appends their `params`. */
export function bindFilterConditions(selection: FilterSelection, params: SqlValue[]): string[] {
  const { songbookId, languageId, categoryId } = selection;
  const conditions: string[] = [];
  if (songbookId !== null) conditions.push(`songbook_id = ?${params.push(songbookId)}`);
  if (languageId !== null) conditions.push(`hymns.language_id = ?${params.push(languageId)}`);
  if (categoryId !== null) {
    conditions.push(`EXISTS (SELECT 1 FROM hymn_categories
      WHERE hymn_row_id = hymns.row_id AND category_id = ?${params.push(categoryId)})`);
  }
  return conditions;
}

/** Returns the hymns of `query` that are in `scope`, in an order that row ids do not affect. */
export function queryHymnRows<ExtraColumns>(
  { database, selection, found }: SearchScope,
  { source, extraColumns, sortKeys = [], params, limit }: HymnQuery
): Promise<(HymnRow & ExtraColumns)[]> {
  const allParams = [...params];
  const conditions = [
    'hymns.row_id = hit.row_id',
    'songbooks.id = songbook_id',
    ...bindFilterConditions(selection, allParams),
  ];
  if (found.length > 0) {
    allParams.push(JSON.stringify(found.map(({ rowId }) => rowId)));
    conditions.push(`hit.row_id NOT IN (SELECT value FROM json_each(?${allParams.length}))`);
  }
  return database.queryRows(
    `SELECT hit.row_id AS rowId, hymns.id, abbr AS songbookAbbr, number, title,
       hymns.language_id AS languageId, ${extraColumns.join(', ')}
     FROM (${source}) AS hit CROSS JOIN hymns CROSS JOIN songbooks
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${[...sortKeys, 'sort_order', 'songbook_id', 'number'].join(', ')}
     LIMIT ${limit}`,
    allParams
  );
}

/** Returns the result for a hymn whose `field`, which reads `text`, matched at `ranges`. */
export function createResult(
  { rowId, id, songbookAbbr, number, title, languageId }: HymnRow,
  field: SearchField,
  text = '',
  ranges: TextRange[] = []
): IndexedResult {
  return {
    rowId,
    id,
    songbookAbbr,
    number,
    title,
    languageId,
    field,
    isCloseMatch: false,
    titleRanges: field === 'title' ? ranges : [],
    snippet: field === 'title' || ranges.length === 0 ? null : createSnippet(text, ranges),
  };
}
