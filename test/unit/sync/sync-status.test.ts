import { buildLibrary } from '@/test/support/corpus-database';
import { startFakeServer } from '@/test/support/fake-server';
import { readCopy, startDevice } from '@/test/support/test-device';

const LYRICS = 'A lantern <b>by</b> the "quiet" river},{\n\n\ufeff清晨赞美 🎵';
const { hymns, filters } = buildLibrary([
  {
    songbook: { name: 'Songs of the Bay', abbr: 'SB', language: 'English' },
    hymns: [{ number: 1, title: '¡Él Vive!', lyrics: LYRICS, tune: 'ST. BRENDAN' }],
  },
]);
let server;

beforeEach(async () => {
  server = await startFakeServer({ hymns, filters });
});

afterEach(() => server.stop());

test('the first launch stores each hymn as published, with its folded keys', async () => {
  const { database, sync } = await startDevice(server.url);
  await sync.syncIfStale();
  expect((await readCopy(database)).hymns).toMatchObject([
    { title: '¡Él Vive!', lyrics: LYRICS, title_key: 'el vive', tune_key: 'st brendan' },
  ]);
});

test.each([
  ['offline', 'offline', 'unreachable'],
  [403, 'error', 'server_error'],
  [500, 'error', 'server_error'],
])('the fault %s gives the status %s until a sync succeeds', async (fault, status, lastError) => {
  const { sync } = await startDevice(server.url);
  server.setFault(fault);
  await sync.syncNow();
  expect(sync.state.getSnapshot()).toMatchObject({ status, lastError, lastSyncedAt: null });
  server.setFault(null);
  await sync.syncIfStale();
  expect(sync.state.getSnapshot()).toMatchObject({ status: 'ok', lastError: null });
});
