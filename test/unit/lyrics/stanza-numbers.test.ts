import { parseStanzas } from '@/domain/stanzas';
import { parseOutline } from './outline';

describe('a written verse number', () => {
  test.each([
    ['1\nsing', '1'],
    ['1.\n\nsing', '1'],
    ['1. sing', '1'],
    ['1.sing', '1'],
    ['1) sing', '1'],
    ['(1) sing', '1'],
    ['1.- sing', '1'],
    ['1 sing', '1'],
    ['12: sing', '12'],
    ['\u200f۱- sing', '۱'],
    ['೩. sing', '೩'],
    ['২। sing', '২'],
    ['１．sing', '１'],
    ['一、sing', '一'],
    ['①sing', '①'],
    ['I.\nsing', 'I'],
  ])('in %j hangs in the margin as %j', (lyrics, expectedNumber) => {
    expect(parseOutline(lyrics)).toEqual([`verse ${expectedNumber}: sing`]);
  });

  test.each([
    '40 days of rain',
    '10,000 voices',
    '1.000 voces',
    '1, 2, 3, sing with me',
    '3:16 is the verse',
    '1st of all',
    '0 Deus eterno',
    'I will sing',
    'V. Open our lips',
  ])('is not read from %j', (line) => {
    expect(parseOutline(line)).toEqual([`verse: ${line}`]);
  });

  test('may precede a line that opens with digits', () => {
    expect(parseOutline('1. 40 days')).toEqual(['verse 1: 40 days']);
  });

  test('is shown once when written twice', () => {
    expect(parseOutline('3\n3- sing')).toEqual(['verse 3: sing']);
  });

  test.each([
    ['Verse 2:\nsing', 'Verse 2'],
    ['Verse 2\n2. sing', 'Verse 2'],
    ['2\nVerse 2\nsing', 'Verse 2'],
    ['第二節\nsing', '第二節'],
    ['2절 sing', '2절'],
  ])('stays only in the label of %j', (lyrics, expectedLabel) => {
    expect(parseOutline(lyrics)).toEqual([`verse [${expectedLabel}]: sing`]);
  });

  test('needs no punctuation when it continues the sequence', () => {
    expect(parseOutline('۶. six\n\n۷ seven')).toEqual(['verse ۶: six', 'verse ۷: seven']);
  });

  test('opens a verse whose blank line is missing', () => {
    expect(parseOutline('1. one\n2. two\n3Three')).toEqual([
      'verse 1: one',
      'verse 2: two',
      'verse 3: Three',
    ]);
  });

  test('stays in a chorus that has a line for each verse', () => {
    expect(parseOutline('1. one\n\nChorus\n1. sing\n2. shout\n\n2. two')[1]).toBe(
      'chorus [Chorus]: 1. sing / 2. shout'
    );
  });

  test('is not read from a repeat count', () => {
    expect(parseOutline('1. one\n(2)')).toEqual(['verse 1: one / (2)']);
  });

  test('takes the singers named above it as its label', () => {
    expect(parseOutline('All-\n1. one\n\nChildren:\n2. two')).toEqual([
      'verse 1 [All]: one',
      'verse 2 [Children]: two',
    ]);
  });
});

describe('a counted verse number', () => {
  test('skips choruses', () => {
    expect(parseOutline('one\n\nChorus\nsing\n\ntwo')).toEqual([
      'verse 1: one',
      'chorus [Chorus]: sing',
      'verse 2: two',
    ]);
  });

  test('is not given to an only verse', () => {
    expect(parseStanzas('one')).toMatchObject([{ number: null, verseOrdinal: 1 }]);
  });

  test.each(['one\n\n2 two\n\n3 three', '1. one\n\ntwo\n\n3. three', '1. one\n\ntwo\n\nthree'])(
    'fills the gaps in %j',
    (lyrics) => {
      expect(parseOutline(lyrics)).toEqual(['verse 1: one', 'verse 2: two', 'verse 3: three']);
    }
  );

  test('is not given to text outside the written numbers', () => {
    expect(parseOutline('antiphon text\n\n1. one\n\nmore\n\n2. two\n\nmore')).toEqual([
      'other: antiphon text',
      'verse 1: one',
      'other: more',
      'verse 2: two',
      'other: more',
    ]);
  });

  test.each(['Amen, amen.', '(Repeat the last line)', '* * *'])('is not given to %j', (line) => {
    expect(parseOutline(`one\n\ntwo\n\n${line}`).at(-1)).toBe(`other: ${line}`);
  });
});

test('verse ordinals count from 1 whatever the written numbers are', () => {
  const stanzas = parseStanzas('4. one\n\nChorus\nsing\n\n4. two\n\n9. three');
  expect(stanzas.map((stanza) => stanza.verseOrdinal)).toEqual([1, null, 2, 3]);
});
