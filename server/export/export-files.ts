import { Zip, ZipDeflate } from 'fflate';
import type { ExportFormat } from '@/domain/import-api';
import { iterateChunks } from '@/server/import/event-loop';
import { formatCsv } from './csv';
import { formatOpenLyrics } from './openlyrics';
import type { SongbookFile } from './songbook-files';

/** The default memory level allocates a large hash table for each entry, however small. */
const DEFLATE_OPTIONS = { mem: 4 } as const;

interface ExportFile {
  /** Relative, and of ASCII letters, digits and hyphens, so it is safe on a disk or in a header. */
  path: string;
  text: string;
}

function formatJson(file: SongbookFile): string {
  // An import refuses a literal U+FFFD as garbled text, and a backup must always restore.
  return `${JSON.stringify(file, null, 2).replaceAll('\ufffd', '\\ufffd')}\n`;
}

function getBaseName(songbooks: SongbookFile[], abbr: string, index: number): string {
  const name = abbr.normalize('NFD').replace(/[^A-Za-z0-9-]/g, '');
  // An import reads files in name order, so the position keeps the songbooks' order.
  const prefix = songbooks.length > 1 ? String(index + 1).padStart(2, '0') : 'songbook';
  return name ? `${prefix}-${name}` : prefix;
}

/** Yields a file for each songbook, or for OpenLyrics a directory with a file for each hymn. */
export function* generateExportFiles(
  songbooks: SongbookFile[],
  format: ExportFormat
): Generator<ExportFile> {
  for (const [index, file] of songbooks.entries()) {
    const baseName = getBaseName(songbooks, file.songbook.abbr, index);
    if (format === 'json') {
      yield { path: `${baseName}.json`, text: formatJson(file) };
    } else if (format === 'csv') {
      if (file.hymns.length > 0) yield { path: `${baseName}.csv`, text: formatCsv(file) };
    } else {
      for (const hymn of file.hymns) {
        yield {
          path: `${baseName}/${hymn.number}.xml`,
          text: formatOpenLyrics(file.songbook, hymn),
        };
      }
    }
  }
}

/** Yields the bytes of a ZIP archive of `files`, compressing a chunk at a time. */
export async function* generateZip(files: Iterable<ExportFile>): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { path, text } of files) {
    const entry = new ZipDeflate(path, DEFLATE_OPTIONS);
    zip.add(entry);
    for await (const chunk of iterateChunks(Buffer.from(text))) entry.push(chunk);
    entry.push(new Uint8Array(), true);
    yield Buffer.concat(chunks.splice(0));
  }
  zip.end();
  yield* chunks;
}
