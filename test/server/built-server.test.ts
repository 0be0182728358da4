import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgresProxy } from '@/test/support/postgres-proxy';
import { buildHymn } from '@/test/support/sync-library';
import { createApiClient } from '@/test/support/test-server-client';
import { expectError, setUpTestServer } from '@/test/support/test-server-fixture';
import { buildTemporaryServer, startServerProcess } from '@/test/support/test-server-process';

const BLOCKED_BACKENDS = `FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

const fixture = setUpTestServer();
const cleanups = [];
let directory;

beforeAll(async () => {
  directory = await buildTemporaryServer();
});
afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});
afterAll(() => rm(directory, { recursive: true }));

/** Starts the built server on the fixture's database and session secret. */
async function startBuiltServer(settings) {
  const { databaseUrl, services } = fixture.server;
  const server = await startServerProcess(directory, {
    DATABASE_URL: databaseUrl,
    SESSION_SECRET: services.sessionSecret,
    ...settings,
  });
  cleanups.push(server.stop);
  return { ...server, admin: createApiClient(server.url, await fixture.server.createAdminToken()) };
}

async function startProxy() {
  const proxy = await startPostgresProxy(fixture.server.databaseUrl);
  cleanups.push(proxy.stop);
  return proxy;
}

async function waitUntil(condition) {
  while (!(await condition())) await sleep(10);
}

/** Starts an edit and blocks it after it has written the hymn and before it raises the version. */
async function startBlockedEdit(admin) {
  const { pool } = fixture.server;
  const client = await pool.connect();
  await client.query('BEGIN; LOCK TABLE publications IN SHARE MODE');
  const response = admin.editHymn('hymn-1', { title: 'Interrupted' }).catch((error) => error);
  await waitUntil(async () => (await pool.query(`SELECT ${BLOCKED_BACKENDS}`)).rowCount > 0);
  return { response, unblock: () => client.query('COMMIT').then(() => client.release()) };
}

async function expectEditRolledBack(admin) {
  const { body } = await admin.editHymn('hymn-1', { tune: 'Lantern' });
  expect(body).toMatchObject({ meta: { version: 2 }, hymn: { title: 'Evening Song 1' } });
}

test('the built server holds nothing of the stand-in for Google', async () => {
  const bundle = await readFile(join(directory, 'server.js'), 'utf8');
  expect(bundle.includes(fixture.server.services.identityProvider.issuers[0])).toBe(false);
});

test.each([
  [{ SESSION_SECRET: '' }, 'SESSION_SECRET must be 32 or more'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be an address'],
  [{ PORT: '70000' }, 'PORT must be a port'],
  [{ PUBLIC_URL: 'http://hymns.example.org' }, 'PUBLIC_URL must be an https address'],
  [{ PUBLIC_URL: '', GOOGLE_CLIENT_ID: 'client' }, 'PUBLIC_URL must be set'],
])('the server does not start with %j', async (settings, expectedMessage) => {
  await expect(startBuiltServer(settings)).rejects.toThrow(expectedMessage);
});

test('an unreachable database is named without its password', async () => {
  const proxy = await startProxy();
  await proxy.stop();
  const address = `127.0.0.1:${new URL(proxy.url).port}/hymns`;
  await expect(startBuiltServer({ DATABASE_URL: `postgres://me:p@ss@${address}` })).rejects.toThrow(
    `Cannot connect to PostgreSQL at postgres://me:***@${address}`
  );
});

test('a server killed in mid-write leaves no part of the write', async () => {
  const server = await startBuiltServer();
  const edit = await startBlockedEdit(server.admin);
  await server.stop('SIGKILL');
  await edit.unblock();
  await expectEditRolledBack(fixture.admin);
});

test('a connection that PostgreSQL ends in mid-write gives 503 and changes nothing', async () => {
  const server = await startBuiltServer();
  const edit = await startBlockedEdit(server.admin);
  await fixture.server.pool.query(`SELECT pg_terminate_backend(pid) ${BLOCKED_BACKENDS}`);
  const response = await edit.response;
  await edit.unblock();
  expectError(response, 503, { code: 'server_unavailable' });
  await expectEditRolledBack(server.admin);
});

test('SIGTERM lets a write in progress finish', async () => {
  const server = await startBuiltServer();
  const edit = await startBlockedEdit(server.admin);
  const exitCode = server.stop('SIGTERM');
  await waitUntil(() => server.logLines.some((line) => line.includes('Shutting down')));
  await edit.unblock();
  expect((await edit.response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('the server recovers by itself when PostgreSQL restarts under load', async () => {
  const proxy = await startProxy();
  const { admin } = await startBuiltServer({ DATABASE_URL: proxy.url });
  const statuses = [];
  let nextNumber = 100;
  let isRunning = true;
  const clients = Array.from({ length: 4 }, async () => {
    while (isRunning) {
      statuses.push((await admin.saveHymn(buildHymn(nextNumber++))).status);
      statuses.push((await admin.sendRequest('GET', '/hymns')).status);
    }
  });

  await waitUntil(() => statuses.length >= 20);
  await proxy.stop();
  const healthDuringOutage = await admin.sendRequest('GET', '/health');
  await proxy.restart();
  isRunning = false;
  await Promise.all(clients);

  expect(new Set([...statuses, healthDuringOutage.status])).toEqual(new Set([200, 503]));
  const { version } = await admin.readJson('/health');
  expect(await admin.readJson('/hymns')).toHaveLength(5 + version - 1);
});

test("the log holds neither a reader's address nor what they open", async () => {
  const proxy = await startProxy();
  const server = await startBuiltServer({ DATABASE_URL: proxy.url, TRUSTED_PROXY_COUNT: '1' });
  const reader = createApiClient(server.url);
  const headers = { 'X-Forwarded-For': '192.0.2.44' };
  await reader.sendRequest('GET', '/hymn/hymn-3', undefined, headers);
  await proxy.stop();
  await reader.sendRequest('GET', '/hymns', undefined, headers);
  await server.stop();
  expect(server.logLines.join()).toContain('GET /hymns');
  expect(server.logLines.join()).not.toMatch(/192\.0\.2\.44|hymn-3/);
});
