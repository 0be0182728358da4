import { z } from 'zod';
import { MAX_ABBR_LENGTH, MAX_FILTER_NAME_LENGTH } from './filters';
import { metaSchema } from './sync-api';
import { createOptionalTextSchema, idSchema, reportAs } from './text';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
/** The total size of the files of one import, before any is unpacked. */
export const MAX_UPLOAD_BYTES = 16 * BYTES_PER_MEGABYTE;
/** The number of files of one import, including those in archives. */
export const MAX_IMPORT_FILE_COUNT = 20_000;

/** Each problem and note code with its English template. The app translates by code. */
export const IMPORT_MESSAGES = {
  // Problems of a file.
  unsupported_file:
    'This is a {{type}} file, which Descant cannot read. Save the hymns as Word (.docx), Excel (.xlsx), CSV or text.',
  undecodable_text: 'The letters in this file cannot be read safely. Save it as UTF-8.',
  damaged_file: 'The file is not valid {{format}}: {{detail}}',
  no_hymns: 'No hymns were found. Start each hymn with a heading such as "12. Title".',
  missing_lyrics_column: 'No lyrics column was found. Choose it, or name it "Lyrics".',
  too_large: 'The files hold more than {{limit}} MB. Import them in smaller parts.',
  too_many_files: 'There are more than {{limit}} files. Import them in smaller parts.',
  too_many_hymns: 'There are more than {{limit}} hymns. Import them in smaller parts.',
  too_many_parts: 'The file has more than {{limit}} lines, rows or cells. Split it into parts.',
  too_many_filters: 'There would be more than {{limit}} categories, languages or songbooks.',
  nested_too_deeply: 'The content is nested more than {{limit}} levels deep.',
  missing_songbook: 'The file names no songbook. Choose one to import into.',
  // Problems of a hymn.
  missing_field: 'The hymn has no {{field}}.',
  invalid_number: '"{{value}}" is not a whole number from 1 to 99,999.',
  duplicate_number: '{{reference}} is also given to "{{title}}" in this import.',
  number_taken: '{{reference}} is already a different hymn, "{{title}}".',
  duplicate_hymn: 'The hymn is already in this import, as "{{title}}".',
  songbook_full: 'The songbook has no number left after its last one.',
  field_too_long: 'The field "{{field}}" is over the length limit of {{limit}}.',
  invalid_field: 'The field "{{field}}" is not valid: {{value}}',
  // Notes, which do not block the import.
  languages_left_out: 'Only {{language}} was taken. Left out: {{others}}.',
  text_left_out: 'Text that belongs to no hymn was left out, starting with "{{text}}".',
  file_left_out: 'This {{type}} file was left out.',
  language_unspecified: 'No language was given, so new hymns are listed under "{{language}}".',
} as const;

export type ImportMessageCode = keyof typeof IMPORT_MESSAGES;

const importMessageSchema = z.object({
  /** A key of `IMPORT_MESSAGES`; a string so that an older app can parse a newer server's codes. */
  code: z.string(),
  /** A `field` parameter holds one of `IMPORT_FIELDS`. */
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  message: z.string(),
});

/** What a table's column can hold. `songbook` is an abbreviation, or a stored songbook's name. */
export const IMPORT_FIELDS = [
  'number',
  'title',
  'lyrics',
  'categories',
  'author',
  'tune',
  'meter',
  'copyright',
  'audioUrl',
  'youtubeUrl',
  'language',
  'languageTag',
  'songbook',
  'songbookName',
  'id',
] as const;

/**
 * The field of each column, by column index; null ignores the column. Several columns may be
 * `lyrics` (one stanza each) or `categories`. For any other field the first filled column counts.
 */
const columnMappingSchema = z.array(z.enum(IMPORT_FIELDS, reportAs('invalid_value')).nullable());

/** `append` adds the hymn after the last number of its songbook. */
const resolutionSchema = z.enum(['skip', 'append'], reportAs('invalid_value'));

/**
 * The `options` part, as JSON, of the multipart `POST /imports/preview`. The `files` part is
 * repeated for each file. Keys stay the same between calls with the same files in the same order.
 */
