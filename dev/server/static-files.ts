import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { buildSqliteWorker } from '@/scripts/build-sqlite-worker';
import { createTuneWav, TUNES, type TuneName } from './tunes';

const STATIC_DIRECTORY = fileURLToPath(new URL('../../.cache/dev-static', import.meta.url));
const TUNES_PATH = '/sample-tunes';

export function getTunePath(name: TuneName): string {
  return `${TUNES_PATH}/${name}.wav`;
}

/** Writes the files that Metro cannot serve, and returns the middleware that serves them. */
export async function createStaticFileHandler() {
  await buildSqliteWorker(STATIC_DIRECTORY);
  await mkdir(join(STATIC_DIRECTORY, TUNES_PATH), { recursive: true });
  for (const name of Object.keys(TUNES) as TuneName[]) {
    await writeFile(join(STATIC_DIRECTORY, getTunePath(name)), createTuneWav(name));
  }
  return serveStatic({
    root: STATIC_DIRECTORY,
    onFound: (filePath, context) => {
      // Hono's table of media types has no entry for WAV.
      if (filePath.endsWith('.wav')) context.header('Content-Type', 'audio/wav');
    },
  });
}
