import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { createRemoteJWKSet, exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { z } from 'zod';
import { SIGN_IN_RETURN_PATH } from '@/domain/auth-api';
import type { IdentityProvider } from '@/server/auth/google';
import { startHttpServer } from '@/server/http/listen';
import { ACCOUNTS } from './accounts';
import { renderPickerPage } from './picker-page';

const ALGORITHM = 'RS256';
const CLIENT_ID = 'descant-development';
const ISSUER = 'descant-google-stand-in';
const TOKEN_LIFETIME_SECONDS = 3600;

/** The parameters that Google requires of a request for an ID token with an e-mail address. */
const validateAuthorization = zValidator(
  'query',
  z.object({
    client_id: z.literal(CLIENT_ID),
    response_type: z.literal('id_token'),
    redirect_uri: z.url({ protocol: /^https?$/ }).endsWith(SIGN_IN_RETURN_PATH),
    scope: z.string().includes('openid').includes('email'),
    nonce: z.string().min(1),
    state: z.string(),
    // Google refuses PKCE parameters unless the response type is `code`.
    code_challenge_method: z.never().optional(),
  })
);
const validateChoice = zValidator('form', z.object({ account: z.enum(['admin', 'visitor']) }));

/** Starts an account picker at /authorize, with a signing key that lasts until it stops. */
export async function startGoogleStandIn(address: { port: number; host?: string }) {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);

  /** `claims` override the defaults, which are those of a Google Workspace account. */
  function signIdToken(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(Date.now() / 1000);
    const defaults = { iss: ISSUER, aud: CLIENT_ID, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
    return new SignJWT({ ...defaults, email_verified: true, hd: 'example.org', ...claims })
      .setProtectedHeader({ alg: ALGORITHM })
      .sign(privateKey);
  }

  const app = new Hono()
    .get('/certs', async (context) => context.json({ keys: [await exportJWK(publicKey)] }))
    .get('/authorize', validateAuthorization, (context) => context.html(renderPickerPage()))
    .post('/authorize', validateAuthorization, validateChoice, async (context) => {
      const { redirect_uri, nonce, state } = context.req.valid('query');
      const idToken = await signIdToken({ ...ACCOUNTS[context.req.valid('form').account], nonce });
      const fragment = new URLSearchParams({ state, id_token: idToken });
      return context.redirect(`${redirect_uri}#${fragment}`, 303);
    });

  const { port, stop } = await startHttpServer(app, address);
  const url = `http://${address.host ?? 'localhost'}:${port}`;
  const provider: IdentityProvider = {
    clientId: CLIENT_ID,
    issuers: [ISSUER],
    getSigningKey: createRemoteJWKSet(new URL('/certs', url)),
  };
  return { url, port, provider, signIdToken, stop };
}
