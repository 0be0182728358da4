import { createMiddleware } from 'hono/factory';
import { ApiError } from '@/server/http/api-error';
import type { AdminEnv } from '@/server/http/types';
import type { Services } from '@/server/services';
import { findAdmin } from './admins';
import { verifySessionToken } from './session';

/** Reads the allow list on every request, so that a removal does not wait for a token to expire. */
export function createAdminGuard({ pool, sessionSecret, logger }: Services) {
  return createMiddleware<AdminEnv>(async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const adminId = token && (await verifySessionToken(sessionSecret, token));
    if (!adminId) throw new ApiError(401, 'unauthorized');
    const admin = await findAdmin(pool, adminId);
    if (!admin) throw new ApiError(403, 'not_admin');

    context.set('admin', admin);
    context.header('Cache-Control', 'no-store');
    await next();

    const { method, path } = context.req;
    if (method !== 'GET') {
      logger.info({ adminId, method, path, status: context.res.status }, 'Admin request');
    }
  });
}
