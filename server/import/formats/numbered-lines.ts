import { matchLabel } from '@/domain/stanza-labels';
import { parseNumeral } from '@/domain/stanza-numbers';
import type { DocumentLine } from '@/server/import/containers/docx';
import { yieldIfDue } from '@/server/import/event-loop';
import { assertPartCount } from '@/server/import/limits';

const MAX_NUMBERED_LINE_COUNT = 200_000;
const HYMN_WORDS = new Set(
  '# № no nr n° nº hymn song himno canto hino cantique chant lied inno gezang pieśń гимн wimbo 第 찬송가'.split(
    ' '
  )
);
const PAGE_WORD = /^(?:p|page|seite|p[aá]gina)$/;

const PREFIX = String.raw`(?:(?<word>[#№]|[\p{L}°]{1,15})\.?(?: no\.?| number| #)?\s{0,3})?`;
const BRACKET = String.raw`(?<bracket>[([]|[-–—] ?(?=\p{Nd}{1,6} ?[-–—]$))?`;
const NUMBER = String.raw`(?<digits>\p{Nd}{1,6})(?<suffix>[a-z](?![\p{L}'’]))?`;
/** Punctuation that no digit follows, which excludes "3:16", "8.6.8.6" and "10,000". */
const SEPARATOR = String.raw`(?:\s{0,3}(?<separator>[-–—.:)\]．、首장]{1,2})(?!\p{Nd})|(?=\s|$))`;
const NUMBERED_LINE = new RegExp(`^${PREFIX}${BRACKET}${NUMBER}${SEPARATOR}`, 'iu');
/** A line of a table of contents or an index: leader dots or a tab, then a number. */
const INDEX_ENTRY = /(?:\.\.\.|\. \. \.|…|\p{L}\p{P}?\t)[ \t]{0,3}\d{1,5}$/u;
/** A title leaves only short inner words, such as "of" and "the", in lower case. */
const SENTENCE_FEATURE = /^\P{Lu}|\s\p{Ll}{4}|\s\p{Ll}\S{0,9}$|[,;:.]$/u;

/** A line that opens with a number, so either a hymn's heading or a verse. */
export interface NumberedLine {
  lineIndex: number;
  number: number;
  /** The letter of "12a". */
  suffix: string;
  /** The text after the number. */
  text: string;
  /** The lowercase word before the number. */
  word: string;
  /** Equal for lines that are written and formatted alike. */
  style: string;
  /** True if a word such as "Hymn" or a heading style marks the line as a heading. */
  isMarked: boolean;
  /** True if `text` is capitalized as a title is, unlike the lines below it. */
  isTitleLike: boolean;
  /** True if the number may be a sung word, as in "40 days and 40 nights". */
  isUnpunctuated: boolean;
  followsGap: boolean;
  precedesGap: boolean;
  /** True if other text lies between this numbered line and the next. */
  hasBody: boolean;
}

export function isIndexEntry(text: string): boolean {
  return INDEX_ENTRY.test(text.slice(-20));
}

export function hasTitleCase(text: string): boolean {
  return text !== '' && !SENTENCE_FEATURE.test(text);
}

function parseNumberedLine(lines: DocumentLine[], lineIndex: number): NumberedLine | null {
  const { text: line = '', emphasis = '' } = lines[lineIndex] ?? {};
  const match = NUMBERED_LINE.exec(line);
  if (!match?.groups || isIndexEntry(line)) return null;
  const { bracket = '', digits = '', suffix = '', separator = '' } = match.groups;
  const word = match.groups.word?.toLowerCase() ?? '';
  if (word && (matchLabel(word) || PAGE_WORD.test(word))) return null;
  // Scanned books often have a zero in place of the word "O".
  if (match[0] === '0') return null;

  const text = line.slice(match[0].length).trim();
  const nextLines = lines.slice(lineIndex + 1, lineIndex + 4).filter((next) => next.text);
  return {
    lineIndex,
    number: parseNumeral(digits),
    suffix,
    text,
    word,
    style: [emphasis, word, bracket, separator, text !== ''].join(' '),
    isMarked: emphasis === 'heading' || HYMN_WORDS.has(word),
    isTitleLike: hasTitleCase(text) && nextLines.some((next) => !hasTitleCase(next.text)),
    isUnpunctuated: !separator && text !== '',
    followsGap: !lines[lineIndex - 1]?.text,
    precedesGap: !lines[lineIndex + 1]?.text,
    hasBody: false,
  };
}

function rateStep(previousNumber: number, number: number): number {
  if (number <= previousNumber) return -1;
  return number === previousNumber + 1 ? 1 : 0;
}

/** Returns the words, such as "SB" or "Psalm", after which the numbers mostly count up by one. */
function findCountingWords(numberedLines: NumberedLine[]): Set<string> {
  const tallies = new Map<string, { lastNumber: number; balance: number }>();
  for (const { word, number } of numberedLines) {
    const tally = tallies.get(word);
    const balance = tally ? tally.balance + rateStep(tally.lastNumber, number) : 0;
    tallies.set(word, { lastNumber: number, balance });
  }
  return new Set([...tallies].filter(([, { balance }]) => balance > 0).map(([word]) => word));
}

export async function findNumberedLines(lines: DocumentLine[]): Promise<NumberedLine[]> {
  const matches: NumberedLine[] = [];
  for (const lineIndex of lines.keys()) {
    const match = parseNumberedLine(lines, lineIndex);
    if (match) assertPartCount(matches.push(match), MAX_NUMBERED_LINE_COUNT);
    await yieldIfDue();
  }

  const countingWords = findCountingWords(matches);
  const numberedLines = matches.filter(
    ({ word }) => !word || HYMN_WORDS.has(word) || countingWords.has(word)
  );
  numberedLines.forEach((line, index) => {
    const body = lines.slice(line.lineIndex + 1, numberedLines[index + 1]?.lineIndex);
    line.hasBody = body.some(({ text }) => text);
  });
  return numberedLines;
}
