import { type Href, router } from 'expo-router';
import {
  act,
  configure,
  fireEvent,
  getMockContext,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import '@/components/admin/admin-screens';
import { RuntimeGate } from '@/components/app/RuntimeGate';
import { createObservable } from '@/lib/observable';
import { createPreferences } from '@/services/preferences/preferences';
import { startFakeServer } from '@/test/support/fake-server';
import { createMemoryStorage } from '@/test/support/memory-storage';
import { createMemoryDriver } from '@/test/support/sqlite';
import { mockGoogleResponse } from './google';
import { LIBRARY, PUBLICATION_DETAIL, SETLIST } from './library';
import { PHONE_WINDOW, setWindowSize } from './phone';

configure({ asyncUtilTimeout: 20_000 });

// Every route loads here, because transforming one inside a test could exceed its timeout.
const routeContext = getMockContext('./app');
for (const path of routeContext.keys()) routeContext(path);

let server;
let services;

/** The fake server keeps no history, and accepts only sign-in secrets that it generated. */
async function stubMissingRoutes() {
  const token = await server.createAdminToken();
  const bodiesByPath = {
    '/auth/google': { token, uid: 'admin', email: 'admin@example.org', isAdmin: true },
    '/history': { publications: [PUBLICATION_DETAIL.publication], nextBefore: null },
    '/history/1': PUBLICATION_DETAIL,
  };
  const { fetch } = globalThis;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const body = bodiesByPath[new URL(url).pathname];
    return body ? Response.json(body) : fetch(url, init);
  });
}

beforeAll(async () => {
  server = await startFakeServer(LIBRARY);
  await stubMissingRoutes();
});

afterAll(() => server.stop());

beforeEach(async () => {
  // SQLite and HTTP are real, so their results arrive outside any `act` call.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setWindowSize(PHONE_WINDOW);
  services = {
    sqliteDriver: createMemoryDriver(),
    storage: createMemoryStorage(),
    network: createObservable(true),
    serverUrl: server.url,
    googleAuthorizationEndpoint: `${server.url}/authorize`,
  };
  const { setlists } = createPreferences(services.storage);
  await setlists.updateValue(() => [{ ...SETLIST, id: 'list-1' }]);
});

/** Starts the app at `initialUrl`. A second call in one test keeps the device's stored data. */
export function launchApp(initialUrl = '/'): void {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeGate services={services}>{children}</RuntimeGate>,
  });
  // `renderRouter` installs fake timers, under which real requests would time out.
  jest.useRealTimers();
}

export function openScreen(href: Href): void {
  act(() => router.navigate(href));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1));
}

export async function signInAsAdmin(): Promise<void> {
  mockGoogleResponse({ id_token: 'id-token' });
  await waitFor(() => expect(screen.getByTestId('sign-in-google')).toBeEnabled());
  fireEvent.press(screen.getByTestId('sign-in-google'));
}
