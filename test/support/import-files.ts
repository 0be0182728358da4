import { stringify } from 'csv-stringify/sync';
import { zipSync } from 'fflate';
import { html } from 'hono/html';
import { importOptionsSchema } from '@/domain/import-api';
import { readFiles } from '@/server/import/read-files';
import type { ImportSettings, InputFile, SourceFile, SourceHymn } from '@/server/import/types';

type Content = string | Buffer;
type Row = (string | number | { error: string })[];

const WORD_NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function escapeXml(text: string): string {
  return String(html`${text}`);
}

export function createInput(name: string, content: Content): InputFile {
  return { name, bytes: Buffer.from(content), isNested: false };
}

export function createSettings(overrides: Partial<ImportSettings> = {}): ImportSettings {
  return { ...importOptionsSchema.parse({}), ...overrides };
}

export function readAllFiles(name: string, content: Content, settings?: Partial<ImportSettings>) {
  return readFiles([createInput(name, content)], createSettings(settings));
}

export async function readFirstFile(
  ...input: Parameters<typeof readAllFiles>
): Promise<SourceFile> {
  const [file] = await readAllFiles(...input);
  if (!file) throw new Error('readFiles returned no file.');
  return file;
}

/** Rejects if the file has a problem. */
export async function readSourceHymns(
  ...input: Parameters<typeof readAllFiles>
): Promise<SourceHymn[]> {
  const { hymns, problem } = await readFirstFile(...input);
  if (problem) throw new Error(problem.message);
  return hymns;
}

export function createZip(entries: Record<string, Content>): Buffer {
  const files = Object.entries(entries).map(([path, content]) => [path, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

export function createCsv(rows: Row[], delimiter = ','): string {
  return stringify(rows, { delimiter });
}

/** A line break in `text` becomes a soft break. `properties` is the content of `w:pPr`. */
export function createParagraph(text: string, properties = ''): string {
  const lines = text.split('\n').map((line) => `<w:t>${escapeXml(line)}</w:t>`);
  return `<w:p><w:pPr>${properties}</w:pPr><w:r>${lines.join('<w:br/>')}</w:r></w:p>`;
}

/** `otherParts` holds the content of parts such as `numbering` and `styles`. */
export function createDocx(paragraphs: string[], otherParts: Record<string, string> = {}): Buffer {
  const parts = { document: `<w:body>${paragraphs.join('')}</w:body>`, ...otherParts };
  const entries = Object.entries(parts).map(([name, content]) => [
    `word/${name}.xml`,
    `<w:${name} ${WORD_NAMESPACE}>${content}</w:${name}>`,
  ]);
  return createZip(Object.fromEntries(entries));
}

function formatSheetRow(row: Row, rowIndex: number): string {
  const cells = row.map((value, columnIndex) => {
    const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    if (typeof value === 'object') return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
    return typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Each sheet is given as rows, or as the XML content of `sheetData`. */
export function createXlsx(sheets: Record<string, Row[] | string>): Buffer {
  const entries: Record<string, string> = {};
  let sheetList = '';
  let relationships = '';
  Object.entries(sheets).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    const content = typeof rows === 'string' ? rows : rows.map(formatSheetRow).join('');
    entries[`xl/${path}`] = `<worksheet><sheetData>${content}</sheetData></worksheet>`;
    sheetList += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    relationships += `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="${path}"/>`;
  });
  return createZip({
    ...entries,
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetList}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships}</Relationships>`,
  });
}
