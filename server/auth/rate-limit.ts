import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '@/server/http/api-error';

const MAX_FAILED_ATTEMPTS = 10;
const WINDOW_SECONDS = 60;

/**
 * Each proxy appends its peer's address to X-Forwarded-For. Only the last `trustedProxyCount`
 * elements are read, because the client itself can send any that come before them.
 */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  return [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount)?.trim() ?? socketAddress;
}

/** Limits each client's failed attempts. An address stays in memory for one window only. */
export function createSignInLimiter(trustedProxyCount: number) {
  const limiter = new RateLimiterMemory({ points: MAX_FAILED_ATTEMPTS, duration: WINDOW_SECONDS });
  return createMiddleware(async (context, next) => {
    const clientAddress = getClientAddress(context, trustedProxyCount);
    await limiter.consume(clientAddress).catch(({ msBeforeNext }: RateLimiterRes) => {
      context.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new ApiError(429, 'rate_limited');
    });
    await next();
    if (context.res.ok) await limiter.reward(clientAddress);
  });
}
