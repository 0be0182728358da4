import type { Hono } from 'hono';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { IdentityProvider } from '@/server/auth/google';

/** What an entry point supplies to `createApp`. */
export interface Services {
  pool: Pool;
  logger: Logger;
  sessionSecret: string;
  /** The origin that readers use, or undefined to take it from each request. */
  publicUrl: string | undefined;
  trustedProxyCount: number;
  /** Null if sign-in is not configured. */
  identityProvider: IdentityProvider | null;
  /** Handles the requests that match no API route. */
  webApp: Hono;
}
