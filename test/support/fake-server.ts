import { randomUUID } from 'node:crypto';
import { type Context, Hono } from 'hono';
import { ACCOUNTS } from '@/dev/google/accounts';
import { SIGN_IN_RETURN_PATH, type SignInRequest, signInRequestSchema } from '@/domain/auth-api';
import { formatVersionTag, VERSION_HEADER } from '@/domain/sync-api';
import { ApiError } from '@/server/http/api-error';
import { createErrorHandler } from '@/server/http/error-handler';
import { startHttpServer } from '@/server/http/listen';
import { validateJson } from '@/server/http/validation';
import { createFakeLibrary, type FakeLibrary, type LibraryContent } from './fake-server-library';
import { createFakeAdminRoutes } from './fake-server-writes';

const STATUS_FAULTS = {
  401: 'unauthorized',
  403: 'not_admin',
  409: 'stale_state',
  500: 'internal_error',
} as const;

/** `timeout` never answers, and `offline` drops the connection. */
type Fault = keyof typeof STATUS_FAULTS | 'timeout' | 'offline';
type Account = typeof ACCOUNTS.admin;

async function injectFault(context: Context, fault: Fault): Promise<Response> {
  if (typeof fault === 'number') {
    return context.json(new ApiError(fault, STATUS_FAULTS[fault]).body, fault);
  }
  if (fault === 'offline') context.env.incoming.socket.destroy();
  return new Promise(() => {});
}

function createReadRoutes({ getSnapshot, getChanges }: FakeLibrary) {
  const routes = new Hono();
  routes.get('/meta', (context) => context.json(getSnapshot().meta));
  for (const list of ['hymns', 'filters', 'boards'] as const) {
    routes.get(`/${list}`, (context) => {
      context.header(VERSION_HEADER, formatVersionTag(getSnapshot().meta));
      return context.json(getSnapshot()[list]);
    });
  }
  return routes.get('/changes', (context) => {
    const { version, updatedAt } = context.req.query();
    const changes = getChanges({ version: Number(version), updatedAt: Number(updatedAt) });
    if (!changes) throw new ApiError(410, 'version_unknown');
    return context.json(changes);
  });
}

/** Returns an unsigned JWT, from which the app can read an expiry one hour ahead. */
function createSessionToken(): string {
  const claims = { jti: randomUUID(), exp: Math.floor(Date.now() / 1000) + 3600 };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

/** Starts an in-memory server on loopback. `content`, if given, is published as version 1. */
export async function startFakeServer(content: Partial<LibraryContent> = {}) {
  const library = createFakeLibrary();
  library.publishVersion(content);
  const adminUids = new Set([ACCOUNTS.admin.sub]);
  const accountsByCredential = new Map<string | undefined, Account>();
  let activeFault: Fault | null = null;

  function signIn(account: Account): string {
    const token = createSessionToken();
    accountsByCredential.set(`Bearer ${token}`, account);
    return token;
  }

  function requireAdmin(credential: string | undefined): Account {
    const account = accountsByCredential.get(credential);
    if (!account) throw new ApiError(401, 'unauthorized');
    if (!adminUids.has(account.sub)) throw new ApiError(403, 'not_admin');
    return account;
  }

  const app = new Hono()
    .use((context, next) => (activeFault ? injectFault(context, activeFault) : next()))
    .route('/', createReadRoutes(library))
    .get('/auth/config', (context) =>
      context.json({
        googleClientId: 'fake-client',
        redirectUri: new URL(SIGN_IN_RETURN_PATH, context.req.url).href,
      })
    )
    .post('/auth/google', validateJson(signInRequestSchema), (context) => {
      const { idToken, secret } = context.req.valid('json');
      const account = requireAdmin(`${idToken} ${secret}`);
      const { sub: uid, email } = account;
      return context.json({ token: signIn(account), uid, email, isAdmin: true });
    })
    .use((context, next) => {
      requireAdmin(context.req.header('Authorization'));
      return next();
    })
    .route('/', createFakeAdminRoutes(library))
    .onError(createErrorHandler(console));
  const { port, stop } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

  return {
    url: `http://127.0.0.1:${port}`,
    library,
    adminUids,
    stop,
    /** Applies `fault` to every request until it is set to null. */
    setFault(fault: Fault | null): void {
      activeFault = fault;
    },
    createAdminToken: async () => signIn(ACCOUNTS.admin),
    async createSignInRequest(account: Account = ACCOUNTS.admin): Promise<SignInRequest> {
      const request = { idToken: randomUUID(), secret: randomUUID() };
      accountsByCredential.set(`${request.idToken} ${request.secret}`, account);
      return request;
    },
  };
}
