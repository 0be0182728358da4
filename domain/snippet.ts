import type { TextRange } from './fold-ranges';

/** An excerpt of original text, on one line, with the ranges to highlight. */
export interface Snippet {
  text: string;
  ranges: TextRange[];
}

/** Short enough that the match starts within a phone's first line. */
const MAX_LEADING_LENGTH = 32;
const MAX_TRAILING_LENGTH = 60;
const ELLIPSIS = '…';

function getLeadingContext(textBefore: string): string {
  const line = textBefore.slice(textBefore.lastIndexOf('\n') + 1).trimStart();
  if (line.length <= MAX_LEADING_LENGTH) return line;
  // Drops the word that was cut or, in text without spaces, half a surrogate pair.
  return ELLIPSIS + line.slice(-MAX_LEADING_LENGTH).replace(/^\S*\s|^[\udc00-\udfff]/, '');
}

function getTrailingContext(textAfter: string): string {
  const line = (textAfter.split('\n', 1)[0] ?? '').trimEnd();
  if (line.length <= MAX_TRAILING_LENGTH) return line;
  return line.slice(0, MAX_TRAILING_LENGTH).replace(/\s\S*$|[\ud800-\udbff]$/, '') + ELLIPSIS;
}

/** Returns the lines of `text` that hold `ranges`, which are ascending and disjoint. */
export function createSnippet(text: string, ranges: TextRange[]): Snippet {
  let excerpt = '';
  let previousEnd = 0;
  const excerptRanges = ranges.map(({ start, end }, index) => {
    const gap = text.slice(previousEnd, start);
    if (index === 0) excerpt += getLeadingContext(gap);
    else excerpt += gap.length <= MAX_LEADING_LENGTH ? gap : ` ${ELLIPSIS} `;
    excerpt += text.slice(start, end);
    previousEnd = end;
    return { start: excerpt.length - (end - start), end: excerpt.length };
  });
  excerpt += getTrailingContext(text.slice(previousEnd));
  return { text: excerpt.replaceAll('\n', ' '), ranges: excerptRanges };
}
