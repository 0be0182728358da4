import type { ErrorResponse } from '@/domain/errors';

/** `offline` covers every transport failure, including a connection that is cut in mid-response. */
export type ApiErrorKind = 'offline' | 'timeout' | 'invalid_response' | 'http';

interface ApiErrorOptions {
  status?: number;
  detail?: ErrorResponse['error'];
  cause?: unknown;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The HTTP status, if `kind` is `http`. */
  readonly status: number | undefined;
  /** The server's error body. It is missing if something else, such as a proxy, responded. */
  readonly detail: ErrorResponse['error'] | undefined;

  constructor(kind: ApiErrorKind, { status, detail, cause }: ApiErrorOptions = {}) {
    super(detail?.message ?? `API request failed: ${status ?? kind}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.detail = detail;
  }
}

/** Returns the result of `parse`, and reports whatever it throws as `invalid_response`. */
export function parseResponse<Value>(parse: () => Value): Value {
  try {
    return parse();
  } catch (cause) {
    throw new ApiError('invalid_response', { cause });
  }
}
