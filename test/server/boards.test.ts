import { BOARD, expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const fixture = setUpTestServer();

test('a new board reaches a device through the changes, without any hymn', async () => {
  const since = await fixture.reader.readJson('/meta');
  await fixture.admin.saveBoard(BOARD);
  const { body } = await fixture.reader.getChanges(since);
  expect(body).toMatchObject({ boards: [BOARD], hymns: [], filters: null });
});

test('taking the last board down sends an empty list', async () => {
  const { meta } = (await fixture.admin.saveBoard(BOARD)).body;
  await fixture.admin.sendRequest('DELETE', '/boards/sunday?baseVersion=2');
  expect((await fixture.reader.getChanges(meta)).body.boards).toEqual([]);
});

test('saving an unchanged board publishes nothing', async () => {
  const { body } = await fixture.admin.saveBoard(BOARD);
  expect((await fixture.admin.saveBoard(body.board)).body).toEqual(body);
});

test('a board that changed since it was loaded is not deleted', async () => {
  const { board } = (await fixture.admin.saveBoard(BOARD)).body;
  await fixture.admin.saveBoard({ ...board, name: 'Evensong' });
  const response = await fixture.admin.sendRequest('DELETE', '/boards/sunday?baseVersion=2');
  expectError(response, 409, { code: 'stale_state', current: { name: 'Evensong' } });
});

test('a save drops only the boards whose date and last save are both long past', async () => {
  await fixture.admin.saveBoard({ ...BOARD, id: 'expired', date: '2001-01-07' });
  await fixture.admin.saveBoard({ ...BOARD, id: 'planned', date: '2999-01-06' });
  await fixture.server.pool.query('UPDATE publications SET published_at = version');
  await fixture.admin.saveBoard({ ...BOARD, id: 'mistyped', date: '2002-01-06' });
  await fixture.admin.saveBoard(BOARD);
  const boards = await fixture.reader.readJson('/boards');
  expect(boards.map((board) => board.id)).toEqual(['mistyped', 'sunday', 'planned']);
});
