import { ApiError, type ApiErrorKind } from '@/lib/api/api-error';
import { isStorageFullError } from '@/lib/sqlite/errors';

/** The values of `SyncState.lastError`. The app translates each. */
export const SYNC_ERROR_CODES = [
  'unreachable',
  'timeout',
  'server_error',
  'invalid_response',
  'server_empty',
  'library_changed',
  'storage_full',
  'storage_error',
] as const;

export type SyncErrorCode = (typeof SYNC_ERROR_CODES)[number];

const CODE_BY_API_ERROR_KIND: Record<ApiErrorKind, SyncErrorCode> = {
  offline: 'unreachable',
  timeout: 'timeout',
  http: 'server_error',
  invalid_response: 'invalid_response',
};

export class SyncError extends Error {
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode) {
    super(`Sync failed: ${code}`);
    this.code = code;
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof SyncError) return error.code;
  if (error instanceof ApiError) return CODE_BY_API_ERROR_KIND[error.kind];
  return isStorageFullError(error) ? 'storage_full' : 'storage_error';
}
