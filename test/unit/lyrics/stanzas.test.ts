import { getFirstLine, parseStanzas } from '@/domain/stanzas';
import { parseOutline } from './outline';

describe('parseStanzas', () => {
  test.each(['\n\n', '\n\n\n\n', '\n \t\n', '\n\u200b\n', '\r\n\r\n'])(
    'ends a stanza at %j',
    (separator) => {
      expect(parseOutline(`one\ntwo${separator}three`)).toEqual([
        'verse 1: one / two',
        'verse 2: three',
      ]);
    }
  );

  test('returns no stanza for blank lyrics', () => {
    expect(parseStanzas(' \n\n')).toEqual([]);
  });

  test.each(['<b>x</b>', 'می\u200cخوانیم!\u200f', 'അവന്\u200d'])('keeps %j as typed', (line) => {
    expect(parseStanzas(line)[0].lines).toEqual([line]);
  });
});

describe('getFirstLine', () => {
  test.each([
    'Sing to him,\nall lands',
    '1. Sing to him,',
    '1\n\n\n\n\n\n\nSing to him,',
    'Ref.: Sing to him,\n\n1. one',
    '1\nChorus:\n(Women)\nSing to him,',
    'Intro\n\nVerse 1\nSing to him,',
    'Children:\n1. Sing to him,',
  ])('finds the sung line in %j', (lyrics) => {
    expect(getFirstLine(lyrics)).toBe('Sing to him,');
  });

  test('falls back on a bracketed line', () => {
    expect(getFirstLine('(Sing softly)')).toBe('(Sing softly)');
  });

  test('is empty without any line', () => {
    expect(getFirstLine('Chorus')).toBe('');
  });
});
