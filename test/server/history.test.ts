import { historyPageSchema, publicationDetailSchema } from '@/domain/history-api';
import { buildHymn, FILTERS, publishHymns, publishLibrary } from '@/test/support/sync-library';
import { BOARD, expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const fixture = setUpTestServer(2);

async function readPage(query = '') {
  return historyPageSchema.parse(await fixture.admin.readJson(`/history${query}`));
}

async function readDetail(version, query = '') {
  return publicationDetailSchema.parse(await fixture.admin.readJson(`/history/${version}${query}`));
}

function restoreHymn(version, request) {
  return fixture.admin.sendRequest('POST', `/history/${version}/hymns/hymn-1/restore`, request);
}

function retireSongbook(hymnCount) {
  return fixture.admin.sendRequest('POST', '/songbooks/bay/retire', { hymnCount });
}

describe('the history', () => {
  test('says who changed what, newest first', async () => {
    await fixture.admin.editHymn('hymn-2', { title: 'Dawn' });
    await fixture.admin.saveBoard(BOARD);
    expect((await readPage()).publications).toMatchObject([
      { version: 3, kind: 'board', boardName: 'Sunday morning' },
      {
        kind: 'edit',
        adminEmail: 'admin@example.org',
        counts: { created: 0, updated: 1, deleted: 0 },
        sampleHymns: [{ title: 'Dawn', songbookAbbr: 'SB', number: 2 }],
      },
      { kind: 'import', adminEmail: null, counts: { created: 2 } },
    ]);
  });

  test('lists every version once across its pages', async () => {
    for (let number = 3; number < 33; number++) {
      await publishHymns(fixture.server.pool, [buildHymn(number)]);
    }
    const firstPage = await readPage();
    expect(firstPage.publications.at(-1).version).toBe(2);
    const lastPage = await readPage(`?before=${firstPage.nextBefore}`);
    expect(lastPage).toMatchObject({ publications: [{ version: 1 }], nextBefore: null });
  });

  test('of one hymn runs from its creation to its deletion', async () => {
    await fixture.admin.editHymn('hymn-1', { title: 'Dawn' });
    await fixture.admin.editHymn('hymn-2', { title: 'Dusk' });
    await fixture.admin.deleteHymn('hymn-1');
    const { publications } = await readPage('?hymnId=hymn-1');
    expect(publications.map(({ version }) => version)).toEqual([4, 2, 1]);
  });

  test('keeps both sides of an edit after later edits', async () => {
    await fixture.admin.editHymn('hymn-1', { title: 'Dawn' });
    await fixture.admin.editHymn('hymn-1', { title: 'Dusk' });
    expect((await readDetail(2)).changes).toMatchObject([
      { before: { title: 'Evening Song 1' }, after: { title: 'Dawn' }, currentVersion: 3 },
    ]);
  });

  test('pages the changes of a large write', async () => {
    await publishLibrary(fixture.server.pool, 53);
    const { changes, nextOffset } = await readDetail(2);
    expect(changes.at(-1).hymnId).toBe('hymn-52');
    const lastPage = await readDetail(2, `?offset=${nextOffset}`);
    expect(lastPage).toMatchObject({ changes: [{ hymnId: 'hymn-53' }], nextOffset: null });
  });
});

describe('a restore', () => {
  test('brings back an earlier text at the current number', async () => {
    await fixture.admin.editHymn('hymn-1', { lyrics: 'A slip of the pen', number: 40 });
    const { body } = await restoreHymn(2, { baseVersion: 2 });
    expect(body.hymn).toMatchObject({ ...buildHymn(1), number: 40, version: 3 });
  });

  test('does not overwrite an edit that the admin has not seen', async () => {
    await fixture.admin.editHymn('hymn-1', { title: 'Dawn' });
    await fixture.admin.editHymn('hymn-1', { title: 'Dusk' });
    expectError(await restoreHymn(2, { baseVersion: 2 }), 409, { code: 'stale_state' });
  });

  test('brings back a deleted hymn under its id and number', async () => {
    await fixture.admin.deleteHymn('hymn-1');
    const { body } = await restoreHymn(2, {});
    expect(body).toMatchObject({ hymn: buildHymn(1), isRenumbered: false });
  });

  test('uses the lowest free number if the old one is taken', async () => {
    await fixture.admin.deleteHymn('hymn-1');
    await fixture.admin.saveHymn({ ...buildHymn(1), id: 'successor' });
    const { body } = await restoreHymn(2, {});
    expect(body).toMatchObject({ hymn: { number: 3 }, isRenumbered: true });
  });

  test('leaves out a deleted category', async () => {
    await fixture.admin.deleteHymn('hymn-1');
    await fixture.admin.deleteHymn('hymn-2');
    await fixture.admin.editFilters({ categories: [] });
    const { body } = await restoreHymn(2, {});
    expect(body).toMatchObject({ hymn: { categoryIds: [] }, droppedCategoryCount: 1 });
  });

  test('asks for another songbook if its own is retired', async () => {
    await retireSongbook(2);
    expectError(await restoreHymn(2, {}), 409, { code: 'unknown_reference', field: 'songbookId' });
    expect((await restoreHymn(2, { songbookId: 'hills' })).body.hymn.songbookId).toBe('hills');
  });
});

describe('retiring a songbook', () => {
  test('deletes it and its hymns in one version', async () => {
    const since = await fixture.reader.readJson('/meta');
    await retireSongbook(2);
    const { body } = await fixture.reader.getChanges(since);
    expect(body.meta.version).toBe(2);
    expect(body.deletedHymnIds.sort()).toEqual(['hymn-1', 'hymn-2']);
    expect(body.filters.songbooks).toEqual([FILTERS.songbooks[1]]);
  });

  test('leaves its abbreviation in the history', async () => {
    await retireSongbook(2);
    expect((await readDetail(2)).publication.sampleHymns[0].songbookAbbr).toBe('SB');
  });

  test('is refused if it has gained a hymn since the admin confirmed', async () => {
    await fixture.admin.saveHymn(buildHymn(3));
    expectError(await retireSongbook(2), 409, { code: 'stale_state', current: { hymnCount: 3 } });
  });
});
