import { createCandidate } from '@/server/import/plan/candidates';
import { createXlsx, readFirstFile, readSourceHymns } from '@/test/support/import-files';

const CELLS = { Number: 12, Title: 'Dawn', Lyrics: 'Light', Author: 'Traditional', Key: 'G' };

async function readHymnProblem(fileName, content) {
  const [hymn] = await readSourceHymns(fileName, content);
  return createCandidate('key', hymn, {}).problem;
}

function createWorkbook(cells) {
  return createXlsx({ Hymns: [['Our hymns'], [], Object.keys(cells), Object.values(cells)] });
}

describe.each(['#N/A', '#REF!', '#DIV/0!', '#NAME?'])('the error cell %s', (error) => {
  const readProblem = (header) =>
    readHymnProblem('book.xlsx', createWorkbook({ ...CELLS, [header]: { error } }));

  test('is an invalid number', async () => {
    expect(await readProblem('Number')).toMatchObject({
      code: 'invalid_number',
      params: { value: error },
    });
  });

  test.each(['Title', 'Lyrics', 'Author'])('is a problem in the %s column', async (header) => {
    expect(await readProblem(header)).toMatchObject({
      code: 'invalid_field',
      params: { field: header.toLowerCase(), value: error },
    });
  });

  test('is no problem in a column that is not imported', async () => {
    expect(await readProblem('Key')).toBeUndefined();
  });
});

test.each(['#N/A', '#BEZUG!', '#¡REF!', 'Err:502'])('%s is a problem in CSV', async (value) => {
  const problem = await readHymnProblem('book.csv', `Title,Lyrics\n${value},Light`);
  expect(problem).toMatchObject({ code: 'invalid_field', params: { value } });
});

test('an apostrophe makes the name of an error plain text', async () => {
  const hymns = await readSourceHymns('book.csv', "Title,Lyrics\n'#N/A,Light");
  expect(hymns).toMatchObject([{ title: '#N/A', problem: undefined }]);
});

test.each([
  [['Número de himno', 'Título del himno', 'Estrofa 1', 'Estrofa 2']],
  [['Himno', 'Nombre', '1.ª estrofa', '2.ª estrofa']],
  [['Lied-Nr.', 'Liedtitel', '1. Strophe', '2. Strophe']],
])('finds the columns %j', async (headers) => {
  const workbook = createXlsx({ Hymns: [headers, [12, 'Dawn', 'Light', 'Calm']] });
  expect(await readSourceHymns('book.xlsx', workbook)).toMatchObject([
    { number: '12', title: 'Dawn', lyrics: 'Light\n\nCalm' },
  ]);
});

test('a "Words" column beside verse columns is not lyrics', async () => {
  const workbook = createWorkbook({ Words: 'Traditional', 'Verse 1': 'Light', 'Verse 2': 'Calm' });
  expect(await readSourceHymns('book.xlsx', workbook)).toMatchObject([{ lyrics: 'Light\n\nCalm' }]);
});

test('a column that is not imported is reported as left out', async () => {
  const { notes } = await readFirstFile('book.xlsx', createWorkbook(CELLS));
  expect(notes).toMatchObject([{ code: 'text_left_out', params: { text: 'Key: G' } }]);
});
