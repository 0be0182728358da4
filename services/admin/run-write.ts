import type { PublicationKind } from '@/domain/history-api';
import type { AdminApi } from '@/lib/api/admin-api';
import { ApiError } from '@/lib/api/api-error';

export interface AdminWrite<Response> {
  /** With `hymnId`, identifies the write in the server's history. */
  kind: PublicationKind;
  hymnId?: string;
  sendRequest(api: AdminApi): Promise<Response>;
}

export type WriteOutcome<Response> =
  /** `response` is missing if it was lost and the history confirmed the write. */
  | { status: 'published'; response?: Response }
  | { status: 'refused'; error: unknown }
  /** The response was lost, and the history lacks the write or could not be read. */
  | { status: 'notPublished' | 'unconfirmed' };

function isDefiniteRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** Sends `write` once. If its response is lost, looks in the history for whether it went through. */
export async function runWrite<Response>(
  api: AdminApi,
  adminEmail: string | undefined,
  { kind, hymnId, sendRequest }: AdminWrite<Response>
): Promise<WriteOutcome<Response>> {
  let initialVersion: number;
  try {
    initialVersion = (await api.fetchMeta()).version;
  } catch (error) {
    return { status: 'refused', error };
  }

  try {
    return { status: 'published', response: await sendRequest(api) };
  } catch (error) {
    if (isDefiniteRefusal(error)) return { status: 'refused', error };
  }

  const history = await api.fetchHistory({ hymnId }).catch(() => null);
  if (!history) return { status: 'unconfirmed' };
  const isPublished = history.publications.some(
    (publication) =>
      publication.version > initialVersion &&
      publication.kind === kind &&
      publication.adminEmail === adminEmail
  );
  return { status: isPublished ? 'published' : 'notPublished' };
}

/** Returns the server's error body if it refused the write. */
export function getRefusalDetail(outcome: WriteOutcome<unknown>) {
  return outcome.status === 'refused' && outcome.error instanceof ApiError
    ? outcome.error.detail
    : undefined;
}
