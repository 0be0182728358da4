import { isDialogue, removeBidiControls, splitBlocks } from './stanza-blocks';
import {
  findCuedStanza,
  type LabelMatch,
  matchLabel,
  matchTrailingLabel,
  type StanzaLabel,
} from './stanza-labels';
import { matchVerseNumber, type VerseNumber } from './stanza-numbers';

const LOWERCASE_START = /^\p{Ll}/u;
const BRACKET_START = /^[([（]/;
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
  /** True if a blank line or a cue separates the next text from the last stanza. */
  isAfterBreak: boolean;
  /** True if the last stanza opened after a break. A label that ends a block is always a cue. */
  openedAfterBreak: boolean;
  /** True once a blank line has come between a label and its own lines. */
  hasDetachedLabels: boolean;
  isDialogue: boolean;
}

/** Returns the number that the text gives `stanza`, as "2." or as "Verse 2", or 0 if none. */
export function getWrittenNumber({ number, label }: WrittenStanza): number {
  return number?.value ?? (label?.role === 'verse' ? Number(label.index) || 0 : 0);
}

function openStanza(state: SplitterState, fields: Partial<WrittenStanza>): void {
  const stanza = { number: null, label: null, lines: [], ...fields };
  state.stanzas.push(stanza);
  state.previousNumber = getWrittenNumber(stanza) || state.previousNumber;
  state.openedAfterBreak = state.isAfterBreak;
  state.isAfterBreak = false;
}

function isInSequence(state: SplitterState, value: number): boolean {
  const verseCount = state.stanzas.filter((stanza) => !stanza.label).length;
  const followsPrevious = value > 1 && value === state.previousNumber + 1;
  return followsPrevious || value === verseCount + 1 || state.blockNumbers.has(value + 1);
}

/** Removes the last stanza if it only names who sings the next verse, and returns it as a label. */
function popSingerLabel({ stanzas, isAfterBreak }: SplitterState): StanzaLabel | null {
  const last = stanzas.at(-1);
  if (isAfterBreak || last?.lines.length !== 1 || last.number || last.label) return null;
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
  const isMissingNumber =
    number.value === state.previousNumber + 1 &&
    !state.blockNumbers.has(number.value) &&
    !BRACKET_START.test(line);
  if (!state.isAfterBreak && !isMissingNumber) return line;
  if (isAmbiguous && !isInSequence(state, number.value)) return line;

  openStanza(state, { number, label: popSingerLabel(state) });
  return remainder;
}

/** Tells whether `label` opens a stanza although no blank line separates it from `last`. */
function interruptsStanza(last: WrittenStanza, line: string, { label, remainder }: LabelMatch) {
  const namesSinger = label.role === 'verse' && !label.index;
  const isSubheading = last.lines.length === 0 && last.label?.role === label.role;
  // The end of a wrapped sentence, such as "coro." or "Tag.", resembles a label.
  const isWrapped = LOWERCASE_START.test(line) || (label.role === 'other' && line.includes('.'));
  // "(final) …" marks a line that replaces the one above it.
  const isVariant = label.role !== 'chorus' && remainder !== '' && BRACKET_START.test(line);
  return !(namesSinger || isSubheading || isWrapped || isVariant);
}

/** Opens or labels a stanza if `line` starts with a label. Returns the rest of the line. */
function consumeLabel(state: SplitterState, line: string): string {
  const match = matchLabel(line);
  if (!match) return line;
  const { label, remainder } = match;
  const last = state.stanzas.at(-1);

  if (last?.lines.length === 0 && !last.label) {
    last.label = label;
    state.isAfterBreak = false;
    return remainder;
  }
  if (last && !state.isAfterBreak) {
    if (last.lines.length === 0 && last.label?.text === label.text) return remainder;
    if ((state.isDialogue && remainder) || !interruptsStanza(last, line, match)) return line;
  }
  openStanza(state, { label });
  return remainder;
}

/** Tells whether `line` belongs to a stanza that has no lines yet, despite a break after it. */
function belongsToHeading(state: SplitterState, { label }: WrittenStanza, line: string): boolean {
  if (!label) return true;
  const cuedStanza = findCuedStanza(label, state.stanzas);
  if (cuedStanza?.lines[0] === line) return true;
  if (label.isStandalone || !state.openedAfterBreak) return false;
  // Where verses are numbered, text without a number cannot be the next verse.
  const isNewText = state.hasDetachedLabels && state.previousNumber > 0;
  return !cuedStanza || label.role === 'verse' || isNewText;
}

function appendLine(state: SplitterState, line: string): void {
  const last = state.stanzas.at(-1);
  if (state.isAfterBreak && last?.lines.length === 0 && belongsToHeading(state, last, line)) {
    state.isAfterBreak = false;
    if (last.label) state.hasDetachedLabels = true;
  }
  if (last && !state.isAfterBreak) last.lines.push(line);
  else openStanza(state, { lines: [line] });
}

/** Appends a sung line, and the cue at its end if it names an earlier stanza. */
function consumeLyrics(state: SplitterState, line: string): void {
  const cue = matchTrailingLabel(line);
  if (cue && findCuedStanza(cue.label, state.stanzas)) {
    appendLine(state, cue.remainder);
    openStanza(state, { label: cue.label });
    state.isAfterBreak = true;
  } else {
    appendLine(state, line);
  }
}

/** Splits `lyrics` at blank lines, and at numbers and labels that lack the blank line. */
export function splitStanzas(lyrics: string): WrittenStanza[] {
  const blocks = splitBlocks(lyrics);
  const state: SplitterState = {
    stanzas: [],
    blockNumbers: new Set(
      blocks.map(([line = '']) => matchVerseNumber(removeBidiControls(line))?.number.value)
    ),
    previousNumber: 0,
    isAfterBreak: true,
    openedAfterBreak: true,
    hasDetachedLabels: false,
    isDialogue: false,
  };

  for (const block of blocks) {
    state.isAfterBreak = true;
    state.isDialogue = isDialogue(block);
    for (const line of block) {
      const plainLine = removeBidiControls(line);
      const remainder = consumeLabel(state, consumeNumber(state, plainLine));
      if (remainder) consumeLyrics(state, remainder === plainLine ? line : remainder);
    }
  }
  return state.stanzas;
}
