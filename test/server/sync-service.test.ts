import { jest } from '@jest/globals';
import { deleteHymns } from '@/server/library/hymn-writes';
import { cutReplyAt, sendLoginPage, sendReply } from '@/test/support/fault-proxy';
import { buildHymn, publishHymns, publishLibrary, publishWrite } from '@/test/support/sync-library';
import { FAVORITES, setUpSyncScenario } from '@/test/support/sync-scenario';
import { downloadFullCopy, startDevice } from '@/test/support/test-device';

const scenario = setUpSyncScenario();

function takeRequestPaths() {
  return scenario.proxy.takeReplies().map((reply) => reply.path);
}

function advanceClock(minutes) {
  const time = Date.now() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

afterEach(() => jest.restoreAllMocks());

test('a changed hymn is fetched without the full download', async () => {
  await scenario.expectSuccessfulSync();
  expect(takeRequestPaths()).toEqual(['/meta', '/changes']);
});

test('a sync with no change is one request and keeps the revision', async () => {
  const { sync } = scenario.device;
  await sync.syncNow();
  takeRequestPaths();
  const revision = sync.revision.getSnapshot();
  await sync.syncNow();
  expect([takeRequestPaths(), sync.revision.getSnapshot()]).toEqual([['/meta'], revision]);
});

test('the state of the last sync survives a restart', async () => {
  advanceClock(1);
  await scenario.device.sync.syncNow();
  await scenario.restartDevice();
  expect(scenario.device.sync.state.getSnapshot()).toEqual({
    status: 'ok',
    lastSyncedAt: Date.now(),
    remoteVersion: 2,
    lastError: null,
    progress: null,
  });
});

test('progress rises through the download and the write', async () => {
  await publishLibrary(scenario.server.pool, 1000);
  const { sync } = await startDevice(scenario.server.url);
  const values = [];
  sync.state.subscribe(() => values.push(sync.state.getSnapshot().progress));
  await sync.syncNow();
  const fractions = values.slice(1, -1).toSorted((left, right) => left - right);
  expect(values).toEqual([null, ...fractions, null]);
  expect([fractions[0] < 0.5, fractions.at(-1)]).toEqual([true, 1]);
});

test('only the favorite of a deleted hymn is dropped', async () => {
  await publishWrite(scenario.server.pool, (transaction) => deleteHymns(transaction, ['hymn-2']));
  await scenario.device.sync.syncNow();
  expect(scenario.device.preferences.favorites.getSnapshot()).toEqual(FAVORITES.slice(1));
});

test('three simultaneous calls share one sync', async () => {
  const { syncNow } = scenario.device.sync;
  expect(await Promise.all([syncNow(), syncNow(), syncNow()])).toEqual(['ok', 'ok', 'ok']);
  expect(takeRequestPaths()).toEqual(['/meta', '/changes']);
});

test('a call after a write includes it, although an earlier sync is running', async () => {
  const { server, proxy, device } = scenario;
  let laterSync;
  proxy.handlers.set('/changes', async (response, reply) => {
    proxy.handlers.clear();
    await publishHymns(server.pool, [buildHymn(9)]);
    laterSync = device.sync.syncNow();
    sendReply(response, reply);
  });
  await device.sync.syncNow();
  await laterSync;
  await scenario.expectCopy(await downloadFullCopy(server.url));
});

describe('the quiet check', () => {
  test.each([
    [14, []],
    [15, ['/meta', '/changes']],
    [-60, ['/meta', '/changes']],
  ])('%i minutes after a sync requests %j', async (minutes, expectedPaths) => {
    advanceClock(minutes);
    await scenario.device.sync.syncIfStale();
    expect(takeRequestPaths()).toEqual(expectedPaths);
  });

  test('requests nothing without a network', async () => {
    advanceClock(15);
    scenario.device.network.setValue(false);
    await scenario.device.sync.syncIfStale();
    expect(takeRequestPaths()).toEqual([]);
  });

  test.each([
    ['waits after an error', sendLoginPage, 1],
    ['retries after a lost connection', cutReplyAt(0.5), 2],
  ])('%s', async (_name, handler, expectedRequestCount) => {
    advanceClock(15);
    scenario.proxy.handlers.set('/meta', handler);
    await scenario.device.sync.syncIfStale();
    await scenario.device.sync.syncIfStale();
    expect(takeRequestPaths()).toHaveLength(expectedRequestCount);
  });
});
