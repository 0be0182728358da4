import { z } from 'zod';
import type { ErrorCode } from './errors';
import { createOptionalTextSchema, createRequiredTextSchema, idSchema, reportAs } from './text';

export const MAX_FILTER_NAME_LENGTH = 120;
export const MAX_ABBR_LENGTH = 8;
export const MAX_FILTER_ENTRIES = 5_000;
const MAX_LANGUAGE_TAG_LENGTH = 35;
const LANGUAGE_TAG = /^[a-z]{2,3}(?:-[a-z0-9]{1,8})*$/i;

export const FILTER_KINDS = ['languages', 'categories', 'songbooks'] as const;

export const categorySchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_FILTER_NAME_LENGTH),
  order: z.int32(reportAs('invalid_value')),
});

export const languageSchema = categorySchema.extend({
  /** BCP 47 tag, for screen readers and font selection. */
  tag: createOptionalTextSchema(MAX_LANGUAGE_TAG_LENGTH).refine(
    (tag) => tag === null || LANGUAGE_TAG.test(tag),
    reportAs('invalid_language_tag')
  ),
});

export const songbookSchema = categorySchema.extend({
  abbr: createRequiredTextSchema(MAX_ABBR_LENGTH),
  languageId: idSchema.nullable().default(null),
});

/** Returns the key under which names and abbreviations are compared for uniqueness. */
export function getNameKey(name: string): string {
  return name.toLowerCase();
}

function requireUnique<Field extends string>(field: Field, code: ErrorCode) {
  return (entries: Record<Field, string>[], context: z.RefinementCtx) => {
    const seenKeys = new Set<string>();
    entries.forEach((entry, index) => {
      const key = getNameKey(entry[field]);
      if (seenKeys.has(key))
        context.addIssue({ code: 'custom', message: code, path: [index, field] });
      seenKeys.add(key);
    });
  };
}

function createListSchema<Entry extends z.ZodType<Category>>(entrySchema: Entry) {
  return z
    .array(entrySchema)
    .max(MAX_FILTER_ENTRIES, reportAs('too_long'))
    .superRefine(requireUnique('id', 'duplicate_id'))
    .superRefine(requireUnique('name', 'duplicate_name'));
}

export const filtersSchema = z.object({
  languages: createListSchema(languageSchema),
  categories: createListSchema(categorySchema),
  songbooks: createListSchema(songbookSchema).superRefine(requireUnique('abbr', 'duplicate_abbr')),
});

export type FilterKind = (typeof FILTER_KINDS)[number];
export type Category = z.output<typeof categorySchema>;
export type Language = z.output<typeof languageSchema>;
export type Songbook = z.output<typeof songbookSchema>;
export type Filters = z.output<typeof filtersSchema>;
export type FilterEntry = Category & Partial<Language & Songbook>;

/** The filter chips' state. A null id applies no filter. */
export interface FilterSelection {
  songbookId: string | null;
  languageId: string | null;
  categoryId: string | null;
}

export const EMPTY_FILTER_SELECTION: FilterSelection = {
  songbookId: null,
  languageId: null,
  categoryId: null,
};
