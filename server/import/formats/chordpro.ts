import { collapseWhitespace, splitLines } from '@/server/import/containers/text';
import { mapInSlices, yieldIfDue } from '@/server/import/event-loop';
import { assertHymnCount } from '@/server/import/limits';
import { createMessage } from '@/server/import/messages';
import type { SourceHymn } from '@/server/import/types';
import { type Directive, parseDirective } from './chordpro-directives';
import { formatSections, parseLabelLine, type Section } from './sections';
import { applyNumberedTitle, joinNames, listCategories } from './song-metadata';

/** Chords, markup tags and metadata references. */
const UNSUNG_TEXT = /\[[^[\]]*\]|<\/?[a-z][^<>]*>|%\{[^{}]*\}/gi;
const INLINE_DIRECTIVE = /\{[^{}]*\}/g;
const TRAILING_REMARK = / ?\([^()\d]*\)$/;
/** Four words in a row, which tablature never has. */
const PHRASE = /(?:\p{L}{2,20} ){3}\p{L}{2}/u;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const NOTATION_ENVIRONMENTS = ['tab', 'grid', 'grille', 'abc', 'ly', 'svg', 'strum'];

interface Song {
  metadata: Directive[];
  sections: Section[];
  /** The section that the next line of lyrics continues. */
  openSection?: Section;
  environment?: 'notation' | 'labelled';
  hasChorusEnvironment?: boolean;
  hasTitle?: boolean;
  /** The first line of words within tablature or a score, which the admin may want to add. */
  leftOutText?: string;
}

function openSection(song: Song, label: string | null): Section {
  song.openSection = { label, lines: [] };
  song.sections.push(song.openSection);
  return song.openSection;
}

function addCue(song: Song, label: string): void {
  openSection(song, label);
  song.openSection = undefined;
}

/** Once a song has marked its chorus as an environment, a plain "Chorus" only recalls it. */
function addLabel(song: Song, { label }: Section): void {
  if (song.hasChorusEnvironment && label?.toLowerCase() === 'chorus') addCue(song, label);
  else openSection(song, label);
}

function openEnvironment(song: Song, { name, value, isSelected }: Directive): void {
  const type = name.slice('start_of_'.length).replace('_', '-');
  if (!isSelected || NOTATION_ENVIRONMENTS.includes(type)) {
    song.environment = 'notation';
    return;
  }
  const typeName = type.charAt(0).toUpperCase() + type.slice(1);
  const label = parseLabelLine(value)?.label ?? parseLabelLine(typeName)?.label ?? null;
  // A label directly above the environment names it; it is not a cue.
  if (song.openSection?.lines.length === 0) song.sections.pop();
  openSection(song, label);
  song.environment = label ? 'labelled' : undefined;
}

function applyDirective(song: Song, directive: Directive): void {
  const { name, value, isSelected } = directive;
  if (name.startsWith('end_of_')) {
    song.hasChorusEnvironment ||= name === 'end_of_chorus';
    song.environment = undefined;
    song.openSection = undefined;
  } else if (name.startsWith('start_of_')) {
    openEnvironment(song, directive);
  } else if (!isSelected || song.environment === 'notation') {
    return;
  } else if (name === 'chorus') {
    addCue(song, parseLabelLine(value)?.label ?? 'Chorus');
  } else if (name === 'comment') {
    const section = parseLabelLine(value.replace(TRAILING_REMARK, ''));
    if (section && !song.environment) addLabel(song, section);
  } else {
    song.metadata.push(name === 'meta' ? parseDirective(value) : directive);
  }
}

function applyTextLine(song: Song, line: string): void {
  if (song.environment === 'notation' && PHRASE.test(line)) song.leftOutText ??= line;
  if (song.environment === 'notation' || line.startsWith('#')) return;
  const section = parseLabelLine(line);
  const text = collapseWhitespace(line.replace(UNSUNG_TEXT, '').replace(INLINE_DIRECTIVE, ''));
  if (section) {
    if (!song.environment) addLabel(song, section);
  } else if (WORD_CHARACTER.test(text)) {
    (song.openSection ?? openSection(song, null)).lines.push(text);
  } else if (!line && !song.environment) {
    song.openSection = undefined;
  }
}

function createHymn({ metadata, sections, leftOutText }: Song): SourceHymn {
  const getValues = (...names: string[]) =>
    metadata.filter(({ name, value }) => value && names.includes(name)).map(({ value }) => value);
  return {
    number: getValues('number')[0],
    title: getValues('title')[0],
    lyrics: formatSections(sections),
    categories: listCategories(getValues('tag', 'topic')),
    author:
      joinNames(getValues('author', 'lyricist', 'composer')) ?? joinNames(getValues('artist')),
    tune: getValues('tune')[0],
    copyright: getValues('copyright')[0],
    notes: leftOutText ? [createMessage('text_left_out', { text: leftOutText })] : [],
  };
}

export async function readChordPro(text: string, fileName: string): Promise<SourceHymn[]> {
  let song: Song = { metadata: [], sections: [] };
  const songs = [song];
  for (const untrimmedLine of splitLines(text)) {
    await yieldIfDue();
    const line = untrimmedLine.trim();
    if (!line.startsWith('{') || !line.endsWith('}')) {
      applyTextLine(song, line);
      continue;
    }
    const directive = parseDirective(line.slice(1, -1));
    // Files that were concatenated lack {new_song}.
    const isNextTitle = directive.name === 'title' && song.hasTitle && song.sections.length > 0;
    if (directive.name === 'new_song' || isNextTitle) {
      song = { metadata: [], sections: [] };
      // The first element is empty if the file opens with {new_song}.
      assertHymnCount(songs.push(song) - 1);
    }
    song.hasTitle ||= directive.name === 'title';
    applyDirective(song, directive);
  }

  const filledSongs = songs.filter(({ hasTitle, sections }) => hasTitle || sections.length > 0);
  const ownFileName = filledSongs.length === 1 ? fileName : '';
  return mapInSlices(filledSongs, (filledSong) =>
    applyNumberedTitle(createHymn(filledSong), ownFileName)
  );
}
