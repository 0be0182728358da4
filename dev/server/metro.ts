import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_ROOT = fileURLToPath(new URL('..', import.meta.url));

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts Expo's bundler on the entry point in dev/. */
export function startMetro(ports: { metro: number; api: number; google: number }) {
  const expoArguments = [EXPO_CLI_PATH, 'start', EXPO_ROOT, '--port', String(ports.metro)];
  const child = spawn(process.execPath, expoArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(ports.api),
      EXPO_PUBLIC_DEV_GOOGLE_PORT: String(ports.google),
    },
  });
  const exit = once(child, 'exit');

  const ready = new Promise<void>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      // Metro's own address is not shown, because an app opened there cannot reach the API.
      if (line.includes('Waiting on')) resolve();
      else console.log(line);
    });
  });

  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }
  return { ready, exit, stop };
}
