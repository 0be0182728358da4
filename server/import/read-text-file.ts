import { posix } from 'node:path';
import { BYTES_PER_MEGABYTE } from '@/domain/import-api';
import { decodeText, splitLines } from './containers/text';
import { findElement, parseXml } from './containers/xml';
import { mapInSlices } from './event-loop';
import { readChordPro } from './formats/chordpro';
import { isChordPro } from './formats/chordpro-directives';
import { detectDelimiter, readDelimitedRows } from './formats/delimited-text';
import { parseTextLine, readDocument } from './formats/document';
import { readOpenLyrics } from './formats/openlyrics';
import { readOpenSong } from './formats/opensong';
import { readSongbookFile } from './formats/songbook-file';
import { isSongSelect, readSongSelect } from './formats/songselect';
import { readTable, type TableSettings } from './formats/table';
import { assertTextSize } from './limits';
import { FileError } from './messages';
import type { FileContent, InputFile } from './types';

/** One song, which in OpenSong may embed a background picture. */
const MAX_XML_SONG_BYTES = 8 * BYTES_PER_MEGABYTE;
const TABLE_TYPES = ['CSV', 'TSV'];
const CHORDPRO_TYPES = ['CHO', 'CHORDPRO', 'CHOPRO', 'CRD'];

/** Returns the extension of `fileName` in upper case, such as "PDF", or "" if it has none. */
export function getFileType(fileName: string): string {
  return /^\.(\w{1,8})$/.exec(posix.extname(fileName))?.[1]?.toUpperCase() ?? '';
}

async function readXmlSong(text: string, fileName: string, language: string | null) {
  assertTextSize(text.length, MAX_XML_SONG_BYTES);
  const song = findElement(await parseXml(Buffer.from(text.trimStart())), 'song');
  if (!song) throw new FileError('unsupported_file', { type: getFileType(fileName) || 'XML' });
  const isOpenLyrics = findElement(song, 'properties') ?? findElement(song, 'lyrics', 'verse');
  return isOpenLyrics ? readOpenLyrics(song, fileName, language) : readOpenSong(song, fileName);
}

/** Reads any file that is not an archive. Content outranks the extension, which is often absent. */
export async function readTextFile(
  { name, bytes }: InputFile,
  settings: TableSettings & { language: string | null }
): Promise<FileContent> {
  const type = getFileType(name);
  const text = decodeText(bytes);
  if (text === null) throw new FileError('unsupported_file', { type: type || 'binary' });
  if (text.startsWith('{\\rtf')) throw new FileError('unsupported_file', { type: 'RTF' });
  if (/^\s*<(?:!doctype )?html/i.test(text))
    throw new FileError('unsupported_file', { type: 'HTML' });

  if (type === 'JSON' || /^\s*\{\s*"/.test(text)) return readSongbookFile(text);
  if (type === 'XML' || /^\s*<(?:[?!]|song\b)/.test(text)) {
    return { hymns: [await readXmlSong(text, name, settings.language)] };
  }
  const isTable = TABLE_TYPES.includes(type);
  if (CHORDPRO_TYPES.includes(type) || (!isTable && isChordPro(text))) {
    return { hymns: await readChordPro(text, name) };
  }
  // Excel's "Unicode Text" is a table in a .txt file.
  const { delimiter, fieldCount } = await detectDelimiter(text);
  if (isTable || fieldCount > 1)
    return readTable(await readDelimitedRows(text, delimiter), settings);

  const lines = splitLines(text).map((line) => line.trim());
  if (type === 'CCLI' || isSongSelect(lines)) return { hymns: await readSongSelect(lines, name) };
  return readDocument(await mapInSlices(lines, parseTextLine));
}
