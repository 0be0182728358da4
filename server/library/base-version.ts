import { ApiError } from '@/server/http/api-error';

/** Throws `stale_state` unless `current` is the state that the client loaded. Null is absence. */
export function assertBaseVersion(
  current: { version: number } | null,
  baseVersion: number | null
): void {
  if ((current?.version ?? null) !== baseVersion) {
    throw new ApiError(409, 'stale_state', { current });
  }
}
