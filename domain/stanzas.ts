import { getWrittenNumber, splitStanzas, type WrittenStanza } from './stanza-splitter';
import { ACCLAMATION_WORDS } from './stanza-vocabulary';

/** Two lines nearly always reach a sung line. Eight allow for labels and directions above it. */
const OPENING_PATTERNS = [/^(?:\s*\S.*){0,2}/, /^(?:\s*\S.*){0,8}/];
const LETTER = /\p{L}/u;
const WORDS = /\p{L}+/gu;
const BRACKETED_LINE = /^[([（][^()[\]（）]*[)\]）]$/;
const LABEL_NUMBER = /\.? ?#?\p{Nd}+(?! ?[x×]$)(?= |$)/u;

export interface Stanza {
  /** `other` is a bridge or an ending, a direction, or text outside the book's own numbering. */
  kind: 'verse' | 'chorus' | 'other';
  /** As the book writes it, without closing punctuation. A verse may have one: "Verse 2". */
  label: string | null;
  /** The number in the margin: as written, or counted if the text has none. */
  number: string | null;
  /** The position among the verses, from 1. Null unless `kind` is `verse`. */
  verseOrdinal: number | null;
  /** Empty for a cue: a label that asks for an earlier stanza to be sung again. */
  lines: string[];
}

/** False for a rule of dashes, or a direction such as "(Women)". */
function isSungLine(line: string): boolean {
  return LETTER.test(line) && !BRACKETED_LINE.test(line);
}

function isAcclamation(lines: string[]): boolean {
  const words = lines.join(' ').toLowerCase().match(WORDS) ?? [];
  return words.every((word) => ACCLAMATION_WORDS.includes(word));
}

/** Returns the written number of a verse. A numbered chorus does not make a hymn numbered. */
function getVerseNumber(stanza: WrittenStanza): number {
  return stanza.label && stanza.label.role !== 'verse' ? 0 : getWrittenNumber(stanza);
}

/**
 * Returns the number of each verse that the text leaves unnumbered, by stanza index. Where the
 * text numbers verses past the first, only a stanza that fills a gap in those numbers is a verse.
 */
function countUnnumberedVerses(stanzas: WrittenStanza[]): Map<number, number> {
  const writtenNumbers = stanzas.map(getVerseNumber);
  const finalLimit = writtenNumbers.some((number) => number > 1) ? 0 : Number.POSITIVE_INFINITY;
  const countedNumbers = new Map<number, number>();
  let previousNumber = 0;

  stanzas.forEach(({ label, lines }, index) => {
    const writtenNumber = writtenNumbers[index];
    if (writtenNumber) {
      previousNumber = writtenNumber;
      return;
    }
    const isClosing = index > 0 && index === stanzas.length - 1 && isAcclamation(lines);
    const isVerse = lines.some(isSungLine) && (label ? label.role === 'verse' : !isClosing);
    const limit = writtenNumbers.slice(index).find(Boolean) ?? finalLimit;
    if (isVerse && previousNumber + 1 < limit) {
      previousNumber += 1;
      countedNumbers.set(index, previousNumber);
    }
  });
  return countedNumbers;
}

function getKind({ label, number, lines }: WrittenStanza, isCounted: boolean): Stanza['kind'] {
  if (label?.role === 'chorus') return 'chorus';
  const isVerse = label ? label.role === 'verse' : number || isCounted;
  return isVerse && lines.length > 0 ? 'verse' : 'other';
}

function formatNumber({ label, number }: WrittenStanza, countedNumber?: number): string | null {
  if (!number) return countedNumber?.toString() ?? null;
  const isInLabel = label?.role === 'verse' && Number(label.index) === number.value;
  return isInLabel ? null : number.text;
}

function formatLabel({ label }: WrittenStanza, hasOneChorus: boolean): string | null {
  if (!label) return null;
  const hasNeedlessNumber = hasOneChorus && label.role === 'chorus' && label.index;
  return hasNeedlessNumber ? label.text.replace(LABEL_NUMBER, '') : label.text;
}

/** Returns the stanzas of `lyrics` in written order. */
export function parseStanzas(lyrics: string): Stanza[] {
  const stanzas = splitStanzas(lyrics);
  const countedNumbers = countUnnumberedVerses(stanzas);
  const showsCountedNumbers = countedNumbers.size > 1 || stanzas.some(getVerseNumber);
  const chorusTexts = new Set(
    stanzas.flatMap(({ label, lines }) =>
      label?.role === 'chorus' && lines.length > 0 ? [lines.join('\n')] : []
    )
  );
  let verseCount = 0;

  return stanzas.map((stanza, index) => {
    const kind = getKind(stanza, countedNumbers.has(index));
    const countedNumber = showsCountedNumbers ? countedNumbers.get(index) : undefined;
    if (kind === 'verse') verseCount += 1;
    return {
      kind,
      label: formatLabel(stanza, chorusTexts.size === 1),
      number: formatNumber(stanza, countedNumber),
      verseOrdinal: kind === 'verse' ? verseCount : null,
      lines: stanza.lines,
    };
  });
}

/** Returns the first sung line without its number or label. It reads only the opening lines. */
export function getFirstLine(lyrics: string): string {
  let lines: string[] = [];
  for (const pattern of OPENING_PATTERNS) {
    lines = splitStanzas(pattern.exec(lyrics)?.[0] ?? '').flatMap((stanza) => stanza.lines);
    const sungLine = lines.find(isSungLine);
    if (sungLine) return sungLine;
  }
  return lines[0] ?? '';
}
