import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { z } from 'zod';
import type { SignInRequest } from '@/domain/auth-api';
import { ApiError } from '@/server/http/api-error';

const CLOCK_TOLERANCE_SECONDS = 30;
/** jose's codes for a key set that timed out, had an error status, or was not a key set. */
const KEY_DOWNLOAD_ERROR_CODES = ['ERR_JWKS_TIMEOUT', 'ERR_JOSE_GENERIC', 'ERR_JWKS_INVALID'];

/** The issuer of ID tokens that the server trusts. */
export interface IdentityProvider {
  clientId: string;
  issuers: string[];
  getSigningKey: JWTVerifyGetKey;
}

export interface GoogleAccount {
  sub: string;
  email: string;
  /** Whether Google hosts the mailbox. Any other address may have changed owner unnoticed. */
  isEmailAuthoritative: boolean;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().toLowerCase(),
  email_verified: z.boolean().default(false),
  hd: z.string().optional(),
});

export function createGoogleProvider(clientId: string): IdentityProvider {
  return {
    clientId,
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    getSigningKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  };
}

async function readVerifiedClaims(provider: IdentityProvider, idToken: string) {
  try {
    const { payload } = await jwtVerify(idToken, provider.getSigningKey, {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: provider.clientId,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.safeParse(payload).data;
  } catch (error) {
    const isTokenInvalid =
      error instanceof errors.JOSEError && !KEY_DOWNLOAD_ERROR_CODES.includes(error.code);
    if (isTokenInvalid) return undefined;
    throw new ApiError(503, 'server_unavailable', {
      message: "Google's signing keys could not be downloaded.",
    });
  }
}

/** Returns the account of an ID token that was issued for this client and for `secret`. */
export async function verifyIdToken(
  provider: IdentityProvider,
  { idToken, secret }: SignInRequest
): Promise<GoogleAccount> {
  const claims = await readVerifiedClaims(provider, idToken);
  const expectedNonce = createHash('sha256').update(secret).digest('hex');
  if (claims?.nonce !== expectedNonce) throw new ApiError(401, 'unauthorized');

  const { sub, email, email_verified, hd } = claims;
  const isHostedByGoogle = email.endsWith('@gmail.com') || Boolean(hd);
  return { sub, email, isEmailAuthoritative: email_verified && isHostedByGoogle };
}
