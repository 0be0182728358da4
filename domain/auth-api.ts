import { z } from 'zod';
import { reportAs } from './text';

export const APP_SCHEME = 'descant';

/** Path of the server's page that Google redirects to. */
export const SIGN_IN_RETURN_PATH = '/auth/return';

/** The only address to which the return page forwards Google's response on a phone. */
export const SIGN_IN_APP_RETURN_URL = `${APP_SCHEME}://auth/return`;

/** Prefix of the OAuth `state` of a phone's request; the return page then waits for a tap. */
export const NATIVE_STATE_PREFIX = 'native.';

/** `GET /auth/config`. `googleClientId` is null if sign-in is not configured. */
export const authConfigSchema = z.object({
  googleClientId: z.string().nullable(),
  redirectUri: z.string(),
});

/** `POST /auth/google`. The ID token's nonce must be the lowercase hex SHA-256 of `secret`. */
export const signInRequestSchema = z.object({
  idToken: z.string(reportAs('required')).min(1, reportAs('required')),
  secret: z.string(reportAs('required')).min(1, reportAs('required')),
});

export const adminSessionSchema = z.object({
  token: z.string(),
  uid: z.string(),
  email: z.string(),
  isAdmin: z.boolean(),
});

export type AuthConfig = z.infer<typeof authConfigSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type AdminSession = z.infer<typeof adminSessionSchema>;
