import { readSourceHymns } from '@/test/support/import-files';

async function readSong(fields, fileName = 'Song') {
  const elements = Object.entries({ lyrics: ' Morning light', ...fields }).map(
    ([name, value]) => `<${name}>${value}</${name}>`
  );
  return (await readSourceHymns(fileName, `<song>${elements.join('')}</song>`))[0];
}

test.each([
  ['a tag with a trailing space', '[C] \n Sing on', 'Chorus\nSing on'],
  ['a spelled-out tag', '[Bridge]\n Sing on', 'Bridge\nSing on'],
  ['a comment and chords', '[V1]\n;slowly\n.G   C\n Sing    on', 'Sing on'],
  ['slide breaks', '[V1]\n Sing on,|sing on||\n---\n\n and on', 'Sing on,\nsing on\nand on'],
  ['a sung number', '[V1]\n 1, 2, 3\n10,000 stars', '1, 2, 3\n10,000 stars'],
  ['no tags', ' Dawn\n\n Dusk', 'Dawn\n\nDusk'],
  ['two choruses', '[C1]\n Sing\n[C2]\n Shout', 'Chorus 1\nSing\n\nChorus 2\nShout'],
  [
    'interleaved verses',
    '[V]\n1Morn_ing light\n2Evening calm\n1on the hill\n2on the sea',
    'Morning light\non the hill\n\nEvening calm\non the sea',
  ],
])('reads lyrics with %s', async (_, lyrics, expected) => {
  expect((await readSong({ lyrics })).lyrics).toBe(expected);
});

test('the presentation orders the sections', async () => {
  const hymn = await readSong({ lyrics: '[V]\n1Dawn\n2Dusk\n[C]\n Sing', presentation: 'V1 C V2' });
  expect(hymn.lyrics).toBe('Dawn\n\nChorus\nSing\n\nDusk');
});

test('themes become categories', async () => {
  const hymn = await readSong({ theme: 'Day: Morning/Evening; Rest', alttheme: 'Sea: Harbor' });
  expect(hymn.categories).toEqual(['Morning', 'Evening', 'Rest', 'Harbor']);
});

test.each([
  [{ title: 'Dawn', hymn_number: 'Hymnal 12' }, 'Song', '12', 'Dawn'],
  [{ title: 'Dawn', hymn_number: '12a' }, 'Song', '12a', 'Dawn'],
  [{ title: 'Dawn', hymn_number: '0' }, 'Song', undefined, 'Dawn'],
  [{ title: '012 Dawn' }, 'Song', '012', 'Dawn'],
  [{ title: 'Dawn #12' }, 'Song', '12', 'Dawn'],
  [{ title: 'Dawn' }, 'songs/12. Dawn', '12', 'Dawn'],
  [{ title: 'Dawn' }, 'Dawn (2)', undefined, 'Dawn'],
  [{ title: 'Psalm 23' }, 'Psalm 23', undefined, 'Psalm 23'],
  [{ title: '40 Days', lyrics: ' For 40 days it rained' }, '40 Days', undefined, '40 Days'],
])('%j in the file "%s" has number %s', async (fields, fileName, number, title) => {
  expect(await readSong(fields, fileName)).toMatchObject({ number, title });
});
