import { createHash } from 'node:crypto';
import { z } from 'zod';
import { collapseWhitespace } from '@/server/import/containers/text';
import type { NamedSection } from './sections';
import { fileHymnSchema, fileSongbookSchema } from './songbook-file';

/** The target of the processing instruction that holds `extensionSchema` as JSON. */
export const EXTENSION_TARGET = 'descant';

/**
 * What an exported hymn has and OpenLyrics cannot express. Other programs ignore a processing
 * instruction, so the file stays valid OpenLyrics.
 */
export const extensionSchema = fileHymnSchema
  .pick({
    id: true,
    lyrics: true,
    language: true,
    languageTag: true,
    tune: true,
    meter: true,
    audioUrl: true,
    youtubeUrl: true,
  })
  .extend({
    songbook: fileSongbookSchema,
    /** `lyrics` applies only while the file's verses still have this digest. */
    versesDigest: z.string(),
  });

export function getVersesDigest(verses: NamedSection[], verseOrder = ''): string {
  const content = verses.map(({ name, lines }) => [name, lines.map(collapseWhitespace)]);
  return createHash('sha256')
    .update(JSON.stringify([verseOrder, content]))
    .digest('base64url');
}
