import { foldText } from './fold';
import { type TextRange, unfoldRanges } from './fold-ranges';
import { alignWords, COSTS, NO_MATCH, type WordMatch } from './word-alignment';

interface CloseMatch {
  /** How much the text differs from the query; see `COSTS`. */
  cost: number;
  ranges: TextRange[];
}

const MIN_COST_LIMIT = 2;
const COST_LIMIT_PER_WORD = 0.85;
/** The share of the query's letters that must match, so that "of the" alone is no match. */
const MIN_MATCHED_FRACTION = 0.45;
/** Shorter words, on average, occur together by chance in most texts. */
const MIN_KEYWORD_LENGTH = 4;

/**
 * Returns the range of `text` that holds `phrase`, which is folded and may end inside a word. The
 * result is empty if there is none. An occurrence of whole words is preferred.
 */
export function findPhraseRanges(text: string, phrase: string): TextRange[] {
  const foldedText = foldText(text);
  const paddedText = ` ${foldedText} `;
  const wholeWordStart = paddedText.indexOf(` ${phrase} `);
  const start = wholeWordStart >= 0 ? wholeWordStart : paddedText.indexOf(` ${phrase}`);
  return start < 0 ? [] : unfoldRanges(text, foldedText, [{ start, end: start + phrase.length }]);
}

/** Returns the shortest run of `textWords` that holds each of `queryWords`, in any order. */
function matchUnorderedWords(queryWords: string[], textWords: string[]): WordMatch {
  // Element N is the latest text index assigned to query word N, or -1.
  const textIndexes = queryWords.map(() => -1);
  let bestMatch = NO_MATCH;
  textWords.forEach((word, textIndex) => {
    if (!queryWords.includes(word)) return;
    const oldestIndex = Math.min(...textIndexes.filter((_, index) => queryWords[index] === word));
    const slot = queryWords.findIndex(
      (queryWord, index) => queryWord === word && textIndexes[index] === oldestIndex
    );
    textIndexes[slot] = textIndex;
    const startIndex = Math.min(...textIndexes);
    const gapCount = textIndex - startIndex + 1 - queryWords.length;
    const cost = COSTS.wordOrder + gapCount * COSTS.missingWord;
    if (startIndex >= 0 && cost < bestMatch.cost) {
      bestMatch = { cost, wordIndexes: [...textIndexes].sort((left, right) => left - right) };
    }
  });
  return bestMatch;
}

/** Returns the ranges of `words.join(' ')` that `wordIndexes` cover, with neighbours merged. */
function getWordRanges(words: string[], wordIndexes: number[]): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  words.forEach((word, index) => {
    const end = start + word.length;
    if (wordIndexes.includes(index)) {
      const lastRange = ranges.at(-1);
      if (lastRange?.end === start - 1) lastRange.end = end;
      else ranges.push({ start, end });
    }
    start = end + 1;
  });
  return ranges;
}

/** Returns the part of `text` that is closest to the folded `queryWords`, if any is close enough. */
export function findCloseMatch(text: string, queryWords: string[]): CloseMatch | null {
  const foldedText = foldText(text);
  const textWords = foldedText.split(' ');
  const queryLength = queryWords.join('').length;
  const maxCost = Math.max(MIN_COST_LIMIT, queryWords.length * COST_LIMIT_PER_WORD);

  let match = alignWords(queryWords, textWords, maxCost);
  const matchedLength = match.wordIndexes.map((index) => textWords[index]).join('').length;
  if (matchedLength < queryLength * MIN_MATCHED_FRACTION) match = NO_MATCH;

  const unorderedMatch = matchUnorderedWords(queryWords, textWords);
  const areKeywords = queryLength >= queryWords.length * MIN_KEYWORD_LENGTH;
  if (unorderedMatch.cost < match.cost && (areKeywords || unorderedMatch.cost <= maxCost)) {
    match = unorderedMatch;
  }

  if (match === NO_MATCH) return null;
  const foldedRanges = getWordRanges(textWords, match.wordIndexes);
  return { cost: match.cost, ranges: unfoldRanges(text, foldedText, foldedRanges) };
}
