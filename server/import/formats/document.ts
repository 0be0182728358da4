import { CREDIT_FIELDS, MAX_CREDIT_LENGTH } from '@/domain/hymn';
import { matchLabel } from '@/domain/stanza-labels';
import { matchVerseNumber } from '@/domain/stanza-numbers';
import type { DocumentLine } from '@/server/import/containers/docx';
import { mapInSlices } from '@/server/import/event-loop';
import { assertHymnCount } from '@/server/import/limits';
import { createMessage } from '@/server/import/messages';
import type { FileContent, SourceHymn } from '@/server/import/types';
import { isUnfinishedSentence, selectHeadings } from './headings';
import { findNumberedLines, isIndexEntry, type NumberedLine } from './numbered-lines';
import { joinNames } from './song-metadata';

const MAX_NOTE_COUNT = 100;
const MARKDOWN_HEADING = /^#{1,6} +/;
const HORIZONTAL_RULE = /^[-=_*~][-=_*~ ]{2,200}$/;
const INDEX_TITLE = /^(?:(?:alphabetical )?[ií]nd(?:ex|ice)(?: of .*)?|(?:table of )?contents)$/i;
const CREDIT_PATTERNS = {
  author: /^(?:words(?: and music| & music)?|text|author|music|composer)(?: by)? ?: *(\S.*)/i,
  tune: /^(?:tune|melody|melodie) ?: *(\S.*)/i,
  meter: /^met(?:er|re) ?: *(\S.*)/i,
  copyright: /^(?:copyright: *|(?=©|copyright [©(\d]|public domain\.?$|CCLI\b))(\S.*)/i,
};

interface Entry {
  heading: NumberedLine;
  credits: Partial<Record<keyof typeof CREDIT_PATTERNS, string>>;
  /** The groups of lines between gaps, below the heading. */
  blocks: DocumentLine[][];
  /** The first line of a section title or an index that follows the hymn. */
  trailingText: string | undefined;
}

export function parseTextLine(line: string): DocumentLine {
  if (HORIZONTAL_RULE.test(line)) return { text: '' };
  const text = line.replace(MARKDOWN_HEADING, '');
  return text === line ? { text } : { text, emphasis: 'heading' };
}

function opensStanza({ text }: DocumentLine): boolean {
  return matchVerseNumber(text) !== null || matchLabel(text) !== null;
}

/** Returns the index of the section title or the book's index that follows the lyrics, or -1. */
function findEndOfLyrics(body: DocumentLine[]): number {
  const firstPlainIndex = body.findIndex(({ text, emphasis }) => text && emphasis !== 'heading');
  const hasTitles = body.some(({ emphasis }) => emphasis === 'heading');
  const lastStanzaIndex = hasTitles ? body.findLastIndex(opensStanza) : -1;
  return body.findIndex(({ text, emphasis }, index) => {
    const isSectionTitle = emphasis === 'heading' && index > lastStanzaIndex;
    return (
      index > firstPlainIndex && (isSectionTitle || INDEX_TITLE.test(text) || isIndexEntry(text))
    );
  });
}

function takeCredit(credits: Entry['credits'], text: string): boolean {
  for (const field of CREDIT_FIELDS) {
    const value = CREDIT_PATTERNS[field].exec(text)?.[1];
    const credit = value && joinNames([credits[field], value]);
    if (!credit || credit.length > MAX_CREDIT_LENGTH) continue;
    credits[field] = credit;
    return true;
  }
  return false;
}

function readEntry(heading: NumberedLine, lines: DocumentLine[]): Entry {
  const credits: Entry['credits'] = {};
  const body = lines.filter(({ text }) => !takeCredit(credits, text));
  const endIndex = findEndOfLyrics(body);
  const [trailingLine] = endIndex < 0 ? [] : body.splice(endIndex);

  const blocks: DocumentLine[][] = [];
  body.forEach((line, index) => {
    if (line.text && !body[index - 1]?.text) blocks.push([]);
    if (line.text) blocks.at(-1)?.push(line);
  });
  return { heading, credits, blocks, trailingText: trailingLine?.text };
}

/** Tells whether the line below an untitled heading is set apart from the lyrics, as a title is. */
function hasTitleLine({ blocks }: Entry): boolean {
  const [first, second] = blocks[0] ?? [];
  if (!first || opensStanza(first)) return false;
  if (!second) return blocks.length > 1;
  return opensStanza(second) || (first.emphasis !== undefined && !second.emphasis);
}

/** Tells whether the heading's text is the first line of verse 1, as in many old hymnals. */
function hasSungHeading({ heading, blocks: [first, ...others] }: Entry): boolean {
  if (heading.precedesGap || heading.isMarked || !first?.[0] || opensStanza(first[0])) return false;
  const nextVerse = others.find(([line]) => line && !matchLabel(line.text));
  if (!nextVerse) return isUnfinishedSentence(heading.text);
  const sungLines = nextVerse.filter(({ text }) => matchVerseNumber(text)?.remainder !== '');
  return first.length + 1 === sungLines.length;
}

function hasOneVerse({ blocks }: Entry): boolean {
  return blocks.filter(([line]) => line && !matchLabel(line.text)).length <= 1;
}

/** A book is laid out one way throughout, so the majority of its hymns settles each doubt. */
function getFraction(entries: Entry[], predicate: (entry: Entry) => boolean): number {
  return entries.filter(predicate).length / Math.max(entries.length, 1);
}

async function createHymns(entries: Entry[]): Promise<SourceHymn[]> {
  const untitled = entries.filter(({ heading }) => !heading.text);
  const titled = entries.filter(({ heading }) => heading.text);
  const hasTitleLines = getFraction(untitled, hasTitleLine) >= 0.5;
  const hasSungHeadings = getFraction(titled, hasSungHeading) > 0.5;
  // These are the numbered verses of one song without a heading.
  if (hasSungHeadings && entries.length > 1 && entries.every(hasOneVerse)) return [];

  return mapInSlices(entries, (entry) => {
    const { heading, credits } = entry;
    const stanzas = entry.blocks.map((block) => block.map(({ text }) => text));
    let title = heading.text.replace(/^[-–—:] +/, '') || undefined;
    if (!title && hasTitleLines && hasTitleLine(entry)) {
      title = stanzas[0]?.shift();
    } else if (title && hasSungHeadings && !heading.precedesGap) {
      stanzas[0]?.unshift(heading.text);
      title = undefined;
    }
    const lyrics = stanzas.map((lines) => lines.join('\n')).join('\n\n');
    return { number: `${heading.number}${heading.suffix}`, title, lyrics, ...credits };
  });
}

/** Reads a Word or text document of numbered hymns. */
export async function readDocument(lines: DocumentLine[]): Promise<FileContent> {
  const headings = await selectHeadings(await findNumberedLines(lines));
  assertHymnCount(headings.length);
  const entries = await mapInSlices(headings, (heading, index) =>
    readEntry(heading, lines.slice(heading.lineIndex + 1, headings[index + 1]?.lineIndex))
  );

  const frontMatter = lines.slice(0, headings[0]?.lineIndex ?? 0).find(({ text }) => text);
  const notes = [frontMatter?.text, ...entries.map(({ trailingText }) => trailingText)]
    .flatMap((text) => text ?? [])
    .slice(0, MAX_NOTE_COUNT)
    .map((text) => createMessage('text_left_out', { text }));
  return { hymns: await createHymns(entries), notes };
}
