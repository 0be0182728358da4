import { z } from 'zod';
import { categorySchema, languageSchema, songbookSchema } from '@/domain/filters';
import { hymnInputSchema, MAX_CATEGORIES_PER_HYMN } from '@/domain/hymn';
import { idSchema } from '@/domain/text';

const nameSchema = categorySchema.shape.name;

function allowBlank<Schema extends z.ZodType<string>>(schema: Schema) {
  return z.preprocess((text?: string | null) => text?.trim() || null, schema.nullable());
}

const languageFields = { language: allowBlank(nameSchema), languageTag: languageSchema.shape.tag };

// The keys of these schemas are import fields, so that a problem can name its field.
export const songbookFieldsSchema = z.object({
  songbook: allowBlank(songbookSchema.shape.abbr),
  songbookName: allowBlank(nameSchema),
  ...languageFields,
});

export const hymnFieldsSchema = hymnInputSchema
  .omit({ songbookId: true, number: true, languageId: true, categoryIds: true })
  .extend({
    id: allowBlank(idSchema),
    title: allowBlank(hymnInputSchema.shape.title),
    // The length is checked first, so that an oversized list is not validated name by name.
    categories: z
      .array(z.string())
      .max(MAX_CATEGORIES_PER_HYMN)
      .pipe(z.array(nameSchema))
      .optional(),
    ...languageFields,
  });

export type SongbookFields = z.output<typeof songbookFieldsSchema>;
export type HymnFields = z.output<typeof hymnFieldsSchema>;
