import { mapInSlices } from '@/server/import/event-loop';
import { assertHymnCount } from '@/server/import/limits';
import type { SourceHymn } from '@/server/import/types';
import { formatSections, parseLabelLine, type Section, splitSections } from './sections';
import { applyNumberedTitle, joinNames } from './song-metadata';

/** "CCLI Song # 123", "CCLI-Liednummer 123", "Número de la canción CCLI 123" and the licence line. */
const CCLI_LINE = /^[\p{L}. °º]{0,30}\bCCLI\b\D{0,30}\d+$/iu;
const LICENCE_WORD = /li[csz]en[csçzt]/i;
const TERMS_LINE = /SongSelect|ccli\.com|^For use solely/i;
const COPYRIGHT_LINE = /^(?:©|\(c\)|copyright|public domain|words:)/i;
const NAME_LIST = /^(?:(?:\p{Lu}[\p{L}.'’-]*|van|von|de|der|\|),?(?: |$)){2,30}$/u;
/** SongSelect's label of a section that has no type. */
const MISC_LABEL = /^misc \d+$/i;

function isSongNumberLine(line: string): boolean {
  return CCLI_LINE.test(line) && !LICENCE_WORD.test(line);
}

function parseSectionLabel(line: string): Section | null {
  return MISC_LABEL.test(line) ? { label: null, lines: [] } : parseLabelLine(line);
}

/**
 * Removes the line of authors and returns it. SongSelect has written it above the song number
 * (since 2023), directly below it, and below the copyright.
 */
function takeAuthorLine(body: string[], numberLine: string, footer: string[]): string | undefined {
  if (footer[0] && !COPYRIGHT_LINE.test(footer[0])) return footer.shift();
  const lineAbove = body.at(-1) ?? '';
  const standsAlone = lineAbove !== '' && body.at(-2) === '';
  const hasNewLayout = /#\d/.test(numberLine) && NAME_LIST.test(lineAbove);
  if (standsAlone || hasNewLayout) return body.pop();
  return footer.length > 1 ? footer.pop() : undefined;
}

function readSong([title, ...lines]: string[]): SourceHymn {
  const numberIndex = lines.findIndex(isSongNumberLine);
  const [numberLine = '', ...linesBelow] = numberIndex < 0 ? [] : lines.splice(numberIndex);
  const footer = linesBelow.filter(
    (line) => line && !TERMS_LINE.test(line) && !CCLI_LINE.test(line)
  );
  const authorLine = takeAuthorLine(lines, numberLine, footer);
  return {
    title,
    lyrics: formatSections(splitSections(lines, parseSectionLabel)),
    author: joinNames(authorLine?.split(/[|/]/).map((name) => name.trim()) ?? []),
    copyright: footer.join('; ') || undefined,
  };
}

/** Tells whether trimmed `lines` are a title without a number, labelled sections and a footer. */
export function isSongSelect(lines: string[]): boolean {
  const [title = '', secondLine = ''] = lines.filter(Boolean);
  const isNumbered = /^\d+[.)]|^(?:hymn )?\d+$/i.test(title);
  return !isNumbered && parseSectionLabel(secondLine) !== null && lines.some(isSongNumberLine);
}

/** Reads trimmed `lines`. Where files were concatenated, each song ends at its licence line. */
export function readSongSelect(lines: string[], fileName: string): Promise<SourceHymn[]> {
  const songs: string[][] = [];
  let isSongOpen = false;
  for (const line of lines) {
    if (!isSongOpen && !line) continue;
    if (!isSongOpen) assertHymnCount(songs.push([]));
    songs.at(-1)?.push(line);
    isSongOpen = !(CCLI_LINE.test(line) && LICENCE_WORD.test(line));
  }
  const ownFileName = songs.length === 1 ? fileName : '';
  return mapInSlices(songs, (song) => applyNumberedTitle(readSong(song), ownFileName));
}
