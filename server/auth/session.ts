import { jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const ISSUER = 'descant';
const AUDIENCE = 'descant-admin';
const LIFETIME = '8 hours';

export function createSessionToken(sessionSecret: string, adminId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuer(ISSUER)
    .setAudience(AUDIENCE)
    .setSubject(adminId)
    .setIssuedAt()
    .setExpirationTime(LIFETIME)
    .sign(Buffer.from(sessionSecret));
}

/** Returns the admin id in `token`, or null if the token is invalid or expired. */
export async function verifySessionToken(sessionSecret: string, token: string) {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(sessionSecret), {
      algorithms: [ALGORITHM],
      issuer: ISSUER,
      audience: AUDIENCE,
      requiredClaims: ['exp'],
    });
    return payload.sub ?? null;
  } catch {
    return null;
  }
}
