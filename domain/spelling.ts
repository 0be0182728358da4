import { foldText } from './fold';

const UNICODE_BLOCK_SIZE = 128;
/** The letters that verse drops inside a word: heav'n, vict'ry, o'er. */
const ELIDED_LETTER = /(?!^)[aeiouv](?!$)/g;
/** The syllables that verse drops at either end: 'mid, 'neath, thro'. */
const ELIDED_AFFIX = /^(?:a|be)(?=.{3})|ugh$/g;
/** Words that fold into the next one, since folding drops apostrophes: l'agneau, d'amour. */
const PROCLITICS = ['l', 'd', 'qu'];

/** Returns the folded forms that `word` can take where a hymn writes it with an apostrophe. */
export function listElidedForms(word: string): string[] {
  const elisions = [...word.matchAll(ELIDED_LETTER), ...word.matchAll(ELIDED_AFFIX)];
  return [
    ...elisions.map(
      (match) => word.slice(0, match.index) + word.slice(match.index + match[0].length)
    ),
    ...(/^[aeiouh]../.test(word) ? PROCLITICS.map((proclitic) => proclitic + word) : []),
  ].filter((form) => form.length >= 3);
}

/** Returns `word` divided into two words at each position: "today" is "to-day" in older books. */
export function listDividedForms(word: string): string[] {
  const forms: string[] = [];
  for (let index = 2; index <= word.length - 2; index += 1) {
    forms.push(`${word.slice(0, index)} ${word.slice(index)}`);
  }
  return forms;
}

/** Returns the folded letters among the 128 code points around the first one of `word`. */
function getAlphabet(word: string): string[] {
  const blockStart = word.charCodeAt(0) - (word.charCodeAt(0) % UNICODE_BLOCK_SIZE);
  return Array.from({ length: UNICODE_BLOCK_SIZE }, (_, offset) =>
    String.fromCharCode(blockStart + offset)
  ).filter((character) => foldText(character) === character && !/\d/.test(character));
}

/** Returns each string that is one insertion, deletion, substitution or swap away from `word`. */
export function listSingleEdits(word: string): string[] {
  const alphabet = getAlphabet(word);
  const edits: string[] = [];
  for (let index = 0; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const letter = word.charAt(index);
    const tail = word.slice(index + 1);
    edits.push(head + tail, head + tail.charAt(0) + letter + tail.slice(1));
    for (const otherLetter of alphabet) {
      edits.push(head + otherLetter + tail, head + otherLetter + letter + tail);
    }
  }
  return [...edits, ...alphabet.map((letter) => word + letter)];
}

/**
 * Returns the number of insertions, deletions, substitutions and swaps of adjacent letters that
 * turn `left` into `right`, or Infinity if that exceeds `limit`. Time is exponential in `limit`.
 */
export function countEdits(left: string, right: string, limit: number): number {
  const lengthGap = Math.abs(left.length - right.length);
  if (lengthGap > limit) return Infinity;
  if (limit === 0) return left === right ? 0 : Infinity;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  if (index === left.length || index === right.length) return lengthGap;

  const leftTail = left.slice(index + 1);
  const rightTail = right.slice(index + 1);
  const isSwap = left[index] === rightTail[0] && right[index] === leftTail[0];
  const laterEditCount = Math.min(
    countEdits(leftTail, rightTail, limit - 1),
    countEdits(leftTail, right.slice(index), limit - 1),
    countEdits(left.slice(index), rightTail, limit - 1),
    isSwap ? countEdits(leftTail.slice(1), rightTail.slice(1), limit - 1) : Infinity
  );
  return 1 + laterEditCount;
}
