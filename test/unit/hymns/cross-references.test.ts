import fc from 'fast-check';
import { listRelatedHymns, readCrossReferences } from '@/services/hymns/cross-references';
import { readHymn } from '@/services/hymns/read-hymn';
import { buildLibrary, openCorpusDatabase } from '@/test/support/corpus-database';

const buildSongbook = (abbr, language, hymns) => ({
  songbook: { name: abbr, abbr, language },
  hymns: hymns.map((hymn) => ({ title: 'Title', lyrics: 'Words', ...hymn })),
});

const songbookContentArbitrary = fc.tuple(
  fc.constantFrom('English', 'Twi'),
  fc.uniqueArray(
    fc.record({
      number: fc.integer({ min: 1, max: 60 }),
      categories: fc.subarray(['a', 'b', 'c']),
    }),
    {
      selector: (hymn) => hymn.number,
      minLength: 1,
      maxLength: 30,
      size: 'max',
    }
  )
);

/** Ranks every other hymn, without the query's shortcuts. */
function rankRelatedHymns(hymns, origin) {
  return hymns
    .filter((hymn) => hymn !== origin)
    .map((hymn) => ({
      ...hymn,
      sharedCount: hymn.categoryIds.filter((id) => origin.categoryIds.includes(id)).length,
      isSameLanguage: Number(hymn.languageId === origin.languageId),
      isSameSongbook: Number(hymn.songbookId === origin.songbookId),
      distance: Math.abs(hymn.number - origin.number),
    }))
    .filter((hymn) => hymn.sharedCount > 0 || hymn.isSameLanguage)
    .sort(
      (left, right) =>
        right.sharedCount - left.sharedCount ||
        right.isSameLanguage - left.isSameLanguage ||
        right.isSameSongbook - left.isSameSongbook ||
        left.distance - right.distance ||
        left.songbookId.localeCompare(right.songbookId) ||
        left.number - right.number
    );
}

const getIds = (hymns) => hymns.map(({ id }) => id);

test('related hymns are the first ten of a full ranking', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(songbookContentArbitrary, { minLength: 1, maxLength: 5 }),
      async (contents) => {
        const corpus = contents.map(([language, hymns], index) =>
          buildSongbook(`B${index}`, language, hymns)
        );
        const database = await openCorpusDatabase(corpus);
        const { hymns } = buildLibrary(corpus);
        for (const origin of hymns) {
          const expected = rankRelatedHymns(hymns, origin).slice(0, 10);
          expect(getIds(await listRelatedHymns(database, origin.id))).toEqual(getIds(expected));
        }
        await database.close();
      }
    ),
    { seed: 12, numRuns: 25 }
  );
});

test('a tune matches whatever its letter case and punctuation', async () => {
  const hymns = [
    { number: 1, tune: 'ST. ANNE' },
    { number: 2, tune: 'St Anne' },
    { number: 3, tune: 'Other' },
  ];
  const database = await openCorpusDatabase([buildSongbook('SB', 'English', hymns)]);
  const { sameTune } = await readCrossReferences(database, await readHymn(database, 'SB-1'));
  expect(getIds(sameTune)).toEqual(['SB-2']);
});

test('hymns without a tune do not share one', async () => {
  const database = await openCorpusDatabase([
    buildSongbook('SB', 'English', [{ number: 1 }, { number: 2 }]),
  ]);
  const { sameTune } = await readCrossReferences(database, await readHymn(database, 'SB-1'));
  expect(sameTune).toEqual([]);
});
