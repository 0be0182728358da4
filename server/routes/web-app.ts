import { serveStatic } from '@hono/node-server/serve-static';
import { type Context, Hono } from 'hono';

/** Expo puts a content hash before the extension or the pixel density. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(?:@\dx)?\.[^/]+$/;

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web writes its style sheet and style attributes at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  'media-src https: http:',
  'frame-src https://www.youtube-nocookie.com',
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

function setFileHeaders(filePath: string, context: Context): void {
  const isImmutable = HASHED_FILE_NAME.test(filePath);
  context.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  context.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  context.header('Vary', 'Accept-Encoding');
}

/** Serves the built web app. Any other page address gets index.html, whose router resolves it. */
export function createWebAppRoutes(webDirectory: string) {
  const options = { root: webDirectory, precompressed: true, onFound: setFileHeaders };
  const serveIndexPage = serveStatic({ ...options, path: 'index.html' });
  return new Hono().get('*', serveStatic(options), (context, next) =>
    context.req.header('Accept')?.includes('text/html') ? serveIndexPage(context, next) : next()
  );
}
