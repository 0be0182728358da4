import { getNameKey } from '@/domain/filters';
import { collapseWhitespace } from '@/server/import/containers/text';
import {
  findElement,
  findElements,
  getText,
  getValue,
  type XmlElement,
} from '@/server/import/containers/xml';
import {
  findLanguageTag,
  getLanguageName,
  normalizeLanguageTag,
} from '@/server/import/language-names';
import { createMessage } from '@/server/import/messages';
import type { SourceHymn } from '@/server/import/types';
import { EXTENSION_TARGET, extensionSchema, getVersesDigest } from './openlyrics-extension';
import { arrangeSections, type NamedSection } from './sections';
import { applyNumberedTitle, joinNames, listCategories } from './song-metadata';
import { parseJson } from './songbook-file';

/** Before OpenLP had chords, its users hid them in formatting tags. */
const BRACKETED_CHORD = /^\[[A-H][^\]\s]{0,10}\]$/;

function getSungText(node: XmlElement | string): string {
  if (typeof node === 'string') return node.replaceAll('\n', ' ');
  if (node.name === 'comment' || node.name.startsWith('?')) return '';
  const text = node.children.map(getSungText).join('');
  if (node.name === 'tag' && BRACKETED_CHORD.test(text)) return '';
  // Version 0.7 has a `line` element for each line.
  const endsLine = node.name === 'br' || node.name === 'line' || node.attributes.name === 'br';
  return endsLine ? `${text}\n` : text;
}

function readLines(element: XmlElement): string[] {
  const { repeat } = element.attributes;
  const text = getSungText(element).trim();
  const markedText = text && repeat ? `${text} (×${repeat})` : text;
  return markedText.split('\n').map(collapseWhitespace).filter(Boolean);
}

function readVerse(element: XmlElement): NamedSection & { element: XmlElement } {
  const lines = findElements(element, 'lines').flatMap(readLines);
  return { name: element.attributes.name ?? '', lines, element };
}

/** Selects the translation in `requestedLanguage`, or else that of the first verse. */
function selectTranslation(
  song: XmlElement,
  verses: XmlElement[],
  requestedLanguage: string | null
) {
  const firstTag = verses[0]?.attributes.lang ?? song.attributes['xml:lang'];
  const getTag = (element?: XmlElement) =>
    normalizeLanguageTag(element?.attributes.lang ?? firstTag);
  const getName = (element?: XmlElement) => {
    const name = getLanguageName(getTag(element) ?? '?');
    const { translit } = element?.attributes ?? {};
    return translit ? `${name} (${translit})` : name;
  };
  const isRequested = (verse: XmlElement) => {
    const tag = getTag(verse);
    if (!requestedLanguage || !tag || verse.attributes.translit) return false;
    const hasSameName = getNameKey(getName(verse)) === getNameKey(requestedLanguage);
    return hasSameName || tag.split('-')[0] === findLanguageTag(requestedLanguage);
  };

  const requestedVerse = verses.find(isRequested);
  const name = getName(requestedVerse ?? verses[0]);
  const others = [...new Set(verses.map(getName))].filter((other) => other !== name).join(', ');
  return {
    language: requestedVerse && requestedLanguage,
    languageTag: getTag(requestedVerse ?? verses[0]),
    notes: others ? [createMessage('languages_left_out', { language: name, others })] : [],
    isSelected: (element: XmlElement) => getName(element) === name,
  };
}

function readSongbooks(properties: XmlElement | undefined) {
  const songbooks = findElements(properties, 'songbooks', 'songbook').map(
    ({ attributes: { name = '', entry = '' } }) => ({ name, entry: entry.trim() })
  );
  const first = songbooks.find(({ entry }) => entry) ?? songbooks[0];
  return {
    songbook: first && { name: first.name },
    number: first?.entry || undefined,
    numbersBySongbook: new Map(songbooks.map(({ name, entry }) => [getNameKey(name), entry])),
  };
}

export async function readOpenLyrics(
  song: XmlElement,
  fileName: string,
  requestedLanguage: string | null
): Promise<SourceHymn> {
  const allVerses = findElements(song, 'lyrics', 'verse')
    .map(readVerse)
    .filter(({ lines }) => lines.length > 0);
  const verseElements = allVerses.map(({ element }) => element);
  const { isSelected, ...translation } = selectTranslation(song, verseElements, requestedLanguage);
  const verses = allVerses.filter(({ element }) => isSelected(element));

  const properties = findElement(song, 'properties');
  const verseOrder = getValue(findElement(properties, 'verseOrder'));
  const titles = findElements(properties, 'titles', 'title');
  const themes = findElements(properties, 'themes', 'theme').filter(
    (theme) => !theme.attributes.lang || !translation.languageTag || isSelected(theme)
  );
  const hymn = {
    ...translation,
    ...readSongbooks(properties),
    title: getValue(titles.find(isSelected) ?? titles[0]),
    lyrics: arrangeSections(verses, verseOrder),
    categories: listCategories(themes.map(getValue)),
    author: joinNames(findElements(properties, 'authors', 'author').map(getValue)),
    copyright: getValue(findElement(properties, 'copyright')),
  };

  const instruction = findElement(song, `?${EXTENSION_TARGET}`);
  if (!instruction) return applyNumberedTitle(hymn, fileName);
  const { versesDigest, lyrics, ...fields } = await parseJson(
    getText(instruction),
    extensionSchema
  );
  const isEdited = versesDigest !== getVersesDigest(verses, verseOrder);
  return { ...hymn, ...fields, lyrics: isEdited ? hymn.lyrics : lyrics };
}
