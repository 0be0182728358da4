import { z } from 'zod';
import { categorySchema, languageSchema, songbookSchema } from '@/domain/filters';
import { hymnFormValuesSchema } from '@/domain/hymn-form';
import { setlistEntrySchema } from '@/domain/setlist';

/** An admin's unsaved form, with the stored state that it was edited from. */
export interface Draft<Values> {
  /** The id under which the form is saved. */
  id: string;
  /** Null if the form creates something, or if its resource has no version. */
  baseVersion: number | null;
  baseValues: Values;
  values: Values;
}

/** Each draft carries the `key` of the editor that holds it. */
function createDraftsSchema<Values>(valuesSchema: z.ZodType<Values>) {
  return z
    .array(
      z.object({
        key: z.string(),
        id: z.string(),
        baseVersion: z.int().nullable(),
        baseValues: valuesSchema,
        values: valuesSchema,
      })
    )
    .default([]);
}

export const hymnDraftsSchema = createDraftsSchema(hymnFormValuesSchema);

export const filterDraftsSchema = createDraftsSchema(
  z.object({
    languages: z.array(languageSchema),
    categories: z.array(categorySchema),
    songbooks: z.array(songbookSchema),
  })
);

export const boardDraftsSchema = createDraftsSchema(
  z.object({ name: z.string(), date: z.string(), entries: z.array(setlistEntrySchema) })
);
