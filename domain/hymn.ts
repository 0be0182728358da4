import { z } from 'zod';
import { parseAudioLink, parseYoutubeVideoId } from './links';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  normalizeMultilineText,
  reportAs,
} from './text';

export const MAX_HYMN_NUMBER = 99_999;
export const MAX_TITLE_LENGTH = 200;
export const MAX_LYRICS_LENGTH = 20_000;
export const MAX_CREDIT_LENGTH = 300;
export const MAX_LINK_LENGTH = 2_000;
export const MAX_CATEGORIES_PER_HYMN = 100;

export const CREDIT_FIELDS = ['author', 'tune', 'meter', 'copyright'] as const;

export const hymnNumberSchema = z
  .int(reportAs('invalid_number'))
  .min(1, reportAs('invalid_number'))
  .max(MAX_HYMN_NUMBER, reportAs('invalid_number'));

const creditSchema = createOptionalTextSchema(MAX_CREDIT_LENGTH);
const linkSchema = createOptionalTextSchema(MAX_LINK_LENGTH);

/** The fields that an admin or an import supplies. Parsing validates and normalizes them. */
export const hymnInputSchema = z.object({
  songbookId: idSchema,
  number: hymnNumberSchema,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  lyrics: createRequiredTextSchema(MAX_LYRICS_LENGTH, normalizeMultilineText),
  languageId: idSchema,
  /** A set: deduplicated and sorted, so that equal sets compare equal. */
  categoryIds: z
    .array(idSchema)
    .max(MAX_CATEGORIES_PER_HYMN, reportAs('too_long'))
    .default([])
    .transform((ids) => [...new Set(ids)].sort()),
  author: creditSchema,
  tune: creditSchema,
  meter: creditSchema,
  copyright: creditSchema,
  audioUrl: linkSchema.refine(
    (link) => link === null || parseAudioLink(link) !== null,
    reportAs('invalid_audio_url')
  ),
  youtubeUrl: linkSchema.refine(
    (link) => link === null || parseYoutubeVideoId(link) !== null,
    reportAs('invalid_youtube_url')
  ),
});

/**
 * A published hymn. It checks the shape only: a device must accept whatever a server has stored,
 * including values that a later release allows.
 */
export const hymnSchema = z.object({
  id: idSchema,
  songbookId: z.string(),
  number: z.int().min(1),
  title: z.string(),
  lyrics: z.string(),
  languageId: z.string(),
  categoryIds: z.array(z.string()),
  author: z.string().nullable(),
  tune: z.string().nullable(),
  meter: z.string().nullable(),
  copyright: z.string().nullable(),
  audioUrl: z.string().nullable(),
  youtubeUrl: z.string().nullable(),
  /** The library version of the last write to this hymn. */
  version: z.int(),
  updatedAt: z.int(),
  updatedBy: z.string(),
});

export type HymnInput = z.output<typeof hymnInputSchema>;
export type Hymn = z.infer<typeof hymnSchema>;

/** Returns the short form of a hymn's address, such as "SB 12". */
export function formatHymnReference(songbookAbbr: string, number: number): string {
  return `${songbookAbbr} ${number}`;
}

export function formatHymnForSharing(
  hymn: Pick<Hymn, 'title' | 'number' | 'lyrics'> & { songbookName: string }
): string {
  return `${hymn.title} (${hymn.songbookName} #${hymn.number})\n\n${hymn.lyrics}`;
}
