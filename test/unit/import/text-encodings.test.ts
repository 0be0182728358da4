import { readFirstFile, readSourceHymns } from '@/test/support/import-files';

describe.each([
  ['book.csv', 'Title,Lyrics\nGrüße,Morning light'],
  ['book.txt', '1. Grüße\n\nMorning light'],
  ['song.cho', '{title: Grüße}\nMorning light'],
  ['song', '<song><title>Grüße</title><lyrics> Morning light</lyrics></song>'],
  ['book.json', '{"hymns": [{"number": 1, "title": "Grüße", "lyrics": "Morning light"}]}'],
])('%s', (fileName, text) => {
  test.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${text}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(text, 'latin1')],
  ])('has the same title in %s', async (_, bytes) => {
    expect(await readSourceHymns(fileName, bytes)).toMatchObject([{ title: 'Grüße' }]);
  });
});

test('the curly apostrophe of Windows-1252 is decoded', async () => {
  const bytes = Buffer.from('1. The day\x92s end\n\nEvening calm', 'latin1');
  expect(await readSourceHymns('book.txt', bytes)).toMatchObject([{ title: 'The day’s end' }]);
});

test.each([
  ['Windows-1251', '\xd3\xf2\xf0\xe5\xed\xed\xe8\xe9 \xf1\xe2\xe5\xf2'],
  ['Windows-1250', '\x8cwiat\xb3o poranka budzi \xb3\xb9k\xea'],
  ['Mac OS Roman', 'Gr\x9f\xa7e an den Tag'],
  ['a mix of UTF-8 and Windows-1252', 'Gr\xc3\xbc\xc3\x9fe und Gr\xfc\xdfe'],
  ['UTF-8 that has already lost letters', 'Gr\xef\xbf\xbde'],
])('text in %s is refused', async (_, line) => {
  const { problem } = await readFirstFile('book.txt', Buffer.from(`1. Dawn\n\n${line}`, 'latin1'));
  expect(problem.message).toContain('Save it as UTF-8');
});
