import { createHttpClient } from '@/lib/api/http-client';
import { writeFilters } from '@/server/library/filter-writes';
import { deleteHymns, writeHymns } from '@/server/library/hymn-writes';
import { cutReplyAt, sendLoginPage, sendReply } from '@/test/support/fault-proxy';
import {
  backUpLibrary,
  buildHymn,
  FILTERS,
  publishHymns,
  publishWrite,
} from '@/test/support/sync-library';
import { setUpSyncScenario } from '@/test/support/sync-scenario';
import { downloadFullCopy } from '@/test/support/test-device';

const scenario = setUpSyncScenario();

describe.each(['/meta', '/changes', '/filters', '/boards', '/hymns'])('a fault on %s', (path) => {
  beforeEach(scenario.forceFullDownload);

  test('a connection that is cut at any point changes nothing', async () => {
    for (const fraction of [0, 0.01, 0.1, 0.25, 0.4, 0.5, 0.6, 0.75, 0.9, 0.999]) {
      scenario.proxy.handlers.set(path, cutReplyAt(fraction));
      await scenario.expectFailedSync('offline', 'unreachable');
    }
    await scenario.expectSuccessfulSync();
  });

  test('a reply that never ends changes nothing', async () => {
    await scenario.restartDevice({ httpClient: createHttpClient(scenario.proxy.url, 250) });
    scenario.proxy.handlers.set(path, (response) => response.write('['));
    await scenario.expectFailedSync('offline', 'timeout');
    await scenario.restartDevice();
    await scenario.expectSuccessfulSync();
  });

  test('truncated JSON in a complete response changes nothing', async () => {
    scenario.proxy.handlers.set(path, async (response) => {
      const original = await fetch(scenario.server.url + response.req.url);
      response.setHeader('Library-Version', original.headers.get('Library-Version') ?? '');
      response.end((await original.text()).slice(0, -1));
    });
    await scenario.expectFailedSync('error', 'invalid_response');
    await scenario.expectSuccessfulSync();
  });

  test('a Wi-Fi login page changes nothing', async () => {
    scenario.proxy.handlers.set(path, sendLoginPage);
    await scenario.expectFailedSync('error', 'invalid_response');
    await scenario.expectSuccessfulSync();
  });

  test('status 500 changes nothing', async () => {
    scenario.proxy.handlers.set(path, (response) => response.writeHead(500).end());
    await scenario.expectFailedSync('error', 'server_error');
    await scenario.expectSuccessfulSync();
  });
});

test('an empty list without a version header does not empty the copy', async () => {
  scenario.forceFullDownload();
  scenario.proxy.handlers.set('/hymns', (response) => response.end('[]'));
  await scenario.expectFailedSync('error', 'invalid_response');
});

test('a server that has never published does not empty the copy', async () => {
  await scenario.restoreEmptyLibrary();
  await scenario.expectFailedSync('error', 'server_empty');
});

test('a publish after each response of a full download still gives one version', async () => {
  const { server, proxy } = scenario;
  let number = 100;
  const replaceNewestHymn = async (transaction) => {
    const category = { id: 'new', name: `Category ${++number}`, order: 2 };
    await writeFilters(transaction, { ...FILTERS, categories: [...FILTERS.categories, category] });
    await deleteHymns(transaction, [`hymn-${number - 1}`]);
    await writeHymns(transaction, [buildHymn(number, { categoryIds: ['new'] })]);
  };
  for (const path of ['/meta', '/filters', '/boards', '/hymns']) {
    proxy.handlers.set(path, async (response, reply) => {
      await publishWrite(server.pool, replaceNewestHymn);
      sendReply(response, reply);
    });
  }
  expect(await downloadFullCopy(proxy.url)).toEqual(await downloadFullCopy(server.url));
  expect(proxy.takeReplies().filter((reply) => reply.path === '/hymns')).toHaveLength(1);
});

test.each([
  ['stays below', 0],
  ['reaches', 1],
  ['passes', 3],
])("a restored server that %s the device's version replaces the copy", async (_name, count) => {
  const { pool } = scenario.server;
  const restoreLibrary = await backUpLibrary(pool);
  await publishHymns(pool, [buildHymn(50, { title: 'Lost in the Restore' })]);
  await scenario.expectSuccessfulSync();
  await restoreLibrary();
  for (let index = 0; index < count; index++) await publishHymns(pool, [buildHymn(60 + index)]);
  await scenario.expectSuccessfulSync();
});
