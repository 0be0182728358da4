import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { compareFileNames, isSystemFile } from './file-names';
import { createImportLimits } from './limits';
import { FileError } from './messages';
import type { InputFile } from './types';

/** Also ends a cycle of symbolic links. */
const MAX_DIRECTORY_DEPTH = 20;

/** Loads the files at `paths` and in the directories at `paths`. Throws before passing a limit. */
export async function readPaths(paths: string[]): Promise<InputFile[]> {
  const limits = createImportLimits();
  const inputs: InputFile[] = [];

  async function visitPath(path: string, name: string, depth: number): Promise<void> {
    if (depth > MAX_DIRECTORY_DEPTH) {
      throw new FileError('nested_too_deeply', { limit: MAX_DIRECTORY_DEPTH });
    }
    const stats = await stat(path);
    if (stats.isDirectory()) {
      const entries = (await readdir(path)).filter((entry) => !isSystemFile(entry));
      for (const entry of entries.sort(compareFileNames)) {
        await visitPath(join(path, entry), `${name}/${entry}`, depth + 1);
      }
    } else if (stats.isFile()) {
      const isNested = depth > 0;
      limits.addInputFile(stats.size, isNested);
      inputs.push({ name, bytes: await readFile(path), isNested });
    }
  }

  for (const path of paths) {
    const previousCount = inputs.length;
    await visitPath(path, basename(path), 0);
    if (inputs.length === previousCount) throw new Error(`${path} holds no files to import.`);
  }
  return inputs;
}
