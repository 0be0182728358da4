import fc from 'fast-check';
import { openCorpusDatabase } from '@/test/support/corpus-database';
import { buildSongbook, getHighlights, getIds, searchDatabase, searchSongbook } from './support';

const LINE = 'The lanterns burn along the quiet shore';

describe('close matches', () => {
  test.each([
    ['a typo', 'lanterns burn alnog the quiet', 'The [lanterns burn along the quiet] shore'],
    ['two typos', 'lantrens burn along the qiet', 'The [lanterns burn along the quiet] shore'],
    ['a typo in each word', 'qiuet shroe', 'The lanterns burn along the [quiet shore]'],
    ['a wrong first letter', 'kanterns', 'The [lanterns] burn along the quiet shore'],
    [
      'a wrong word',
      'lanterns shine along the quiet',
      'The [lanterns] burn [along the quiet] shore',
    ],
    ['a missing word', 'burn along the shore', 'The lanterns [burn along the] quiet [shore]'],
    ['an extra word', 'burn all along the quiet', 'The lanterns [burn along the quiet] shore'],
    ['joined words', 'quietshore', 'The lanterns burn along the [quiet shore]'],
    ['a divided word', 'burn a long', 'The lanterns [burn along] the quiet shore'],
    ['another word order', 'shore quiet', 'The lanterns burn along the [quiet shore]'],
    ['separate keywords', 'shore lanterns', 'The [lanterns] burn along the quiet [shore]'],
    [
      'a typo and an unfinished word',
      'lantrens burn alo',
      'The [lanterns burn along] the quiet shore',
    ],
  ])('finds a line despite %s', async (_kind, query, expected) => {
    expect(getHighlights(await searchSongbook([{}, { lyrics: LINE }], query))).toEqual([
      `~${expected}`,
    ]);
  });

  test.each([
    ['Тихая пристань', 'пристонь', '~Тихая [пристань]'],
    ['清晨我们同来赞美', '清晨我门同来', '~[清晨我]们[同来]赞美'],
  ])('finds %s from "%s"', async (title, query, expected) => {
    expect(getHighlights(await searchSongbook([{ title }], query))).toEqual([expected]);
  });

  test.each([
    ["the gates of heav'n unfold", 'gates of heaven', "~the [gates of heav'n] unfold"],
    ["with ev'ry pow'r", 'every power', "~with [ev'ry pow'r]"],
    ['Voici l’aurore', 'aurore', '~Voici [l’aurore]'],
  ])('finds the elided "%s" below a hymn that spells it out', async (lyrics, query, expected) => {
    const results = await searchSongbook([{ lyrics }, { lyrics: query }], query);
    expect(getHighlights(results)).toEqual([`[${query}]`, expected]);
  });

  test('finds an elided line among many hymns that hold its words', async () => {
    const hymns = [
      ...Array(100).fill({ lyrics: 'gates of pearl in heaven' }),
      { lyrics: "gates of heav'n" },
    ];
    expect((await searchSongbook(hymns, 'gates of heaven'))[0].id).toBe('SB-101');
  });

  test('ranks a close title below exact lyrics', async () => {
    const hymns = [{ title: LINE.replace('burn', 'turn') }, { lyrics: LINE }];
    expect(getIds(await searchSongbook(hymns, LINE))).toEqual(['SB-2', 'SB-1']);
  });

  test('ranks the smaller difference first', async () => {
    const hymns = ['gleam', 'burn brightly', 'turn'].map((word) => ({
      lyrics: LINE.replace('burn', word),
    }));
    expect(getIds(await searchSongbook(hymns, LINE))).toEqual(['SB-3', 'SB-2', 'SB-1']);
  });

  test.each(['xyzzy', 'asdf qwer zxcv', 'the purple elephant dances', 'off the motorway'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await searchSongbook([{ lyrics: LINE }], query)).toEqual([]);
    }
  );
});

describe('bad input', () => {
  let database;
  beforeAll(async () => {
    database = await openCorpusDatabase([
      buildSongbook('SB', [{ title: 'Near and Far', lyrics: LINE }]),
    ]);
  });
  afterAll(() => database.close());

  test.each(['', ' ', '"', "'", '*', '%', '_', '!!!', '🙏', '\0', '\ud800'])(
    '%j matches nothing',
    async (query) => {
      expect(await searchDatabase(database, query)).toEqual({ results: [], jump: null });
    }
  );

  test.each(['NEAR(', 'AND', '"near" AND far*', '-near', '^near'])(
    '%s is read as words',
    async (query) => {
      const { results } = await searchDatabase(database, query);
      expect(results).toMatchObject([{ field: 'title', isCloseMatch: false }]);
    }
  );

  test('a pasted page is searched by its beginning', async () => {
    const lyrics = `${LINE}\n`.repeat(5);
    const results = await searchSongbook([{ lyrics }], lyrics + 'other words '.repeat(10_000));
    expect(getIds(results)).toEqual(['SB-1']);
  });

  test('no string is rejected', async () => {
    const query = fc.oneof(fc.string({ maxLength: 40 }), fc.string({ unit: 'binary' }), fc.lorem());
    const property = fc.asyncProperty(query, async (text) => {
      await expect(searchDatabase(database, text)).resolves.toHaveProperty('results');
    });
    await fc.assert(property, { seed: 3, numRuns: 200 });
  });
});
