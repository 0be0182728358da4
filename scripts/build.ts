import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildServer } from './build-server';
import { buildWebApp } from './build-web';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await Promise.all([buildServer(OUTPUT_DIRECTORY), buildWebApp(join(OUTPUT_DIRECTORY, 'web'))]);
console.log(`Built the server and the web app in ${OUTPUT_DIRECTORY}`);