export const importOptionsSchema = z.object({
  /** Overrides the songbook that a file names. The songbook is created if it is new. */
  songbookAbbr: createOptionalTextSchema(MAX_ABBR_LENGTH),
  /** The name of the songbook `songbookAbbr`, if it is new. */
  songbookName: createOptionalTextSchema(MAX_FILTER_NAME_LENGTH),
  /** The language name of hymns that state none; also selects among a song's translations. */
  language: createOptionalTextSchema(MAX_FILTER_NAME_LENGTH),
  /** By file key. A table without an entry uses its detected mapping. */
  columnMappings: z.record(z.string(), columnMappingSchema).default({}),
  /** By hymn key or file key. A file can only be skipped. */
  resolutions: z.record(z.string(), resolutionSchema).default({}),
});

/**
 * The `options` part of `POST /imports`. The response is 409 `stale_state` if the library is no
 * longer at the preview's `baseVersion`, and 422 `import_rejected` if a problem is unresolved.
 */
export const confirmImportOptionsSchema = importOptionsSchema.extend({
  baseVersion: z.int32(reportAs('required')),
});

const previewItemSchema = z.object({
  key: z.string(),
  /** Still listed once resolved, so that the choice can be changed. */
  problems: z.array(importMessageSchema),
  notes: z.array(importMessageSchema),
  /** Empty if there are no problems. */
  allowedResolutions: z.array(resolutionSchema),
  /** The resolution that was applied. */
  resolution: resolutionSchema.nullable(),
});

/** A file, an archive's entry ("songs.zip/a.xml") or a workbook's sheet ("book.xlsx/Sheet2"). */
const previewFileSchema = previewItemSchema.extend({
  name: z.string(),
  hymnCount: z.int(),
  /** Null unless the file is a table. `mapping` is the one in use and is as long as `columns`. */
  table: z
    .object({
      columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
      mapping: columnMappingSchema,
    })
    .nullable(),
});

const hymnStatusSchema = z.enum(['new', 'changed', 'unchanged', 'problem', 'skipped']);

/** A hymn as it will be stored, including the stored fields that its file lacks. */
const previewHymnSchema = previewItemSchema.extend({
  status: hymnStatusSchema,
  fileName: z.string(),
  /** Null if the hymn has no songbook or no valid number. */
  songbookAbbr: z.string().nullable(),
  number: z.int().nullable(),
  title: z.string(),
  lyrics: z.string(),
  language: z.string().nullable(),
  languageTag: z.string().nullable(),
  categories: z.array(z.string()),
  author: z.string().nullable(),
  tune: z.string().nullable(),
  meter: z.string().nullable(),
  copyright: z.string().nullable(),
  changedFields: z.array(z.enum(IMPORT_FIELDS)),
});

const statusCountsSchema = z.record(hymnStatusSchema, z.int());

/** Response of `POST /imports/preview`. */
export const importPreviewSchema = z.object({
  baseVersion: z.int(),
  files: z.array(previewFileSchema),
  hymns: z.array(previewHymnSchema),
  counts: statusCountsSchema,
  /** The number of files and hymns with a problem and no resolution. Must be 0 to confirm. */
  unresolvedCount: z.int(),
  /** The filter entries that confirming creates. */
  newFilters: z.object({
    songbooks: z.array(z.object({ name: z.string(), abbr: z.string() })),
    languages: z.array(z.string()),
    categories: z.array(z.string()),
  }),
});

/** Response of `POST /imports`. `meta` is unchanged if no hymn was new or changed. */
export const importResultSchema = z.object({ meta: metaSchema, counts: statusCountsSchema });

export const EXPORT_FORMATS = ['json', 'csv', 'openlyrics'] as const;

/**
 * Query of `GET /exports`; without `songbookId`, every songbook. The response is one file, or a ZIP
 * of several, with `Content-Disposition: attachment; filename="NAME"` and an ASCII-only NAME.
 */
export const exportQuerySchema = z.object({
  format: z.enum(EXPORT_FORMATS, reportAs('invalid_value')).default('json'),
  songbookId: idSchema.optional(),
});

export type ImportMessage = z.infer<typeof importMessageSchema>;
export type ImportField = (typeof IMPORT_FIELDS)[number];
export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type Resolution = z.infer<typeof resolutionSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type PreviewFile = z.infer<typeof previewFileSchema>;
export type PreviewHymn = z.infer<typeof previewHymnSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
