import { LABEL_WORDS } from '@/domain/stanza-vocabulary';
import { parseStanzas } from '@/domain/stanzas';
import { normalizeMultilineText } from '@/domain/text';
import { parseOutline } from './outline';

describe('a label that opens a stanza', () => {
  test.each([
    ['Chorus\nsing', 'Chorus'],
    ['CHORUS:\nsing', 'CHORUS'],
    ['chorus\nsing', 'chorus'],
    ['Refrain\u00a0: sing', 'Refrain'],
    ['Ref.: sing', 'Ref'],
    ['Ref. sing', 'Ref'],
    ['Cho.—sing', 'Cho'],
    ['R/ sing', 'R'],
    ['[Coro]\nsing', 'Coro'],
    ['*Côro*\nsing', 'Côro'],
    ['ПРИПЕВ: sing', 'ПРИПЕВ'],
    ['ĐK A.\nsing', 'ĐK A'],
    ['Pušulošo\nsing', 'Pušulošo'],
    ['(復) sing', '復'],
    ['（副歌）sing', '副歌'],
    ['副歌：sing', '副歌'],
    ['<후렴>\nsing', '후렴'],
    ['\u200fالقرار:\u200f\nsing', 'القرار'],
    ['Chorus (twice):\nsing', 'Chorus (twice)'],
    ['Chorus 2x\nsing', 'Chorus 2x'],
    ['Last Chorus\nsing', 'Last Chorus'],
    ['Coro final:\nsing', 'Coro final'],
  ])('%j is a chorus labelled %j', (lyrics, expectedLabel) => {
    expect(parseOutline(lyrics)).toEqual([`chorus [${expectedLabel}]: sing`]);
  });

  test('every chorus word matches its stored form', () => {
    const missedWords = LABEL_WORDS.chorus.filter(
      (word) => parseStanzas(normalizeMultilineText(`${word}: sing`))[0].kind !== 'chorus'
    );
    expect(missedWords).toEqual([]);
  });

  test.each([
    'Chorus of angels',
    'Refrain, my soul, from anger',
    'Refresh us: we are weary',
    'Coro celestial.',
    'Bridge across the river',
    '(Chorus of angels) sing',
    '復活的主：',
  ])('%j is lyrics', (line) => {
    expect(parseOutline(line)).toEqual([`verse: ${line}`]);
  });

  test.each(['Bridge', 'Pre-Chorus', 'Intro', 'Ending', 'Tag 2', 'Puente'])(
    '%j is neither a verse nor a chorus',
    (label) => {
      expect(parseOutline(`${label}\nsing`)).toEqual([`other [${label}]: sing`]);
    }
  );

  test.each(['2\nCoro:\nsing', '2. Coro: sing'])('may follow a verse number: %j', (stanza) => {
    expect(parseOutline(`1\none\n\n${stanza}`)).toEqual(['verse 1: one', 'chorus 2 [Coro]: sing']);
  });

  test('is shown once when written twice', () => {
    expect(parseOutline('Coro\nCoro:\nsing')).toEqual(['chorus [Coro]: sing']);
  });

  test('loses its number on a lone chorus', () => {
    expect(parseOutline('CHORUS 1\nsing\n\none\n\nChorus')).toEqual([
      'chorus [CHORUS]: sing',
      'verse: one',
      'chorus [Chorus]',
    ]);
  });

  test('keeps its number among different choruses', () => {
    expect(parseOutline('Ref. 1: sing\n\nRef. 2: shout')).toEqual([
      'chorus [Ref. 1]: sing',
      'chorus [Ref. 2]: shout',
    ]);
  });
});

describe('a label before a blank line', () => {
  test('heads the next text if no chorus has been written', () => {
    expect(parseOutline('one\n\nChorus:\n\nsing')).toEqual(['verse: one', 'chorus [Chorus]: sing']);
  });

  test('heads the next text if that repeats the chorus', () => {
    expect(parseOutline('Chorus\n\nsing\n\none\n\nChorus\n\nsing').at(-1)).toBe(
      'chorus [Chorus]: sing'
    );
  });

  test('heads a different chorus in a numbered hymn that detaches its labels', () => {
    expect(parseOutline('1. one\n\nChorus\n\nsing\n\n2. two\n\nChorus\n\nshout').at(-1)).toBe(
      'chorus [Chorus]: shout'
    );
  });

  test('is a cue once the chorus has been written', () => {
    expect(parseOutline('Refrain\nsing\n\none\n\nRef.\n\ntwo').slice(2)).toEqual([
      'chorus [Ref]',
      'verse 2: two',
    ]);
  });

  test('is a cue before a closing Amen', () => {
    expect(parseOutline('1. one\n\nChorus\nsing\n\n2. two\n\nChorus\n\nAmen.').slice(3)).toEqual([
      'chorus [Chorus]',
      'other: Amen.',
    ]);
  });

  test.each(['one\n\nInterlude', 'one\n\nRepeat chorus', 'one\n(Chorus)'])(
    'does not take the next verse after %j',
    (opening) => {
      expect(parseOutline(`${opening}\n\ntwo`).at(-1)).toBe('verse 2: two');
    }
  );
});

describe('a label inside a stanza', () => {
  test.each(['one\nChorus\nsing', 'one\nChorus: sing'])('starts a chorus in %j', (lyrics) => {
    expect(parseOutline(lyrics)).toEqual(['verse: one', 'chorus [Chorus]: sing']);
  });

  test.each([
    ['a wrapped sentence', 'cantemos en\ncoro.'],
    ['a wrapped German noun', 'an jedem neuen\nTag.'],
    ['a variant line', 'we shall meet\n(final) we have met'],
    ['a singer', 'one\nSolo:\ntwo'],
    ['a dialogue', 'call\nR. answer\ncall again\nR. answer'],
  ])('is lyrics in %s', (_, lyrics) => {
    expect(parseStanzas(lyrics)).toMatchObject([{ kind: 'verse', lines: lyrics.split('\n') }]);
  });

  test('is a cue in brackets at the end of a line', () => {
    expect(parseOutline('Refrain\nsing\n\none [Refrain]\n\ntwo').slice(1)).toEqual([
      'verse 1: one',
      'chorus [Refrain]',
      'verse 2: two',
    ]);
  });

  test('heads the chorus that is written out after it', () => {
    expect(parseOutline('Chorus\nsing\n\none (副)\nsing').at(-1)).toBe('chorus [副]: sing');
  });

  test('is lyrics where it echoes the last word', () => {
    expect(parseOutline('Chorus\nsing\n\nthe glad refrain, (refrain)').at(-1)).toBe(
      'verse: the glad refrain, (refrain)'
    );
  });
});
