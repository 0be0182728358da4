import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { searchHymns } from '@/services/search/search-hymns';
import { openCorpusDatabase } from '@/test/support/corpus-database';

/** Numbers the hymns from 1 and fills in the fields that a test leaves out. */
export function buildSongbook(abbr, hymns, fields = {}) {
  return {
    songbook: { name: `Book ${abbr}`, abbr, language: 'English', ...fields },
    hymns: hymns.map((hymn, index) => ({
      number: index + 1,
      title: 'Untitled',
      lyrics: 'La la',
      ...hymn,
    })),
  };
}

export function searchDatabase(database, query, selection = {}) {
  return searchHymns(database, query, { ...EMPTY_FILTER_SELECTION, ...selection });
}

export async function searchCorpus(corpus, query, selection = {}) {
  const database = await openCorpusDatabase(corpus);
  const response = await searchDatabase(database, query, selection);
  await database.close();
  return response;
}

/** Searches a library of one songbook, "SB". */
export async function searchSongbook(hymns, query) {
  return (await searchCorpus([buildSongbook('SB', hymns)], query)).results;
}

export function getIds(results) {
  return results.map(({ id }) => id);
}

/** Returns `text` with each range in square brackets. */
export function markRanges({ text, ranges }) {
  return ranges.reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text
  );
}

/** Returns each result's highlighted text. A close match starts with "~". */
export function getHighlights(results) {
  return results.map(
    ({ snippet, title, titleRanges, isCloseMatch }) =>
      (isCloseMatch ? '~' : '') + markRanges(snippet ?? { text: title, ranges: titleRanges })
  );
}
