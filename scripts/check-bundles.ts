import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildServer } from './build-server';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const APP_PLATFORMS = ['android', 'ios', 'web'];
const FORBIDDEN_PATH = /^(?:dev|test|bench)\//;

function exportApp(outputDirectory: string): void {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  // The Hermes compiler has no build for Linux on Arm.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  const platforms = APP_PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(process.execPath, [expoCliPath, 'export', ...platforms, ...options], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://hymns.example.org',
    },
  });
}

/** Returns the paths, relative to the project, in every source map under `directory`. */
async function readSourcePaths(directory: string): Promise<string[]> {
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(
    mapNames.map(async (name) => JSON.parse(await readFile(join(directory, name), 'utf8')))
  );
  return sourceMaps.flatMap(({ sources }) => sources).map((path) => path.replace(/^\//, ''));
}

function checkBundle(name: string, modulePaths: string[]): void {
  // Without this, a change in the bundler's path format would let every bundle pass.
  if (!modulePaths.some((path) => path.startsWith('domain/'))) {
    throw new Error(`The ${name} bundle lists no path under domain/, so it cannot be checked.`);
  }
  const forbiddenPaths = modulePaths.filter((path) => FORBIDDEN_PATH.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${name} bundle contains development code: ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${name}: ${modulePaths.length} modules, none from dev/, test/ or bench/`);
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'descant-bundles-'));
try {
  exportApp(outputDirectory);
  for (const platform of APP_PLATFORMS) {
    const directory = join(outputDirectory, '_expo', 'static', 'js', platform);
    checkBundle(platform, await readSourcePaths(directory));
  }
  checkBundle('server', await buildServer(join(outputDirectory, 'server')));
} finally {
  await rm(outputDirectory, { recursive: true });
}
