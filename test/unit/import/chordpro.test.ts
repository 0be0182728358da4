import { readSourceHymns } from '@/test/support/import-files';

async function readLyrics(text) {
  return (await readSourceHymns('song.txt', text)).map(({ lyrics }) => lyrics);
}

test('a directive above the title is not a verse', async () => {
  expect(await readLyrics('{key: G}\n{title: Dawn}\nMorning light')).toEqual(['Morning light']);
});

test.each([
  ['chords', '[G]Morn[C/E]ing  light [D]\n[G] | [C]'],
  ['comments', '# draft\n{c: slowly}\nMorning light'],
  ['markup', '<i>Morning</i> light%{key}'],
  ['tablature', '{sot}\nE|--3--|\n{eot}\nMorning light'],
  ['a verse label', '{comment: Verse 1}\nMorning light'],
  ['an instrumental section', '{c: Intro}\n[G] [C]\n\nMorning light'],
  ['a verse for one instrument', '{start_of_verse-guitar}\nStrum\n{eov}\nMorning light'],
])('leaves out %s', async (_, body) => {
  expect(await readLyrics(`{title: Dawn}\n${body}`)).toEqual(['Morning light']);
});

test.each([
  '{soc}\nSing on\n{eoc}',
  '{START_OF_CHORUS}\n\nSing on\n{END_OF_CHORUS}',
  '{c: Chorus (softly)}\nSing on',
  '{c: Chorus}\n{soc}\nSing on\n{eoc}',
  '[Chorus]\nSing on',
])('reads %j as a chorus', async (body) => {
  expect(await readLyrics(`{t: Dawn}\nLight\n${body}`)).toEqual(['Light\n\nChorus\nSing on']);
});

test.each(['{chorus}', '{c: Chorus}'])('%s recalls the chorus', async (directive) => {
  expect(await readLyrics(`{soc}\nSing\n{eoc}\nDawn\n${directive}\nDusk`)).toEqual([
    'Chorus\nSing\n\nDawn\n\nChorus\n\nDusk',
  ]);
});

test.each(['{new_song}\n', ''])(
  'no chorus leaks into a song that follows %j',
  async (separator) => {
    const text = `{t: A}\n{soc}\nSing\n{eoc}\n${separator}{t: B}\nDusk\n{chorus}`;
    expect(await readLyrics(text)).toEqual(['Chorus\nSing', 'Dusk']);
  }
);

test('directives give the credits', async () => {
  const text =
    '{title Dawn}\n{lyricist: Traditional}\n{meta: composer Anonymous}\n{copyright: None}\nLight';
  expect(await readSourceHymns('song.cho', text)).toMatchObject([
    { title: 'Dawn', author: 'Traditional, Anonymous', copyright: 'None' },
  ]);
});

test('words within tablature are reported', async () => {
  const [hymn] = await readSourceHymns('song.cho', 'Light\n{sot}\nEvening calm on the sea\n{eot}');
  expect(hymn.notes).toMatchObject([{ params: { text: 'Evening calm on the sea' } }]);
});
