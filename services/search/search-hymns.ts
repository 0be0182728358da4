import type { FilterSelection } from '@/domain/filters';
import { foldText } from '@/domain/fold';
import type { SqlDatabase } from '@/lib/sqlite/types';
import { searchCloseMatches } from './close-search';
import {
  searchCategories,
  searchCredits,
  searchLyrics,
  searchSongbooks,
  searchTitles,
} from './exact-search';
import { getFilterNames } from './filter-names';
import { MAX_RESULT_COUNT } from './hymn-rows';
import { probeIndex } from './index-probe';
import { searchByNumber } from './number-search';
import type { SearchResponse } from './types';

/** A pasted page is searched by its beginning. */
const MAX_QUERY_LENGTH = 300;
const MAX_WORD_COUNT = 24;
const VERSE_NUMBER = /^\d{1,2}$/;

/** In rank order. */
const TEXT_STEPS = [
  searchTitles,
  searchSongbooks,
  searchCategories,
  searchCredits,
  searchLyrics,
  searchCloseMatches,
];

/** Returns the hymns that match `query` and `selection`, best first. Any string is a valid query. */
export async function searchHymns(
  database: SqlDatabase,
  query: string,
  selection: FilterSelection
): Promise<SearchResponse> {
  const queryStart = query.trimStart().slice(0, MAX_QUERY_LENGTH);
  const phrase = foldText(queryStart).split(' ', MAX_WORD_COUNT).join(' ');
  if (phrase === '') return { results: [], jump: null };

  const names = await getFilterNames(database);
  const scope = { database, selection, found: [] };
  const { results, jump } = await searchByNumber(scope, queryStart, names.songbooks);
  // "23" may mean the title "Psalm 23", but never a verse number or an author's dates.
  const steps = results.length > 0 || VERSE_NUMBER.test(phrase) ? [searchTitles] : TEXT_STEPS;
  const search = { ...scope, ...names, ...(await probeIndex(database, phrase)), phrase };
  for (const searchStep of steps) {
    const limit = MAX_RESULT_COUNT - results.length;
    if (limit === 0) break;
    results.push(...(await searchStep({ ...search, found: results, limit })));
  }
  return { results: results.map(({ rowId: _rowId, ...result }) => result), jump };
}
