import { parseHymnNumber } from '@/server/import/plan/hymn-number';
import {
  createCsv,
  createXlsx,
  readAllFiles,
  readFirstFile,
  readSourceHymns,
} from '@/test/support/import-files';

const HEADER = ['Number', 'Title', 'Lyrics'];
const ROW = [12, 'Dawn', 'Light, light; "morning" light\non the hill'];
const EXPECTED = [{ number: '12', title: ROW[1], lyrics: ROW[2] }];

describe.each([
  ['book.csv', createCsv],
  ['semicolons.csv', (rows) => createCsv(rows, ';')],
  ['windows.csv', (rows) => createCsv(rows).replaceAll('\n', '\r\n')],
  ['book.tsv', (rows) => createCsv(rows, '\t')],
  ['book.txt', (rows) => createCsv(rows, '\t')],
  ['book.xlsx', (rows) => createXlsx({ Hymns: rows })],
])('%s', (fileName, formatTable) => {
  test.each([
    ['the usual headers', [HEADER, ROW]],
    ['a title above the header', [['Songs of the Bay'], [], HEADER, ROW]],
    ['empty rows', [HEADER, ['', '', ''], ROW, ['', '', '']]],
    ['a repeated header', [HEADER, ROW, HEADER]],
    ['other names and order', [['WORDS', 'hymn_title', 'Hymn No.'], ROW.toReversed()]],
  ])('is read with %s', async (_, rows) => {
    expect(await readSourceHymns(fileName, formatTable(rows))).toMatchObject(EXPECTED);
  });
});

test.each([
  [
    'a column for each stanza',
    { 'Verse 1': 'Dawn', Chorus: 'Sing', verse_2: 'Dusk' },
    { lyrics: 'Dawn\n\nChorus\nSing\n\nDusk' },
  ],
  ['section tags', { Lyrics: '[1]\nDawn\n\n[C]\nSing' }, { lyrics: 'Dawn\n\nChorus\nSing' }],
  ['chord lines', { Lyrics: '.G   D7\n Dawn\n.C\n Dusk' }, { lyrics: 'Dawn\nDusk' }],
  ['NULL', { Lyrics: 'Dawn', Author: 'NULL', Tags: 'NULL' }, { categories: undefined }],
  ['a list with commas', { Lyrics: 'Dawn', Tags: 'Day, Sea' }, { categories: ['Day', 'Sea'] }],
  [
    'a list with semicolons',
    { Lyrics: 'Dawn', Tags: 'Joy, Peace; Sea' },
    { categories: ['Joy, Peace', 'Sea'] },
  ],
])('reads a row with %s', async (_, cells, expected) => {
  const text = createCsv([Object.keys(cells), Object.values(cells)]);
  expect(await readSourceHymns('book.csv', text)).toMatchObject([expected]);
});

test("another program's ID column is not a hymn id", async () => {
  const { table } = await readFirstFile('book.csv', 'ID,Title,Lyrics\n7,Dawn,Light');
  expect(table.mapping).toEqual([null, 'title', 'lyrics']);
});

describe.each([
  ['unknown headers', [['Luku', 'Nimi', 'Sanat'], ROW], 'Nimi'],
  ['no header', [ROW], '2'],
])('a table with %s', (_, rows, columnName) => {
  test('offers its columns to choose from', async () => {
    const { problem, table } = await readFirstFile('book.csv', createCsv(rows, ';'));
    expect(problem.code).toBe('missing_lyrics_column');
    expect(table.columns[1]).toEqual({ name: columnName, samples: ['Dawn'] });
  });

  test('is read with a chosen mapping', async () => {
    const { key } = await readFirstFile('book.csv', createCsv(rows));
    const columnMappings = { [key]: ['number', 'title', 'lyrics'] };
    expect(await readSourceHymns('book.csv', createCsv(rows), { columnMappings })).toMatchObject(
      EXPECTED
    );
  });
});

test('a named column replaces the detected one', async () => {
  const settings = { columnNames: [['lyrics', 'lyrics2']] };
  const hymns = await readSourceHymns('book.csv', 'Title,Lyrics,LYRICS2\nDawn,old,new', settings);
  expect(hymns).toMatchObject([{ title: 'Dawn', lyrics: 'new' }]);
});

test.each([
  ['an unquoted comma', 'Title,Lyrics\nDawn,Light, on the hill', 'more cells than the header'],
  ['an unclosed quote', 'Title,Lyrics\nDawn,"Light\nDusk,Calm', 'Quote Not Closed'],
])('refuses %s rather than cutting the lyrics', async (_, text, cause) => {
  await expect(readSourceHymns('book.csv', text)).rejects.toThrow(cause);
});

test('a sheet of notes beside a sheet of hymns is reported and left out', async () => {
  const files = await readAllFiles(
    'book.xlsx',
    createXlsx({ Notes: [['Read me']], Hymns: [HEADER, ROW] })
  );
  expect(files).toMatchObject([
    { name: 'book.xlsx/Notes', problem: undefined, notes: [{ code: 'text_left_out' }] },
    { name: 'book.xlsx/Hymns', hymns: EXPECTED },
  ]);
});

test.each(['12', '012', '12.0', '12,0', '12.', '#12', 'No. 12', '١٢'])(
  '"%s" is number 12',
  (text) => {
    expect(parseHymnNumber(text)).toBe(12);
  }
);

test.each(['12a', '12.5', '12-13', '1.000', '0', '-1', '100000', 1.5])(
  '%j is not a number',
  (value) => {
    expect(parseHymnNumber(value)).toBeNull();
  }
);
