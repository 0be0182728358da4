import { MAX_LYRICS_LENGTH } from '@/domain/hymn';
import { matchLabel } from '@/domain/stanza-labels';
import { assertPartCount } from '@/server/import/limits';

const MAX_SECTION_COUNT = 500;
/** A section name of OpenLyrics or OpenSong: "v1", "C", "v2b" (a verse's second part), "Bridge 2". */
const SECTION_NAME = /^(\p{L}[\p{L}-]{0,20})? ?(?:(\d{1,3})([a-z])?)?$/u;
const LABEL_BY_SECTION_TYPE = new Map([
  ['c', 'Chorus'],
  ['r', 'Refrain'],
  ['p', 'Pre-Chorus'],
  ['b', 'Bridge'],
  ['i', 'Intro'],
  ['e', 'Ending'],
  ['t', 'Tag'],
]);

/** A stanza. One without lines is a cue, which repeats an earlier stanza with the same label. */
export interface Section {
  /** Null for a verse: the reader numbers verses itself. */
  label: string | null;
  lines: string[];
}

export interface NamedSection {
  name: string;
  lines: string[];
}

/** Returns the empty section that `line` opens, or null unless it is a label such as "Verse 2". */
export function parseLabelLine(line: string): Section | null {
  const match = matchLabel(line.replaceAll('\u00a0', ' '));
  if (!match || match.remainder) return null;
  return { label: match.label.role === 'verse' ? null : match.label.text, lines: [] };
}

/** Splits lyrics at blank lines and at the lines for which `parseLabel` opens a section. */
export function splitSections(lines: string[], parseLabel: typeof parseLabelLine): Section[] {
  const sections: Section[] = [];
  let openSection: Section | null = null;
  for (const line of lines) {
    const labelledSection = parseLabel(line);
    if (labelledSection || (line && !openSection)) {
      openSection = labelledSection ?? { label: null, lines: [line] };
      sections.push(openSection);
    } else if (line) {
      openSection?.lines.push(line);
    } else if (openSection?.lines.length) {
      openSection = null;
    }
  }
  return sections;
}

/** `key` is equal for the names of one stanza, such as "c" and "C1", or "v1a" and "v1b". */
export function parseSectionName(name: string) {
  const text = name.trim().toLowerCase();
  const match = SECTION_NAME.exec(text);
  if (!match) return { key: text, type: text, isContinuation: false };
  const [, type = 'v', number = '1', part = 'a'] = match;
  return { key: `${type} ${Number(number)}`, type, number, isContinuation: part !== 'a' };
}

/** Returns the label of the section `name`, or null for a verse. */
export function getSectionLabel(name: string, isNumbered: boolean): string | null {
  const { type, number } = parseSectionName(name);
  const label = LABEL_BY_SECTION_TYPE.get(type);
  if (!label) return parseLabelLine(name.trim())?.label ?? null;
  return isNumbered ? `${label} ${number}` : label;
}

/** Returns the lyrics of `sections`. A cue that names no earlier stanza is left out. */
export function formatSections(sections: Section[]): string {
  const writtenNames = new Set<string | undefined>();
  let lyrics = '';
  for (const { label, lines } of sections) {
    // Validation refuses the hymn in any case, and repeated verses could exhaust memory.
    if (lyrics.length > 2 * MAX_LYRICS_LENGTH) break;
    const name = label ? matchLabel(label)?.label.name : undefined;
    if (lines.length === 0 && !(name && writtenNames.has(name))) continue;
    writtenNames.add(name);
    lyrics += `${(label ? [label, ...lines] : lines).join('\n')}\n\n`;
  }
  return lyrics.trimEnd();
}

function joinContinuations(sections: NamedSection[]) {
  const stanzas: (NamedSection & { key: string; type: string })[] = [];
  for (const { name, lines } of sections) {
    const { key, type, isContinuation } = parseSectionName(name);
    const start = isContinuation ? stanzas.findLast((stanza) => stanza.key === key) : undefined;
    if (start) start.lines = start.lines.concat(lines);
    else stanzas.push({ name, key, type, lines });
  }
  return stanzas;
}

/**
 * Returns the lyrics of `sections` in `verseOrder`, a list of names such as "v1 c v2 c". A repeated
 * chorus becomes a cue. A section that the order omits stays before its successor in the file.
 */
export function arrangeSections(sections: NamedSection[], verseOrder = ''): string {
  const names = verseOrder.split(/[\s,]+/, MAX_SECTION_COUNT + 1).filter(Boolean);
  assertPartCount(Math.max(sections.length, names.length), MAX_SECTION_COUNT);
  const stanzas = joinContinuations(sections);
  const sequence = names
    .map(parseSectionName)
    .filter(({ isContinuation }) => !isContinuation)
    .flatMap(({ key }) => stanzas.find((stanza) => stanza.key === key) ?? []);

  let insertionIndex = sequence.length;
  for (const stanza of stanzas.toReversed()) {
    if (sequence.includes(stanza)) insertionIndex = sequence.indexOf(stanza);
    else if (stanza.lines.length > 0 || !verseOrder) sequence.splice(insertionIndex, 0, stanza);
  }

  return formatSections(
    sequence.map((stanza, index) => {
      const isNumbered = stanzas.some(
        ({ type, key }) => type === stanza.type && key !== stanza.key
      );
      const label = getSectionLabel(stanza.name, isNumbered);
      const isCue = label !== null && sequence.indexOf(stanza) < index;
      return { label, lines: isCue ? [] : stanza.lines };
    })
  );
}
