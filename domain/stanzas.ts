import { getWrittenNumber, splitStanzas, type WrittenStanza } from './stanza-splitter';

/** Enough lines for a number, a label and a direction above the first sung line. */
const OPENING_LINES = /^(?:\s*\S.*){0,5}/;
const LETTER = /\p{L}/u;
const BRACKETED_LINE = /^[([（][^()[\]（）]*[)\]）]$/;
const LABEL_NUMBER = /\.? ?#?\p{Nd}+(?! ?[x×]$)(?= |$)/u;
const MAX_ACCLAMATION_LENGTH = 16;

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

/** Tells whether the stanza at `index` is a closing "Amen." or the like, in any language. */
function isAcclamation(stanzas: WrittenStanza[], index: number): boolean {
  const isShort = ({ lines }: WrittenStanza) =>
    lines.length === 1 && lines.join('').length <= MAX_ACCLAMATION_LENGTH;
  return index > 0 && index === stanzas.length - 1 && stanzas.findIndex(isShort) === index;
}

/**
 * Returns the number of each verse that the text leaves unnumbered, by stanza index. Where the
 * text numbers some verses, only a stanza that fills a gap in those numbers is a verse.
 */
function countUnnumberedVerses(stanzas: WrittenStanza[]): Map<number, number> {
  const writtenNumbers = stanzas.map(getWrittenNumber);
  const isNumbered = writtenNumbers.some(Boolean);
  const countedNumbers = new Map<number, number>();
  let previousNumber = 0;

  stanzas.forEach(({ label, lines }, index) => {
    const writtenNumber = writtenNumbers[index];
    if (writtenNumber) {
      previousNumber = writtenNumber;
      return;
    }
    const isVerse = label
      ? label.role === 'verse'
      : lines.some(isSungLine) && !isAcclamation(stanzas, index);
    if (!isVerse) return;
    if (isNumbered && previousNumber + 1 >= (writtenNumbers.slice(index).find(Boolean) ?? 0))
      return;
    previousNumber += 1;
    countedNumbers.set(index, previousNumber);
  });
  return countedNumbers;
}

function getKind({ label, number }: WrittenStanza, isCounted: boolean): Stanza['kind'] {
  if (label) return label.role === 'pre-chorus' ? 'other' : label.role;
  return number || isCounted ? 'verse' : 'other';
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
  const showsCountedNumbers = countedNumbers.size > 1 || stanzas.some(getWrittenNumber);
  const chorusIndexes = new Set(
    stanzas.flatMap(({ label }) => (label?.role === 'chorus' ? [label.index] : []))
  );
  let verseCount = 0;

  return stanzas.map((stanza, index) => {
    const kind = getKind(stanza, countedNumbers.has(index));
    const countedNumber = showsCountedNumbers ? countedNumbers.get(index) : undefined;
    if (kind === 'verse') verseCount += 1;
    return {
      kind,
      label: formatLabel(stanza, chorusIndexes.size === 1),
      number: stanza.number?.text ?? countedNumber?.toString() ?? null,
      verseOrdinal: kind === 'verse' ? verseCount : null,
      lines: stanza.lines,
    };
  });
}

/** Returns the first sung line without its number or label. It reads only the opening lines. */
export function getFirstLine(lyrics: string): string {
  const opening = OPENING_LINES.exec(lyrics)?.[0] ?? '';
  const lines = splitStanzas(opening).flatMap((stanza) => stanza.lines);
  return lines.find(isSungLine) ?? lines[0] ?? '';
}
