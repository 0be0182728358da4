import { arrangeStanzas } from '@/domain/stanza-order';
import { parseStanzas } from '@/domain/stanzas';

/** Returns each stanza's text, or a cue's label in brackets, in parentheses if it is not sung. */
function formatArrangement(lyrics, repeatChorus, sungVerses = null) {
  const stanzas = parseStanzas(lyrics.replaceAll(' | ', '\n\n'));
  return arrangeStanzas(stanzas, { repeatChorus, sungVerses })
    .map(({ label, lines, isSung }) => {
      const text = lines.join('/') || `[${label}]`;
      return isSung ? text : `(${text})`;
    })
    .join(' ');
}

describe('with repeat on', () => {
  test.each([
    ['repeats the chorus after each verse', 'v1 | Chorus: c | v2 | v3', 'v1 c v2 c v3 c'],
    [
      'keeps two choruses and a bridge in order',
      'v1 | Chorus 1: c1 | v2 | Chorus 2: c2 | Bridge: b',
      'v1 c1 v2 c2 b',
    ],
    ['keeps an opening chorus first', 'Chorus: c | v1 | v2', 'c v1 c v2 c'],
    ['does not double a written chorus', 'v1 | Chorus: c | v2 | Chorus: c', 'v1 c v2 c'],
    ['changes nothing without a chorus', 'v1 | v2', 'v1 v2'],
    ['repeats a chorus printed last', 'v1 | v2 | Chorus: c', 'v1 c v2 c'],
    [
      'repeats the latest chorus',
      'v1 | Coro: c1 | v2 | v3 | Coro: c2 | v4',
      'v1 c1 v2 c1 v3 c2 v4 c2',
    ],
    ['repeats each part of a chorus', 'v1 | Coro A: c1 | Coro B: c2 | v2', 'v1 c1 c2 v2 c1 c2'],
    ['repeats a doubled chorus once', 'Coro: c | Coro: c | v1', 'c c v1 c'],
    ['puts the chorus before an Amen', 'v1 | Chorus: c | v2 | Amen', 'v1 c v2 c Amen'],
    [
      'puts the chorus after a pre-chorus',
      'v1 | Pre-Chorus: p | Chorus: c | v2 | Pre-Chorus',
      'v1 p c v2 p c',
    ],
    ['keeps the halves of a verse together', '1. a | b | Chorus: c | 2. d | e', 'a b c d e c'],
    ['fills in a cue', 'v1 | Refrain: c | v2 | Ref. | v3', 'v1 c v2 c v3 c'],
    ['fills in a cue from a later chorus', '1. v1 | Chorus | 2. v2 | Chorus: c', 'v1 c v2 c'],
    [
      'fills in a cue by its number',
      'Coro 1: c1 | v1 | Coro 2: c2 | v2 | Coro 1',
      'c1 v1 c2 v2 c1',
    ],
    [
      'fills in a cue by its ordinal',
      'Chorus: c1 | v1 | Chorus: c2 | v2 | (First chorus)',
      'c1 v1 c2 v2 c1',
    ],
    ['leaves a cue that names no chorus', '1. v1 | Chorus | 2. v2', 'v1 [Chorus] v2'],
  ])('%s', (_, lyrics, expected) => {
    expect(formatArrangement(lyrics, true)).toBe(expected);
  });

  test('leaves out the chorus of a verse that is left out', () => {
    expect(formatArrangement('v1 | Chorus: c | v2 | v3', true, [2])).toBe('(v1) (c) v2 c (v3) (c)');
  });

  test('shows the verse number of a chorus once', () => {
    const stanzas = parseStanzas('1. v1\n\n2. Coro: c\n\n3. v2');
    const arranged = arrangeStanzas(stanzas, { repeatChorus: true, sungVerses: null });
    expect(arranged.map((stanza) => stanza.number)).toEqual(['1', '2', '3', null]);
  });

  test('grows linearly with many choruses and many verses', () => {
    const stanzas = parseStanzas(
      Array.from({ length: 200 }, (_, index) => (index < 100 ? `Coro: c${index}` : 'v')).join(
        '\n\n'
      )
    );
    const arranged = arrangeStanzas(stanzas, { repeatChorus: true, sungVerses: null });
    expect(arranged.length).toBeLessThanOrEqual(stanzas.length * 5);
  });
});

describe('with repeat off', () => {
  test.each([
    ['shows a cue as a label', 'v1 | Chorus: c | v2 | Chorus', null, 'v1 c v2 [Chorus]'],
    ['keeps the only chorus for a later verse', 'v1 | Chorus: c | v2', [2], '(v1) c v2'],
    ['keeps the only chorus for an earlier verse', 'v1 | v2 | Chorus: c', [1], 'v1 (v2) c'],
    ['keeps the chorus that a sung cue names', 'v1 | Coro: c | v2 | Coro', [2], '(v1) c v2 [Coro]'],
    ['leaves out a cue with its verse', 'v1 | Coro: c | v2 | Coro', [1], 'v1 c (v2) ([Coro])'],
    [
      'leaves out a chorus that no sung verse uses',
      'v1 | Coro: c1 | v2 | Coro: c2',
      [2],
      '(v1) (c1) v2 c2',
    ],
    ['sings an opening chorus', 'Coro: c1 | v1 | Coro: c2', [], 'c1 (v1) (c2)'],
    [
      'sings a bridge and its chorus',
      'v1 | Coro: c | v2 | Bridge: b | Coro',
      [1],
      'v1 c (v2) b [Coro]',
    ],
  ])('%s', (_, lyrics, sungVerses, expected) => {
    expect(formatArrangement(lyrics, false, sungVerses)).toBe(expected);
  });
});
