import { createMiddleware } from 'hono/factory';

/** Returns a middleware that runs the rest of its requests one at a time, in order of arrival. */
export function createRequestQueue() {
  let lastRequest: Promise<unknown> = Promise.resolve();
  return createMiddleware((_context, next) => {
    // `next` resolves to the context, whose body the queue must not retain.
    const request = lastRequest.then(async () => {
      await next();
    });
    lastRequest = Promise.allSettled([request]);
    return request;
  });
}
