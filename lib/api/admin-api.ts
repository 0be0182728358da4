import { z } from 'zod';
import {
  catalogEntrySchema,
  type MoveRequest,
  type SaveBoardRequest,
  type SaveFiltersRequest,
  type SaveHymnRequest,
  transferResponseSchema,
  writeResponseSchema,
} from '@/domain/admin-api';
import { filtersSchema } from '@/domain/filters';
import {
  historyPageSchema,
  publicationDetailSchema,
  type RestoreRequest,
  restoreResponseSchema,
} from '@/domain/history-api';
import { hymnSchema } from '@/domain/hymn';
import { type ExportFormat, importPreviewSchema, importResultSchema } from '@/domain/import-api';
import { boardSchema } from '@/domain/setlist';
import { metaSchema } from '@/domain/sync-api';
import { ApiError } from './api-error';
import type { HttpClient, RequestOptions } from './http-client';

/** Files of many megabytes need longer than the default timeout on a slow connection. */
const FILE_TRANSFER_TIMEOUT_MS = 5 * 60_000;

type QueryParams = Record<string, string | number | undefined>;

function formatQuery(params: QueryParams): string {
  const definedParams = Object.entries(params).filter(([, value]) => value !== undefined);
  return new URLSearchParams(
    definedParams.map(([name, value]) => [name, String(value)])
  ).toString();
}

function convertNotFoundToNull(error: unknown): null {
  if (error instanceof ApiError && error.detail?.code === 'not_found') return null;
  throw error;
}

export function createAdminApi(client: HttpClient, token: string | undefined) {
  const requestJson = <Value>(path: string, schema: z.ZodType<Value>, options?: RequestOptions) =>
    client.requestJson(path, schema, { ...options, token });
  const sendWrite = (method: RequestOptions['method'], path: string, body?: unknown) =>
    requestJson(path, writeResponseSchema, { method, body });
  const uploadFiles = <Value>(path: string, schema: z.ZodType<Value>, body: FormData) =>
    requestJson(path, schema, { method: 'POST', body, timeoutMs: FILE_TRANSFER_TIMEOUT_MS });

  return {
    fetchMeta: () => requestJson('/meta', metaSchema),
    fetchCatalog: () => requestJson('/catalog', z.array(catalogEntrySchema)),
    fetchFilters: () => requestJson('/filters', filtersSchema),
    fetchBoards: () => requestJson('/boards', z.array(boardSchema)),
    fetchHymn: (id: string) =>
      requestJson(`/hymns/${encodeURIComponent(id)}`, hymnSchema).catch(convertNotFoundToNull),
    fetchHistory: (params: { before?: number; hymnId?: string }) =>
      requestJson(`/history?${formatQuery(params)}`, historyPageSchema),
    fetchPublication: (version: number, params: { offset?: number; hymnId?: string }) =>
      requestJson(`/history/${version}?${formatQuery(params)}`, publicationDetailSchema),

    saveHymn: (id: string, body: SaveHymnRequest) => sendWrite('PUT', `/hymns/${id}`, body),
    deleteHymn: (id: string, baseVersion: number) =>
      sendWrite('DELETE', `/hymns/${id}?baseVersion=${baseVersion}`),
    moveHymns: (body: MoveRequest) => sendWrite('POST', '/hymns/moves', body),
    transferHymn: (id: string, songbookId: string) =>
      requestJson(`/hymns/${id}/transfer`, transferResponseSchema, {
        method: 'POST',
        body: { songbookId },
      }),
    saveFilters: (body: SaveFiltersRequest) => sendWrite('PUT', '/filters', body),
    saveBoard: (id: string, body: SaveBoardRequest) => sendWrite('PUT', `/boards/${id}`, body),
    deleteBoard: (id: string, baseVersion: number) =>
      sendWrite('DELETE', `/boards/${id}?baseVersion=${baseVersion}`),
    retireSongbook: (id: string, hymnCount: number) =>
      sendWrite('POST', `/songbooks/${id}/retire`, { hymnCount }),
    revertPublication: (version: number) => sendWrite('POST', `/history/${version}/revert`),
    restoreHymn: (version: number, id: string, body: RestoreRequest) =>
      requestJson(`/history/${version}/hymns/${id}/restore`, restoreResponseSchema, {
        method: 'POST',
        body,
      }),

    previewImport: (body: FormData) => uploadFiles('/imports/preview', importPreviewSchema, body),
    confirmImport: (body: FormData) => uploadFiles('/imports', importResultSchema, body),
    async downloadExport(params: { format: ExportFormat; songbookId?: string }) {
      const { bytes, headers } = await client.requestBytes(`/exports?${formatQuery(params)}`, {
        token,
        timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
      });
      const fileName = /filename="([^"/]+)"/.exec(headers.get('Content-Disposition') ?? '')?.[1];
      if (!fileName) throw new ApiError('invalid_response');
      return { fileName, bytes };
    },
  };
}

export type AdminApi = ReturnType<typeof createAdminApi>;
