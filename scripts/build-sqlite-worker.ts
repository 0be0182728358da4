import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Writes `sqlite/worker.js` and `sqlite/sqlite3.wasm` under `webRootDirectory`. */
export async function buildSqliteWorker(webRootDirectory: string): Promise<void> {
  await build({
    entryPoints: [fileURLToPath(new URL('../lib/sqlite/worker.web.ts', import.meta.url))],
    outfile: join(webRootDirectory, 'sqlite', 'worker.js'),
    bundle: true,
    format: 'esm',
    target: 'es2022',
    minify: true,
  });
  await copyFile(
    createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    join(webRootDirectory, 'sqlite', 'sqlite3.wasm')
  );
}
