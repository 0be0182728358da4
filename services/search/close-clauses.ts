/** An FTS5 expression. A hymn that matches it gains its rarity times `weight`. */
export interface Clause {
  expression: string;
  weight: number;
}

/** This many words seldom occur together by chance. */
const DISTINCTIVE_WORD_COUNT = 3;
const PART_COUNT = 3;
/** A pair repeats the evidence of its two words, so it counts for less than they do. */
const PAIR_WEIGHT = 0.5;
const MIN_STEM_LENGTH = 4;
const STEM_FRACTION = 0.6;

function joinAlternatives(phrases: string[]): string {
  return phrases.map((phrase) => `"${phrase}"`).join(' OR ');
}

function formatNearGroup(phrases: string[], maxGap: number): string {
  return `NEAR(${phrases.map((phrase) => `"${phrase}"`).join(' ')}, ${maxGap})`;
}

/** Returns a clause for each word and each pair of adjacent words, in any of their `spellings`. */
export function createWordClauses(words: string[], spellings: string[][]): Clause[] {
  return words.flatMap((word, index) => {
    const wordSpellings = spellings[index] ?? [];
    const clauses: Clause[] = [];
    if (wordSpellings.length > 0) {
      clauses.push({ expression: joinAlternatives(wordSpellings), weight: 1 });
    } else if (word.length >= MIN_STEM_LENGTH) {
      // The word is unfinished or misspelled, and its start may still be right.
      const stemLength = Math.max(MIN_STEM_LENGTH, Math.ceil(word.length * STEM_FRACTION));
      clauses.push({ expression: `"${word.slice(0, stemLength)}" *`, weight: PAIR_WEIGHT });
    }
    const nextSpellings = spellings[index + 1];
    if (nextSpellings) {
      const pairs = wordSpellings.flatMap((first) =>
        nextSpellings.map((next) => `${first} ${next}`)
      );
      const compound = word + words[index + 1];
      clauses.push({ expression: joinAlternatives([...pairs, compound]), weight: PAIR_WEIGHT });
    }
    return clauses;
  });
}

/** Returns the bounds of `partCount` nearly equal parts of `words`. */
function getPartBounds(words: string[], partCount: number): [start: number, end: number][] {
  const size = words.length / partCount;
  return Array.from({ length: partCount }, (_, index) => [
    Math.round(index * size),
    Math.round((index + 1) * size),
  ]);
}

/** Returns clauses that each match `words` with one part changed, if the rest is distinctive. */
export function createRemainderClauses(words: string[]): Clause[] {
  if (words.length <= DISTINCTIVE_WORD_COUNT) return [];
  const maxPartSize = words.length - DISTINCTIVE_WORD_COUNT;
  const partCount = Math.max(PART_COUNT, Math.ceil(words.length / maxPartSize));
  return getPartBounds(words, partCount).map(([start, end]) => {
    const runs = [words.slice(0, start).join(' '), words.slice(end).join(' ')];
    return { expression: formatNearGroup(runs.filter(Boolean), end - start + 1), weight: 1 };
  });
}

/** Returns a clause for each part of `words`, if the parts are distinctive. */
export function createPartClauses(words: string[]): Clause[] {
  if (words.length < PART_COUNT * DISTINCTIVE_WORD_COUNT) return [];
  return getPartBounds(words, PART_COUNT).map(([start, end]) => ({
    expression: `"${words.slice(start, end).join(' ')}"`,
    weight: 1,
  }));
}

/** Returns a clause that matches the `knownWords` among `words`, close together in any order. */
export function createKnownWordClauses(words: string[], knownWords: string[]): Clause[] {
  if (words.length <= DISTINCTIVE_WORD_COUNT || knownWords.length < DISTINCTIVE_WORD_COUNT)
    return [];
  return [{ expression: formatNearGroup(knownWords, words.length), weight: 1 }];
}
