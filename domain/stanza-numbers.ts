/** Numerals without decimal digits, each listed from 1. */
const NUMERAL_SEQUENCES = [
  'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX',
  '一 二 三 四 五 六 七 八 九 十 十一 十二 十三 十四 十五 十六 十七 十八 十九 二十',
  '① ② ③ ④ ⑤ ⑥ ⑦ ⑧ ⑨ ⑩ ⑪ ⑫ ⑬ ⑭ ⑮ ⑯ ⑰ ⑱ ⑲ ⑳',
  '፩ ፪ ፫ ፬ ፭ ፮ ፯ ፰ ፱ ፲ ፲፩ ፲፪ ፲፫ ፲፬ ፲፭ ፲፮ ፲፯ ፲፰ ፲፱ ፳',
].map((sequence) => sequence.split(' '));

const DECIMAL_DIGITS = /^\p{Nd}+$/u;
const LETTER = /\p{L}/u;
/** "1", "1. text", "1) text", "(1) text" or "1- text", but not "3:16", "1-3" or "1.000". */
const CLOSED_NUMBER =
  /^[([（]?(\p{N}{1,3}|[IVX]{1,5}|[一二三四五六七八九十]{1,2}) ?(?:$|(?:\.?[)\]）]\.?|\.?[-–—]|[.:/．。：、।။።۔])(?![-–—]?\p{N})\s*)/u;
/** "1 text", "1, text" or "1Text", but not "1, 2, 3" or "1st". */
const UNCLOSED_NUMBER = /^(\p{N}{1,2})(?:,?\s+(?![\s\p{N}])|(?=\p{Lu}\p{Ll}))|^([①-⑳])/u;

export interface VerseNumber {
  /** The numeral as written, without punctuation. */
  text: string;
  value: number;
}

interface VerseNumberMatch {
  number: VerseNumber;
  /** True if the numeral could be a sung word, as in "40 days" or "I.". */
  isAmbiguous: boolean;
  remainder: string;
}

/** Unicode encodes each script's decimal digits as a contiguous run from zero to nine. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGITS.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Returns the value of a numeral in any script, or 0 if `text` is not a numeral. */
export function parseNumeral(text: string): number {
  if (DECIMAL_DIGITS.test(text)) return Number([...text].map(getDigitValue).join(''));
  return Math.max(...NUMERAL_SEQUENCES.map((sequence) => sequence.indexOf(text) + 1));
}

/** Returns the verse number that opens `line`, or null if there is none. */
export function matchVerseNumber(line: string): VerseNumberMatch | null {
  const closedMatch = CLOSED_NUMBER.exec(line);
  const match = closedMatch ?? UNCLOSED_NUMBER.exec(line);
  if (!match) return null;

  const text = match[1] ?? match[2] ?? '';
  const value = parseNumeral(text);
  // Scanned books often have a zero in place of the word "O".
  if (value === 0) return null;
  return {
    number: { text, value },
    isAmbiguous: !closedMatch || LETTER.test(text),
    remainder: line.slice(match[0].length),
  };
}
