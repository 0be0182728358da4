import { openCorpusDatabase } from '@/test/support/corpus-database';
import { buildSongbook, getIds, searchDatabase, searchSongbook } from './support';

const NUMBERS_BY_ABBR = {
  SB: [1, 11, 12, 13, 110, 111, 120, 211, 450],
  'H-DE': [11, 110],
  S: [1, 15, 27],
  S1: [5],
  ПВ: [7],
  诗歌: [7],
  E: [3],
  É: [3],
};

let database;
beforeAll(async () => {
  database = await openCorpusDatabase(
    Object.entries(NUMBERS_BY_ABBR).map(([abbr, numbers]) =>
      buildSongbook(
        abbr,
        numbers.map((number) => ({ number }))
      )
    )
  );
});
afterAll(() => database.close());

test.each([
  ['SB 13', 'SB-13', true],
  ['sb13', 'SB-13', true],
  [' SB #13', 'SB-13', true],
  ['SB ۱۳', 'SB-13', true],
  ['SB 12', 'SB-12', false],
  ['SB 12 ', 'SB-12', true],
  ['h-de 110', 'H-DE-110', true],
  ['hde110', 'H-DE-110', true],
  ['пв7', 'ПВ-7', true],
  ['诗歌7', '诗歌-7', true],
  ['S1 5', 'S1-5', true],
  ['S 15', 'S-15', true],
  ['S15', 'S1-5', false],
  ['S1 ', 'S-1', false],
  ['é 3', 'É-3', true],
])('"%s" jumps to %s, immediately: %s', async (query, hymnId, isImmediate) => {
  const { results, jump } = await searchDatabase(database, query);
  expect(jump).toEqual({ hymnId, isImmediate });
  expect(results[0].id).toBe(hymnId);
});

test.each(['SB', 'SB 45', 'SB 0', 'SB 13a', 'SB 1 3', 'XY 13', '13', `SB ${'9'.repeat(30)}`])(
  '"%s" does not jump',
  async (query) => {
    expect((await searchDatabase(database, query)).jump).toBeNull();
  }
);

test('a reference overrides the filters', async () => {
  const { jump } = await searchDatabase(database, 'SB 13', { songbookId: 'S' });
  expect(jump.hymnId).toBe('SB-13');
});

test('a bare number lists that number of each songbook, then longer numbers', async () => {
  const { results } = await searchDatabase(database, '11');
  expect(getIds(results)).toEqual(['SB-11', 'H-DE-11', 'SB-110', 'H-DE-110', 'SB-111']);
});

test('a bare number matches titles but not verse numbers', async () => {
  const hymns = [{ lyrics: '8. The last verse' }, { title: 'Psalm 8' }];
  expect(getIds(await searchSongbook(hymns, '8'))).toEqual(['SB-2']);
});
