import fc from 'fast-check';
import { MAX_TITLE_LENGTH } from '@/domain/hymn';
import { MAX_SETLIST_ENTRIES, MAX_VERSE_COUNT, setlistSchema } from '@/domain/setlist';
import {
  decodeSetlistPayload,
  encodeSetlistPayload,
  MAX_PAYLOAD_LENGTH,
} from '@/domain/setlist-link';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };
const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 });
const entryArbitrary = fc.record({
  hymnId: fc.uuid(),
  title: textArbitrary,
  verses: fc.option(fc.array(fc.integer({ min: 1, max: 9 }))),
});
const setlistArbitrary = fc
  .record({ name: textArbitrary, entries: fc.array(entryArbitrary) })
  .map((setlist) => setlistSchema.safeParse(setlist).data)
  .filter(Boolean);

test('any list survives its link', () => {
  fc.assert(
    fc.property(setlistArbitrary, (setlist) => {
      expect(decodeSetlistPayload(encodeSetlistPayload(setlist))).toEqual({ setlist });
    }),
    PROPERTY_OPTIONS
  );
});

test('a link that lost any one character is refused', () => {
  fc.assert(
    fc.property(setlistArbitrary, fc.nat(), (setlist, offset) => {
      const payload = encodeSetlistPayload(setlist);
      const index = offset % payload.length;
      expect(decodeSetlistPayload(payload.slice(0, index) + payload.slice(index + 1))).toEqual({
        error: 'damaged',
      });
    }),
    PROPERTY_OPTIONS
  );
});

test('a link in format 1 opens', () => {
  expect(
    decodeSetlistPayload('1.WyJWw61zcGVyYXMiLFtbInNiLTEyIiwiV2lkZSIsWzEsM11dXV0.abfea9af')
  ).toEqual({
    setlist: { name: 'Vísperas', entries: [{ hymnId: 'sb-12', title: 'Wide', verses: [1, 3] }] },
  });
});

test('a link in a later format asks for an update', () => {
  const payload = encodeSetlistPayload({ name: 'A', entries: [] }).replace(/^1/, '2');
  expect(decodeSetlistPayload(payload)).toEqual({ error: 'newerVersion' });
});

test('the largest valid list is within the length limit', () => {
  const verses = Array(MAX_VERSE_COUNT).fill(MAX_VERSE_COUNT);
  const entry = { hymnId: 'a'.repeat(64), title: '詩'.repeat(MAX_TITLE_LENGTH), verses };
  const setlist = { name: 'A', entries: Array(MAX_SETLIST_ENTRIES).fill(entry) };
  expect(decodeSetlistPayload(encodeSetlistPayload(setlist))).toEqual({ setlist });
});

test('a link past the length limit is refused as oversized', () => {
  expect(decodeSetlistPayload('a'.repeat(MAX_PAYLOAD_LENGTH + 1))).toEqual({ error: 'oversized' });
});
