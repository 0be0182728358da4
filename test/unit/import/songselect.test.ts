import { readSourceHymns } from '@/test/support/import-files';

const BODY =
  'Dawn\n\nVerse 1\nMorning light\n\nChorus\nSing on\n\nVerse 2\nEvening calm\nOn The Sea\n';
const TERMS = 'For use solely with the SongSelect Terms of Use.\nCCLI License # 2\n';
const EXPECTED = {
  title: 'Dawn',
  lyrics: 'Morning light\n\nChorus\nSing on\n\nEvening calm\nOn The Sea',
  author: 'Traditional, Anonymous',
  copyright: '© Public Domain',
};

describe.each([
  ['below the song number', 'CCLI Song # 1\nTraditional | Anonymous\n© Public Domain\n'],
  ['above the song number', 'Traditional, Anonymous\nCCLI Song #1\n© Public Domain\n'],
  ['below the copyright', 'CCLI Song No. 1\n© Public Domain\nTraditional / Anonymous\n'],
  ['in a German footer', 'CCLI-Liednummer 1\nTraditional | Anonymous\n© Public Domain\n'],
])('with the authors %s', (_, footer) => {
  test('the footer becomes credits', async () => {
    expect(await readSourceHymns('a.txt', `${BODY}\n${footer}${TERMS}`)).toMatchObject([EXPECTED]);
  });

  test('the last verse is kept without a blank line below it', async () => {
    expect(await readSourceHymns('a.txt', BODY + footer + TERMS)).toMatchObject([EXPECTED]);
  });

  test('concatenated files are separate songs', async () => {
    const text = (BODY + footer + TERMS).repeat(2);
    expect(await readSourceHymns('a.txt', text)).toMatchObject([EXPECTED, EXPECTED]);
  });
});
