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
  return { headers, body: batches.flat() };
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
  const filters = await downloadJson(httpClient, '/filters', filtersSchema);
  const meta = parseVersionHeader(filters.headers);
  const boards = await downloadJson(httpClient, '/boards', z.array(boardSchema));
  const hymns = await downloadHymns(httpClient, onProgress);
  const library = { meta, hymns: hymns.body, filters: filters.body, boards: boards.body };

  const laterTags = [boards, hymns].map(({ headers }) =>
    formatVersionTag(parseVersionHeader(headers))
  );
  if (laterTags.every((tag) => tag === formatVersionTag(meta))) return library;
  // A publish landed between the requests. The changes since the first response cover whatever
  // differs in the later ones, and cost far less than a second download.
  const changes = await fetchChanges(httpClient, meta);
  return changes && applyChanges(library, changes);
}
