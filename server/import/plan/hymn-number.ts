import { hymnNumberSchema } from '@/domain/hymn';
import { parseNumeral } from '@/domain/stanza-numbers';

/** "12", "#12", "No. 12", "12." or "12.0". "1.000" is refused, since it may be 1 or 1000. */
const WRITTEN_NUMBER = /^(?:#|№|n[or]\.?|hymn)? ?(\p{Nd}{1,9})(?:[.,]0{1,2}|\.)?$/iu;
const THOUSANDS_SEPARATOR = /(?<=^\d{1,2})(?:[\s'’]|[.,](?!000))(?=\d{3}$)/;

/** Returns null unless `value` is a valid hymn number. "12a" is never read as 12. */
export function parseHymnNumber(value: string | number): number | null {
  if (typeof value === 'number') return hymnNumberSchema.safeParse(value).data ?? null;
  const digits = WRITTEN_NUMBER.exec(value.replace(THOUSANDS_SEPARATOR, ''))?.[1];
  return digits ? parseHymnNumber(parseNumeral(digits)) : null;
}
