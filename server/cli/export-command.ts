import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Command, Option } from 'commander';
import { getNameKey } from '@/domain/filters';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/import-api';
import { generateExportFiles } from '@/server/export/export-files';
import { readSongbookFiles } from '@/server/export/songbook-files';
import { resolveUserPath } from './user-path';
import { withDatabase } from './with-database';

interface CommandOptions {
  format: ExportFormat;
  songbook?: string;
}

async function runExport(directory: string, { format, songbook }: CommandOptions): Promise<void> {
  const songbooks = await withDatabase((pool) =>
    readSongbookFiles(pool, ({ abbr }) => !songbook || getNameKey(abbr) === getNameKey(songbook))
  );
  if (songbook && songbooks.length === 0) {
    throw new Error(`No songbook has the abbreviation "${songbook}".`);
  }

  const outputDirectory = resolveUserPath(directory);
  for (const { path, text } of generateExportFiles(songbooks, format)) {
    const outputPath = join(outputDirectory, path);
    await mkdir(dirname(outputPath), { recursive: true });
    await writeFile(outputPath, text);
  }
  const hymnCount = songbooks.reduce((count, { hymns }) => count + hymns.length, 0);
  console.log(
    `Exported to ${outputDirectory}. Songbooks: ${songbooks.length}. Hymns: ${hymnCount}.`
  );
}

export function createExportCommand(): Command {
  return new Command('export')
    .description('write the library to a folder, replacing files of the same names')
    .argument('<folder>')
    .addOption(new Option('--format <format>').choices(EXPORT_FORMATS).default('json'))
    .option('--songbook <abbr>', 'export only this songbook')
    .action(runExport);
}
