import type { FilterSelection } from '@/domain/filters';
import { foldText } from '@/domain/fold';
import type { SqlExecutor } from '@/lib/sqlite/types';
import type { SearchResponse, SearchResult } from './types';

export async function searchHymns(
  database: SqlExecutor,
  query: string,
  selection: FilterSelection
): Promise<SearchResponse> {
  const rows = await database.queryRows<SearchResult>(
    `SELECT hymns.id, abbr AS songbookAbbr, number, title, hymns.language_id AS languageId
     FROM hymns JOIN songbooks ON songbooks.id = songbook_id
     WHERE row_id IN (SELECT rowid FROM search_headings(?)) AND songbook_id = coalesce(?, songbook_id)
     ORDER BY sort_order, number LIMIT 200`,
    [`title : "${foldText(query)}" *`, selection.songbookId]
  );
  const match = { field: 'title' as const, isCloseMatch: false, titleRanges: [], snippet: null };
  return { results: rows.map((row) => ({ ...row, ...match })), jump: null };
}
