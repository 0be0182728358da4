import { createMiddleware } from 'hono/factory';
import { secureHeaders } from 'hono/secure-headers';

export const setSecurityHeaders = secureHeaders({
  // `same-origin` would cut the sign-in popup off from its opener.
  crossOriginOpenerPolicy: false,
  // YouTube refuses to play in a frame that sends no referrer.
  referrerPolicy: 'strict-origin-when-cross-origin',
  // Without `includeSubDomains`, since the church's other hosts may not have HTTPS.
  strictTransportSecurity: 'max-age=15552000',
  xFrameOptions: 'DENY',
});

/** Many lyrics are licensed, so search engines are asked to leave every response out. */
export const forbidIndexing = createMiddleware((context, next) => {
  context.header('X-Robots-Tag', 'noindex, nofollow');
  return next();
});
