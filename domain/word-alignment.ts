import { countEdits } from './spelling';

/** The cost of each difference between a query and a text. A mistyped letter costs 1. */
export const COSTS = {
  unfinishedWord: 0.25,
  spacing: 0.5,
  wordOrder: 1.25,
  missingWord: 1.5,
  wrongWord: 2.25,
  extraWord: 2.5,
};

const MIN_LENGTH_FOR_TWO_TYPOS = 6;

export interface WordMatch {
  cost: number;
  /** The ascending indexes of the text's words that the query matched. */
  wordIndexes: number[];
}

export const NO_MATCH: WordMatch = { cost: Infinity, wordIndexes: [] };

/** Element N is the cheapest match of the first N query words that ends at one text position. */
type Column = (WordMatch | undefined)[];

function getTypoCost(queryWord: string, textWord: string, isLastWord: boolean): number {
  if (queryWord === textWord) return 0;
  if (isLastWord && textWord.startsWith(queryWord)) return COSTS.unfinishedWord;
  const length = Math.max(queryWord.length, textWord.length);
  if (length === 1) return Infinity;
  return countEdits(queryWord, textWord, length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1);
}

function isCompound(word: string, first = '', second = ''): boolean {
  return word.length === first.length + second.length && second !== '' && word === first + second;
}

/**
 * Returns the run of `textWords` that differs least from `queryWords`, or `NO_MATCH` if each costs
 * more than `maxCost`. This is Sellers' approximate substring search, with words as its symbols.
 */
export function alignWords(queryWords: string[], textWords: string[], maxCost: number): WordMatch {
  const columns: Column[] = [];
  const emptyMatch: WordMatch = { cost: 0, wordIndexes: [] };
  for (let index = 0; index <= textWords.length; index += 1) columns.push([emptyMatch]);
  let bestMatch = NO_MATCH;

  function extendMatch(
    match: WordMatch,
    queryEnd: number,
    textEnd: number,
    stepCost: number,
    matchedWordCount = 0
  ): void {
    const column = columns[textEnd];
    const cost = match.cost + stepCost;
    if (!column || cost > maxCost || cost >= (column[queryEnd] ?? bestMatch).cost) return;
    const wordIndexes = matchedWordCount === 0 ? match.wordIndexes : [...match.wordIndexes];
    for (let index = textEnd - matchedWordCount; index < textEnd; index += 1)
      wordIndexes.push(index);
    column[queryEnd] = { cost, wordIndexes };
  }

  columns.forEach((column, textIndex) => {
    const textWord = textWords[textIndex] ?? '';
    queryWords.forEach((queryWord, queryIndex) => {
      const match = column[queryIndex];
      if (!match) return;
      const typoCost = getTypoCost(queryWord, textWord, queryIndex === queryWords.length - 1);
      extendMatch(match, queryIndex + 1, textIndex + 1, typoCost, 1);
      extendMatch(match, queryIndex + 1, textIndex + 1, COSTS.wrongWord);
      extendMatch(match, queryIndex + 1, textIndex, COSTS.extraWord);
      extendMatch(match, queryIndex, textIndex + 1, COSTS.missingWord);
      if (isCompound(queryWord, textWord, textWords[textIndex + 1])) {
        extendMatch(match, queryIndex + 1, textIndex + 2, COSTS.spacing, 2);
      }
      if (isCompound(textWord, queryWord, queryWords[queryIndex + 1])) {
        extendMatch(match, queryIndex + 2, textIndex + 1, COSTS.spacing, 1);
      }
    });
    const fullMatch = column[queryWords.length];
    if (fullMatch && fullMatch.cost < bestMatch.cost) bestMatch = fullMatch;
  });
  return bestMatch;
}
