import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { isConnectionError } from '@/server/database/errors';
import { ApiError } from './api-error';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator throws this for a body that it cannot parse.
  if (error instanceof HTTPException) return new ApiError(400, 'invalid_json');
  if (isConnectionError(error)) return new ApiError(503, 'server_unavailable');
  return new ApiError(500, 'internal_error');
}

export function createErrorHandler(logger: Pick<Logger, 'error'>): ErrorHandler {
  return (error, context) => {
    const { status, body } = convertToApiError(error);
    if (status >= 500) {
      // The route pattern and the stack only: a path can name the hymn that someone reads, and
      // a pg error object holds the connection's password.
      const route = `${context.req.method} ${routePath(context)}`;
      logger.error({ route, status, stack: error.stack }, 'Request failed');
    }
    if (status === 401) context.header('WWW-Authenticate', 'Bearer');
    return context.json(body, status, { 'Cache-Control': 'no-store' });
  };
}
