import { createRemoteJWKSet, decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { pino } from 'pino';
import { ACCOUNTS } from '@/dev/google/accounts';
import { addAdmin, confirmAdmin, listAdmins } from '@/server/auth/admins';
import { startTestServer } from '@/test/support/test-server';
import { createApiClient } from '@/test/support/test-server-client';
import { expectError } from '@/test/support/test-server-fixture';

const { email: ADMIN_EMAIL, sub: ADMIN_SUB } = ACCOUNTS.admin;
const INVALID_REQUEST = { idToken: 'guess', secret: 'guess' };

let server, client;

/** Each instance has its own rate limiter. */
async function connectToNewInstance(serviceOverrides) {
  client = createApiClient(await server.startInstance(serviceOverrides));
}

function sendSignIn(request, forwardedFor) {
  const headers = forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {};
  return client.sendRequest('POST', '/auth/google', request, headers);
}

async function signIn(claims, forwardedFor) {
  return sendSignIn(await server.createSignInRequest(claims), forwardedFor);
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.pool.query('DELETE FROM admins');
  await addAdmin(server.pool, ADMIN_EMAIL);
  await connectToNewInstance();
});
afterAll(() => server.stop());

describe('an ID token', () => {
  test.each([
    ['has expired', { exp: 1 }],
    ['has no expiry', { exp: undefined }],
    ['is for another client', { aud: 'other-client' }],
    ['is from another issuer', { iss: 'https://issuer.example.org' }],
    ['has no nonce', { nonce: undefined }],
    ['has no address', { email: undefined }],
  ])('that %s is refused', async (_description, claims) => {
    expectError(await signIn(claims), 401, { code: 'unauthorized' });
  });

  test('that is unsigned is refused', async () => {
    const { idToken, secret } = await server.createSignInRequest();
    const unsignedToken = new UnsecuredJWT(decodeJwt(idToken)).encode();
    expect((await sendSignIn({ idToken: unsignedToken, secret })).status).toBe(401);
  });

  test('that is signed with another key is refused', async () => {
    const { idToken, secret } = await server.createSignInRequest();
    const forgedToken = await new SignJWT(decodeJwt(idToken))
      .setProtectedHeader({ alg: 'RS256' })
      .sign((await generateKeyPair('RS256')).privateKey);
    expect((await sendSignIn({ idToken: forgedToken, secret })).status).toBe(401);
  });

  test('is useless without the secret behind its nonce', async () => {
    const { idToken } = await server.createSignInRequest();
    expect((await sendSignIn({ idToken, secret: decodeJwt(idToken).nonce })).status).toBe(401);
  });
});

describe('a listed address', () => {
  test('binds to a Gmail account in any letter case', async () => {
    await addAdmin(server.pool, 'descant_test@gmail.com');
    expect((await signIn({ email: 'Descant_Test@Gmail.com', hd: undefined })).status).toBe(200);
  });

  test('is refused to a second Google account once it is bound', async () => {
    await signIn();
    expectError(await signIn({ sub: 'next-owner' }), 403, { code: 'not_admin' });
  });

  test('stays with its Google account after that changes its address', async () => {
    const { uid } = (await signIn()).body;
    expect((await signIn({ email: 'renamed@example.org' })).body.uid).toBe(uid);
  });

  test.each([
    ['not hosted by Google', { hd: undefined }],
    ['not verified', { email_verified: false }],
  ])('that is %s is refused and recorded', async (_description, claims) => {
    expectError(await signIn(claims), 403, { code: 'not_admin' });
    expect(await listAdmins(server.pool)).toMatchObject([
      { isBound: false, unconfirmedSignIns: [{ googleSub: ADMIN_SUB }] },
    ]);
  });

  test('admits only the account that the operator confirms', async () => {
    await signIn({ hd: undefined });
    await signIn({ hd: undefined, sub: 'stranger' });
    await confirmAdmin(server.pool, ADMIN_EMAIL, ADMIN_SUB);
    expect((await signIn({ hd: undefined })).status).toBe(200);
    expect((await signIn({ hd: undefined, sub: 'stranger' })).status).toBe(403);
  });
});

describe('the rate limit', () => {
  async function failTenTimes(getForwardedFor) {
    for (let index = 0; index < 10; index++) {
      expect((await sendSignIn(INVALID_REQUEST, getForwardedFor(index))).status).toBe(401);
    }
  }

  test('ignores X-Forwarded-For when no proxy is configured', async () => {
    await failTenTimes((index) => `192.0.2.${index}`);
    const response = await sendSignIn(INVALID_REQUEST, '192.0.2.99');
    expectError(response, 429, { code: 'rate_limited' });
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test("behind a proxy, blocks a stranger who claims the admin's address", async () => {
    await connectToNewInstance({ trustedProxyCount: 1 });
    await failTenTimes(() => '192.0.2.1, 198.51.100.7');
    expect((await signIn({}, '198.51.100.7')).status).toBe(429);
    expect((await signIn({}, '192.0.2.1')).status).toBe(200);
  });

  test('does not count successful sign-ins', async () => {
    for (let index = 0; index < 11; index++) expect((await signIn()).status).toBe(200);
  });
});

test('the redirect address is under PUBLIC_URL, whatever host the request names', async () => {
  await connectToNewInstance({ publicUrl: 'https://hymns.example.org' });
  const { redirectUri } = await client.readJson('/auth/config');
  expect(redirectUri).toBe('https://hymns.example.org/auth/return');
});

test('a server without a Google client says so', async () => {
  await connectToNewInstance({ identityProvider: null });
  expect((await client.readJson('/auth/config')).googleClientId).toBeNull();
  expectError(await signIn(), 404, { code: 'sign_in_not_configured' });
});

test('a failed download of the signing keys is not reported as a bad token', async () => {
  const getSigningKey = createRemoteJWKSet(new URL('/missing', server.googleUrl));
  await connectToNewInstance({
    identityProvider: { ...server.services.identityProvider, getSigningKey },
    logger: pino({ enabled: false }),
  });
  expectError(await signIn(), 503, { code: 'server_unavailable' });
});
