import { listDividedForms, listElidedForms, listSingleEdits } from '@/domain/spelling';
import type { SqlExecutor } from '@/lib/sqlite/types';

/** A word in fewer hymns than this may be a typo that happens to be a word in some language. */
export const MIN_TRUSTED_HYMN_COUNT = 8;
const MIN_VARIED_LENGTH = 3;
const MAX_VARIED_LENGTH = 24;
const MAX_CORRECTED_WORD_COUNT = 3;
const MAX_DIVIDED_WORD_COUNT = 3;

function canVary(word: string): boolean {
  return word.length >= MIN_VARIED_LENGTH && word.length <= MAX_VARIED_LENGTH;
}

/** Returns the `terms` that occur in at least `minHymnCount` hymns. */
export async function findIndexedTerms(database: SqlExecutor, terms: string[], minHymnCount = 1) {
  const offset = minHymnCount - 1;
  const rows = await database.queryRows<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM search_lyrics('"' || value || '"') LIMIT 1 OFFSET ${offset})
        OR EXISTS (SELECT 1 FROM search_headings('"' || value || '"') LIMIT 1 OFFSET ${offset})`,
    [JSON.stringify([...new Set(terms)])]
  );
  return new Set(rows.map(({ value }) => value));
}

/** Returns the few longest of `words` that are rare or absent in the library. */
export async function findSuspectWords(database: SqlExecutor, words: string[]): Promise<string[]> {
  const trustedWords = await findIndexedTerms(database, words, MIN_TRUSTED_HYMN_COUNT);
  return words
    .filter((word) => canVary(word) && !trustedWords.has(word))
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_CORRECTED_WORD_COUNT);
}

/**
 * Returns, for each of `words`, the spellings in the library that it may stand for. Only
 * `suspectWords` are tried with every single edit, which takes hundreds of lookups a word.
 */
export async function findSpellings(
  database: SqlExecutor,
  words: string[],
  suspectWords: string[]
): Promise<string[][]> {
  const forms = words.map((word) => {
    if (!canVary(word)) return [word];
    const dividedForms = words.length <= MAX_DIVIDED_WORD_COUNT ? listDividedForms(word) : [];
    const edits = suspectWords.includes(word) ? listSingleEdits(word) : [];
    return [...new Set([word, ...listElidedForms(word), ...dividedForms, ...edits])];
  });
  const indexedTerms = await findIndexedTerms(database, forms.flat());
  return forms.map((wordForms) => wordForms.filter((form) => indexedTerms.has(form)));
}
