import { z } from 'zod';
import { type Filters, filtersSchema } from '@/domain/filters';
import { type Hymn, hymnSchema } from '@/domain/hymn';
import { type Board, boardSchema } from '@/domain/setlist';
import {
  type Changes,
  changesSchema,
  formatVersionTag,
  type Meta,
  metaSchema,
  VERSION_HEADER,
} from '@/domain/sync-api';
import { ApiError, parseResponse } from './api-error';
import type { HttpClient } from './http-client';
import { createJsonArrayParser } from './json-array-parser';

const HTTP_GONE = 410;
const hymnListSchema = z.array(hymnSchema);

/** Everything that a server has published, at one version. */
export interface Library {
  meta: Meta;
  hymns: Hymn[];
  filters: Filters;
  boards: Board[];
}

function parseVersionHeader(headers: Headers): Meta {
  const [version, updatedAt] = headers.get(VERSION_HEADER)?.split('-').map(Number) ?? [];
  return parseResponse(() => metaSchema.parse({ version, updatedAt }));
}

async function downloadJson<Value>(httpClient: HttpClient, path: string, schema: z.ZodType<Value>) {
  let json = '';
  const headers = await httpClient.downloadText(path, (text) => {
    json += text;
  });
  return { headers, body: parseResponse(() => schema.parse(JSON.parse(json))) };
}

async function downloadHymns(httpClient: HttpClient, onProgress: (fraction: number) => void) {
  const parser = createJsonArrayParser();
  const batches: Hymn[][] = [];
  const headers = await httpClient.downloadText('/hymns', (text, fraction) => {
    batches.push(parseResponse(() => hymnListSchema.parse(parser.parseText(text))));
    if (fraction !== null) onProgress(fraction);
  });
  batches.push(parseResponse(() => hymnListSchema.parse(parser.parseRemainder())));
  return { meta: parseVersionHeader(headers), hymns: batches.flat() };
}

async function downloadFiltersAndBoards(httpClient: HttpClient) {
  const filters = await downloadJson(httpClient, '/filters', filtersSchema);
  const boards = await downloadJson(httpClient, '/boards', z.array(boardSchema));
  const versionTags = [filters, boards].map(({ headers }) => headers.get(VERSION_HEADER));
  return { filters: filters.body, boards: boards.body, versionTags };
}

export function fetchMeta(httpClient: HttpClient): Promise<Meta> {
  return httpClient.requestJson('/meta', metaSchema);
}

/** Returns what changed since `baseMeta`, or null if the server requires a full download. */
export async function fetchChanges(
  httpClient: HttpClient,
  baseMeta: Meta
): Promise<Changes | null> {
  const path = `/changes?version=${baseMeta.version}&updatedAt=${baseMeta.updatedAt}`;
  try {
    return (await downloadJson(httpClient, path, changesSchema)).body;
  } catch (error) {
    if (error instanceof ApiError && error.status === HTTP_GONE) return null;
    throw error;
  }
}

function applyChanges(library: Library, changes: Changes): Library {
  const hymnsById = new Map(library.hymns.map((hymn) => [hymn.id, hymn]));
  for (const hymnId of changes.deletedHymnIds) hymnsById.delete(hymnId);
  for (const hymn of changes.hymns) hymnsById.set(hymn.id, hymn);
  return {
    meta: changes.meta,
    hymns: [...hymnsById.values()],
    filters: changes.filters ?? library.filters,
    boards: changes.boards ?? library.boards,
  };
}

/** Downloads everything. Returns null if the responses cannot be brought to one version. */
export async function fetchLibrary(
  httpClient: HttpClient,
  onProgress: (fraction: number) => void
): Promise<Library | null> {
  // The small responses come first, so that their failure never wastes the large one.
  const { filters, boards, versionTags } = await downloadFiltersAndBoards(httpClient);
  const { meta, hymns } = await downloadHymns(httpClient, onProgress);
  if (versionTags.every((tag) => tag === formatVersionTag(meta))) {
    return { meta, hymns, filters, boards };
  }

  // A publish landed between the requests. The lists are fetched again, so that they are not older
  // than the hymns. The changes since the hymns' version then cover any further publish.
  const lists = await downloadFiltersAndBoards(httpClient);
  const changes = await fetchChanges(httpClient, meta);
  return changes && applyChanges({ meta, hymns, ...lists }, changes);
}
