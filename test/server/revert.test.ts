import { planRearrange } from '@/domain/numbering';
import { writeFilters } from '@/server/library/filter-writes';
import { writeHymns } from '@/server/library/hymn-writes';
import { buildHymn, FILTERS, publishWrite } from '@/test/support/sync-library';
import { BOARD, expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const [MORNING, HARVEST] = FILTERS.categories;
const CAROLS = { id: 'carols', name: 'Carols', abbr: 'CA', languageId: 'en', order: 2 };

const fixture = setUpTestServer(3);

/** Returns the library without the fields that record when it was written. */
async function readContent() {
  const lists = await Promise.all(['/hymns', '/filters', '/boards'].map(fixture.reader.readJson));
  const omitStamps = (key, value) => (/^(version|updated)/.test(key) ? undefined : value);
  return JSON.parse(JSON.stringify(lists, omitStamps));
}

/** Adds a songbook with one hymn and changes "hymn-2", in one write. */
async function importCarols() {
  const filters = await fixture.reader.readJson('/filters');
  await publishWrite(fixture.server.pool, async (transaction) => {
    await writeFilters(transaction, { ...filters, songbooks: [...filters.songbooks, CAROLS] });
    const carol = buildHymn(50, { songbookId: 'carols' });
    await writeHymns(transaction, [carol, buildHymn(2, { tune: 'Lantern' })]);
  });
}

function retireBay() {
  return fixture.admin.sendRequest('POST', '/songbooks/bay/retire', { hymnCount: 3 });
}

async function rearrangeBay() {
  const hymns = (await fixture.admin.readJson('/catalog')).filter(
    (hymn) => hymn.songbookId === 'bay'
  );
  const plan = planRearrange(hymns, 'hymn-1', 3);
  await fixture.admin.moveHymns({ type: 'rearrange', songbookId: 'bay', ...plan });
}

/** Each also applies after the ones before it. */
const WRITES = [
  ['an import', importCarols],
  ['an edit', () => fixture.admin.editHymn('hymn-1', { title: 'Dawn' })],
  ['a creation', () => fixture.admin.saveHymn(buildHymn(9, { songbookId: 'hills' }))],
  ['a rearrange', rearrangeBay],
  ['a deleted category', () => fixture.admin.editFilters({ categories: [MORNING] })],
  ['a new board', () => fixture.admin.saveBoard(BOARD)],
  ['a retirement', retireBay],
];

test.each([
  ...WRITES,
  ['a deletion', () => fixture.admin.deleteHymn('hymn-1')],
  ['a transfer', () => fixture.admin.transferHymn('hymn-3', 'hills')],
])('%s is taken back in one version', async (_description, write) => {
  const originalContent = await readContent();
  await write();
  expect((await fixture.admin.revertVersion(2)).body.meta.version).toBe(3);
  expect(await readContent()).toEqual(originalContent);
});

test('a run of writes is taken back in reverse order', async () => {
  const originalContent = await readContent();
  for (const [, write] of WRITES) await write();
  for (let version = 1 + WRITES.length; version > 1; version--) {
    expect((await fixture.admin.revertVersion(version)).status).toBe(200);
  }
  expect(await readContent()).toEqual(originalContent);
});

test('taking back the first import empties the library', async () => {
  await fixture.admin.revertVersion(1);
  expect(await readContent()).toEqual([[], { languages: [], categories: [], songbooks: [] }, []]);
});

test('a revert can itself be taken back', async () => {
  await importCarols();
  const importedContent = await readContent();
  await fixture.admin.revertVersion(2);
  await fixture.admin.revertVersion(3);
  expect(await readContent()).toEqual(importedContent);
});

test.each(WRITES)('taking back %s twice publishes once', async (_description, write) => {
  await write();
  await fixture.admin.revertVersion(2);
  expect((await fixture.admin.revertVersion(2)).body.meta.version).toBe(3);
});

test('an imported songbook stays if someone has added a hymn to it', async () => {
  await importCarols();
  await fixture.admin.saveHymn(buildHymn(51, { songbookId: 'carols' }));
  await fixture.admin.revertVersion(2);
  expect(await fixture.admin.readNumbers('carols')).toEqual({ 'hymn-51': 51 });
});

test('taking back a rename keeps a later rename of another entry', async () => {
  const dawn = { ...MORNING, name: 'Dawn' };
  const autumn = { ...HARVEST, name: 'Autumn' };
  await fixture.admin.editFilters({ categories: [dawn, HARVEST] });
  await fixture.admin.editFilters({ categories: [dawn, autumn] });
  await fixture.admin.revertVersion(2);
  expect((await fixture.reader.readJson('/filters')).categories).toEqual([MORNING, autumn]);
});

describe('a revert changes nothing and names the conflict if', () => {
  async function expectConflict(code, params) {
    const content = await readContent();
    expectError(await fixture.admin.revertVersion(2), 409, { code, params });
    expect(await readContent()).toEqual(content);
  }

  test('an imported hymn has been edited', async () => {
    await importCarols();
    await fixture.admin.editHymn('hymn-50', { title: 'Corrected' });
    await expectConflict('revert_hymn_changed', { count: 1, title: 'Corrected', number: 50 });
  });

  test('an edited hymn has been deleted', async () => {
    await fixture.admin.editHymn('hymn-1', { title: 'Dawn' });
    await fixture.admin.deleteHymn('hymn-1');
    await expectConflict('revert_hymn_changed', { title: 'Dawn' });
  });

  test("another hymn has a deleted hymn's number", async () => {
    await fixture.admin.deleteHymn('hymn-1');
    await fixture.admin.editHymn('hymn-3', { number: 1 });
    await expectConflict('revert_number_taken', { title: 'Evening Song 3', number: 1 });
  });

  test("a retired songbook's hymns had a category that is now deleted", async () => {
    await retireBay();
    await fixture.admin.editFilters({ categories: [] });
    await expectConflict('revert_filters_changed', { name: 'Morning' });
  });

  test("another songbook has a retired one's abbreviation", async () => {
    await retireBay();
    await fixture.admin.editFilters({ songbooks: [{ ...CAROLS, abbr: 'sb' }] });
    await expectConflict('revert_filters_changed', { name: 'Songs of the Bay' });
  });

  test('a renamed entry has been renamed again', async () => {
    await fixture.admin.editFilters({ categories: [{ ...MORNING, name: 'Dawn' }, HARVEST] });
    await fixture.admin.editFilters({ categories: [{ ...MORNING, name: 'Lauds' }, HARVEST] });
    await expectConflict('revert_filters_changed', { name: 'Lauds' });
  });

  test('a board has been changed', async () => {
    const { board } = (await fixture.admin.saveBoard(BOARD)).body;
    await fixture.admin.saveBoard({ ...board, name: 'Evensong' });
    await expectConflict('revert_board_changed', { name: 'Evensong' });
  });
});
