/** An FTS5 expression. A hymn that matches it gains its rarity times `weight`. */
export interface Clause {
  expression: string;
  weight: number;
}

/** A pair repeats the evidence of its two words, so it counts for less than they do. */
const PAIR_WEIGHT = 0.5;
const MIN_STEM_LENGTH = 4;
const STEM_FRACTION = 0.6;

function joinAlternatives(phrases: string[]): string {
  return phrases.map((phrase) => `"${phrase}"`).join(' OR ');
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

function splitIntoThirds(words: string[]): string[] {
  const size = Math.round(words.length / 3);
  const thirds = [words.slice(0, size), words.slice(size, -size), words.slice(-size)];
  return thirds.map((third) => third.join(' '));
}

/** Returns a clause that matches `words` with any one third of them changed. */
export function createTwoThirdsClause(words: string[]): Clause {
  const [first, middle, last] = splitIntoThirds(words);
  const outerThirds = `NEAR("${first}" "${last}", ${words.length})`;
  return { expression: `"${first} ${middle}" OR "${middle} ${last}" OR ${outerThirds}`, weight: 1 };
}

export function createOneThirdClauses(words: string[]): Clause[] {
  return splitIntoThirds(words).map((third) => ({ expression: `"${third}"`, weight: 1 }));
}
