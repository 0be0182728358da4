import { Command, InvalidArgumentError } from 'commander';
import type { Pool } from 'pg';
import { MAX_ABBR_LENGTH, MAX_FILTER_NAME_LENGTH } from '@/domain/filters';
import { IMPORT_FIELDS, importOptionsSchema, type Resolution } from '@/domain/import-api';
import { createRequiredTextSchema } from '@/domain/text';
import { ApiError } from '@/server/http/api-error';
import { readPaths } from '@/server/import/read-paths';
import { listChanges, listSummary } from '@/server/import/report';
import { assertResolved, previewImport, publishImport } from '@/server/import/run-import';
import type { ImportSettings, InputFile } from '@/server/import/types';
import { resolveUserPath } from './user-path';
import { withDatabase } from './with-database';

const PROBLEM_HINT =
  'Correct the files, or see --songbook, --column, --renumber and --skip-problems in "import --help".';

interface CommandOptions {
  songbook?: string;
  songbookName?: string;
  language?: string;
  column?: ImportSettings['columnNames'];
  dryRun?: boolean;
  renumber?: boolean;
  skipProblems?: boolean;
}

function createTextParser(maxLength: number) {
  return (value: string) => {
    const { data } = createRequiredTextSchema(maxLength).safeParse(value);
    if (!data) throw new InvalidArgumentError(`Expected 1 to ${maxLength} printable characters.`);
    return data;
  };
}

function appendColumnName(value: string, previous: CommandOptions['column'] = []) {
  const field = IMPORT_FIELDS.find((name) => value.startsWith(`${name}=`));
  if (!field)
    throw new InvalidArgumentError(`The field must be one of ${IMPORT_FIELDS.join(', ')}.`);
  return previous.concat([[field, value.slice(field.length + 1)]]);
}

function createSettings(options: CommandOptions): ImportSettings {
  const defaultResolutions: Resolution[] = [];
  if (options.renumber) defaultResolutions.push('append');
  if (options.skipProblems) defaultResolutions.push('skip');
  const importOptions = importOptionsSchema.parse({ ...options, songbookAbbr: options.songbook });
  return { ...importOptions, defaultResolutions, columnNames: options.column };
}

async function printPreview(pool: Pool, inputs: InputFile[], settings: ImportSettings) {
  const preview = await previewImport(pool, inputs, settings);
  console.log([...listChanges(preview), ...listSummary(preview)].join('\n'));
  assertResolved(preview);
  console.log('Dry run: nothing was published.');
}

async function publishFiles(pool: Pool, inputs: InputFile[], settings: ImportSettings) {
  const { meta, preview } = await publishImport(pool, inputs, settings, { adminId: null });
  console.log(listSummary(preview).join('\n'));
  const isPublished = meta.version > preview.baseVersion;
  console.log(isPublished ? `Published version ${meta.version}.` : 'Nothing to publish.');
}

function rethrowWithHint(error: unknown): never {
  const isRejected = error instanceof ApiError && error.body.error.code === 'import_rejected';
  throw isRejected ? new Error(`${error.message}\n${PROBLEM_HINT}`) : error;
}

async function runImport(paths: string[], options: CommandOptions): Promise<void> {
  const inputs = await readPaths(paths.map(resolveUserPath));
  const runStep = options.dryRun ? printPreview : publishFiles;
  await withDatabase((pool) =>
    runStep(pool, inputs, createSettings(options)).catch(rethrowWithHint)
  );
}

export function createImportCommand(): Command {
  const parseAbbr = createTextParser(MAX_ABBR_LENGTH);
  const parseName = createTextParser(MAX_FILTER_NAME_LENGTH);
  return new Command('import')
    .description('publish the hymns in files, folders or ZIP archives as one version')
    .argument('<path...>')
    .option('--songbook <abbr>', 'the songbook to import into, created if new', parseAbbr)
    .option('--songbook-name <name>', 'the name of that songbook, if it is new', parseName)
    .option('--language <name>', 'the language of hymns whose file names none', parseName)
    .option('--column <field=header>', "a field's table column (repeatable)", appendColumnName)
    .option('--dry-run', 'list what would change, and publish nothing')
    .option('--renumber', 'add hymns with an invalid or used number after the last number')
    .option('--skip-problems', 'leave out the hymns and files that have a problem')
    .action(runImport);
}
