import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { listIndexEntries, listIndexInitials } from '@/services/hymns/alphabetical-index';
import { listHymns, listHymnsById } from '@/services/hymns/list-hymns';
import { listUsedFilterEntries } from '@/services/hymns/read-filters';
import { readHymn } from '@/services/hymns/read-hymn';
import { openCorpusDatabase } from '@/test/support/corpus-database';

const ALL_ROWS = { offset: 0, limit: 100 };
const getIds = (rows) => rows.map(({ id }) => id);

let database;
beforeAll(async () => {
  database = await openCorpusDatabase([
    {
      songbook: { name: 'First', abbr: 'ZZ', language: 'English' },
      hymns: [
        {
          number: 10,
          title: '’Tis Morning',
          lyrics: '1. Awake, the harbor',
          categories: ['Morning'],
        },
        { number: 2, title: 'Ebb Tide', lyrics: 'Water runs out' },
      ],
    },
    {
      songbook: { name: 'Second', abbr: 'AA', language: 'Spanish' },
      hymns: [
        { number: 1, title: 'Él viene', lyrics: 'Mira la luz', categories: ['Morning', 'Advent'] },
      ],
    },
  ]);
});

test('hymns are listed by songbook order and then by number', async () => {
  expect(getIds(await listHymns(database, EMPTY_FILTER_SELECTION, ALL_ROWS))).toEqual([
    'ZZ-2',
    'ZZ-10',
    'AA-1',
  ]);
});

test('a page continues into the next songbook', async () => {
  expect(
    getIds(await listHymns(database, EMPTY_FILTER_SELECTION, { offset: 1, limit: 2 }))
  ).toEqual(['ZZ-10', 'AA-1']);
});

test('a list row holds no lyrics', async () => {
  const [row] = await listHymns(database, EMPTY_FILTER_SELECTION, ALL_ROWS);
  expect(row).not.toHaveProperty('lyrics');
});

test('the list is read in index order, without a sort', async () => {
  const explainer = {
    queryRows: (sql, params) => database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, params),
  };
  const plan = await listHymns(explainer, EMPTY_FILTER_SELECTION, ALL_ROWS);
  expect(JSON.stringify(plan)).not.toContain('TEMP B-TREE');
});

test('filters combine', async () => {
  const selection = { songbookId: null, languageId: 'English', categoryId: 'Morning' };
  expect(getIds(await listHymns(database, selection, ALL_ROWS))).toEqual(['ZZ-10']);
});

test('a songbook narrows the categories on offer', async () => {
  expect(await listUsedFilterEntries(database, 'categories', 'ZZ')).toEqual([
    { id: 'Morning', name: 'Morning', hymnCount: 1 },
  ]);
});

test('hymns by id keep the given order and skip unknown ids', async () => {
  expect(getIds(await listHymnsById(database, ['AA-1', 'deleted', 'ZZ-2']))).toEqual([
    'AA-1',
    'ZZ-2',
  ]);
});

test('paging skips a gap and stops at the end of the songbook', async () => {
  expect(await readHymn(database, 'ZZ-10')).toMatchObject({ previousId: 'ZZ-2', nextId: null });
});

test('the title index ignores accents and leading punctuation', async () => {
  expect(await listIndexInitials(database, 'titles', EMPTY_FILTER_SELECTION)).toEqual(['e', 't']);
});

test('the first-line index ignores verse numbers', async () => {
  const query = { kind: 'firstLines', selection: EMPTY_FILTER_SELECTION, fromInitial: '' };
  const entries = await listIndexEntries(database, query, ALL_ROWS);
  expect(entries.map(({ text }) => text)).toEqual([
    'Awake, the harbor',
    'Mira la luz',
    'Water runs out',
  ]);
});
