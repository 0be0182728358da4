import { z } from 'zod';
import { filtersSchema } from './filters';
import { hymnSchema } from './hymn';
import { boardSchema } from './setlist';

/** `GET /meta`. `version` is 0 on a server that has never published. */
export const metaSchema = z.object({ version: z.int().min(0), updatedAt: z.int().min(0) });

export type Meta = z.infer<typeof metaSchema>;

/** Response header of `GET /hymns`, `/filters` and `/boards` that names the body's version. */
export const VERSION_HEADER = 'Library-Version';

/** Returns the value of `VERSION_HEADER`. Two copies are equal exactly when their tags are. */
export function formatVersionTag(meta: Meta): string {
  return `${meta.version}-${meta.updatedAt}`;
}

/**
 * `GET /changes?version=N&updatedAt=T`. The server answers 410 `version_unknown` if it never
 * published that pair. `filters` and `boards` are whole lists, or null if unchanged.
 */
export const changesSchema = z.object({
  meta: metaSchema,
  hymns: z.array(hymnSchema),
  deletedHymnIds: z.array(z.string()),
  filters: filtersSchema.nullable(),
  boards: z.array(boardSchema).nullable(),
});

export type Changes = z.infer<typeof changesSchema>;
