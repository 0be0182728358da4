import { createHash } from 'node:crypto';
import { copyFile, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/**
 * Writes the SQLite worker to `sqlite/` under `webRootDirectory`. Its entry, `worker.js`, only
 * imports a file with a content hash in its name: the service worker would download any other file
 * a second time on the first visit.
 */
export async function buildSqliteWorker(webRootDirectory: string): Promise<void> {
  const directory = join(webRootDirectory, 'sqlite');
  const entryPath = join(directory, 'worker.js');
  const wasmPath = createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  await build({
    entryPoints: [fileURLToPath(new URL('../lib/sqlite/worker.web.ts', import.meta.url))],
    outfile: entryPath,
    bundle: true,
    format: 'esm',
    target: 'es2022',
    minify: true,
  });

  const hash = createHash('md5');
  for (const path of [entryPath, wasmPath]) hash.update(await readFile(path));
  const baseName = `worker-${hash.digest('hex')}`;
  await rename(entryPath, join(directory, `${baseName}.js`));
  await copyFile(wasmPath, join(directory, `${baseName}.wasm`));
  await writeFile(entryPath, `import './${baseName}.js';\n`);
}
