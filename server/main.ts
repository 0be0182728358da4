import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createGoogleProvider } from '@/server/auth/google';
import { withDatabase } from '@/server/cli/with-database';
import { startHttpServer } from '@/server/http/listen';
import { createWebAppRoutes } from '@/server/routes/web-app';
import { createApp } from './app';
import { loadSettings, serverSettingsSchema } from './settings';

const SHUTDOWN_GRACE_PERIOD_MS = 8_000;
const WEB_DIRECTORY = fileURLToPath(new URL('web', import.meta.url));

async function runServer(): Promise<void> {
  const settings = loadSettings(serverSettingsSchema);
  const { GOOGLE_CLIENT_ID } = settings;
  const logger = pino();

  await withDatabase(async (pool) => {
    const app = createApp({
      pool,
      logger,
      sessionSecret: settings.SESSION_SECRET,
      publicUrl: settings.PUBLIC_URL,
      trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
      identityProvider: GOOGLE_CLIENT_ID ? createGoogleProvider(GOOGLE_CLIENT_ID) : null,
      webApp: createWebAppRoutes(WEB_DIRECTORY),
    });
    const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    const httpServer = await startHttpServer(app, { port: settings.PORT, host: settings.HOST });
    logger.info({ port: httpServer.port }, 'Listening');
    if (!GOOGLE_CLIENT_ID) logger.warn('GOOGLE_CLIENT_ID is not set, so admins cannot sign in');

    await stopSignal;
    logger.info('Shutting down');
    await httpServer.stop(SHUTDOWN_GRACE_PERIOD_MS);
  });
}

await runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
