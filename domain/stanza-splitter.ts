import { findCuedStanza, matchLabel, type StanzaLabel } from './stanza-labels';
import { matchVerseNumber, type VerseNumber } from './stanza-numbers';

const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
/** Right-to-left text often has these around its numbers and labels. */
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LOWERCASE_START = /^\p{Ll}/u;
const BRACKET_START = /^[([（]/;
const TRAILING_BRACKETS = /[([（【][^()[\]（）【】]{1,30}[)\]）】]$/;
/** A line such as "Children:" above a verse number. */
const SINGER_HEADING = /^(.{1,30}?) ?[-–—:：]$/;

/** A stanza with only the number and label that the text itself gives it. */
export interface WrittenStanza {
  number: VerseNumber | null;
  label: StanzaLabel | null;
  lines: string[];
}

interface SplitterState {
  stanzas: WrittenStanza[];
  /** The values of the numbers that follow a blank line, anywhere in the lyrics. */
  blockNumbers: Set<number | undefined>;
  /** The value of the latest verse number, or 0. */
  previousNumber: number;
  /** What separates the next text from the last stanza; null if the text continues that stanza. */
  separator: 'blank-line' | 'cue' | null;
}

/** Returns the number that the text gives `stanza`, as "2." or as "Verse 2", or 0 if none. */
export function getWrittenNumber({ number, label }: WrittenStanza): number {
  return number?.value ?? (label?.role === 'verse' ? Number(label.index) || 0 : 0);
}

function splitBlocks(lyrics: string): string[][] {
  const blocks: string[][] = [[]];
  for (const line of lyrics.split('\n')) {
    if (VISIBLE_CHARACTER.test(line)) blocks.at(-1)?.push(line.trim());
    else blocks.push([]);
  }
  return blocks;
}

function removeBidiControls(line: string): string {
  return line.replace(BIDI_CONTROLS, '').trim();
}

function openStanza(state: SplitterState, fields: Partial<WrittenStanza>): void {
  state.stanzas.push({ number: null, label: null, lines: [], ...fields });
  state.separator = null;
}

function isInSequence(state: SplitterState, value: number): boolean {
  const verseCount = state.stanzas.filter((stanza) => !stanza.label).length;
  const followsPrevious = value > 1 && value === state.previousNumber + 1;
  return followsPrevious || value === verseCount + 1 || state.blockNumbers.has(value + 1);
}

/** Removes the last stanza if it only names who sings the next verse, and returns it as a label. */
function popSingerLabel({ stanzas, separator }: SplitterState): StanzaLabel | null {
  const last = stanzas.at(-1);
  if (separator || last?.lines.length !== 1 || last.number || last.label) return null;
  const text = SINGER_HEADING.exec(last.lines.join(''))?.[1];
  if (!text) return null;
  stanzas.pop();
  return { text, role: 'verse', name: text, index: '' };
}

/** Opens a stanza if `line` starts with a verse number. Returns the rest of the line. */
function consumeNumber(state: SplitterState, line: string): string {
  const match = matchVerseNumber(line);
  if (!match) return line;
  const { number, isAmbiguous, remainder } = match;
  const last = state.stanzas.at(-1);
  if (last?.lines.length === 0 && getWrittenNumber(last) === number.value) return remainder;

  // Without a blank line, only the one missing number opens a verse. "(2)" there means "twice".
  const opensVerse = state.separator
    ? true
    : number.value === state.previousNumber + 1 &&
      !state.blockNumbers.has(number.value) &&
      !BRACKET_START.test(line);
  if (!opensVerse || (isAmbiguous && !isInSequence(state, number.value))) return line;

  openStanza(state, { number, label: popSingerLabel(state) });
  state.previousNumber = number.value;
  return remainder;
}

/** Opens or labels a stanza if `line` starts with a label. Returns the rest of the line. */
function consumeLabel(state: SplitterState, line: string): string {
  const match = matchLabel(line);
  if (!match) return line;
  const { label, remainder } = match;
  const last = state.stanzas.at(-1);

  if (last?.lines.length === 0 && !last.label) {
    last.label = label;
    state.separator = null;
    return remainder;
  }
  if (last && !state.separator) {
    if (last.lines.length === 0 && last.label?.text === label.text) return remainder;
    // The end of a wrapped sentence, such as "coro." or "Tag.", resembles a label.
    const isWrapped = LOWERCASE_START.test(line) || (label.role !== 'chorus' && line.includes('.'));
    if (isWrapped) return line;
    // A second heading directly under a label, such as "Solo:", is part of that stanza.
    if (last.lines.length === 0 && last.label?.role === 'chorus' && !label.index) return line;
    if (last.lines.length === 0 && last.label?.role === label.role) return line;
  }
  openStanza(state, { label });
  return remainder;
}

/** Tells whether `line` belongs to `heading`, a stanza without lines from which it is separated. */
function belongsToHeading(state: SplitterState, heading: WrittenStanza, line: string): boolean {
  if (!heading.label || heading.label.role === 'verse') return true;
  const cuedStanza = findCuedStanza(heading.label, state.stanzas);
  if (!cuedStanza || cuedStanza.lines[0] === line) return true;
  // Where verses are numbered, text without a number is not the next verse.
  return state.separator === 'blank-line' && state.previousNumber > 0;
}

function appendLine(state: SplitterState, line: string): void {
  const last = state.stanzas.at(-1);
  const isHeading = last?.lines.length === 0;
  if (last && (!state.separator || (isHeading && belongsToHeading(state, last, line)))) {
    last.lines.push(line);
    state.separator = null;
  } else {
    openStanza(state, { lines: [line] });
  }
}

/** Appends a sung line, and the cue at its end if it has one, as in "…and free. [Refrain]". */
function consumeLyrics(state: SplitterState, line: string): void {
  const brackets = TRAILING_BRACKETS.exec(line);
  const cue = brackets && matchLabel(brackets[0])?.label;
  const sungText = line.slice(0, brackets?.index).trimEnd();
  // In "the glad refrain (refrain)", other voices echo the last word.
  const isCue = cue && sungText && !sungText.toLowerCase().includes(cue.text.toLowerCase());
  if (isCue && findCuedStanza(cue, state.stanzas)) {
    appendLine(state, sungText);
    openStanza(state, { label: cue });
    state.separator = 'cue';
  } else {
    appendLine(state, line);
  }
}

/** Splits `lyrics` at blank lines, and at numbers and labels that lack the blank line. */
export function splitStanzas(lyrics: string): WrittenStanza[] {
  const blocks = splitBlocks(lyrics);
  const blockNumbers = new Set(
    blocks.map(([line = '']) => matchVerseNumber(removeBidiControls(line))?.number.value)
  );
  const state: SplitterState = { stanzas: [], blockNumbers, previousNumber: 0, separator: null };

  for (const block of blocks) {
    state.separator = 'blank-line';
    for (const line of block) {
      const plainLine = removeBidiControls(line);
      const remainder = consumeLabel(state, consumeNumber(state, plainLine));
      if (remainder) consumeLyrics(state, remainder === plainLine ? line : remainder);
    }
  }
  return state.stanzas;
}
