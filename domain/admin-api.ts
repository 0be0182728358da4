import { z } from 'zod';
import { filtersSchema } from './filters';
import { hymnInputSchema, hymnNumberSchema, hymnSchema } from './hymn';
import { boardInputSchema } from './setlist';
import { metaSchema } from './sync-api';
import { idSchema, reportAs } from './text';

/** The `version` of the resource that the editor loaded, or null to create the resource. */
const baseVersionSchema = z.int32(reportAs('invalid_value')).nullable().default(null);

/** What the response of every write holds. */
export const writeResponseSchema = z.object({ meta: metaSchema });

/** `PUT /hymns/:id`. `DELETE /hymns/:id` takes `baseVersion` as a query parameter. */
export const saveHymnRequestSchema = hymnInputSchema.extend({ baseVersion: baseVersionSchema });
export const saveHymnResponseSchema = writeResponseSchema.extend({ hymn: hymnSchema });

/** `PUT /filters`. `base` holds the lists as the editor loaded them. */
export const saveFiltersRequestSchema = filtersSchema.extend({ base: filtersSchema });

/** `PUT /boards/:id`. `DELETE /boards/:id` takes `baseVersion` as a query parameter. */
export const saveBoardRequestSchema = boardInputSchema.extend({ baseVersion: baseVersionSchema });

/** Hymn id to hymn number. */
export const numberMapSchema = z.record(idSchema, hymnNumberSchema);

/** `POST /hymns/moves`. For `undo`, `before` holds the current numbers, as for the other types. */
export const moveRequestSchema = z.object({
  type: z.enum(['swap', 'rearrange', 'undo']),
  songbookId: idSchema,
  before: numberMapSchema,
  after: numberMapSchema,
});

/** `POST /hymns/:id/transfer`. */
export const transferRequestSchema = z.object({ songbookId: idSchema });
export const transferResponseSchema = writeResponseSchema.extend({ number: z.int() });

/** An element of `GET /catalog`: a hymn without its lyrics, credits and links. */
export const catalogEntrySchema = hymnSchema.pick({
  id: true,
  songbookId: true,
  number: true,
  title: true,
  languageId: true,
  categoryIds: true,
  version: true,
});

export type SaveHymnRequest = z.output<typeof saveHymnRequestSchema>;
export type SaveFiltersRequest = z.output<typeof saveFiltersRequestSchema>;
export type SaveBoardRequest = z.output<typeof saveBoardRequestSchema>;
export type NumberMap = z.infer<typeof numberMapSchema>;
export type MoveRequest = z.infer<typeof moveRequestSchema>;
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
