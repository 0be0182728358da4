import { buildHymn, publishHymns } from '@/test/support/sync-library';
import { FAVORITES, setUpSyncScenario } from '@/test/support/sync-scenario';
import { readCopy } from '@/test/support/test-device';

const scenario = setUpSyncScenario();

/** Awaits `afterWrite` after each statement of the device's transactions. */
async function interceptWrites(afterWrite) {
  const { database } = scenario.device;
  const { runTransaction } = database;
  // Without a page cache, uncommitted pages reach the files, as they do in a large sync.
  await database.executeScript('PRAGMA cache_size = 0');
  database.runTransaction = (operation) =>
    runTransaction((transaction) =>
      operation({
        ...transaction,
        runStatement: (sql, params) => transaction.runStatement(sql, params).then(afterWrite),
      })
    );
}

/** Resolves to "killed", with the sync stopped for good, or to the result of a shorter sync. */
async function killSyncAfter(writeCount) {
  let remainingCount = writeCount;
  let reportKill;
  const kill = new Promise((resolve) => {
    reportKill = resolve;
  });
  await interceptWrites(() => --remainingCount > 0 || new Promise(() => reportKill('killed')));
  return Promise.race([kill, scenario.device.sync.syncNow()]);
}

async function replaceFile(content) {
  await scenario.device.database.close();
  await scenario.device.driver.writeFile(content);
  await scenario.restartDevice();
}

describe.each([
  ['changes only', () => undefined],
  ['a full download', scenario.forceFullDownload],
])('a sync of %s', (_name, chooseSyncKind) => {
  beforeEach(chooseSyncKind);

  test('leaves the old copy if the app is killed after any statement', async () => {
    let writeCount = 1;
    for (; (await killSyncAfter(writeCount)) === 'killed'; writeCount++) {
      await scenario.restartDevice();
      await scenario.expectCopy(scenario.oldCopy);
    }
    expect(writeCount).toBeGreaterThan(5);
    await scenario.expectSuccessfulSync();
  });

  test('lets a reader search the old copy until it commits', async () => {
    const copies = [];
    await interceptWrites(async () => copies.push(await readCopy(scenario.device.database)));
    expect(await scenario.device.sync.syncNow()).toBe('ok');
    expect(copies.length).toBeGreaterThan(5);
    for (const copy of copies) expect(copy).toEqual(scenario.oldCopy);
  });

  test('leaves the old copy if storage is full', async () => {
    const { database } = scenario.device;
    const lyrics = 'The tide returns. '.repeat(1000);
    const longHymns = [6, 7, 8, 9].map((number) => buildHymn(number, { lyrics }));
    await publishHymns(scenario.server.pool, longHymns);
    // SQLite raises this limit to the file's current size.
    await database.executeScript('PRAGMA max_page_count = 1');
    await scenario.expectFailedSync('error', 'storage_full');
    await database.executeScript('PRAGMA max_page_count = 10000');
    await scenario.expectSuccessfulSync();
  });
});

test('a sync succeeds although its state cannot be saved', async () => {
  scenario.device.storage.setItem = () => Promise.reject(new Error('storage is full'));
  await scenario.expectSuccessfulSync();
});

test('a lost database is downloaded at launch, although the last sync was recent', async () => {
  await replaceFile(new Uint8Array(0));
  await scenario.device.sync.syncIfStale();
  expect((await readCopy(scenario.device.database)).hymns).toHaveLength(5);
});

test('favorites outlive a lost database and a server that has never published', async () => {
  await replaceFile(new Uint8Array(0));
  await scenario.restoreEmptyLibrary();
  expect(await scenario.device.sync.syncNow()).toBe('ok');
  expect(scenario.device.preferences.favorites.getSnapshot()).toEqual(FAVORITES);
});

test('a truncated database file is replaced', async () => {
  const content = await scenario.device.driver.readFile();
  await replaceFile(content.subarray(0, content.length / 2));
  await scenario.expectSuccessfulSync();
});

test.each([
  ['a read', () => readCopy(scenario.device.database)],
  ['a sync', () => scenario.device.sync.syncNow().then(() => readCopy(scenario.device.database))],
])(
  'the next sync succeeds if any page is corrupt and %s comes first',
  async (_name, runFirstAction) => {
    const content = await scenario.device.driver.readFile();
    const [{ page_size: pageSize }] = await scenario.device.database.queryRows('PRAGMA page_size');
    for (let offset = 0; offset < content.length; offset += pageSize) {
      await replaceFile(content.slice().fill(0xee, offset, offset + pageSize));
      await runFirstAction();
      await scenario.expectSuccessfulSync();
    }
  }
);
