import { matchLabel } from '@/domain/stanza-labels';
import { matchVerseNumber } from '@/domain/stanza-numbers';
import { type DocumentLine, EMPTY_LINE } from '@/server/import/containers/docx';
import { mapInSlices } from '@/server/import/event-loop';
import { assertHymnCount } from '@/server/import/limits';
import { createMessage } from '@/server/import/messages';
import type { FileContent, SourceHymn } from '@/server/import/types';
import { type Credits, parseByline, takeCredit } from './document-credits';
import { opensStanza, removeDoubleSpacing } from './document-spacing';
import { isUnfinishedSentence } from './headings';
import { hasTitleCase, isIndexEntry, type NumberedLine } from './numbered-lines';
import { removePageNumbers } from './page-numbers';
import { joinNames } from './song-metadata';

const MAX_NOTE_COUNT = 100;
const MARKDOWN_HEADING = /^#{1,6} +/;
const HORIZONTAL_RULE = /^[-=_*~][-=_*~ ]{2,200}$/;
const INDEX_TITLE = /^(?:(?:alphabetical )?[ií]nd(?:ex|ice)(?: of .*)?|(?:table of )?contents)$/i;

interface Entry {
  heading: NumberedLine;
  credits: Credits;
  /** The groups of lines between gaps, below the heading. */
  blocks: DocumentLine[][];
  /** The first line of a section title or an index that follows the hymn. */
  trailingText: string | undefined;
}

export function parseTextLine(line: string): DocumentLine {
  if (!line || HORIZONTAL_RULE.test(line)) return EMPTY_LINE;
  const text = line.replace(MARKDOWN_HEADING, '');
  return text === line ? { text } : { text, emphasis: 'heading' };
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

function readEntry(heading: NumberedLine, lines: DocumentLine[]): Entry {
  const credits: Credits = {};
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
  if (first.emphasis && !second.emphasis) return true;
  if (opensStanza(second) || parseByline(second.text)) return true;
  return hasTitleCase(first.text) && !hasTitleCase(second.text);
}

/** Returns the author's name that stands between the title and the lyrics. */
function findByline({ heading, blocks }: Entry): string | undefined {
  const [first, second = blocks[1]?.[0]] = blocks[0] ?? [];
  return heading.text && first && second ? parseByline(first.text) : undefined;
}

function takeFirstLine({ blocks }: Entry): string {
  const line = blocks[0]?.shift();
  if (blocks[0]?.length === 0) blocks.shift();
  return line?.text ?? '';
}

/** Tells whether the heading's text is the first line of verse 1, as in many old hymnals. */
function hasSungHeading({ heading, blocks: [first, ...others] }: Entry): boolean {
  if (heading.precedesGap || heading.isMarked || heading.isTitleLike) return false;
  if (!first?.[0] || opensStanza(first[0]) || parseByline(first[0].text)) return false;
  const nextVerse = others.find(([line]) => line && !matchLabel(line.text));
  if (!nextVerse) return isUnfinishedSentence(heading.text);
  const sungLines = nextVerse.filter(({ text }) => matchVerseNumber(text)?.remainder !== '');
  return first.length + 1 === sungLines.length;
}

function hasOneVerse({ blocks }: Entry): boolean {
  return blocks.filter(([line]) => line && !matchLabel(line.text)).length <= 1;
}

/** A book is laid out one way throughout, so the majority of its hymns settles each doubt. */
function getFraction<Item>(items: Item[], predicate: (item: Item) => unknown): number {
  return items.filter(predicate).length / Math.max(items.length, 1);
}

/** Moves each title that stands alone directly above its number from `lines` to the heading. */
function takeTitlesAbove(headings: NumberedLine[], lines: DocumentLine[]): void {
  const hasTitleAbove = ({ text, lineIndex, followsGap }: NumberedLine) =>
    !text && !followsGap && !lines[lineIndex - 2]?.text;
  if (getFraction(headings, hasTitleAbove) <= 0.5) return;
  for (const heading of headings.filter(hasTitleAbove)) {
    heading.text = lines[heading.lineIndex - 1]?.text ?? '';
    heading.isMarked = true;
    lines[heading.lineIndex - 1] = EMPTY_LINE;
  }
}

function takeTitlesBelow(entries: Entry[]): void {
  const untitled = entries.filter(({ heading }) => !heading.text);
  if (getFraction(untitled, hasTitleLine) < 0.5) return;
  for (const entry of untitled.filter(hasTitleLine)) entry.heading.text = takeFirstLine(entry);
}

function takeBylines(entries: Entry[]): void {
  if (getFraction(entries, findByline) <= 0.5) return;
  for (const entry of entries.filter(findByline)) {
    entry.credits.author = joinNames([findByline(entry), entry.credits.author]);
    takeFirstLine(entry);
  }
}

function moveHeadingToLyrics({ heading, blocks }: Entry): void {
  if (heading.precedesGap) return;
  blocks[0]?.unshift({ text: heading.text });
  heading.text = '';
}

async function createHymns(entries: Entry[]): Promise<SourceHymn[]> {
  const titled = entries.filter(({ heading }) => heading.text);
  takeTitlesBelow(entries);
  if (getFraction(titled, hasSungHeading) > 0.5) {
    // These are the numbered verses of one song without a heading.
    if (entries.length > 1 && entries.every(hasOneVerse)) return [];
    titled.forEach(moveHeadingToLyrics);
  }
  takeBylines(entries);

  return mapInSlices(entries, ({ heading, credits, blocks }) => ({
    number: `${heading.number}${heading.suffix}`,
    title: heading.text.replace(/^[-–—:] +/, '') || undefined,
    lyrics: blocks.map((block) => block.map(({ text }) => text).join('\n')).join('\n\n'),
    ...credits,
  }));
}

/** Reads a Word or text document of numbered hymns. */
export async function readDocument(allLines: DocumentLine[]): Promise<FileContent> {
  const singleSpacedLines = removeDoubleSpacing(allLines);
  const { lines, headings, firstPageNumber } = await removePageNumbers(singleSpacedLines);
  assertHymnCount(headings.length);
  takeTitlesAbove(headings, lines);
  const entries = await mapInSlices(headings, (heading, index) =>
    readEntry(heading, lines.slice(heading.lineIndex + 1, headings[index + 1]?.lineIndex))
  );

  const frontMatter = lines.slice(0, headings[0]?.lineIndex ?? 0).find(({ text }) => text);
  const notes = [frontMatter?.text, firstPageNumber, ...entries.map((entry) => entry.trailingText)]
    .flatMap((text) => text ?? [])
    .slice(0, MAX_NOTE_COUNT)
    .map((text) => createMessage('text_left_out', { text }));
  return { hymns: await createHymns(entries), notes };
}
