import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { SAMPLE_SONGBOOK_PATHS } from '@/dev/sample-songbooks';
import { importPaths } from '@/server/import/run-import';
import { startTestServer, type TestServer } from '@/test/support/test-server';
import { AppDriver } from './app-driver';
import { createRemoteAdmin } from './remote-admin';

interface Fixtures {
  /** The real server with the production web build, on a throw-away copy of the sample songbooks. */
  server: TestServer;
  app: AppDriver;
  /** Another admin, who writes through the API. */
  remoteAdmin: Awaited<ReturnType<typeof createRemoteAdmin>>;
}

export const test = base.extend<Fixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructuring pattern
  server: async ({}, provide) => {
    const server = await startTestServer({
      webDirectory: resolve(process.env.WEB_DIRECTORY ?? 'dist/web'),
    });
    await importPaths(server.pool, SAMPLE_SONGBOOK_PATHS);
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  app: ({ page, server }, provide) => provide(new AppDriver(page, server.googleUrl)),
  remoteAdmin: async ({ server }, provide) => provide(await createRemoteAdmin(server)),
});

export { expect };
