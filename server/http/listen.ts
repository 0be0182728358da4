import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** Longer than common proxies keep an idle connection, so that they never reuse a closed one. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** A congregation's phones connect within the same second. */
const CONNECTION_BACKLOG = 4096;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface HttpServer {
  server: Server;
  port: number;
  /** Stops accepting requests, and gives those in progress `gracePeriodMs` to finish. */
  stop(gracePeriodMs?: number): Promise<void>;
}

async function stopServer(server: Server, gracePeriodMs: number): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
  // `close` ends only the connections that are idle when it is called.
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await new Promise((resolve) => server.close(resolve));
  clearTimeout(timeout);
  clearInterval(interval);
}

/** A `port` of 0 selects a free one. Without `host`, the server listens on every interface. */
export async function startHttpServer(
  app: Pick<Hono, 'fetch'>,
  address: { port: number; host?: string }
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch)
  );
  await once(server.listen({ ...address, backlog: CONNECTION_BACKLOG }), 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    stop: (gracePeriodMs = 0) => stopServer(server, gracePeriodMs),
  };
}
