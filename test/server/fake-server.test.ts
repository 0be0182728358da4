import { metaSchema } from '@/domain/sync-api';
import { createHttpClient } from '@/lib/api/http-client';
import { startFakeServer } from '@/test/support/fake-server';

let server;
beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

function requestMeta(timeoutMs) {
  return createHttpClient(server.url).requestJson('/meta', metaSchema, { timeoutMs });
}

test.each([401, 403, 409, 500])('the fault %i reaches the app as that status', async (status) => {
  server.setFault(status);
  await expect(requestMeta()).rejects.toMatchObject({ kind: 'http', status });
});

test('the offline fault drops the connection', async () => {
  server.setFault('offline');
  await expect(requestMeta()).rejects.toMatchObject({ kind: 'offline' });
});

test('the timeout fault never answers', async () => {
  server.setFault('timeout');
  await expect(requestMeta(200)).rejects.toMatchObject({ kind: 'timeout' });
});

test('clearing a fault restores the routes', async () => {
  server.setFault(500);
  server.setFault(null);
  expect(await requestMeta()).toEqual({ version: 0, updatedAt: 0 });
});
