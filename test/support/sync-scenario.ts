import { startFaultProxy } from './fault-proxy';
import { backUpLibrary, buildHymn, publishHymns, publishLibrary } from './sync-library';
import { downloadFullCopy, readCopy, startDevice } from './test-device';
import { startTestServer } from './test-server';

export const FAVORITES = [
  { hymnId: 'hymn-2', pinnedAt: 2 },
  { hymnId: 'hymn-1', pinnedAt: 1 },
];

/**
 * Gives each test a device that holds `oldCopy` and `FAVORITES`, behind a proxy to the real
 * server, where one hymn has changed since.
 */
export function setUpSyncScenario() {
  const scenario = {
    /** Makes the server refuse the device's version, as it does after a restore. */
    forceFullDownload() {
      scenario.proxy.handlers.set('/changes', (response) => response.writeHead(410).end());
    },
    async restartDevice(overrides) {
      const { driver, storage } = scenario.device;
      scenario.device = await startDevice(scenario.proxy.url, { driver, storage, ...overrides });
    },
    async expectCopy(expectedCopy) {
      expect(await readCopy(scenario.device.database)).toEqual(expectedCopy);
      expect(scenario.device.preferences.favorites.getSnapshot()).toEqual(FAVORITES);
    },
    async expectFailedSync(status, lastError) {
      expect(await scenario.device.sync.syncNow()).toBe(status);
      expect(scenario.device.sync.state.getSnapshot()).toMatchObject({ status, lastError });
      await scenario.expectCopy(scenario.oldCopy);
    },
    async expectSuccessfulSync() {
      scenario.proxy.handlers.clear();
      expect(await scenario.device.sync.syncNow()).toBe('ok');
      await scenario.expectCopy(await downloadFullCopy(scenario.server.url));
    },
  };

  beforeAll(async () => {
    scenario.server = await startTestServer();
    scenario.proxy = await startFaultProxy(scenario.server.url);
    scenario.restoreEmptyLibrary = await backUpLibrary(scenario.server.pool);
  });

  beforeEach(async () => {
    const { server, proxy } = scenario;
    proxy.handlers.clear();
    await scenario.restoreEmptyLibrary();
    await publishLibrary(server.pool, 5);
    scenario.device = await startDevice(proxy.url);
    await scenario.device.sync.syncNow();
    await scenario.device.preferences.favorites.updateValue(() => FAVORITES);
    scenario.oldCopy = await readCopy(scenario.device.database);
    await publishHymns(server.pool, [buildHymn(1, { lyrics: 'Señor, the morning breaks' })]);
    proxy.takeReplies();
  });

  afterAll(async () => {
    scenario.proxy.stop();
    await scenario.server.stop();
  });
  return scenario;
}
