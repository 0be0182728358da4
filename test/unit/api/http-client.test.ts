import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { createHttpClient } from '@/lib/api/http-client';

const SHORT_TIMEOUT_MS = 50;
let server;

async function createClient(handleRequest, timeoutMs) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient(`http://127.0.0.1:${server.address().port}/`, timeoutMs);
}

async function echoRequest(request, response) {
  const { method, url, headers } = request;
  response.end(JSON.stringify({ method, url, headers, body: await readText(request) }));
}

function sendEndlessBody(_request, response) {
  const timer = setInterval(() => response.write(' '), 1);
  response.on('close', () => clearInterval(timer));
}

async function downloadWholeText(client) {
  const pieces = [];
  await client.downloadText('/', (text) => pieces.push(text));
  return pieces.join('');
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('sends a JSON body with the bearer token', async () => {
  const client = await createClient(echoRequest);
  const options = { method: 'PUT', body: { title: 'Él' }, token: 'abc' };
  expect(await client.requestJson('/hymns/1', z.unknown(), options)).toMatchObject({
    method: 'PUT',
    url: '/hymns/1',
    headers: { authorization: 'Bearer abc', 'content-type': 'application/json' },
    body: '{"title":"Él"}',
  });
});

test('sends FormData as multipart', async () => {
  const client = await createClient(echoRequest);
  const body = new FormData();
  body.append('files', new Blob(['verse']), 'song.txt');
  expect(await client.requestJson('/', z.unknown(), { method: 'POST', body })).toMatchObject({
    headers: { 'content-type': expect.stringContaining('multipart/form-data; boundary=') },
    body: expect.stringContaining('filename="song.txt"'),
  });
});

test('returns bytes with their headers', async () => {
  const client = await createClient((_request, response) =>
    response.setHeader('Content-Type', 'application/zip').end(Buffer.from([0, 255]))
  );
  const { bytes, headers } = await client.requestBytes('/');
  expect([[...bytes], headers.get('Content-Type')]).toEqual([[0, 255], 'application/zip']);
});

test.each(['<html>Log in</html>', '{"version":', '{"version":"1"}', ''])(
  'reports the body %j as invalid_response',
  async (body) => {
    const client = await createClient((_request, response) => response.end(body));
    await expect(client.requestJson('/', z.object({ version: z.int() }))).rejects.toMatchObject({
      kind: 'invalid_response',
    });
  }
);

describe.each([
  ['requestJson', (client) => client.requestJson('/', z.unknown())],
  ['downloadText', downloadWholeText],
])('%s', (_name, sendRequest) => {
  test("exposes the server's error body", async () => {
    const detail = { code: 'duplicate_number', message: 'In use.', field: 'number' };
    const client = await createClient((_request, response) =>
      response.writeHead(409).end(JSON.stringify({ error: detail }))
    );
    await expect(sendRequest(client)).rejects.toMatchObject({ kind: 'http', status: 409, detail });
  });

  test("reports a proxy's error page by its status", async () => {
    const client = await createClient((_request, response) => response.writeHead(502).end('<p>'));
    const expectedError = { kind: 'http', status: 502, detail: undefined };
    await expect(sendRequest(client)).rejects.toMatchObject(expectedError);
  });

  test('reports a cut connection as offline', async () => {
    const client = await createClient((_request, response) =>
      response.write('[1', () => response.destroy())
    );
    await expect(sendRequest(client)).rejects.toMatchObject({ kind: 'offline' });
  });

  test('times out without a response', async () => {
    const client = await createClient(() => undefined, SHORT_TIMEOUT_MS);
    await expect(sendRequest(client)).rejects.toMatchObject({ kind: 'timeout' });
  });

  test('times out on a body that never ends', async () => {
    const client = await createClient(sendEndlessBody, SHORT_TIMEOUT_MS / 2);
    await expect(sendRequest(client)).rejects.toMatchObject({ kind: 'timeout' });
  });
});

test('a download that is shorter than announced is invalid', async () => {
  const client = await createClient((_request, response) =>
    response.setHeader('Uncompressed-Length', 3).end('[]')
  );
  await expect(downloadWholeText(client)).rejects.toMatchObject({ kind: 'invalid_response' });
});

test('a slow download outlasts the timeout, with characters split across chunks', async () => {
  const text = 'سرود 赞美 🎵';
  const client = await createClient(async (_request, response) => {
    for (const byte of Buffer.from(text)) {
      response.write(Buffer.from([byte]));
      await delay(100);
    }
    response.end();
  }, 1500);
  expect(await downloadWholeText(client)).toBe(text);
});
