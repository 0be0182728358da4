import { generateCorpus } from '@/bench/support/generate-corpus';
import { publishHymns } from '@/test/support/sync-library';
import { expect, test } from './support/fixtures';

const OLD_TITLE = 'The Morning Breaks Across the Bay';
const NEW_TITLE = 'Dawn Across the Bay';

/** Publishes enough hymns for the sync to be a full download. */
async function publishManyHymns(server, remoteAdmin) {
  const template = await remoteAdmin.fetchHymn('sb-2');
  const hymns = generateCorpus(2001)
    .flatMap((songbook) => songbook.hymns)
    .map((hymn, index) => ({ ...template, ...hymn, id: `extra-${index}`, number: 100 + index }));
  await publishHymns(server.pool, hymns);
}

/** Runs in the browser. The pool's own header, the first 4096 bytes of each file, is kept. */
async function corruptDatabaseFiles() {
  async function corruptEntry(entry) {
    if (entry.kind === 'directory') {
      for await (const child of entry.values()) await corruptEntry(child);
      return;
    }
    const stream = await entry.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: 4096, data: new Uint8Array(50_000).fill(7) });
    await stream.close();
  }
  await corruptEntry(await navigator.storage.getDirectory());
}

/** Runs in the browser. */
async function deleteDatabaseFiles() {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
}

async function expectFavorite(app, title) {
  await app.openTab('Favorites');
  await expect(app.getText(title).last()).toBeVisible();
  await app.openTab('Hymns');
}

// The default context is a private window, whose files are in memory and ignore the quota.
test.use({
  context: async ({ playwright, launchOptions, baseURL, viewport }, provide) => {
    const options = { ...launchOptions, baseURL, viewport };
    const context = await playwright.chromium.launchPersistentContext('', options);
    await provide(context);
    await context.close();
  },
});

test.beforeEach(async ({ app, remoteAdmin }) => {
  await app.visitHymn('sb-1');
  await app.getByTestId('reader-pin').click();
  await app.launchApp();
  await remoteAdmin.editHymn('sb-1', { title: NEW_TITLE });
});

test('a tab that closes in mid-write keeps the old copy', async ({
  app,
  page,
  server,
  remoteAdmin,
}) => {
  await publishManyHymns(server, remoteAdmin);
  // The worker receives every write of the sync, but never its COMMIT.
  const commitRequest = page.evaluate(
    () =>
      new Promise((resolve) => {
        const { postMessage } = MessagePort.prototype;
        MessagePort.prototype.postMessage = function (message, ...rest) {
          if (JSON.stringify(message)?.includes('"COMMIT"')) resolve();
          else postMessage.call(this, message, ...rest);
        };
      })
  );
  await app.getByTestId('sync-button').click();
  await commitRequest;

  await app.launchApp();
  await expectFavorite(app, OLD_TITLE);
  await app.syncLibrary();
  await expectFavorite(app, NEW_TITLE);
});

test('full storage keeps the old copy', async ({ app, page, context, server, remoteAdmin }) => {
  await publishManyHymns(server, remoteAdmin);
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await app.getByTestId('sync-button').click();
  await app.expectToast('This device is full.');
  await expectFavorite(app, OLD_TITLE);

  await session.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await app.syncLibrary();
  await expectFavorite(app, NEW_TITLE);
});

test('the stored copy opens although storage is full', async ({ app, page, context, server }) => {
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await app.launchApp();
  await expectFavorite(app, OLD_TITLE);
});

for (const [name, damageFiles] of [
  ['corrupt', corruptDatabaseFiles],
  ['missing', deleteDatabaseFiles],
]) {
  test(`a ${name} database is downloaded again, and favorites stay`, async ({ app, page }) => {
    await page.goto('/meta');
    // The files stay locked until the previous page's worker has ended.
    await expect(() => page.evaluate(damageFiles)).toPass();
    await app.launchApp();
    await expectFavorite(app, NEW_TITLE);
  });
}
