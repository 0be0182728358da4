import { z } from 'zod';
import { toggleItem } from './arrays';
import { MAX_TITLE_LENGTH } from './hymn';
import { createRequiredTextSchema, idSchema, reportAs } from './text';

export const MAX_SETLIST_NAME_LENGTH = 80;
export const MAX_SETLIST_ENTRIES = 50;
export const MAX_VERSE_COUNT = 200;

export const setlistEntrySchema = z.object({
  hymnId: idSchema,
  /** The title when the entry was added; shown if the hymn is later deleted. */
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  /** One-based ordinals of the verses that are sung, or null for all. */
  verses: z.array(z.int().min(1).max(MAX_VERSE_COUNT)).max(MAX_VERSE_COUNT).nullable(),
});

/** A named, ordered list of hymns: a reader's own list, or the content of a hymn board. */
export const setlistSchema = z.object({
  name: createRequiredTextSchema(MAX_SETLIST_NAME_LENGTH),
  entries: z.array(setlistEntrySchema).max(MAX_SETLIST_ENTRIES, reportAs('too_long')),
});

export const boardInputSchema = setlistSchema.extend({
  /** A calendar date. Readers see the board until it ends in their own time zone. */
  date: z.iso.date(reportAs('invalid_date')),
  entries: setlistSchema.shape.entries.min(1, reportAs('required')),
});

export const boardSchema = boardInputSchema.extend({ id: idSchema, version: z.int() });

export type SetlistEntry = z.output<typeof setlistEntrySchema>;
export type Setlist = z.output<typeof setlistSchema>;
export type BoardInput = z.output<typeof boardInputSchema>;
export type Board = z.output<typeof boardSchema>;

/** Returns `sungVerses` with one verse toggled. The last sung verse cannot be left out. */
export function toggleSungVerse(
  sungVerses: number[] | null,
  ordinal: number,
  verseCount: number
): number[] | null {
  const allVerses = Array.from({ length: verseCount }, (_, index) => index + 1);
  const toggled = toggleItem(sungVerses ?? allVerses, ordinal);
  const verses = allVerses.filter((verse) => toggled.includes(verse));
  if (verses.length === 0) return sungVerses;
  return verses.length === verseCount ? null : verses;
}
