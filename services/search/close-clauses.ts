/** An FTS5 expression. A hymn that matches it gains its rarity times `weight`. */
export interface Clause {
  expression: string;
  weight: number;
}

/** A pair repeats the evidence of its two words, so it counts for less than they do. */
const PAIR_WEIGHT = 0.5;
const MIN_PREFIX_LENGTH = 3;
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
    } else if (word.length > MIN_PREFIX_LENGTH) {
      // The word is unfinished or misspelled, and its start may still be right.
      const stemLength = Math.max(MIN_PREFIX_LENGTH + 1, Math.ceil(word.length * STEM_FRACTION));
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

/** Returns a clause that matches `words`, at least three, with any one third of them changed. */
export function createThirdsClause(words: string[]): Clause {
  const firstEnd = Math.round(words.length / 3);
  const lastStart = words.length - firstEnd;
  const first = words.slice(0, firstEnd).join(' ');
  const middle = words.slice(firstEnd, lastStart).join(' ');
  const last = words.slice(lastStart).join(' ');
  const maxGap = lastStart - firstEnd + 1;
  return {
    expression: `"${first} ${middle}" OR "${middle} ${last}" OR NEAR("${first}" "${last}", ${maxGap})`,
    weight: 1,
  };
}
