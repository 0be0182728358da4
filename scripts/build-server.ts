import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');

/** Bundled CommonJS packages call `require` for Node's built-ins, which an ES module lacks. */
const REQUIRE_BANNER =
  "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);";

/** Gives the output directory the same `start` and `admin` commands as the checkout. */
const PACKAGE_MANIFEST = {
  private: true,
  type: 'module',
  scripts: { start: 'node server.js', admin: 'node admin.js' },
};

/**
 * Writes `server.js`, `admin.js` and the migrations. They need Node and no installed package.
 * Returns the paths of the bundled source files, relative to the project directory.
 */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: {
      server: join(SERVER_DIRECTORY, 'main.ts'),
      admin: join(SERVER_DIRECTORY, 'cli', 'main.ts'),
    },
    outdir: outputDirectory,
    bundle: true,
    metafile: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: REQUIRE_BANNER },
  });
  await cp(join(SERVER_DIRECTORY, 'migrations'), join(outputDirectory, 'migrations'), {
    recursive: true,
  });
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(PACKAGE_MANIFEST, null, 2));
  return Object.keys(metafile.inputs);
}
