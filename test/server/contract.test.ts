import { ACCOUNTS } from '@/dev/google/accounts';
import { catalogEntrySchema, saveHymnResponseSchema } from '@/domain/admin-api';
import { adminSessionSchema, authConfigSchema } from '@/domain/auth-api';
import { formatVersionTag, VERSION_HEADER } from '@/domain/sync-api';
import { startFakeServer } from '@/test/support/fake-server';
import { buildHymn, FILTERS } from '@/test/support/sync-library';
import { createApiClient } from '@/test/support/test-server-client';
import { BOARD, expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const HYMNS = [1, 2, 3].map((number) => buildHymn(number));
const SWAP = {
  type: 'swap',
  songbookId: 'bay',
  before: { 'hymn-1': 1, 'hymn-2': 2 },
  after: { 'hymn-1': 2, 'hymn-2': 1 },
};

function setUpFakeServer() {
  const fixture = {};
  beforeEach(async () => {
    fixture.server = await startFakeServer({ hymns: HYMNS, filters: FILTERS });
    fixture.admin = createApiClient(fixture.server.url, await fixture.server.createAdminToken());
    fixture.reader = createApiClient(fixture.server.url);
  });
  afterEach(() => fixture.server.stop());
  return fixture;
}

describe.each([
  ['the real server', () => setUpTestServer(HYMNS.length)],
  ['the fake server', setUpFakeServer],
])('%s', (_name, setUpServer) => {
  const fixture = setUpServer();
  let server, admin, reader;
  beforeEach(() => {
    ({ server, admin, reader } = fixture);
  });

  test.each([
    ['/hymns', HYMNS],
    ['/filters', FILTERS],
    ['/boards', []],
  ])('GET %s gives anyone the list and its version', async (path, expectedBody) => {
    const { body, headers } = await reader.sendRequest('GET', path);
    expect(body).toMatchObject(expectedBody);
    expect(headers.get(VERSION_HEADER)).toBe(formatVersionTag(await reader.readJson('/meta')));
  });

  test('the catalog lists the hymns without their lyrics', async () => {
    const expectedEntries = catalogEntrySchema.array().parse(await reader.readJson('/hymns'));
    expect(await admin.readJson('/catalog')).toEqual(expectedEntries);
  });

  test('the changes hold only what was written or deleted since a version', async () => {
    const since = await reader.readJson('/meta');
    const { hymn } = (await admin.editHymn('hymn-1', { title: 'Dawn' })).body;
    const { meta } = (await admin.deleteHymn('hymn-2')).body;
    const expected = { meta, hymns: [hymn], deletedHymnIds: ['hymn-2'] };
    expect((await reader.getChanges(since)).body).toEqual({
      ...expected,
      filters: null,
      boards: null,
    });
  });

  test('the changes since a version with another time are refused', async () => {
    const response = await reader.getChanges({ version: 1, updatedAt: 5 });
    expectError(response, 410, { code: 'version_unknown' });
  });

  test('the sign-in settings name the return page', async () => {
    const config = authConfigSchema.parse(await reader.readJson('/auth/config'));
    expect(config.redirectUri).toBe(`${server.url}/auth/return`);
  });

  test('signing in gives an admin a token that writes', async () => {
    const response = await reader.sendRequest(
      'POST',
      '/auth/google',
      await server.createSignInRequest()
    );
    const session = adminSessionSchema.parse(response.body);
    expect(session).toMatchObject({ email: ACCOUNTS.admin.email, isAdmin: true });
    expect((await createApiClient(server.url, session.token).moveHymns(SWAP)).status).toBe(200);
  });

  test('an account that is not on the allow list cannot sign in', async () => {
    const request = await server.createSignInRequest(ACCOUNTS.visitor);
    expectError(await reader.sendRequest('POST', '/auth/google', request), 403, {
      code: 'not_admin',
    });
  });

  test('a write without a token is refused', async () => {
    expectError(await reader.moveHymns(SWAP), 401, { code: 'unauthorized' });
  });

  test('a new hymn is normalized and raises the version by 1', async () => {
    const { body } = await admin.saveHymn({ ...buildHymn(9), lyrics: ' Sen\u0303or\r\n<b>x</b> ' });
    expect(saveHymnResponseSchema.parse(body)).toMatchObject({
      meta: { version: 2 },
      hymn: { lyrics: 'Señor\n<b>x</b>', version: 2 },
    });
  });

  test.each([
    ['an unchanged hymn', () => admin.editHymn('hymn-1', {})],
    ['unchanged filters', () => admin.editFilters({})],
    ['a transfer to the same songbook', () => admin.transferHymn('hymn-2', 'bay')],
  ])('%s publishes nothing', async (_description, write) => {
    expect((await write()).body.meta.version).toBe(1);
  });

  test('a duplicate number is refused with its field', async () => {
    const expectedError = { code: 'duplicate_number', field: 'number', params: { number: 2 } };
    expectError(await admin.editHymn('hymn-1', { number: 2 }), 409, expectedError);
  });

  test.each([
    ['songbookId', 'unknown'],
    ['languageId', 'unknown'],
    ['categoryIds', ['morning', 'unknown']],
  ])('an unknown id in %s is refused', async (field, value) => {
    const response = await admin.editHymn('hymn-1', { [field]: value });
    expectError(response, 400, { code: 'unknown_reference', field });
  });

  test.each([
    ['save', () => admin.saveHymn({ ...HYMNS[0], version: 1 })],
    ['creation', () => admin.saveHymn(HYMNS[0])],
    ['deletion', () => admin.sendRequest('DELETE', '/hymns/hymn-1?baseVersion=1')],
  ])('a stale %s is answered with the stored hymn', async (_description, write) => {
    const { hymn } = (await admin.editHymn('hymn-1', { title: 'Dawn' })).body;
    expectError(await write(), 409, { code: 'stale_state', current: hymn });
  });

  test('saving a hymn that was deleted meanwhile does not recreate it', async () => {
    await admin.deleteHymn('hymn-1');
    const response = await admin.saveHymn({ ...HYMNS[0], version: 1 });
    expectError(response, 409, { code: 'stale_state', current: null });
  });

  test('a swap exchanges two numbers in one version', async () => {
    expect((await admin.moveHymns(SWAP)).body.meta.version).toBe(2);
    expect(await admin.readNumbers('bay')).toEqual({ 'hymn-1': 2, 'hymn-2': 1, 'hymn-3': 3 });
  });

  test('a move whose `before` is not current is refused', async () => {
    await admin.moveHymns(SWAP);
    expectError(await admin.moveHymns(SWAP), 409, { code: 'stale_move' });
  });

  test('a move that its type does not allow is refused', async () => {
    const response = await admin.moveHymns({ ...SWAP, after: { 'hymn-1': 8, 'hymn-2': 9 } });
    expectError(response, 400, { code: 'invalid_move', field: 'after' });
  });

  test('a transfer into the numbers 1, 2 and 4 takes 3', async () => {
    for (const number of [1, 2, 4]) {
      await admin.saveHymn({
        ...buildHymn(number, { songbookId: 'hills' }),
        id: `psalm-${number}`,
      });
    }
    expect((await admin.transferHymn('hymn-1', 'hills')).body.number).toBe(3);
    expect(await admin.readNumbers('bay')).toEqual({ 'hymn-2': 2, 'hymn-3': 3 });
  });

  test.each([
    ['languages', 'English'],
    ['categories', 'Morning'],
    ['songbooks', 'Songs of the Bay'],
  ])('an entry of %s that hymns use cannot be deleted', async (kind, name) => {
    const response = await admin.editFilters({ [kind]: [] });
    expectError(response, 409, { code: 'filter_in_use', params: { count: 3, name } });
  });

  test('a stale save of the filters is answered with the stored ones', async () => {
    const { filters } = (await admin.editFilters({ categories: [FILTERS.categories[0]] })).body;
    const response = await admin.sendRequest('PUT', '/filters', { ...FILTERS, base: FILTERS });
    expectError(response, 409, { code: 'stale_state', current: filters });
  });

  test('a board is listed until it is deleted', async () => {
    await admin.saveBoard(BOARD);
    expect(await reader.readJson('/boards')).toEqual([{ ...BOARD, version: 2 }]);
    await admin.sendRequest('DELETE', '/boards/sunday?baseVersion=2');
    expect(await reader.readJson('/boards')).toEqual([]);
  });

  test('a stale save of a board is answered with the stored one', async () => {
    await admin.saveBoard(BOARD);
    const response = await admin.saveBoard({ ...BOARD, name: 'Evensong' });
    expectError(response, 409, { code: 'stale_state', current: BOARD });
  });
});
