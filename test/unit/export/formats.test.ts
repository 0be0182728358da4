import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { EXPORT_FORMATS } from '@/domain/import-api';
import { normalizeMultilineText, normalizeSingleLineText } from '@/domain/text';
import { generateExportFiles } from '@/server/export/export-files';
import { hymnFieldsSchema } from '@/server/import/plan/field-schemas';
import { readSourceHymns } from '@/test/support/import-files';

const SONGBOOK = { name: 'Songs of the Bay', abbr: 'SB', language: 'English', languageTag: 'en' };
const HYMN = hymnFieldsSchema.parse({
  id: 'dawn',
  title: 'Dawn',
  lyrics: '1. Morning light\non the hill\n\nCoro:\nSing on\n\n2. Evening calm',
  categories: [],
  language: 'English',
});

function exportHymn(format, fields = {}, songbook = SONGBOOK) {
  const [file] = generateExportFiles(
    [{ songbook, hymns: [{ ...HYMN, number: 12, ...fields }] }],
    format
  );
  return file;
}

test.each(EXPORT_FORMATS)('any text comes back unchanged from %s', async (format) => {
  const specialText = fc.constantFrom(
    ...'=\'"\\;,|<&\n\t ',
    '\n\n',
    '?>',
    '&amp;',
    'NULL',
    '[C]',
    '12 '
  );
  const text = fc
    .array(fc.oneof(specialText, fc.string({ unit: 'grapheme', maxLength: 3 })))
    .map((parts) => parts.join(''));
  const line = text.map(normalizeSingleLineText).filter(Boolean);
  const fields = fc.record({
    title: line,
    author: line,
    tune: line,
    lyrics: text.map(normalizeMultilineText).filter(Boolean),
    categories: fc.array(line, { minLength: 1, maxLength: 3 }),
  });
  const property = fc.asyncProperty(fields, async (values) => {
    const file = exportHymn(format, values);
    const [hymn] = await readSourceHymns(file.path, file.text);
    expect(hymnFieldsSchema.parse(hymn)).toEqual({ ...HYMN, ...values });
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test.each(['json', 'openlyrics'])('a stored U+FFFD comes back from %s', async (format) => {
  const { path, text } = exportHymn(format, { lyrics: 'Gr\ufffde' });
  expect(await readSourceHymns(path, text)).toMatchObject([{ lyrics: 'Gr\ufffde' }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the title %s stays text in a spreadsheet', (title) => {
  const [record] = parse(exportHymn('csv', { title }).text, { bom: true, columns: true });
  expect(record.Title).toBe(`'${title}`);
});

test.each([
  ['../a"b', 'songbook-ab.json'],
  ['찬송가', 'songbook.json'],
])('the abbreviation %s gives a safe file name', (abbr, expected) => {
  expect(exportHymn('json', {}, { ...SONGBOOK, abbr }).path).toBe(expected);
});

describe('OpenLyrics', () => {
  const { text } = exportHymn('openlyrics');

  test('verses have names in place of their numbers and labels', () => {
    expect(text).toContain('<verse name="v1"><lines>Morning light<br/>on the hill</lines></verse>');
    expect(text).toContain('<verse name="c1"><lines>Sing on</lines></verse>');
  });

  test('the verse order repeats the chorus', () => {
    expect(text).toContain('<verseOrder>v1 c1 v2 c1</verseOrder>');
  });

  test('an edit to a verse is imported', async () => {
    const [hymn] = await readSourceHymns(
      '12.xml',
      text.replace('<lines>Sing on', '<lines>Sing out')
    );
    expect(hymn).toMatchObject({ id: 'dawn', lyrics: expect.stringContaining('Sing out') });
  });
});
