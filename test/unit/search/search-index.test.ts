import { ensureSearchIndex } from '@/services/search/search-index';
import { patchLibraryCopy } from '@/services/sync/library-copy';
import { buildLibrary, openCorpusDatabase } from '@/test/support/corpus-database';
import { buildSongbook, getIds, searchDatabase } from './support';

const FIRST_HYMN = {
  title: 'Évening Rest',
  lyrics: 'The lamps are lit',
  tune: 'HARBOUR',
  categories: ['Vespers'],
};
const CORPUS = [
  buildSongbook('SB', [FIRST_HYMN, ...Array(449).fill({ lyrics: 'Morning breaks' })]),
];
const { meta, hymns, filters } = buildLibrary(CORPUS);

let database;
beforeEach(async () => {
  database = await openCorpusDatabase(CORPUS);
});
afterEach(() => database.close());

function applyChanges(changes) {
  const noChanges = { meta, hymns: [], deletedHymnIds: [], filters: null, boards: null };
  return patchLibraryCopy(database, meta, { ...noChanges, ...changes });
}

async function searchIds(query) {
  return getIds((await searchDatabase(database, query)).results);
}

test('an edited hymn is found by its new text only', async () => {
  await applyChanges({ hymns: [{ ...hymns[0], lyrics: 'Candles glow' }] });
  expect([await searchIds('lamps'), await searchIds('candles')]).toEqual([[], ['SB-1']]);
});

test('a reused row id inherits none of the deleted text', async () => {
  await applyChanges({ hymns: [{ ...hymns[449], title: 'Candles' }] });
  await applyChanges({ hymns: [{ ...hymns[449], title: 'Torches' }] });
  expect([await searchIds('candles'), await searchIds('torches')]).toEqual([[], ['SB-450']]);
});

test('a renamed category is found by its new name only', async () => {
  await searchIds('vespers');
  const categories = [{ ...filters.categories[0], name: 'Compline' }];
  await applyChanges({ filters: { ...filters, categories } });
  expect([await searchIds('vespers'), await searchIds('compline')]).toEqual([[], ['SB-1']]);
});

test.each(['morning', 'mornign breaks'])(
  'row ids do not affect the cut-off for "%s"',
  async (query) => {
    const expectedIds = await searchIds(query);
    await applyChanges({ hymns: hymns.slice(0, 100).reverse() });
    expect(expectedIds[0]).toBe('SB-2');
    expect(await searchIds(query)).toEqual(expectedIds);
  }
);

describe('ensureSearchIndex', () => {
  test('writes nothing if the version is current', async () => {
    await database.executeScript('PRAGMA query_only = ON');
    await expect(ensureSearchIndex(database)).resolves.toBeUndefined();
  });

  test('rebuilds the index of another version', async () => {
    await database.executeScript("UPDATE search_meta SET version = '0'; DROP TABLE search_lyrics");
    await ensureSearchIndex(database);
    expect(await searchIds('lamps')).toEqual(['SB-1']);
  });

  test('recomputes the keys that a sync writes', async () => {
    const expectedRows = await database.queryRows('SELECT * FROM hymns');
    await database.executeScript(`UPDATE search_meta SET version = '0';
      UPDATE hymns SET title_key = 'old', first_line_key = 'old', tune_key = 'old'`);
    await ensureSearchIndex(database);
    expect(await database.queryRows('SELECT * FROM hymns')).toEqual(expectedRows);
  });
});
