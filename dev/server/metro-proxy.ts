import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Context } from 'hono';
import { createProxyServer } from 'http-proxy-3';

/** Forwards to Metro with the Host header intact, so that the URLs it writes use our origin. */
export function createMetroProxy(metroPort: number) {
  const proxy = createProxyServer({ target: `http://localhost:${metroPort}` });
  proxy.on('error', (_error, _request, response) => response.destroy());
  return {
    forwardRequest(context: Context): Response {
      proxy.web(context.env.incoming, context.env.outgoing);
      return RESPONSE_ALREADY_SENT;
    },
    forwardUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
      proxy.ws(request, socket, head);
    },
  };
}
