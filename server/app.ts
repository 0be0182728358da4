import { Hono } from 'hono';
import { createAdminGuard } from '@/server/auth/admin-guard';
import { ApiError } from '@/server/http/api-error';
import { createErrorHandler } from '@/server/http/error-handler';
import { forbidIndexing, setSecurityHeaders } from '@/server/http/security-headers';
import { createAuthRoutes } from '@/server/routes/auth';
import { createBoardRoutes } from '@/server/routes/boards';
import { createExportRoutes } from '@/server/routes/exports';
import { createFilterRoutes } from '@/server/routes/filters';
import { createHealthRoutes } from '@/server/routes/health';
import { createHistoryRoutes } from '@/server/routes/history';
import { createHymnRoutes } from '@/server/routes/hymns';
import { createImportRoutes } from '@/server/routes/imports';
import { createMoveRoutes } from '@/server/routes/moves';
import { createSyncRoutes } from '@/server/routes/sync';
import type { Services } from './services';

/** Admin and public routes share path prefixes, so the guard is attached to each admin route. */
function createAdminRoutes(services: Services): Hono {
  const { pool } = services;
  const routes = new Hono()
    .route('/', createHymnRoutes(pool))
    .route('/', createMoveRoutes(pool))
    .route('/', createFilterRoutes(pool))
    .route('/', createBoardRoutes(pool))
    .route('/', createHistoryRoutes(pool))
    .route('/', createImportRoutes(pool))
    .route('/', createExportRoutes(pool));

  const guardedRoutes = new Hono();
  const requireAdmin = createAdminGuard(services);
  // The route table has one element per middleware; the map leaves one per endpoint.
  const endpoints = new Map(routes.routes.map((route) => [route.method + route.path, route]));
  for (const { method, path } of endpoints.values()) guardedRoutes.on(method, path, requireAdmin);
  return guardedRoutes.route('/', routes);
}

export function createApp(services: Services): Hono {
  return new Hono()
    .use(setSecurityHeaders, forbidIndexing)
    .route('/', createHealthRoutes(services.pool))
    .route('/', createSyncRoutes(services.pool))
    .route('/', createAuthRoutes(services))
    .route('/', createAdminRoutes(services))
    .route('/', services.webApp)
    .notFound((context) => context.json(new ApiError(404, 'not_found').body, 404))
    .onError(createErrorHandler(services.logger));
}
