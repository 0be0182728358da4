import fc from 'fast-check';
import { readFirstFile, readSourceHymns } from '@/test/support/import-files';

const VERSE = 'Morning light on the hill\nWakes the valley still';

async function readEntries(text) {
  const hymns = await readSourceHymns('book.txt', text);
  return hymns.map(({ number, title, lyrics }) => [number, title, lyrics.trim()]);
}

describe.each([
  ['12. Title', (number) => `${number}. Dawn\n\n`, 'Dawn'],
  ['12 Title', (number) => `${number} Dawn\n`, 'Dawn'],
  ['Hymn 12', (number) => `HYMN ${number}\n\n`, undefined],
  ['Hymn 12 above a title', (number) => `Hymn ${number}\nDawn\n\n`, 'Dawn'],
  ['a number alone', (number) => `${number}\n\n`, undefined],
  ['Markdown', (number) => `## ${number}. Dawn\n`, 'Dawn'],
])('headings written as %s', (_, formatHeading, title) => {
  test.each(['', 'N\n', 'N. ', 'N) '])('are told apart from verse numbers %j', async (template) => {
    const formatLyrics = (verseCount) =>
      Array.from(
        { length: verseCount },
        (_, index) => template.replace('N', index + 1) + VERSE
      ).join('\n\n');
    const verseCounts = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 15 });
    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 5 }),
      verseCounts,
      async (first, counts) => {
        const expected = counts.map((count, index) => [
          `${first + index}`,
          title,
          formatLyrics(count),
        ]);
        const text = expected
          .map(([number, , lyrics]) => formatHeading(number) + lyrics)
          .join('\n\n');
        expect(await readEntries(text)).toEqual(expected);
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

test.each([
  ['mixed styles', ['12. Dawn', 'Hymn 13', '14'], ['12', '13', '14']],
  ['gaps', ['3. Dawn', '40. Noon', '500. Dusk'], ['3', '40', '500']],
  ['no order', ['57. Dawn', '3. Dusk', '21. Noon'], ['57', '3', '21']],
  ['a letter', ['12. Dawn', '12a. Noon', '13. Dusk'], ['12', '12a', '13']],
  ['a doubled number', ['12. Dawn', '12. Noon', '13. Dusk'], ['12', '12', '13']],
  ['an abbreviation', ['SB 1 - Dawn', 'SB 2 - Noon'], ['1', '2']],
  ['Persian digits', ['۱۱. Dawn', '۱۲. Noon'], ['11', '12']],
])('finds headings with %s', async (_, headings, numbers) => {
  const entries = await readEntries(
    headings.map((heading) => `${heading}\n\n${VERSE}`).join('\n\n')
  );
  expect(entries.map(([number, , lyrics]) => [number, lyrics])).toEqual(
    numbers.map((number) => [number, VERSE])
  );
});

test.each(['40 days and nights', '10,000 stars', 'Psalm 23', 'Chorus 2', '8.6.8.6'])(
  '"%s" is not a heading',
  async (line) => {
    const lyrics = `${VERSE}\n${line}\n${VERSE}`;
    expect(await readEntries(`1. Dawn\n\n${lyrics}`)).toEqual([['1', 'Dawn', lyrics]]);
  }
);

test('a heading that is the first sung line stays in the lyrics', async () => {
  const lyrics = `${VERSE}\n\n2. ${VERSE}`;
  expect(await readEntries(`7. ${lyrics}\n\n8. ${lyrics}`)).toEqual([
    ['7', undefined, lyrics],
    ['8', undefined, lyrics],
  ]);
});

describe('a book with contents and an index', () => {
  const text = `Contents\n1. Dawn\n2. Dusk\n\n1. Dawn\n\n${VERSE}\n\n2. Dusk\n\n${VERSE}\n\nDawn ..... 1`;

  test('gives only its hymns', async () => {
    expect(await readEntries(text)).toEqual([
      ['1', 'Dawn', VERSE],
      ['2', 'Dusk', VERSE],
    ]);
  });

  test('reports what is left out', async () => {
    const { notes } = await readFirstFile('book.txt', text);
    expect(notes.map(({ params }) => params.text)).toEqual(['Contents', 'Dawn ..... 1']);
  });
});

test('credit lines become credits', async () => {
  const text = `1. Dawn\nTune: HARBOR\n\n${VERSE}\n\nWords: Traditional\n© Public Domain`;
  expect(await readSourceHymns('book.txt', text)).toMatchObject([
    { lyrics: VERSE, tune: 'HARBOR', author: 'Traditional', copyright: '© Public Domain' },
  ]);
});

test.each([
  ['an empty file', ''],
  ['prose', 'The choir meets on Tuesdays.'],
  ['the verses of one song', 'Dawn\n\n1. Morning light,\nwake us\n\n2. Evening calm,\nkeep us'],
])('%s has no hymns', async (_, text) => {
  expect((await readFirstFile('book.txt', text)).problem.code).toBe('no_hymns');
});
