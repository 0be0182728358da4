import {
  createDocx,
  createParagraph,
  readFirstFile,
  readSourceHymns,
} from '@/test/support/import-files';

const TITLES = ['Dawn Song', 'Noon Rest', 'Dusk Prayer'];
const VERSE_1 = 'Morning light upon the hill,\nWakes the valley, cold and still.';
const VERSE_2 = 'Evening calm upon the sea,\nBrings the boats again to Thee.';
const PLAIN_LYRICS = `${VERSE_1}\n\n${VERSE_2}`;
const NUMBERED_LYRICS = `1. ${VERSE_1}\n\n2. ${VERSE_2}`;

function createHymns(lyrics, numbers = [1, 2, 3]) {
  return numbers.map((number, index) => ({ number: `${number}`, title: TITLES[index], lyrics }));
}

/** Repeats `template` for each hymn, with its `{number}`, `{title}`, `{lyrics}` and `{page}`. */
function formatBook(template, hymns) {
  const formatHymn = (hymn, index) =>
    template.replace(/{(\w+)}/g, (_, name) => ({ ...hymn, page: index + 41 })[name]);
  return hymns.map(formatHymn).join('');
}

describe.each([
  ['without verse numbers', PLAIN_LYRICS],
  ['with verse numbers', NUMBERED_LYRICS],
])('a book %s', (_, lyrics) => {
  const hymns = createHymns(lyrics);
  const book = formatBook('{number}. {title}\n\n{lyrics}\n\n', hymns);

  test.each([
    'No. {number}  {title}\n\n{lyrics}\n\n',
    '#{number} {title}\n{lyrics}\n\n',
    '{number} – {title}\n{lyrics}\n\n',
    'HYMN {number}: {title}\n{lyrics}\n\n',
    '{number}\n{title}\n{lyrics}\n\n',
    '- {number} -\n\n{title}\n\n{lyrics}\n\n',
    '{title}\nHymn {number}\n\n{lyrics}\n\n',
    '{number}. {title}\n{lyrics}\n',
    '{number}. {title}\n\n{lyrics}\n\nPage {page} of 50\n\n',
    '{number}. {title}\n\n{lyrics}\n\n- {page} -\n\n',
    '{number}. {title}\n\n{lyrics}\n\n{page}\n\f',
  ])('is read when typed as %j', async (template) => {
    expect(await readSourceHymns('book.txt', formatBook(template, hymns))).toEqual(hymns);
  });

  test.each([
    ['Isaac Watts', 'Isaac Watts'],
    ['by Isaac Watts', 'Isaac Watts'],
    ['Words by Isaac Watts', 'Isaac Watts'],
    ['(I. Watts, 1674–1748)', 'I. Watts, 1674–1748'],
  ])('takes the author from %j under each title', async (line, author) => {
    const text = formatBook(`{number}. {title}\n${line}\n\n{lyrics}\n\n`, hymns);
    const expected = hymns.map((hymn) => ({ ...hymn, author }));
    expect(await readSourceHymns('book.txt', text)).toEqual(expected);
  });

  test.each([[[301, 302, 303]], [[45, 3, 12]], [[45, 2, 3]], [[7, 3, 1]]])(
    'is read with the numbers %j',
    async (numbers) => {
      const expected = createHymns(lyrics, numbers);
      const text = formatBook('{number}. {title}\n{lyrics}\n\n', expected);
      expect(await readSourceHymns('book.txt', text)).toEqual(expected);
    }
  );

  test('is read without its title page and contents', async () => {
    const contents = formatBook('{number}. {title}    {page}\n\n', hymns);
    const text = `OUR HYMNS\n\n14 Harbor Road\n\n${contents}Please leave it in the pew.\n\n${book}`;
    expect(await readSourceHymns('book.txt', text)).toEqual(hymns);
  });

  test('is read with double spacing', async () => {
    expect(await readSourceHymns('book.txt', book.replaceAll('\n', '\n\n'))).toEqual(hymns);
  });

  test('is read with space after each stanza instead of an empty paragraph', async () => {
    const paragraphs = book.split('\n').flatMap((line, index, lines) => {
      const spacing = `<w:spacing w:after="${lines[index + 1] ? 0 : 240}"/>`;
      return line ? createParagraph(line, spacing) : [];
    });
    expect(await readSourceHymns('book.docx', createDocx(paragraphs))).toEqual(hymns);
  });

  test('is refused if its titles have no numbers', async () => {
    const { problem } = await readFirstFile(
      'book.txt',
      formatBook('{title}\n\n{lyrics}\n\n', hymns)
    );
    expect(problem.code).toBe('no_hymns');
  });
});

describe('a page number between two verses', () => {
  const hymns = createHymns(PLAIN_LYRICS);
  const text = formatBook(`{number}. {title}\n\n${VERSE_1}\n\n{page}\n\f${VERSE_2}\n\n`, hymns);

  test('does not start a hymn', async () => {
    expect(await readSourceHymns('book.txt', text)).toEqual(hymns);
  });

  test('is reported as left out', async () => {
    const { notes } = await readFirstFile('book.txt', text);
    expect(notes).toMatchObject([{ code: 'text_left_out', params: { text: '41' } }]);
  });
});

test('stanzas typed on one line each are not taken for double spacing', async () => {
  const stanza = `${VERSE_1} ${VERSE_2}`.replaceAll('\n', ' ');
  const hymns = createHymns(`${stanza}\n\n${stanza}`);
  const text = formatBook('{number}. {title}\n\n{lyrics}\n\n', hymns);
  expect(await readSourceHymns('book.txt', text)).toEqual(hymns);
});

test('a name that opens only one hymn of a book stays in its lyrics', async () => {
  const hymns = createHymns(PLAIN_LYRICS);
  hymns[1].lyrics = `Holy Spirit\n${PLAIN_LYRICS}`;
  const text = formatBook('{number}. {title}\n{lyrics}\n\n', hymns);
  expect(await readSourceHymns('book.txt', text)).toEqual(hymns);
});

test('verses that all open in title case stay verses', async () => {
  const hymns = createHymns(NUMBERED_LYRICS, [11, 12, 13]);
  hymns[1].lyrics = [1, 2, 3, 4, 5]
    .map((number) => `${number}. Holy Lord\n${VERSE_1}`)
    .join('\n\n');
  const text = formatBook('{number}. {title}\n{lyrics}\n\n', hymns);
  expect(await readSourceHymns('book.txt', text)).toEqual(hymns);
});
