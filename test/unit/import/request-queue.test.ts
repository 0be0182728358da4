import { setImmediate } from 'node:timers/promises';
import { Hono } from 'hono';
import { createRequestQueue } from '@/server/http/request-queue';

/** Requests `paths` at once, and returns the order in which their handlers start and end. */
async function listHandlerEvents(paths) {
  const events = [];
  const app = new Hono()
    .get('*', createRequestQueue(), async (context) => {
      events.push(`start ${context.req.path}`);
      await setImmediate();
      if (context.req.path === '/failing') throw new Error('The handler failed.');
      events.push(`end ${context.req.path}`);
      return context.body(null);
    })
    .onError((_, context) => context.body(null, 500));
  await Promise.all(paths.map((path) => app.request(path)));
  return events;
}

test('a request waits for the one before it', async () => {
  expect(await listHandlerEvents(['/a', '/b'])).toEqual([
    'start /a',
    'end /a',
    'start /b',
    'end /b',
  ]);
});

test('a failed request does not block the next', async () => {
  expect(await listHandlerEvents(['/failing', '/b'])).toContain('end /b');
});
