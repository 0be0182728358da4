/** Increment when `foldText` changes its output for any input: devices then rebuild their index. */
export const FOLD_VERSION = 1;

/** Each replacement, with the letters that plain keyboards lack and their look-alikes. */
const LETTER_VARIANTS = {
  a: 'ɑ',
  ae: 'æ',
  b: 'ɓƀ',
  d: 'đðɖɗ',
  e: 'ɛεԑəǝ',
  f: 'ƒ',
  g: 'ɠɡɣǥ',
  h: 'ħɦ',
  i: 'ıɨɩɪ',
  k: 'ƙ',
  l: 'łƚ',
  n: 'ŋɲ',
  o: 'øɔͻↄɵ',
  oe: 'œ',
  s: 'ʃ',
  ss: 'ß',
  t: 'ŧƭʈ',
  th: 'þ',
  u: 'ʉʊ',
  v: 'ʋ',
  y: 'ƴ',
  z: 'ʒ',
  σ: 'ς',
  г: 'ґ',
  '\u0627': '\u0671', // Alef: alef wasla
  '\u0647': '\u0629\u06be\u06c1\u06d5', // Heh: teh marbuta, heh doachashmee, heh goal, ae
  '\u06a9': '\u0643', // Keheh: Arabic kaf
  '\u06cc': '\u0649\u064a', // Farsi yeh: alef maksura, Arabic yeh
};

const APOSTROPHE = /['`´‘’‚‛′‵＇ʹʻʼʽʾʿˈˊˋꞌꞋ׳՚᾽᾿]/;
/** Invisible characters, tatweel, accents and Arabic vowel marks. Indic marks are not Inherited. */
const IGNORED_CHARACTER = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u0640\p{Script=Inherited}]/u;
const OPTIONAL_VOWEL_MARK = /(?=\p{M})[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}]/u;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const DIGIT = /\p{Nd}/u;
const UNSPACED_SCRIPT =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
const HANGUL_INITIAL = /[\u1100-\u115e]/;

const replacementsByLetter = new Map(
  Object.entries(LETTER_VARIANTS).flatMap(([replacement, letters]) =>
    Array.from(letters, (letter) => [letter, replacement] as const)
  )
);
const foldCache = new Map<number, string>();

/** Unicode encodes the digits of each script as one contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

function foldDecomposedCharacter(character: string): string {
  if (IGNORED_CHARACTER.test(character) || OPTIONAL_VOWEL_MARK.test(character)) return '';
  if (APOSTROPHE.test(character)) return '';
  if (!WORD_CHARACTER.test(character)) return ' ';
  if (DIGIT.test(character)) return String(getDigitValue(character));
  if (UNSPACED_SCRIPT.test(character)) return ` ${character} `;
  // Korean attaches particles to words and books differ in spacing, so each syllable is a word.
  if (HANGUL_INITIAL.test(character)) return ` ${character}`;
  return replacementsByLetter.get(character) ?? character;
}

/**
 * Folds one code point, independently of its neighbours. A space in the result is a word boundary.
 * Results are cached because `normalize` and `\p{…}` classes are slow on Hermes.
 */
export function foldCodePoint(codePoint: number): string {
  let folded = foldCache.get(codePoint);
  if (folded === undefined) {
    const character = String.fromCodePoint(codePoint);
    // NFKD would turn ´ into a space and ™ into letters.
    const form = WORD_CHARACTER.test(character) || UNSPACED_SCRIPT.test(character) ? 'NFKD' : 'NFD';
    folded = Array.from(character.normalize(form).toLowerCase(), foldDecomposedCharacter).join('');
    foldCache.set(codePoint, folded);
  }
  return folded;
}

export function countCodeUnits(codePoint: number): number {
  return codePoint > 0xffff ? 2 : 1;
}

/**
 * Returns the form in which text is indexed, queried and compared: lower-case words without
 * accents or punctuation, separated by single spaces. In scripts written without spaces, each
 * character is a word.
 */
export function foldText(text: string): string {
  let result = '';
  let copiedLength = 0;
  // First sync folds every hymn, so runs that need no change are copied in one slice.
  for (let index = 0; index < text.length; index += 1) {
    const codePoint = text.codePointAt(index) ?? 0;
    const isSpaceOrAsciiLowerCase = codePoint === 0x20 || (codePoint >= 0x61 && codePoint <= 0x7a);
    if (isSpaceOrAsciiLowerCase || index < copiedLength) continue;
    const folded = foldCodePoint(codePoint);
    if (folded === text[index]) continue;
    result += text.slice(copiedLength, index) + folded;
    copiedLength = index + countCodeUnits(codePoint);
  }
  return (result + text.slice(copiedLength)).replace(/ {2,}/g, ' ').trim();
}
