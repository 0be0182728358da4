import { z } from 'zod';
import { saveHymnResponseSchema } from './admin-api';
import { filtersSchema } from './filters';
import { hymnSchema } from './hymn';
import { boardSchema } from './setlist';
import { idSchema, reportAs } from './text';

const publicationKindSchema = z.enum([
  'create',
  'edit',
  'delete',
  'swap',
  'rearrange',
  'undo',
  'transfer',
  'filters',
  'board',
  'import',
  'retire',
  'restore',
  'revert',
]);

/** Names a hymn in a summary, as it was when the summary was written. */
const hymnLabelSchema = z.object({
  id: z.string(),
  title: z.string(),
  songbookAbbr: z.string(),
  number: z.int(),
});

/** One write, which raised the library version to `version`. */
const publicationSchema = z.object({
  version: z.int(),
  publishedAt: z.int(),
  /** Null for a write from the command line. */
  adminEmail: z.string().nullable(),
  kind: publicationKindSchema,
  /** For `revert` and `restore`: the version that was taken back or restored from. */
  sourceVersion: z.int().nullable(),
  counts: z.object({ created: z.int(), updated: z.int(), deleted: z.int() }),
  /** The first three changed hymns. */
  sampleHymns: z.array(hymnLabelSchema),
  /** The name of the changed board, if any. */
  boardName: z.string().nullable(),
});

/**
 * `GET /history?before=VERSION&hymnId=ID`, newest first. Both parameters are optional.
 * `nextBefore` is the next page's `before`, or null on the last page.
 */
export const historyPageSchema = z.object({
  publications: z.array(publicationSchema),
  nextBefore: z.int().nullable(),
});

/** `before` is null if the write created the hymn, and `after` is null if it deleted the hymn. */
const hymnChangeSchema = z.object({
  hymnId: z.string(),
  before: hymnSchema.nullable(),
  after: hymnSchema.nullable(),
  /** The hymn's `version` now, or null if it is deleted. It is a restore's `baseVersion`. */
  currentVersion: z.int().nullable(),
});

/** `GET /history/:version?offset=N&hymnId=ID`. `filters` and `board` are null if unchanged. */
export const publicationDetailSchema = z.object({
  publication: publicationSchema,
  changes: z.array(hymnChangeSchema),
  nextOffset: z.int().nullable(),
  filters: z.object({ before: filtersSchema, after: filtersSchema }).nullable(),
  board: z.object({ before: boardSchema.nullable(), after: boardSchema.nullable() }).nullable(),
});

/**
 * `POST /history/:version/hymns/:id/restore` publishes the hymn as it was before `version`.
 * An existing hymn keeps its current songbook and number. A deleted hymn returns to its old number,
 * or to the lowest free one if that is taken. Deleted categories are left out. If the songbook or
 * the language was deleted, the answer is 409 `unknown_reference` with the `field` to supply.
 */
export const restoreRequestSchema = z.object({
  baseVersion: z.int32(reportAs('invalid_value')).nullable().default(null),
  songbookId: idSchema.optional(),
  languageId: idSchema.optional(),
});
export const restoreResponseSchema = saveHymnResponseSchema.extend({
  /** Whether a deleted hymn's old number was taken. */
  isRenumbered: z.boolean(),
  droppedCategoryCount: z.int(),
});

/**
 * `POST /songbooks/:id/retire` deletes the songbook and its hymns. `hymnCount` is the count that
 * the admin confirmed; if the songbook's differs, the answer is 409 `stale_state`.
 */
export const retireRequestSchema = z.object({ hymnCount: z.int32(reportAs('invalid_value')) });

export type PublicationKind = z.infer<typeof publicationKindSchema>;
export type Publication = z.infer<typeof publicationSchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
export type HymnChange = z.infer<typeof hymnChangeSchema>;
export type PublicationDetail = z.infer<typeof publicationDetailSchema>;
export type RestoreRequest = z.output<typeof restoreRequestSchema>;
