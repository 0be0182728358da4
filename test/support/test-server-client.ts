import type { CatalogEntry } from '@/domain/admin-api';
import type { Meta } from '@/domain/sync-api';

interface Resource {
  id: string;
  version?: number;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** A client that returns every response, whatever its status. */
export function createApiClient(serverUrl: string, token?: string) {
  /** A string `body` is sent as it is, and any other as JSON. */
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  /** Returns the body of a GET that must succeed. */
  async function readJson(path: string) {
    const { status, body } = await sendRequest('GET', path);
    if (status !== 200) throw new Error(`GET ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    sendRequest,
    readJson,
    /** Saves on top of `hymn.version`, or creates the hymn if it has no version. */
    saveHymn: (hymn: Resource) =>
      sendRequest('PUT', `/hymns/${hymn.id}`, { ...hymn, baseVersion: hymn.version }),
    async editHymn(id: string, fields: object) {
      return this.saveHymn({ ...(await readJson(`/hymns/${id}`)), ...fields });
    },
    async deleteHymn(id: string) {
      return sendRequest(
        'DELETE',
        `/hymns/${id}?baseVersion=${(await readJson(`/hymns/${id}`)).version}`
      );
    },
    /** Replaces the lists in `lists` and keeps the others. */
    async editFilters(lists: object) {
      const base = await readJson('/filters');
      return sendRequest('PUT', '/filters', { ...base, ...lists, base });
    },
    saveBoard: (board: Resource) =>
      sendRequest('PUT', `/boards/${board.id}`, { ...board, baseVersion: board.version }),
    moveHymns: (move: object) => sendRequest('POST', '/hymns/moves', move),
    transferHymn: (id: string, songbookId: string) =>
      sendRequest('POST', `/hymns/${id}/transfer`, { songbookId }),
    revertVersion: (version: number) => sendRequest('POST', `/history/${version}/revert`),
    getChanges: ({ version, updatedAt }: Meta) =>
      sendRequest('GET', `/changes?version=${version}&updatedAt=${updatedAt}`),
    /** Returns the numbers in a songbook, by hymn id. */
    async readNumbers(songbookId: string) {
      const catalog: CatalogEntry[] = await readJson('/catalog');
      const hymns = catalog.filter((hymn) => hymn.songbookId === songbookId);
      return Object.fromEntries(hymns.map((hymn) => [hymn.id, hymn.number]));
    },
  };
}
