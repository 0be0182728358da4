import { countCodeUnits, foldCodePoint } from './fold';

/** A half-open range of UTF-16 code units. */
export interface TextRange {
  start: number;
  end: number;
}

const LEADING_MARKS = /^\p{M}*/u;

function countLetters(foldedText: string, start: number, end: number): number {
  let letterCount = 0;
  for (let index = start; index < end; index += 1) {
    if (foldedText[index] !== ' ') letterCount += 1;
  }
  return letterCount;
}

/**
 * Maps ascending, disjoint `ranges` of `foldedText`, which is `foldText(text)`, onto `text`.
 * A mapped range never separates a letter from its combining marks.
 */
export function unfoldRanges(text: string, foldedText: string, ranges: TextRange[]): TextRange[] {
  let characterStart = 0;
  let characterEnd = 0;
  let letterCount = 0;

  // Folding only collapses spaces between characters, so the count of letters locates a character.
  function seekLetter(targetCount: number): void {
    while (letterCount < targetCount && characterEnd < text.length) {
      const codePoint = text.codePointAt(characterEnd) ?? 0;
      const folded = foldCodePoint(codePoint);
      letterCount += countLetters(folded, 0, folded.length);
      characterStart = characterEnd;
      characterEnd += countCodeUnits(codePoint);
    }
  }

  return ranges.map((range) => {
    seekLetter(countLetters(foldedText, 0, range.start) + 1);
    const start = characterStart;
    seekLetter(countLetters(foldedText, 0, range.end));
    const markLength = LEADING_MARKS.exec(text.slice(characterEnd))?.[0].length ?? 0;
    return { start, end: characterEnd + markLength };
  });
}
