import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { ERROR_MESSAGES, type ErrorCode, type ErrorResponse } from '@/domain/errors';

type ErrorDetails = Partial<Omit<ErrorResponse['error'], 'code'>>;

/** A refusal that the client can act on. Thrown inside `publishVersion`, it rolls the write back. */
export class ApiError extends Error {
  readonly status: ContentfulStatusCode;
  readonly body: ErrorResponse;

  constructor(status: ContentfulStatusCode, code: ErrorCode, details: ErrorDetails = {}) {
    super(details.message ?? ERROR_MESSAGES[code]);
    this.status = status;
    this.body = { error: { code, ...details, message: this.message } };
  }
}
