import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { createApp } from '@/server/app';
import { addAdmin, removeAdmin } from '@/server/auth/admins';
import { createApiClient } from '@/test/support/test-server-client';
import { expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const PUBLIC_ROUTES = [
  'GET /auth/config',
  'GET /auth/return',
  'GET /boards',
  'GET /changes',
  'GET /filters',
  'GET /health',
  'GET /hymns',
  'GET /meta',
  'POST /auth/google',
];

const fixture = setUpTestServer();

/** Requests every route with a broken body, and returns those whose status is not `status`. */
async function findRoutesWithoutStatus(status, headers) {
  const routes = createApp(fixture.server.services).routes.filter(({ path }) => path !== '/*');
  const routeNames = new Set();
  for (const { method, path } of routes) {
    const url = fixture.server.url + path.replaceAll(/:[^/]+/g, '1');
    const response = await fetch(url, { method, headers, body: method === 'GET' ? null : '{' });
    await response.arrayBuffer();
    if (response.status !== status) routeNames.add(`${method} ${path}`);
  }
  return [...routeNames].sort();
}

async function createRemovedAdminToken(email) {
  const { server, reader } = fixture;
  await addAdmin(server.pool, email);
  const request = await server.createSignInRequest({ sub: email, email });
  const { token } = (await reader.sendRequest('POST', '/auth/google', request)).body;
  await removeAdmin(server.pool, email);
  return token;
}

async function readValidClaims() {
  return decodeJwt(await fixture.server.createAdminToken());
}

async function signToken(claims, secret = fixture.server.services.sessionSecret) {
  return new SignJWT({ ...(await readValidClaims()), ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(secret));
}

function requestCatalog(token) {
  return createApiClient(fixture.server.url, token).sendRequest('GET', '/catalog');
}

test('every route but the public ones answers 401 without a token', async () => {
  expect(await findRoutesWithoutStatus(401, {})).toEqual(PUBLIC_ROUTES);
});

test('every route but the public ones answers 403 to a removed admin', async () => {
  const Authorization = `Bearer ${await createRemovedAdminToken('former@example.org')}`;
  expect(await findRoutesWithoutStatus(403, { Authorization })).toEqual(PUBLIC_ROUTES);
});

test('adding an address again does not revive its old tokens', async () => {
  const token = await createRemovedAdminToken('returning@example.org');
  await addAdmin(fixture.server.pool, 'returning@example.org');
  expectError(await requestCatalog(token), 403, { code: 'not_admin' });
});

test('a token with valid claims and the session secret is accepted', async () => {
  expect((await requestCatalog(await signToken({}))).status).toBe(200);
});

test.each([
  ['is malformed', () => 'not.a.token'],
  ['has expired', () => signToken({ exp: 1 })],
  ['has no expiry', () => signToken({ exp: undefined })],
  ['is signed with another secret', () => signToken({}, 'x'.repeat(32))],
  ['is unsigned', async () => new UnsecuredJWT(await readValidClaims()).encode()],
  ['has another audience', () => signToken({ aud: 'other' })],
  ['has another issuer', () => signToken({ iss: 'other' })],
  ['is a Google ID token', async () => (await fixture.server.createSignInRequest()).idToken],
])('a token that %s is refused', async (_description, createToken) => {
  expectError(await requestCatalog(await createToken()), 401, { code: 'unauthorized' });
});

test("no public list shows an admin's address or Google id", async () => {
  await fixture.admin.editHymn('hymn-1', { title: 'Dawn' });
  expect(JSON.stringify(await fixture.reader.readJson('/hymns'))).not.toMatch(/@|stand-in/);
});
