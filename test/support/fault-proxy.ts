import { once } from 'node:events';
import { createServer, get, type OutgoingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

interface Reply {
  path: string;
  status: number;
  headers: OutgoingHttpHeaders;
  /** As sent, so possibly compressed. */
  body: Buffer;
}

/** Delivers the server's `reply` to `response`, or does something else in its place. */
type ReplyHandler = (response: ServerResponse, reply: Reply) => unknown;

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

export function sendReply(response: ServerResponse, { status, headers, body }: Reply): void {
  response.writeHead(status, headers).end(body);
}

/** Returns a handler that sends `fraction` of the body and then cuts the connection. */
export function cutReplyAt(fraction: number): ReplyHandler {
  return (response, { status, headers, body }) =>
    response
      .writeHead(status, headers)
      .write(body.subarray(0, Math.floor(body.length * fraction)), () => response.destroy());
}

export function sendLoginPage(response: ServerResponse): void {
  response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Log in to use Wi-Fi</h1>');
}

/** Starts a proxy for GET requests that records each reply. `handlers` injects faults by path. */
export async function startFaultProxy(serverUrl: string) {
  const replies: Reply[] = [];
  const handlers = new Map<string, ReplyHandler>();
  const server = createServer(async (request, response) => {
    try {
      const url = new URL(serverUrl + request.url);
      const [upstream] = await once(get(url, { headers: request.headers }), 'response');
      const { statusCode: status, headers } = upstream;
      const reply = { path: url.pathname, status, headers, body: await buffer(upstream) };
      replies.push(reply);
      await (handlers.get(reply.path) ?? sendReply)(response, reply);
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handlers,
    /** Returns the replies since the last call. */
    takeReplies: () => replies.splice(0),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
