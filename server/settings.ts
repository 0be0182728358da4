import { existsSync } from 'node:fs';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const DATABASE_URL_RULE = 'must be an address such as postgres://USER:PASSWORD@HOST:5432/DATABASE';
const SECRET_RULE = `must be ${MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)`;
const PUBLIC_URL_RULE = 'must be an https address with no path, such as https://hymns.example.org';

/** Google redirects only to https, or to http on localhost. */
function isPublicOrigin(address: string): boolean {
  const url = URL.parse(address);
  if (!url || url.href !== `${url.origin}/`) return false;
  return url.protocol === 'https:' || (url.protocol === 'http:' && url.hostname === 'localhost');
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_RULE).regex(/^postgres(?:ql)?:\/\//, DATABASE_URL_RULE),
});

export const listenSettingsSchema = z.object({
  PORT: z.coerce.number('must be a port from 0 to 65535').int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
});

export const serverSettingsSchema = z
  .object({
    ...databaseSettingsSchema.shape,
    ...listenSettingsSchema.shape,
    SESSION_SECRET: z.string(SECRET_RULE).min(MIN_SECRET_LENGTH, SECRET_RULE),
    PUBLIC_URL: z.string().refine(isPublicOrigin, PUBLIC_URL_RULE).optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number('must be a whole number').int().min(0).default(0),
  })
  .refine((settings) => !settings.GOOGLE_CLIENT_ID || settings.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'must be set when GOOGLE_CLIENT_ID is',
  });

/**
 * Reads settings from the environment, and from `.env` where the environment has none. An empty
 * value counts as unset. The thrown error has one line for each invalid setting.
 */
export function loadSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`);
  throw new Error(lines.join('\n'));
}
