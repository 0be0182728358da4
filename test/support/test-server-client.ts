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
  async function send(method: string, path: string, body?: unknown, headers = {}) {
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
  async function read(path: string) {
    const { status, body } = await send('GET', path);
    if (status !== 200) throw new Error(`GET ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    send,
    read,
    /** Saves on top of `hymn.version`, or creates the hymn if it has no version. */
    saveHymn: (hymn: Resource) =>
      send('PUT', `/hymns/${hymn.id}`, { ...hymn, baseVersion: hymn.version }),
    async editHymn(id: string, fields: object) {
      return this.saveHymn({ ...(await read(`/hymns/${id}`)), ...fields });
    },
    async deleteHymn(id: string) {
      return send('DELETE', `/hymns/${id}?baseVersion=${(await read(`/hymns/${id}`)).version}`);
    },
    /** Replaces the lists in `lists` and keeps the others. */
    async editFilters(lists: object) {
      const base = await read('/filters');
      return send('PUT', '/filters', { ...base, ...lists, base });
    },
    saveBoard: (board: Resource) =>
      send('PUT', `/boards/${board.id}`, { ...board, baseVersion: board.version }),
    moveHymns: (move: object) => send('POST', '/hymns/moves', move),
    transferHymn: (id: string, songbookId: string) =>
      send('POST', `/hymns/${id}/transfer`, { songbookId }),
    revertVersion: (version: number) => send('POST', `/history/${version}/revert`),
    getChanges: ({ version, updatedAt }: Meta) =>
      send('GET', `/changes?version=${version}&updatedAt=${updatedAt}`),
    /** Returns the numbers in a songbook, by hymn id. */
    async readNumbers(songbookId: string) {
      const catalog: CatalogEntry[] = await read('/catalog');
      const hymns = catalog.filter((hymn) => hymn.songbookId === songbookId);
      return Object.fromEntries(hymns.map((hymn) => [hymn.id, hymn.number]));
    },
  };
}
