import { readSourceHymns } from '@/test/support/import-files';

async function readSong(verses, properties = '', settings = {}) {
  const xml = `<song><properties>${properties}</properties><lyrics>${verses}</lyrics></song>`;
  return (await readSourceHymns('song.xml', xml, settings))[0];
}

function createVerse(name, text, attributes = '') {
  return `<verse name="${name}" ${attributes}><lines>${text}</lines></verse>`;
}

test.each([
  ['two lines elements', 'Morning light</lines><lines>on the hill'],
  ['an indented line break', '\n    Morning light<br/>\n    on the\n    hill\n  '],
  ['an empty line', 'Morning light<br/><br/>on the hill'],
  ['the line elements of version 0.7', '<line>Morning light</line><line>on the hill</line>'],
  ['chords', 'Morn<chord name="G"/>ing <chord root="C">light</chord><br/>on the hill'],
  ['a comment', '<comment>slowly</comment>Morning light<br/>on the hill'],
  ['formatting tags', '<tag name="c">[D]</tag>Morning <tag name="r">light</tag><br/>on the hill'],
])('a verse with %s is one stanza of its words', async (_, content) => {
  expect((await readSong(createVerse('v1', content))).lyrics).toBe('Morning light\non the hill');
});

describe('verse order', () => {
  const verses = createVerse('v1', 'Dawn') + createVerse('v2', 'Dusk') + createVerse('c', 'Sing');

  test.each([
    ['is the order of the file by default', '', 'Dawn\n\nDusk\n\nChorus\nSing'],
    ['turns a repeated chorus into a cue', 'v1 c1 v2 c', 'Dawn\n\nChorus\nSing\n\nDusk\n\nChorus'],
    ['may open with the chorus', 'c v1 v2', 'Chorus\nSing\n\nDawn\n\nDusk'],
    ['keeps a verse that it omits', 'v1 c', 'Dawn\n\nDusk\n\nChorus\nSing'],
    ['may name a missing verse', 'i v2 v1 c', 'Dusk\n\nDawn\n\nChorus\nSing'],
  ])('%s', async (_, order, expected) => {
    expect((await readSong(verses, `<verseOrder>${order}</verseOrder>`)).lyrics).toBe(expected);
  });

  test('joins the parts of a verse', async () => {
    const parts = createVerse('v1a', 'Dawn') + createVerse('v1b', 'Dusk');
    expect((await readSong(parts, '<verseOrder>v1a v1b</verseOrder>')).lyrics).toBe('Dawn\nDusk');
  });
});

test('properties give the title, number, credits and categories', async () => {
  const properties = `<titles><title>Dawn</title></titles><copyright>Public Domain</copyright>
    <authors><author>Traditional</author><author type="music">Anonymous</author></authors>
    <songbooks><songbook name="Other"/><songbook name="Bay" entry="48"/></songbooks>
    <themes><theme>Morning</theme></themes>`;
  expect(await readSong(createVerse('v1', 'Light'), properties)).toMatchObject({
    title: 'Dawn',
    number: '48',
    songbook: { name: 'Bay' },
    author: 'Traditional, Anonymous',
    copyright: 'Public Domain',
    categories: ['Morning'],
  });
});

describe('a song in two languages', () => {
  const verses =
    createVerse('v1', 'Light', 'lang="en-US"') + createVerse('v1', 'Licht', 'lang="de"');
  const titles = '<titles><title lang="en">Dawn</title><title lang="de">Morgen</title></titles>';

  test.each(['German', 'deutsch'])('gives the requested language %s', async (language) => {
    const hymn = await readSong(verses, titles, { language });
    expect(hymn).toMatchObject({ title: 'Morgen', lyrics: 'Licht', language, languageTag: 'de' });
  });

  test.each([null, 'French'])('gives the first language if %s is requested', async (language) => {
    const hymn = await readSong(verses, titles, { language });
    expect(hymn).toMatchObject({ title: 'Dawn', lyrics: 'Light', languageTag: 'en' });
  });

  test('reports the language that is left out', async () => {
    expect((await readSong(verses, titles)).notes).toMatchObject([
      { code: 'languages_left_out', params: { language: 'English', others: 'German' } },
    ]);
  });
});
