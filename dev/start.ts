import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Hono } from 'hono';
import type { Pool } from 'pg';
import { pino } from 'pino';
import { ACCOUNTS } from '@/dev/google/accounts';
import { startGoogleStandIn } from '@/dev/google/stand-in';
import { findFreePort, startMetro } from '@/dev/server/metro';
import { createMetroProxy } from '@/dev/server/metro-proxy';
import { seedDatabase } from '@/dev/server/seed';
import { createStaticFileHandler } from '@/dev/server/static-files';
import { createApp } from '@/server/app';
import { withDatabase } from '@/server/cli/with-database';
import { startHttpServer } from '@/server/http/listen';
import { listenSettingsSchema, loadSettings } from '@/server/settings';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';

async function runDevelopmentServer(pool: Pool): Promise<void> {
  const { PORT, HOST } = loadSettings(listenSettingsSchema);
  const google = await startGoogleStandIn({ port: 0, host: HOST });
  const metroPort = await findFreePort();
  const metroProxy = createMetroProxy(metroPort);
  const serveStaticFile = await createStaticFileHandler();

  const app = createApp({
    pool,
    logger: pino({ level: 'warn' }),
    sessionSecret: randomUUID(),
    publicUrl: undefined,
    trustedProxyCount: 0,
    identityProvider: google.provider,
    webApp: new Hono().all('*', serveStaticFile, metroProxy.forwardRequest),
  });
  const httpServer = await startHttpServer(app, { port: PORT, host: HOST });
  httpServer.server.on('upgrade', metroProxy.forwardUpgrade);
  const origin = `http://localhost:${httpServer.port}`;
  await seedDatabase(pool, origin, process.argv.slice(2));

  const metro = startMetro({ metro: metroPort, api: httpServer.port, google: google.port });
  metro.ready.then(() => {
    console.log(`\nDescant is running at ${origin}`);
    console.log(`For the admin tools, sign in under More as ${ACCOUNTS.admin.email}.\n`);
  });
  metro.exit.then(([exitCode]) => {
    process.exitCode = exitCode ?? 0;
  });

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), metro.exit]);
  await Promise.all([metro.stop(), httpServer.stop(), google.stop()]);
}

try {
  process.env.DATABASE_URL = getDatabaseUrl();
  await createDatabaseIfMissing(process.env.DATABASE_URL);
  await withDatabase(runDevelopmentServer);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
