import { Hono } from 'hono';
import { languageDetector } from 'hono/language';
import {
  type AdminSession,
  type AuthConfig,
  SIGN_IN_RETURN_PATH,
  signInRequestSchema,
} from '@/domain/auth-api';
import { resolveAdmin } from '@/server/auth/admins';
import { verifyIdToken } from '@/server/auth/google';
import { createSignInLimiter } from '@/server/auth/rate-limit';
import { RETURN_PAGE_POLICY, renderReturnPage } from '@/server/auth/return-page';
import { RETURN_PAGE_TEXTS, type ReturnPageLanguage } from '@/server/auth/return-page-texts';
import { createSessionToken } from '@/server/auth/session';
import { ApiError } from '@/server/http/api-error';
import { limitResourceBody, validateJson } from '@/server/http/validation';
import type { Services } from '@/server/services';

const detectLanguage = languageDetector({
  order: ['header'],
  caches: false,
  supportedLanguages: Object.keys(RETURN_PAGE_TEXTS),
  fallbackLanguage: 'en',
});

export function createAuthRoutes(services: Services) {
  const { pool, logger, identityProvider } = services;
  const routes = new Hono();

  routes.get('/auth/config', (context) => {
    const config: AuthConfig = {
      googleClientId: identityProvider?.clientId ?? null,
      redirectUri: new URL(SIGN_IN_RETURN_PATH, services.publicUrl ?? context.req.url).href,
    };
    return context.json(config, 200, { 'Cache-Control': 'no-store' });
  });

  routes.get(SIGN_IN_RETURN_PATH, detectLanguage, (context) =>
    context.html(renderReturnPage(context.var.language as ReturnPageLanguage), 200, {
      'Content-Security-Policy': RETURN_PAGE_POLICY,
      'Cache-Control': 'no-store',
    })
  );

  routes.post(
    '/auth/google',
    createSignInLimiter(services.trustedProxyCount),
    limitResourceBody,
    validateJson(signInRequestSchema),
    async (context) => {
      if (!identityProvider) throw new ApiError(404, 'sign_in_not_configured');
      const account = await verifyIdToken(identityProvider, context.req.valid('json'));
      const admin = await resolveAdmin(pool, account);
      if (!admin) throw new ApiError(403, 'not_admin');

      logger.info({ adminId: admin.id }, 'Admin signed in');
      const token = await createSessionToken(services.sessionSecret, admin.id);
      const session: AdminSession = { token, uid: admin.id, email: admin.email, isAdmin: true };
      return context.json(session, 200, { 'Cache-Control': 'no-store' });
    }
  );

  return routes;
}
