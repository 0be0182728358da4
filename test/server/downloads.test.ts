import { jest } from '@jest/globals';
import { VERSION_HEADER } from '@/domain/sync-api';
import { createDownloadCache } from '@/server/http/download-cache';
import { writeHymns } from '@/server/library/hymn-writes';
import { readHymns } from '@/server/library/hymns';
import {
  backUpLibrary,
  buildHymn,
  publishLibrary,
  publishWrite,
} from '@/test/support/sync-library';
import { expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const fixture = setUpTestServer();

function requestHymns(headers) {
  return fixture.reader.sendRequest('GET', '/hymns', undefined, headers);
}

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding "%s" gives the encoding %s', async (accepted, expectedEncoding) => {
  const { headers, body } = await requestHymns({ 'Accept-Encoding': accepted });
  expect(headers.get('Content-Encoding')).toBe(expectedEncoding);
  expect(body).toHaveLength(5);
});

test('Uncompressed-Length counts the bytes of the JSON', async () => {
  await fixture.admin.editHymn('hymn-1', { title: '晨歌' });
  const { headers, body } = await requestHymns();
  expect(Number(headers.get('Uncompressed-Length'))).toBe(Buffer.byteLength(JSON.stringify(body)));
});

test('a cached copy is valid until the next write', async () => {
  const { headers } = await requestHymns();
  expect(headers.get('Cache-Control')).toBe('no-cache');
  const condition = { 'If-None-Match': headers.get('ETag') };
  expect((await requestHymns(condition)).status).toBe(304);
  await fixture.admin.editHymn('hymn-1', { title: 'Dawn' });
  expect((await requestHymns(condition)).status).toBe(200);
});

test('simultaneous requests share one build of a download', async () => {
  const getDownload = createDownloadCache(fixture.server.pool);
  const readValue = jest.fn(async () => []);
  await Promise.all(Array.from({ length: 5 }, () => getDownload('list', readValue)));
  expect(readValue).toHaveBeenCalledTimes(1);
});

test('a failed build is not cached', async () => {
  const getDownload = createDownloadCache(fixture.server.pool);
  await expect(getDownload('list', () => Promise.reject(new Error('Lost')))).rejects.toThrow();
  expect(String((await getDownload('list', async () => [1])).json)).toBe('[1]');
});

test('a write during a build is in neither its body nor its version', async () => {
  const download = await createDownloadCache(fixture.server.pool)('hymns', async (snapshot) => {
    await fixture.admin.deleteHymn('hymn-1');
    return readHymns(snapshot);
  });
  expect(download.versionTag).toMatch(/^1-/);
  expect(JSON.parse(download.json)).toHaveLength(5);
});

test('readers get the previous version while a write is in progress', async () => {
  const { result } = await publishWrite(fixture.server.pool, async (transaction) => {
    await writeHymns(transaction, [buildHymn(6)]);
    return requestHymns();
  });
  expect(result.body).toHaveLength(5);
  expect(result.headers.get(VERSION_HEADER)).toMatch(/^1-/);
});

test('a hymn created and deleted since a version is not among its changes', async () => {
  const since = await fixture.reader.readJson('/meta');
  await fixture.admin.saveHymn(buildHymn(6));
  await fixture.admin.deleteHymn('hymn-6');
  const { body } = await fixture.reader.getChanges(since);
  expect(body).toMatchObject({ hymns: [], deletedHymnIds: [] });
});

test('the changes hold 2,000 hymns, and more are left to the full download', async () => {
  const since = await fixture.reader.readJson('/meta');
  await publishLibrary(fixture.server.pool, 2005);
  expect((await fixture.reader.getChanges(since)).body.hymns).toHaveLength(2000);
  await fixture.admin.deleteHymn('hymn-1');
  expectError(await fixture.reader.getChanges(since), 410, { code: 'too_many_changes' });
});

describe('after a restore from an older backup', () => {
  let lostMeta;

  beforeEach(async () => {
    const restoreLibrary = await backUpLibrary(fixture.server.pool);
    lostMeta = (await fixture.admin.editHymn('hymn-1', { title: 'Lost' })).body.meta;
    await requestHymns();
    await restoreLibrary();
  });

  test('a lost version is refused until and after the server passes its number', async () => {
    for (const title of ['Second', 'Third', 'Fourth']) {
      expectError(await fixture.reader.getChanges(lostMeta), 410, { code: 'version_unknown' });
      await fixture.admin.editHymn('hymn-2', { title });
    }
  });

  test('the cached download of a lost version is not sent for the same number', async () => {
    await fixture.admin.editHymn('hymn-1', { title: 'Republished' });
    expect((await requestHymns()).body[0]).toMatchObject({ title: 'Republished', version: 2 });
  });
});
