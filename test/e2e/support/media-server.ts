import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { createTuneWav } from '@/dev/server/tunes';
import { startHttpServer } from '@/server/http/listen';

/** Serves the sample tune as WAV and as MP3, and the ways in which an audio link goes wrong. */
export async function startMediaServer() {
  const directory = await mkdtemp(join(tmpdir(), 'descant-media-'));
  await writeFile(join(directory, 'tune.wav'), createTuneWav('common-meter'));
  const requestedPaths = [];
  const shutdown = new AbortController();
  const app = new Hono()
    .use((context, next) => {
      requestedPaths.push(context.req.path);
      return next();
    })
    .get('/tune.wav', serveStatic({ root: directory }))
    .get('/tune.mp3', serveStatic({ root: 'test/fixtures' }))
    .get('/page.mp3', (context) => context.html('<h1>This file is private</h1>'))
    .get('/hanging.mp3', (context) =>
      once(shutdown.signal, 'abort').then(() => context.notFound())
    );
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  return {
    url: `http://127.0.0.1:${server.port}`,
    requestedPaths,
    async stop() {
      shutdown.abort();
      await server.stop();
      await rm(directory, { recursive: true });
    },
  };
}
