import { z } from 'zod';
import { numberMapSchema } from '@/domain/admin-api';
import { setlistSchema } from '@/domain/setlist';

export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 40;
export const VIDEO_MODES = ['embedded', 'mini', 'external'] as const;
export const THEME_CHOICES = ['system', 'light', 'paper', 'dark'] as const;
export const TYPEFACES = ['serif', 'sans'] as const;

export const settingsSchema = z
  .object({
    fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).default(18),
    videoMode: z.enum(VIDEO_MODES).default('embedded'),
    keepAwake: z.boolean().default(true),
    theme: z.enum(THEME_CHOICES).default('system'),
    typeface: z.enum(TYPEFACES).default('serif'),
    repeatChorus: z.boolean().default(false),
    /** An interface language code, or `system` to follow the device. */
    language: z.string().default('system'),
  })
  .prefault({});

/** Newest first. */
export const favoritesSchema = z
  .array(z.object({ hymnId: z.string(), pinnedAt: z.int() }))
  .default([]);

/** For display only. The version that sync compares is the one in SQLite. */
export const syncStateSchema = z
  .object({
    lastSyncedAt: z.int().nullable().default(null),
    remoteVersion: z.int().default(0),
    status: z.enum(['idle', 'syncing', 'ok', 'offline', 'error']).default('idle'),
    lastError: z.string().nullable().default(null),
  })
  .prefault({});

/** Newest first. */
export const setlistsSchema = z.array(setlistSchema.extend({ id: z.string() })).default([]);

export const recentsSchema = z
  .object({
    /** Most recently opened first. */
    hymnIds: z.array(z.string()).default([]),
    /** The songbook that the number pad starts with. */
    songbookId: z.string().nullable().default(null),
  })
  .prefault({});

/** Set while the app is in the background with a hymn open, in case the system ends it there. */
export const readingPositionSchema = z
  .object({
    params: z.object({ id: z.string(), list: z.string().optional(), entry: z.string().optional() }),
    scrollOffset: z.number(),
    savedAt: z.int(),
  })
  .nullable()
  .default(null);

export const undoOperationSchema = z
  .object({
    type: z.enum(['swap', 'rearrange']),
    songbookId: z.string(),
    before: numberMapSchema,
    after: numberMapSchema,
    createdAt: z.int(),
  })
  .nullable()
  .default(null);

export type Settings = z.output<typeof settingsSchema>;
export type SyncState = z.output<typeof syncStateSchema>;
export type SavedSetlist = z.output<typeof setlistsSchema>[number];
export type ReadingPosition = NonNullable<z.output<typeof readingPositionSchema>>;
export type UndoOperation = NonNullable<z.output<typeof undoOperationSchema>>;
