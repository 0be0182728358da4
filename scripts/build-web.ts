import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { buildSqliteWorker } from './build-sqlite-worker';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const COMPRESSIBLE_FILE = /\.(?:html|js|css|json|webmanifest|wasm|ttf|svg|ico)$/;
/** Paths that the server answers itself. Every other navigation gets the app. */
const SERVER_PATH =
  /^\/(?:auth|boards|catalog|changes|exports|filters|health|history|hymns|imports|meta|songbooks)(?:[/?]|$)/;

async function exportApp(outputDirectory: string): Promise<void> {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--output-dir', resolve(outputDirectory)],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    }
  );
}

/** Without `skipWaiting`, a new release takes over only after every tab of the old one closes. */
async function generateServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The browser fetches the large icons itself, when the app is installed.
    globIgnores: ['**/*[aA][dD][mM][iI][nN]*.js', 'icons/!(favicon).png', 'metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATH],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}

async function writeCompressedSiblings(path: string): Promise<void> {
  const content = await readFile(path);
  // Quality 11 takes over twice as long and saves about 2%.
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, brotliOptions));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Replaces `outputDirectory` with the production web app. */
export async function buildWebApp(outputDirectory: string): Promise<void> {
  await exportApp(outputDirectory);
  await buildSqliteWorker(outputDirectory);
  await generateServiceWorker(outputDirectory);
  const paths = await readdir(outputDirectory, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => COMPRESSIBLE_FILE.test(path))
      .map((path) => writeCompressedSiblings(join(outputDirectory, path)))
  );
}
