import { DOCUMENT_PATH, readDocxLines } from './containers/docx';
import { readSheets, WORKBOOK_PATH } from './containers/xlsx';
import { type Archive, isZip, openArchive } from './containers/zip';
import { yieldIfDue } from './event-loop';
import { compareFileNames, isSystemFile } from './file-names';
import { readDocument } from './formats/document';
import { readTable } from './formats/table';
import { createImportLimits, type ImportLimits, LimitError, MAX_ARCHIVE_DEPTH } from './limits';
import { createMessage, FileError } from './messages';
import { getFileType, readTextFile } from './read-text-file';
import type { FileContent, ImportSettings, InputFile, SourceFile } from './types';

/** Entries that mark a ZIP as another program's document: Office, OpenDocument, iWork. */
const PACKAGE_MARKERS = ['[Content_Types].xml', 'mimetype', 'Index/Document.iwa'];

interface ReadContext {
  settings: ImportSettings;
  limits: ImportLimits;
  files: SourceFile[];
}

function getNextFileKey({ files }: ReadContext): string {
  return `file-${files.length}`;
}

function getNextFileSettings(context: ReadContext) {
  const { language, columnNames, columnMappings } = context.settings;
  return { language, columnNames, mapping: columnMappings[getNextFileKey(context)] };
}

function addFile(context: ReadContext, name: string, content: FileContent): SourceFile {
  const file = { ...content, name, key: getNextFileKey(context) };
  context.files.push(file);
  return file;
}

function addHymnFile(context: ReadContext, name: string, content: FileContent): SourceFile {
  context.limits.addHymns(content.hymns.length);
  for (const { lyrics } of content.hymns) context.limits.addLyricsBytes(Buffer.byteLength(lyrics));
  const isEmpty = content.hymns.length === 0 && !content.songbook && !content.problem;
  return addFile(
    context,
    name,
    isEmpty ? { ...content, problem: createMessage('no_hymns') } : content
  );
}

async function readWorkbook(context: ReadContext, name: string, archive: Archive): Promise<void> {
  const sheets = await readSheets(archive);
  if (sheets.length === 0) throw new FileError('no_hymns');
  const files: SourceFile[] = [];
  for (const sheet of sheets) {
    const content = await readTable(sheet.rows, getNextFileSettings(context));
    files.push(addHymnFile(context, sheets.length > 1 ? `${name}/${sheet.name}` : name, content));
  }

  // Beside a sheet of hymns, a sheet without lyrics holds notes or lists.
  if (files.every(({ problem }) => problem)) return;
  files.forEach((file, index) => {
    if (!file.problem) return;
    const text = sheets[index]?.rows[0]?.find(Boolean) ?? '';
    file.problem = undefined;
    file.notes = [createMessage('text_left_out', { text })];
  });
}

async function readArchive(context: ReadContext, { name, bytes }: InputFile, depth: number) {
  if (depth > MAX_ARCHIVE_DEPTH)
    throw new FileError('nested_too_deeply', { limit: MAX_ARCHIVE_DEPTH });
  const archive = await openArchive(bytes, context.limits);
  const document = await archive.get(DOCUMENT_PATH)?.();
  if (document) {
    addHymnFile(context, name, await readDocument(await readDocxLines(archive, document)));
  } else if (archive.has(WORKBOOK_PATH)) {
    await readWorkbook(context, name, archive);
  } else if (PACKAGE_MARKERS.some((path) => archive.has(path))) {
    throw new FileError('unsupported_file', { type: getFileType(name) || 'binary' });
  } else {
    const entries = [...archive].filter(([path]) => !isSystemFile(path));
    if (entries.length === 0) throw new FileError('no_hymns');
    for (const [path, unpack] of entries.sort(([left], [right]) => compareFileNames(left, right))) {
      const entry = { name: `${name}/${path}`, bytes: await unpack(), isNested: true };
      await readFile(context, entry, depth + 1);
    }
  }
}

async function readFile(context: ReadContext, input: InputFile, depth: number): Promise<void> {
  await yieldIfDue();
  try {
    if (isZip(input.bytes)) await readArchive(context, input, depth);
    else addHymnFile(context, input.name, await readTextFile(input, getNextFileSettings(context)));
  } catch (error) {
    if (!(error instanceof FileError) || error instanceof LimitError) throw error;
    const { problem } = error;
    // Directories of songs often hold backgrounds and sheet music too.
    const isLeftOut = input.isNested && problem.code === 'unsupported_file';
    const notes = [createMessage('file_left_out', problem.params)];
    addFile(context, input.name, isLeftOut ? { hymns: [], notes } : { hymns: [], problem });
  }
}

/** Reads the hymns of `inputs`. A file that cannot be read is returned with its problem. */
export async function readFiles(
  inputs: InputFile[],
  settings: ImportSettings
): Promise<SourceFile[]> {
  const context: ReadContext = { settings, limits: createImportLimits(), files: [] };
  for (const input of inputs) {
    try {
      context.limits.addInputFile(input.bytes.length, input.isNested);
      await readFile(context, input, 1);
    } catch (error) {
      if (!(error instanceof LimitError)) throw error;
      const key = getNextFileKey(context);
      return [{ key, name: input.name, hymns: [], problem: error.problem, isOverLimit: true }];
    }
  }

  const isOnlyLeftOut = context.files.every(({ notes }) => notes?.[0]?.code === 'file_left_out');
  if (!isOnlyLeftOut) return context.files;
  return context.files.map(({ notes, ...file }) => ({
    ...file,
    problem: createMessage('unsupported_file', notes?.[0]?.params),
  }));
}
