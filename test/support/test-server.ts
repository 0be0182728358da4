import { createHash, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { JWTPayload } from 'jose';
import { pino } from 'pino';
import { ACCOUNTS } from '@/dev/google/accounts';
import { startGoogleStandIn } from '@/dev/google/stand-in';
import { adminSessionSchema, type SignInRequest } from '@/domain/auth-api';
import { createApp } from '@/server/app';
import { addAdmin } from '@/server/auth/admins';
import { startHttpServer } from '@/server/http/listen';
import { createWebAppRoutes } from '@/server/routes/web-app';
import type { Services } from '@/server/services';
import { createTestDatabase } from './postgres';

export const FREE_LOOPBACK_PORT = { host: '127.0.0.1', port: 0 };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server and the stand-in for Google in this process, on an empty throw-away
 * database whose allow list holds the stand-in's admin.
 */
export async function startTestServer({
  webDirectory,
  ...serviceOverrides
}: { webDirectory?: string } & Partial<Services> = {}) {
  const [database, google] = await Promise.all([
    createTestDatabase(),
    startGoogleStandIn(FREE_LOOPBACK_PORT),
  ]);
  await addAdmin(database.pool, ACCOUNTS.admin.email);
  const services: Services = {
    pool: database.pool,
    logger: pino({ level: 'error' }, process.stderr),
    sessionSecret: randomUUID(),
    publicUrl: undefined,
    trustedProxyCount: 0,
    identityProvider: google.provider,
    webApp: webDirectory ? createWebAppRoutes(webDirectory) : new Hono(),
    ...serviceOverrides,
  };
  const httpServer = await startHttpServer(createApp(services), FREE_LOOPBACK_PORT);
  const url = `http://localhost:${httpServer.port}`;

  /** Returns a body for `POST /auth/google`. `claims` override those of the admin's ID token. */
  async function createSignInRequest(claims: JWTPayload = {}): Promise<SignInRequest> {
    const secret = randomUUID();
    const nonce = createHash('sha256').update(secret).digest('hex');
    return { secret, idToken: await google.signIdToken({ ...ACCOUNTS.admin, nonce, ...claims }) };
  }

  async function createAdminToken(): Promise<string> {
    const response = await fetch(`${url}/auth/google`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(await createSignInRequest()),
    });
    return adminSessionSchema.parse(await response.json()).token;
  }

  async function stop(): Promise<void> {
    await Promise.all([httpServer.stop(), google.stop()]);
    await database.drop();
  }

  return {
    url,
    pool: database.pool,
    databaseUrl: database.url,
    googleUrl: google.url,
    services,
    createSignInRequest,
    createAdminToken,
    stop,
  };
}
