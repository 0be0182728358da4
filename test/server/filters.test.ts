import { FILTERS } from '@/test/support/sync-library';
import { expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const [MORNING, HARVEST] = FILTERS.categories;
const [BAY, HILLS] = FILTERS.songbooks;

const fixture = setUpTestServer();

test('entries are listed by their order', async () => {
  await fixture.admin.editFilters({ categories: [{ ...MORNING, order: 5 }, HARVEST] });
  const { categories } = await fixture.reader.readJson('/filters');
  expect(categories.map((category) => category.name)).toEqual(['Harvest', 'Morning']);
});

test('two songbooks can exchange names and abbreviations in one save', async () => {
  const songbooks = [
    { ...BAY, name: HILLS.name, abbr: HILLS.abbr },
    { ...HILLS, name: BAY.name, abbr: BAY.abbr },
  ];
  const { body } = await fixture.admin.editFilters({ songbooks });
  expect(body.filters.songbooks).toEqual(songbooks);
});

test('a new entry can take the name of one that the same save deletes', async () => {
  const categories = [MORNING, { ...HARVEST, id: 'new-harvest' }];
  const { body } = await fixture.admin.editFilters({ categories });
  expect(body.filters.categories).toEqual(categories);
});

test("deleting a language that no hymn uses clears it as a songbook's default", async () => {
  await fixture.admin.editFilters({
    languages: [...FILTERS.languages, { id: 'cy', name: 'Welsh', order: 1 }],
    songbooks: [BAY, { ...HILLS, languageId: 'cy' }],
  });
  const { body } = await fixture.admin.editFilters({ languages: FILTERS.languages });
  expect(body.filters).toEqual(FILTERS);
});

test.each([
  ['name', 'SONGS OF THE BAY', 'duplicate_name'],
  ['abbr', 'sb', 'duplicate_abbr'],
  ['abbr', 'ABCDEFGHI', 'too_long'],
  ['id', 'bay', 'duplicate_id'],
  ['languageId', 'unknown', 'unknown_reference'],
])('a second songbook whose %s is "%s" is refused as %s', async (field, value, code) => {
  const songbooks = [BAY, { ...HILLS, [field]: value }];
  const response = await fixture.admin.editFilters({ songbooks });
  expectError(response, 400, { code, field: `songbooks.1.${field}` });
});
