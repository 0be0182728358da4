import { z } from 'zod';
import { MAX_CATEGORIES_PER_HYMN } from '@/domain/hymn';
import { mapInSlices } from '@/server/import/event-loop';
import { assertHymnCount, assertPartCount, MAX_VALUE_LENGTH } from '@/server/import/limits';
import { runParser } from '@/server/import/messages';
import type { FileContent, SourceHymn } from '@/server/import/types';
import { validateFields } from '@/server/import/validate-fields';

/** `JSON.parse` needs many times more memory than text for a file of empty objects or digits. */
const MAX_COUNT_BY_CHARACTER = { '{': 500_000, '[': 500_000, ',': 2_000_000 };

const textSchema = z.string().max(MAX_VALUE_LENGTH);
const optionalText = textSchema.nullish();

// These schemas check types only. The values are validated with those of every other format.
export const fileSongbookSchema = z.object({
  name: textSchema.optional(),
  abbr: textSchema.optional(),
  language: optionalText,
  languageTag: optionalText,
});

export const fileHymnSchema = z.object({
  id: optionalText,
  number: z.union([z.number(), textSchema.trim().min(1)]),
  title: textSchema.trim().min(1),
  lyrics: textSchema,
  language: optionalText,
  languageTag: optionalText,
  categories: z
    .array(z.unknown())
    .max(MAX_CATEGORIES_PER_HYMN)
    .pipe(z.array(textSchema))
    .nullish()
    .transform((categories) => categories?.filter((name) => name.trim())),
  author: optionalText,
  tune: optionalText,
  meter: optionalText,
  copyright: optionalText,
  audioUrl: optionalText,
  youtubeUrl: optionalText,
});

/** What identifies a hymn with a malformed field to the user. */
const malformedHymnSchema = z.object({
  number: fileHymnSchema.shape.number.optional().catch(undefined),
  title: textSchema.catch(''),
  lyrics: textSchema.catch(''),
});

const recordSchema = z.looseObject({}).catch({});

const fileSchema = z.object({
  songbook: fileSongbookSchema.optional(),
  hymns: z.array(z.unknown()),
});

function readHymn(value: unknown): SourceHymn {
  const record = recordSchema.parse(value);
  const { fields, problem } = validateFields(fileHymnSchema, record);
  return fields ?? { ...malformedHymnSchema.parse(record), problem };
}

function assertValueCount(text: string): void {
  for (const [character, limit] of Object.entries(MAX_COUNT_BY_CHARACTER)) {
    let count = 0;
    for (
      let index = text.indexOf(character);
      index >= 0;
      index = text.indexOf(character, index + 1)
    ) {
      count += 1;
      assertPartCount(count, limit);
    }
  }
}

/** Parses JSON text as `schema`, or throws a `FileError` that names the first fault. */
export function parseJson<Schema extends z.ZodType>(text: string, schema: Schema) {
  assertValueCount(text);
  return runParser('Descant JSON', (): z.output<Schema> => {
    const { data, error } = schema.safeParse(JSON.parse(text));
    if (!error) return data;
    const [issue] = error.issues;
    throw new Error(`${issue?.message} at "${issue?.path.join('.')}"`);
  });
}

export async function readSongbookFile(text: string): Promise<FileContent> {
  const { songbook, hymns } = await parseJson(text, fileSchema);
  assertHymnCount(hymns.length);
  return { songbook, hymns: await mapInSlices(hymns, readHymn) };
}
