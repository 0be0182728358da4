import { getAbbrKey } from '@/domain/hymn-reference';
import { findPhraseRanges } from '@/domain/text-match';
import type { FilterNames } from './filter-names';
import {
  createResult,
  type HymnRow,
  type IndexedResult,
  queryHymnRows,
  type SearchScope,
} from './hymn-rows';
import { getPhraseExpressions, type IndexProbe } from './index-probe';
import type { SearchField } from './types';

export interface PhraseSearch extends SearchScope, FilterNames, IndexProbe {
  /** The folded query. */
  phrase: string;
  limit: number;
}

/** A word such as "Christ" in a songbook's name must leave room for the fields that rank lower. */
const MAX_PARTIAL_NAME_COUNT = 50;

function filterByName<Entry extends { nameKey: string }>(entries: Entry[], phrase: string) {
  const innerPhrase = ` ${phrase}`;
  return entries.filter(
    ({ nameKey }) => nameKey.startsWith(phrase) || nameKey.includes(innerPhrase)
  );
}

function createPhraseResults(
  rows: (HymnRow & { text: string })[],
  field: SearchField,
  phrase: string
) {
  return rows.map((row) => createResult(row, field, row.text, findPhraseRanges(row.text, phrase)));
}

export async function searchTitles(search: PhraseSearch): Promise<IndexedResult[]> {
  if (!search.hasTitleMatch) return [];
  const { phrase, limit } = search;
  const rows = await queryHymnRows<{ text: string }>(search, {
    source: 'SELECT rowid AS row_id FROM search_headings(?1)',
    extraColumns: ['title AS text'],
    sortKeys: [
      'title_key = ?2 DESC',
      "instr(' ' || title_key || ' ', ' ' || ?2 || ' ') > 0 DESC",
      'instr(title_key, ?2) = 1 DESC',
    ],
    params: [getPhraseExpressions(phrase).title, phrase],
    limit,
  });
  return createPhraseResults(rows, 'title', phrase);
}

export async function searchSongbooks(search: PhraseSearch): Promise<IndexedResult[]> {
  const { phrase, limit } = search;
  const abbrKey = getAbbrKey(phrase);
  const namedSongbooks = search.songbooks.filter(
    (songbook) => songbook.nameKey === phrase || songbook.abbrKey === abbrKey
  );
  const isPartialName = namedSongbooks.length === 0;
  const songbooks = isPartialName ? filterByName(search.songbooks, phrase) : namedSongbooks;
  if (songbooks.length === 0) return [];
  const rows = await queryHymnRows<{ text: string }>(search, {
    source: 'SELECT row_id FROM hymns WHERE songbook_id IN (SELECT value FROM json_each(?1))',
    extraColumns: ['songbooks.name AS text'],
    params: [JSON.stringify(songbooks.map(({ id }) => id))],
    limit: isPartialName ? Math.min(limit, MAX_PARTIAL_NAME_COUNT) : limit,
  });
  return createPhraseResults(rows, 'reference', phrase);
}

export async function searchCategories(search: PhraseSearch): Promise<IndexedResult[]> {
  const { phrase, limit } = search;
  const categories = filterByName(search.categories, phrase);
  if (categories.length === 0) return [];
  // With min(), SQLite takes `name` from the row of the minimum: the hymn's closest category.
  const rows = await queryHymnRows<{ text: string }>(search, {
    source: `SELECT hymn_row_id AS row_id, min(key) AS category_rank, value ->> 'name' AS text
      FROM json_each(?1) CROSS JOIN hymn_categories
      WHERE category_id = value ->> 'id' GROUP BY hymn_row_id`,
    extraColumns: ['text'],
    sortKeys: ['category_rank'],
    params: [
      JSON.stringify(categories.sort((left, right) => left.name.length - right.name.length)),
    ],
    limit,
  });
  return createPhraseResults(rows, 'category', phrase);
}

export async function searchCredits(search: PhraseSearch): Promise<IndexedResult[]> {
  if (!search.hasCreditMatch) return [];
  const { phrase, limit } = search;
  const rows = await queryHymnRows<{ author: string | null; tune: string | null }>(search, {
    source: 'SELECT rowid AS row_id FROM search_headings(?1)',
    extraColumns: ['author', 'tune'],
    params: [getPhraseExpressions(phrase).credit],
    limit,
  });
  const creditRows = rows.map((row) => {
    const isAuthorMatch = findPhraseRanges(row.author ?? '', phrase).length > 0;
    return { ...row, text: (isAuthorMatch ? row.author : row.tune) ?? '' };
  });
  return createPhraseResults(creditRows, 'credit', phrase);
}

export async function searchLyrics(search: PhraseSearch): Promise<IndexedResult[]> {
  const { phrase, limit, lyricsShortlist: shortlist } = search;
  if (shortlist?.length === 0) return [];
  const { prefix, wholeWords } = getPhraseExpressions(phrase);
  const rows = await queryHymnRows<{ text: string }>(search, {
    source: shortlist
      ? 'SELECT value AS row_id FROM json_each(?1)'
      : 'SELECT rowid AS row_id FROM search_lyrics(?1)',
    extraColumns: ['lyrics AS text'],
    sortKeys: [
      'hit.row_id IN (SELECT rowid FROM search_lyrics(?2)) DESC',
      'instr(first_line_key, ?3) = 1 DESC',
    ],
    params: [shortlist ? JSON.stringify(shortlist) : prefix, wholeWords, phrase],
    limit: shortlist?.length ?? limit,
  });
  return createPhraseResults(rows, 'lyrics', phrase)
    .filter(({ snippet }) => snippet !== null)
    .slice(0, limit);
}
