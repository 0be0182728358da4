import { foldText } from '@/domain/fold';
import { type ColumnMapping, IMPORT_FIELDS, type ImportField } from '@/domain/import-api';
import { parseLabelLine } from './sections';

const MAX_HEADER_LENGTH = 60;
const MAX_HEADER_ROW_INDEX = 30;
const HYMN_WORDS = ['hymn', 'song', 'lied', 'himno', 'canto', 'hino', 'cantique', 'chant'];
/** The redundant part of "Hymn No.", "Liedtitel" or "Número de himno", without spaces. */
const HYMN_QUALIFIER = new RegExp(
  `^(?:hymn|song|lied)(?!book|al$|erbuch)|(?:del?|do|du)(?:${HYMN_WORDS.join('|')})$`
);

/** The header of each column in an exported table. */
export const COLUMN_HEADERS: Record<ImportField, string> = {
  number: 'Number',
  title: 'Title',
  lyrics: 'Lyrics',
  categories: 'Categories',
  author: 'Author',
  tune: 'Tune',
  meter: 'Meter',
  copyright: 'Copyright',
  audioUrl: 'Audio URL',
  youtubeUrl: 'YouTube URL',
  language: 'Language',
  languageTag: 'Language tag',
  songbook: 'Songbook',
  songbookName: 'Songbook name',
  // A plain "ID" is another program's, and would match unrelated hymns.
  id: 'Descant ID',
};

/** Other usual headers, the most specific first. */
const HEADER_SYNONYMS: Partial<Record<ImportField, string>> = {
  number: 'no, nr, num, nummer, numero, numer, nomor, namba, n, номер, 번호, 编号, 編號, #',
  title: 'name, titel, titulo, titre, titolo, tytuł, judul, nombre, название, 제목, 标题, 標題',
  lyrics:
    'lyric, text, words, verses, body, content, letra, paroles, testo, texto, tekst, lirik, текст, 가사, 歌词, 歌詞',
  categories:
    'category, occasion, occasions, theme, themes, topic, topics, tags, subject, season, kategorie, thema, categoria, categorias, categorie, tema',
  author:
    'authors, writer, lyricist, words by, written by, autor, verfasser, dichter, auteur, автор',
  tune: 'tune name, melody, melodie, melodia',
  meter: 'metre',
  audioUrl: 'audio, audio link, mp3',
  youtubeUrl: 'youtube, youtube link, video, video link, video url',
  language: 'lang, sprache, idioma, langue',
  songbook:
    'book, hymnal, hymnbook, liederbuch, gesangbuch, himnario, hinario, recueil, abbr, abbreviation',
};

/** "Hymn No.", "hymn_no" and "No" have one key. */
export function getHeaderKey(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return '';
  const key = foldText(header.replace(/\([^()]*\)/, '').replace('№', 'no')).replaceAll(' ', '');
  const shortKey = key.replace(HYMN_QUALIFIER, '');
  return shortKey || (header.includes('#') ? '#' : key);
}

const KEYS_BY_FIELD = new Map(
  IMPORT_FIELDS.map((field) => [
    field,
    [COLUMN_HEADERS[field], ...(HEADER_SYNONYMS[field]?.split(', ') ?? [])].map(getHeaderKey),
  ])
);

/** Returns the section that a header such as "Verse 2", "2. Strophe" or "chorus_1" names, or null. */
export function parseStanzaHeader(header: string) {
  const label = header.replaceAll('_', ' ').replace(/^(\d{1,2})[.ªº]{1,2} ?(.+)/, '$2 $1');
  return parseLabelLine(label.replace(/^v(?=\d)/i, 'Verse '));
}

function mapHeaders(headers: string[]): ColumnMapping {
  const headerKeys = headers.map(getHeaderKey);
  const stanzas = headers.map(parseStanzaHeader);
  const hasVerseColumns = stanzas.filter((stanza) => stanza?.label === null).length > 1;
  const mapping: ColumnMapping = stanzas.map((stanza) => stanza && 'lyrics');
  for (const [field, keys] of KEYS_BY_FIELD) {
    // Beside a column for each verse, "Words" or "Text" usually names the author.
    if (field === 'lyrics' && hasVerseColumns) continue;
    const presentKeys = keys.filter((key) => headerKeys.includes(key));
    for (const key of field === 'categories' ? presentKeys : presentKeys.slice(0, 1)) {
      mapping[headerKeys.indexOf(key)] = field;
    }
  }
  return mapping;
}

function isNumeric(cell = ''): boolean {
  return /^\d+(?:[.,]0+)?$/.test(cell);
}

/** Returns the row with the most recognized headers. `fieldCount` is 0 if no row has any. */
export function findKnownHeader(rows: string[][]): { index: number; fieldCount: number } {
  const fieldCounts = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map((row) => (row.some(isNumeric) ? 0 : mapHeaders(row).filter(Boolean).length));
  const fieldCount = Math.max(0, ...fieldCounts);
  return { index: fieldCounts.indexOf(fieldCount), fieldCount };
}

/** Returns the index of the header row, or -1 if the table starts with data. */
export function findHeaderIndex(rows: string[][]): number {
  const { index, fieldCount } = findKnownHeader(rows);
  if (fieldCount > 0) return index;
  const isData = (cell: string) =>
    isNumeric(cell) || cell.includes('\n') || cell.length > MAX_HEADER_LENGTH;
  const firstWideIndex = rows.findIndex((row) => row.filter(Boolean).length > 1);
  return rows[firstWideIndex]?.some(isData) ? -1 : firstWideIndex;
}

export function detectMapping(headers: string[], firstRow: string[] = []): ColumnMapping {
  const mapping = mapHeaders(headers);
  // A column named "Hymn" holds either numbers or titles.
  const index = headers.findIndex((header) => HYMN_WORDS.includes(getHeaderKey(header)));
  const field = isNumeric(firstRow[index]) ? 'number' : 'title';
  if (index >= 0 && !mapping.includes(field)) mapping[index] = field;
  return mapping;
}
