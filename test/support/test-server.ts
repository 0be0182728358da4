import { createHash, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { JWTPayload } from 'jose';
import { pino } from 'pino';
import { ACCOUNTS } from '@/dev/google/accounts';
import { startGoogleStandIn } from '@/dev/google/stand-in';
import { adminSessionSchema, type SignInRequest } from '@/domain/auth-api';
import { createApp } from '@/server/app';
import { addAdmin } from '@/server/auth/admins';
import { type HttpServer, startHttpServer } from '@/server/http/listen';
import { createWebAppRoutes } from '@/server/routes/web-app';
import type { Services } from '@/server/services';
import { createTestDatabase } from './postgres';

const FREE_LOOPBACK_PORT = { host: '127.0.0.1', port: 0 };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server and the stand-in for Google in this process, on an empty throw-away
 * database whose allow list holds the stand-in's admin.
 */
export async function startTestServer({ webDirectory }: { webDirectory?: string } = {}) {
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
  };
  const instances: HttpServer[] = [];

  /** Starts a server with its own caches and limiter on the same database, and returns its URL. */
  async function startInstance(serviceOverrides: Partial<Services> = {}): Promise<string> {
    const app = createApp({ ...services, ...serviceOverrides });
    const instance = await startHttpServer(app, FREE_LOOPBACK_PORT);
    instances.push(instance);
    return `http://localhost:${instance.port}`;
  }

  const url = await startInstance();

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
    await Promise.all([...instances, google].map((server) => server.stop()));
    await database.drop();
  }

  return {
    url,
    pool: database.pool,
    databaseUrl: database.url,
    googleUrl: google.url,
    services,
    startInstance,
    createSignInRequest,
    createAdminToken,
    stop,
  };
}
