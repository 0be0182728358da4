import { zValidator } from '@hono/zod-validator';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import { isErrorCode } from '@/domain/errors';
import { idSchema, reportAs } from '@/domain/text';
import { ApiError } from './api-error';

const DISCARD_TIMEOUT_MS = 1_000;

/** A non-negative integer in a path or a query string. */
export const integerParamSchema = z
  .string(reportAs('required'))
  .regex(/^\d{1,15}$/, reportAs('invalid_value'))
  .transform(Number);

export const versionParamSchema = integerParamSchema.pipe(z.int32(reportAs('invalid_value')));

function throwFirstIssue(result: { success: boolean; error?: z.core.$ZodError }): void {
  const issue = result.error?.issues[0];
  if (!issue) return;
  throw new ApiError(400, isErrorCode(issue.message) ? issue.message : 'invalid_value', {
    field: issue.path.join('.') || undefined,
    params: issue.code === 'too_big' ? { max: Number(issue.maximum) } : undefined,
  });
}

export function validateJson<Schema extends z.ZodType>(schema: Schema) {
  return zValidator('json', schema, throwFirstIssue);
}

export function validateQuery<Schema extends z.ZodType>(schema: Schema) {
  return zValidator('query', schema, throwFirstIssue);
}

export function validateParams<Schema extends z.ZodType>(schema: Schema) {
  return zValidator('param', schema, throwFirstIssue);
}

export const validateIdParam = validateParams(z.object({ id: idSchema }));
export const validateBaseVersion = validateQuery(z.object({ baseVersion: versionParamSchema }));

/** A client that is still sending when the connection closes sees a reset, not the response. */
async function discardBody({ body }: Request): Promise<void> {
  const options = { signal: AbortSignal.timeout(DISCARD_TIMEOUT_MS), preventCancel: true };
  await Promise.allSettled([body?.pipeTo(new WritableStream(), options)]);
}

export function limitBody(maxBytes: number) {
  return bodyLimit({
    maxSize: maxBytes,
    onError: async (context) => {
      await discardBody(context.req.raw);
      // Part of the body may remain unread, so the connection cannot carry another request.
      context.header('Connection', 'close');
      throw new ApiError(413, 'body_too_large', { params: { max: maxBytes } });
    },
  });
}

/** Fits the longest hymn with every character written as a six-byte JSON escape. */
export const limitResourceBody = limitBody(256 * 1024);
/** Fits the longest filter lists, or a move of every number in a songbook. */
export const limitListBody = limitBody(16 * 1024 * 1024);
