import { z } from 'zod';
import type { ErrorCode } from './errors';

// PostgreSQL rejects NUL and corrupts lone surrogates; the other C0 controls are invalid in XML.
// With the `u` flag, \p{Cs} matches only unpaired surrogates.
// biome-ignore lint/suspicious/noControlCharactersInRegex: the pattern exists to reject them
const INVALID_CHARACTER = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\p{Cs}]/u;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Zod options that report a failed check as an `ErrorCode`, which the app translates. */
export function reportAs(code: ErrorCode) {
  return { error: code };
}

/** Returns `text` trimmed, in NFC, with `\n` line ends. */
export function normalizeMultilineText(text: string): string {
  return text.replace(LINE_BREAK, '\n').normalize('NFC').trim();
}

/** Returns `text` trimmed, in NFC, with each run of line breaks and tabs replaced by a space. */
export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/[\n\t]+/g, ' ');
}

function createTextSchema(maxLength: number, normalize: (text: string) => string) {
  return z
    .string(reportAs('required'))
    .overwrite(normalize)
    .max(maxLength, reportAs('too_long'))
    .refine((text) => !INVALID_CHARACTER.test(text), reportAs('invalid_character'));
}

export function createRequiredTextSchema(maxLength: number, normalize = normalizeSingleLineText) {
  return createTextSchema(maxLength, normalize).min(1, reportAs('required'));
}

/** A missing, null or blank value parses as null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength, normalizeSingleLineText)
    .nullish()
    .transform((text) => text || null);
}

/** Ids appear in URL paths unescaped, so they are limited to unreserved characters. */
export const idSchema = z
  .string(reportAs('required'))
  .min(1, reportAs('required'))
  .regex(/^[A-Za-z0-9_-]{1,64}$/, reportAs('invalid_id'));
