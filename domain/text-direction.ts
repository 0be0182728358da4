import { matchLabel } from './stanza-labels';

export type TextDirection = 'ltr' | 'rtl';

/** The blocks that Unicode reserves for right-to-left scripts. */
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const LETTERS = /\p{L}/gu;

/**
 * Returns the direction of most of the letters in `text`, leaving out stanza labels. The usual
 * rule, that the first letter decides, fails on a Persian hymn that opens with "CHORUS".
 */
export function getTextDirection(text: string): TextDirection {
  if (!RIGHT_TO_LEFT_CHARACTER.test(text)) return 'ltr';
  const letters = text
    .split('\n')
    .flatMap((line) => (matchLabel(line.trim())?.remainder ?? line).match(LETTERS) ?? []);
  const rightToLeftCount = letters.filter((letter) => RIGHT_TO_LEFT_CHARACTER.test(letter)).length;
  return rightToLeftCount * 2 >= letters.length ? 'rtl' : 'ltr';
}
