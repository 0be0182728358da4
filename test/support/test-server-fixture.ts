import { backUpLibrary, publishLibrary } from './sync-library';
import { startTestServer, type TestServer } from './test-server';
import { type ApiClient, createApiClient } from './test-server-client';

export const BOARD = {
  id: 'sunday',
  name: 'Sunday morning',
  date: '2027-01-10',
  entries: [{ hymnId: 'hymn-1', title: 'Evening Song 1', verses: [1, 3] }],
};

/**
 * Starts one server for the enclosing suite. Before each test its library is at version 1, with
 * `hymnCount` hymns in the songbook "bay".
 */
export function setUpTestServer(hymnCount = 5) {
  const fixture = {} as { server: TestServer; admin: ApiClient; reader: ApiClient };
  let clearLibrary: () => Promise<void>;

  beforeAll(async () => {
    fixture.server = await startTestServer();
    fixture.admin = createApiClient(fixture.server.url, await fixture.server.createAdminToken());
    fixture.reader = createApiClient(fixture.server.url);
    clearLibrary = await backUpLibrary(fixture.server.pool);
  });
  beforeEach(async () => {
    await clearLibrary();
    await publishLibrary(fixture.server.pool, hymnCount);
  });
  afterAll(() => fixture.server.stop());
  return fixture;
}

export function expectError(response, status: number, error: object): void {
  expect({ status: response.status, error: response.body.error }).toMatchObject({ status, error });
}
