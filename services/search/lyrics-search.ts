import { createPhraseResults, type PhraseSearch } from './exact-search';
import { type IndexedResult, queryHymnRows } from './hymn-rows';

/** Up to this many hymns are cheaper to read than a prefix is to expand in the index. */
const MAX_SHORTLIST_LENGTH = 16;

/**
 * Returns the row ids of the hymns that hold all but the phrase's last word, or null if there are
 * many. FTS5 expands a prefix by merging the postings of every word that starts with it, however
 * rare the words before it are.
 */
async function findShortlist({ database, phrase }: PhraseSearch): Promise<number[] | null> {
  if (!phrase.includes(' ')) return null;
  const rows = await database.queryRows<{ rowId: number }>(
    `SELECT rowid AS rowId FROM search_lyrics(?) LIMIT ${MAX_SHORTLIST_LENGTH + 1}`,
    [`"${phrase.slice(0, phrase.lastIndexOf(' '))}"`]
  );
  return rows.length > MAX_SHORTLIST_LENGTH ? null : rows.map(({ rowId }) => rowId);
}

export async function searchLyrics(search: PhraseSearch): Promise<IndexedResult[]> {
  const { phrase, limit } = search;
  const shortlist = await findShortlist(search);
  if (shortlist?.length === 0) return [];
  const rows = await queryHymnRows<{ text: string }>(search, {
    source: shortlist
      ? 'SELECT value AS row_id FROM json_each(?1)'
      : 'SELECT rowid AS row_id FROM search_lyrics(?1)',
    extraColumns: ['lyrics AS text'],
    sortKeys: [
      'hit.row_id IN (SELECT rowid FROM search_lyrics(?2)) DESC',
      'instr(first_line_key, ?3) = 1 DESC',
    ],
    params: [shortlist ? JSON.stringify(shortlist) : `"${phrase}" *`, `"${phrase}"`, phrase],
    limit: shortlist?.length ?? limit,
  });
  return createPhraseResults(rows, 'lyrics', phrase)
    .filter(({ snippet }) => snippet !== null)
    .slice(0, limit);
}
