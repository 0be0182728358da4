import { z } from 'zod';
import { type HymnInput, hymnInputSchema, hymnNumberSchema } from './hymn';

/** Parses typed digits. Anything else, such as "12a" or "1e3", fails as `invalid_number`. */
export const typedHymnNumberSchema = z
  .string()
  .transform((text) => (/^\d+$/.test(text.trim()) ? Number(text) : Number.NaN))
  .pipe(hymnNumberSchema);

/** The editor's fields exactly as typed, valid or not. */
export const hymnFormValuesSchema = z.object({
  songbookId: z.string(),
  number: z.string(),
  title: z.string(),
  languageId: z.string(),
  categoryIds: z.array(z.string()),
  lyrics: z.string(),
  author: z.string(),
  tune: z.string(),
  meter: z.string(),
  copyright: z.string(),
  audioUrl: z.string(),
  youtubeUrl: z.string(),
});

export type HymnFormValues = z.infer<typeof hymnFormValuesSchema>;

/** Applies the server's own rules to the editor's fields. */
export const hymnFormSchema = z.preprocess(
  (values: HymnFormValues) => values,
  hymnInputSchema.extend({ number: typedHymnNumberSchema })
);

export function createHymnFormValues(hymn: Partial<HymnInput>): HymnFormValues {
  return {
    songbookId: hymn.songbookId ?? '',
    number: String(hymn.number ?? ''),
    title: hymn.title ?? '',
    languageId: hymn.languageId ?? '',
    categoryIds: hymn.categoryIds ?? [],
    lyrics: hymn.lyrics ?? '',
    author: hymn.author ?? '',
    tune: hymn.tune ?? '',
    meter: hymn.meter ?? '',
    copyright: hymn.copyright ?? '',
    audioUrl: hymn.audioUrl ?? '',
    youtubeUrl: hymn.youtubeUrl ?? '',
  };
}
