import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { startTestServer } from '@/test/support/test-server';

const BUNDLE_PATH = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const FILES = {
  'private.txt': 'Outside the web directory',
  'web/index.html': '<title>Descant</title>',
  'web/service-worker.js': 'worker',
  'web/sqlite/sqlite3.wasm': 'wasm',
  [`web${BUNDLE_PATH}`]: 'bundle',
  [`web${BUNDLE_PATH}.br`]: brotliCompressSync('bundle'),
};

let directory, server;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'descant-web-'));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  server = await startTestServer({ webDirectory: join(directory, 'web') });
});
afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

async function requestPath(path, headers = { Accept: 'text/html' }) {
  const response = await fetch(server.url + path, { headers });
  const text = await response.text();
  return { status: response.status, text, ...Object.fromEntries(response.headers) };
}

test.each(['/', '/hymn/abc', '/admin/history/3', '/unknown'])('%s opens the app', async (path) => {
  expect(await requestPath(path)).toMatchObject({
    text: FILES['web/index.html'],
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
  });
});

test('a missing script is a 404, not the app', async () => {
  expect((await requestPath('/_expo/static/js/web/old.js', {})).status).toBe(404);
});

test('a file with a content hash is precompressed and immutable', async () => {
  expect(await requestPath(BUNDLE_PATH, { 'Accept-Encoding': 'gzip, br' })).toMatchObject({
    text: 'bundle',
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test.each([
  ['/service-worker.js', 'text/javascript'],
  ['/sqlite/sqlite3.wasm', 'application/wasm'],
])('%s is revalidated and has the type %s', async (path, type) => {
  expect(await requestPath(path, {})).toMatchObject({
    'cache-control': 'no-cache',
    'content-type': expect.stringContaining(type),
  });
});

test.each(['/..%2Fprivate.txt', '/%2e%2e%5Cprivate.txt'])('%s is not found', async (path) => {
  expect((await requestPath(path, {})).status).toBe(404);
});

test.each(['/', '/hymns', '/auth/return', '/catalog'])('%s is not to be indexed', async (path) => {
  expect((await requestPath(path))['x-robots-tag']).toContain('noindex');
});

test.each(['/', '/auth/return'])('%s lets the sign-in popup keep its opener', async (path) => {
  expect(await requestPath(path)).not.toHaveProperty('cross-origin-opener-policy');
});

test('the app sends its origin to YouTube as the referrer', async () => {
  expect((await requestPath('/'))['referrer-policy']).toBe('strict-origin-when-cross-origin');
});
