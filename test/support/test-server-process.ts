import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { buildServer } from '@/scripts/build-server';

/** Builds the production server outside the checkout. The caller removes the directory. */
export async function buildTemporaryServer(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'descant-server-'));
  await buildServer(directory);
  return directory;
}

/** Runs the server in `directory` on a free loopback port. If it exits, rejects with its stderr. */
export async function startServerProcess(directory: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ['server.js'], {
    cwd: directory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', GOOGLE_CLIENT_ID: '', ...settings },
  });
  const exit = once(child, 'close');
  const errorOutput = text(child.stderr);
  const logLines: string[] = [];
  const log = createInterface(child.stdout).on('line', (line) => logLines.push(line));

  await Promise.race([once(log, 'line'), exit]);
  if (logLines[0] === undefined) throw new Error(await errorOutput);

  return {
    url: `http://localhost:${JSON.parse(logLines[0]).port}`,
    pid: Number(child.pid),
    logLines,
    /** Returns the exit code, which is null if the signal killed the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
