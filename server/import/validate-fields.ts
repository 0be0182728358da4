import { inspect } from 'node:util';
import type { z } from 'zod';
import { ERROR_MESSAGES, isErrorCode } from '@/domain/errors';
import type { ImportMessage } from '@/domain/import-api';
import { createMessage } from './messages';

const MAX_QUOTED_LENGTH = 80;

function describeIssue(issue: z.core.$ZodIssue): ImportMessage {
  const field = String(issue.path[0]);
  if (issue.code === 'too_big') {
    return createMessage('field_too_long', { field, limit: Number(issue.maximum) });
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return createMessage('missing_field', { field });
  }
  return createMessage('invalid_field', { field, value: formatValue(issue) });
}

function formatValue({ input, message }: z.core.$ZodIssue): string {
  if (message === 'invalid_character') return ERROR_MESSAGES.invalid_character;
  const value = inspect(input, { maxStringLength: MAX_QUOTED_LENGTH, breakLength: Infinity });
  return isErrorCode(message) ? `${value}. ${ERROR_MESSAGES[message]}` : value;
}

/** Returns the parsed fields, or a problem for the first invalid one. */
export function validateFields<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
):
  | { fields: z.output<Schema>; problem?: undefined }
  | { fields?: undefined; problem: ImportMessage } {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  const issue = error?.issues[0];
  return issue ? { problem: describeIssue(issue) } : { fields: data as z.output<Schema> };
}
