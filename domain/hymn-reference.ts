import { getNameKey, type Songbook } from './filters';
import { foldText } from './fold';
import { MAX_HYMN_NUMBER } from './hymn';

export interface HymnReference {
  songbookId: string;
  number: number;
}

/** Returns the form in which abbreviations are compared: "H-DE", "h de" and "hde" are equal. */
export function getAbbrKey(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

/** Returns the hymn number that `text` consists of, in the digits of any script, or null. */
export function parseTypedNumber(text: string): number | null {
  const digits = foldText(text);
  const number = /^\d+$/.test(digits) ? Number(digits) : 0;
  return number >= 1 && number <= MAX_HYMN_NUMBER ? number : null;
}

/**
 * Returns each reading of `query` as an abbreviation and a number. There can be several, since an
 * abbreviation may end in a digit: "S12" is both S 12 and S1 2.
 */
export function parseHymnReferences(
  query: string,
  songbooks: Pick<Songbook, 'id' | 'abbr'>[]
): HymnReference[] {
  const [, separator, digits] = /( )?(\d+)$/.exec(foldText(query)) ?? [];
  if (digits === undefined) return [];
  const queryKey = getAbbrKey(query);

  const keyMatches = songbooks.filter(({ abbr }) => {
    const abbrKey = getAbbrKey(abbr);
    const suffix = queryKey.slice(abbrKey.length);
    const isNumber = separator === undefined ? digits.endsWith(suffix) : digits === suffix;
    return abbrKey !== '' && queryKey.startsWith(abbrKey) && suffix !== '' && isNumber;
  });
  // "É" and "E" have one key, so the abbreviation as it was typed decides between them.
  const literalMatches = keyMatches.filter(({ abbr }) =>
    getNameKey(query).startsWith(getNameKey(abbr))
  );

  return (literalMatches.length > 0 ? literalMatches : keyMatches).flatMap(({ id, abbr }) => {
    const number = parseTypedNumber(queryKey.slice(getAbbrKey(abbr).length));
    return number === null ? [] : [{ songbookId: id, number }];
  });
}

/** Returns the inclusive ranges of numbers that start with `prefix`: 11, 110–119, 1100–1199… */
export function getNumberRanges(prefix: number): [first: number, last: number][] {
  const ranges: [number, number][] = [];
  for (let scale = 1; prefix * scale <= MAX_HYMN_NUMBER; scale *= 10) {
    ranges.push([prefix * scale, (prefix + 1) * scale - 1]);
  }
  return ranges;
}
