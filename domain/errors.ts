import { z } from 'zod';

/** Each error code with its English description. The app translates by code. */
export const ERROR_MESSAGES = {
  required: 'A value is required.',
  too_long: 'The text is too long.',
  invalid_character: 'The text contains a control character or an unpaired surrogate.',
  invalid_id: 'An id is 1 to 64 letters, digits, hyphens or underscores.',
  invalid_number: 'A hymn number is a whole number from 1 to 99,999.',
  invalid_audio_url: 'An audio link is a Google Drive file, or ends in .mp3 or .wav.',
  invalid_youtube_url: 'The link does not name a YouTube video.',
  invalid_language_tag: 'The language tag is not a BCP 47 tag such as en or zh-Hant.',
  invalid_date: 'A date is written as YYYY-MM-DD.',
  invalid_value: 'The value has the wrong type or shape.',
  invalid_json: 'The request body is not valid JSON.',
  invalid_move: '`after` is not a result that `type` allows from `before`.',
  unknown_reference: 'The id does not name a stored entry.',
  duplicate_name: 'The name is already in the list.',
  duplicate_abbr: 'The abbreviation is already in the list.',
  duplicate_id: 'The id is already in the list.',
  duplicate_number: 'The number is already used in this songbook.',
  songbook_full: 'The songbook has no free number.',
  filter_in_use: 'Hymns still use the entry.',
  stale_state: 'The stored state has changed since it was loaded.',
  stale_move: 'The current numbers differ from `before`.',
  revert_hymn_changed: 'A hymn of this write has changed since.',
  revert_number_taken: 'Another hymn now has a number that this write vacated.',
  revert_filters_changed: 'A language, category or songbook of this write has changed since.',
  revert_board_changed: 'The board of this write has changed since.',
  unauthorized: 'The token is missing, expired or invalid.',
  not_admin: 'This account has no admin rights.',
  sign_in_not_configured: 'GOOGLE_CLIENT_ID is not set.',
  rate_limited: 'Too many requests.',
  not_found: 'The resource does not exist.',
  version_unknown: 'The server has no record of the given version.',
  too_many_changes: 'Too many hymns have changed since the given version. Download them all.',
  body_too_large: 'The request body is over the size limit.',
  import_rejected: 'The import has unresolved problems.',
  server_unavailable: 'The database is unreachable.',
  internal_error: 'The server failed to handle the request.',
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(ERROR_MESSAGES, value);
}

/** The body of every API response with a status of 400 or above. */
export const errorResponseSchema = z.object({
  error: z.object({
    /** A string rather than an enum, so that an older app can parse a newer server's codes. */
    code: z.string(),
    message: z.string(),
    /** Dot-separated path of the request field at fault. */
    field: z.string().optional(),
    /** Values for the translated message, such as `number` or `count`. */
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    /** With `stale_state`: the stored resource, or null if it was deleted. */
    current: z.unknown().optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
