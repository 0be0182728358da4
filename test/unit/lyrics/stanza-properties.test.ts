import fc from 'fast-check';
import { arrangeStanzas } from '@/domain/stanza-order';
import { getFirstLine, parseStanzas } from '@/domain/stanzas';

const PARAMETERS = { seed: 2, numRuns: 2_000 };
const HEADINGS = [
  'Chorus',
  'Ref.',
  'Coro 2:',
  '(副)',
  '[Refrain]',
  'Bridge',
  'Verse 2',
  'All:',
  '2절',
];
const NUMBERS = ['1', '1.', '2', '2)', '3.', '۲', '(2)', '40'];

const token = fc.oneof(
  fc.constantFrom(...HEADINGS, ...NUMBERS),
  fc.string({ unit: fc.constantFrom(...'aemsuéжک主 .,:-()\u200f'), maxLength: 8 })
);
const lyrics = fc
  .array(fc.tuple(token, fc.constantFrom(' ', '\n', '\n\n')), { maxLength: 30, size: 'max' })
  .map((pairs) => pairs.flat().join(''));

/** Collapses adjacent equal words, since a label that is written twice is shown once. */
function listWords(text) {
  const words = text.replaceAll('\u200f', '').match(/\p{L}+/gu) ?? [];
  return words.filter((word, index) => word !== words[index - 1]);
}

function assertForAllLyrics(assertion) {
  fc.assert(fc.property(lyrics, assertion), PARAMETERS);
}

test('no word is dropped, added or moved', () => {
  assertForAllLyrics((text) => {
    const shownText = parseStanzas(text)
      .flatMap(({ label, lines }) => [label, ...lines])
      .join(' ');
    expect(listWords(shownText)).toEqual(listWords(text));
  });
});

test('every stanza shows something', () => {
  assertForAllLyrics((text) => {
    const emptyStanzas = parseStanzas(text).filter(
      ({ label, number, lines }) => !label && !number && lines.length === 0
    );
    expect(emptyStanzas).toEqual([]);
  });
});

test('the first line does not depend on later stanzas', () => {
  assertForAllLyrics((text) => {
    expect(getFirstLine(`1\nSing\n\n${text}`)).toBe('Sing');
  });
});

test('with repeat off, the arrangement is the written hymn', () => {
  assertForAllLyrics((text) => {
    const stanzas = parseStanzas(text);
    expect(arrangeStanzas(stanzas, { repeatChorus: false, sungVerses: null })).toEqual(
      stanzas.map((stanza) => ({ ...stanza, isSung: true }))
    );
  });
});

test('repeating the chorus a second time adds nothing', () => {
  const options = { repeatChorus: true, sungVerses: null };
  assertForAllLyrics((text) => {
    const arranged = arrangeStanzas(parseStanzas(text), options);
    expect(arrangeStanzas(arranged, options)).toHaveLength(arranged.length);
  });
});
