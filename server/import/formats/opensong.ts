import { collapseWhitespace, splitLines } from '@/server/import/containers/text';
import { findElement, getText, getValue, type XmlElement } from '@/server/import/containers/xml';
import type { SourceHymn } from '@/server/import/types';
import { arrangeSections, type NamedSection, parseSectionName } from './sections';
import { applyNumberedTitle, listCategories } from './song-metadata';

const SECTION_TAG = /^\s*\[([^\]]{0,30})\]/;
/** Chords, comments, and column and page breaks. */
const IGNORED_LINE = /^(?:\.|\s*;|---|-!!|-__)/;
/** Verses that share their chords are interleaved, each line opening with its verse's number. */
const VERSE_PREFIX = /^(\d{1,2})(?![\d,])\.?/;
const HYMN_NUMBER = /^\D*(\d.*)$/;

function readSections(lyrics: string): NamedSection[] {
  const sections: NamedSection[] = [];
  let tag: string | undefined;
  let sectionsUnderTag = new Map<string, NamedSection>();

  function getSection(name: string): NamedSection {
    const { key } = parseSectionName(name);
    const section = sectionsUnderTag.get(key) ?? { name, lines: [] };
    if (!sectionsUnderTag.has(key)) sections.push(section);
    sectionsUnderTag.set(key, section);
    return section;
  }

  for (const line of splitLines(lyrics)) {
    if (IGNORED_LINE.test(line)) continue;
    const tagMatch = SECTION_TAG.exec(line);
    tag = tagMatch?.[1] ?? tag;
    // Without tags, only blank lines separate the verses.
    if (tagMatch || (tag === undefined && !line.trim())) sectionsUnderTag = new Map();

    const verseMatch = VERSE_PREFIX.exec(line);
    const name = verseMatch ? `${parseSectionName(tag ?? '').type}${verseMatch[1]}` : (tag ?? '');
    const text = line.slice((tagMatch ?? verseMatch)?.[0].length).replaceAll('_', '');
    const { lines } = getSection(name);
    for (const part of splitLines(text.replaceAll('|', '\n'))) {
      if (part.trim()) lines.push(collapseWhitespace(part));
    }
  }
  return sections;
}

/** The field often holds a songbook's name too, as in "Hymnal 12". Zero stands for no number. */
function readNumber(value = ''): string | undefined {
  const number = HYMN_NUMBER.exec(value)?.[1];
  return Number(number) === 0 ? undefined : number;
}

/** Themes are written as "Group: Topic/Topic; Group: Topic". */
function splitThemes(value = ''): string[] {
  return value.split(';').flatMap((theme) => theme.slice(theme.indexOf(':') + 1).split('/'));
}

export function readOpenSong(song: XmlElement, fileName: string): SourceHymn {
  const getField = (name: string) => getValue(findElement(song, name));
  const sections = readSections(getText(findElement(song, 'lyrics')));
  const hymn = {
    number: readNumber(getField('hymn_number')),
    title: getField('title'),
    lyrics: arrangeSections(sections, getField('presentation')),
    categories: listCategories([getField('theme'), getField('alttheme')].flatMap(splitThemes)),
    author: getField('author'),
    copyright: getField('copyright'),
  };
  return applyNumberedTitle(hymn, fileName);
}
