import { MAX_LYRICS_LENGTH } from '@/domain/hymn';
import { BYTES_PER_MEGABYTE, MAX_IMPORT_FILE_COUNT, MAX_UPLOAD_BYTES } from '@/domain/import-api';
import { FileError } from './messages';

export const MAX_UNPACKED_BYTES = 40 * BYTES_PER_MEGABYTE;
/** Of one text file, of one workbook's XML, and of all the lyrics of an import. */
export const MAX_TEXT_BYTES = 12 * BYTES_PER_MEGABYTE;
export const MAX_HYMN_COUNT = 16_000;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_ARCHIVE_DEPTH = 3;
/** Of one line, cell or JSON string. Far over any valid field, yet cheap to search and split. */
export const MAX_VALUE_LENGTH = 100_000;

/** Ends the reading of all files, because the import as a whole is over a limit. */
export class LimitError extends FileError {}

/** Adds `amount` to a running total, and throws a `LimitError` once that passes its limit. */
type LimitCounter = (amount: number) => void;

function createCounter(limit: number, createError: () => LimitError): LimitCounter {
  let total = 0;
  return (amount) => {
    total += amount;
    if (total > limit) throw createError();
  };
}

function createByteCounter(maxBytes: number): LimitCounter {
  const limit = maxBytes / BYTES_PER_MEGABYTE;
  return createCounter(maxBytes, () => new LimitError('too_large', { limit }));
}

function createItemCounter(code: 'too_many_files' | 'too_many_hymns', limit: number): LimitCounter {
  return createCounter(limit, () => new LimitError(code, { limit }));
}

/** Returns the counters of one import. */
export function createImportLimits() {
  const addChosenBytes = createByteCounter(MAX_UPLOAD_BYTES);
  const addUnpackedBytes = createByteCounter(MAX_UNPACKED_BYTES);
  const addFiles = createItemCounter('too_many_files', MAX_IMPORT_FILE_COUNT);
  return {
    /** The files in a directory count as those in an archive do. */
    addInputFile(byteCount: number, isNested: boolean): void {
      addFiles(1);
      if (isNested) addUnpackedBytes(byteCount);
      else addChosenBytes(byteCount);
    },
    addUnpackedBytes,
    /** Repeated verses and a workbook's shared strings make text longer than its file. */
    addLyricsBytes: createByteCounter(MAX_TEXT_BYTES),
    addFiles,
    addHymns: createItemCounter('too_many_hymns', MAX_HYMN_COUNT),
  };
}

export type ImportLimits = ReturnType<typeof createImportLimits>;

/** Refuses a file once the `count` of its lines, rows, cells or elements passes `limit`. */
export function assertPartCount(count: number, limit: number): void {
  if (count > limit) throw new FileError('too_many_parts', { limit });
}

export function assertTextSize(size: number, maxBytes = MAX_TEXT_BYTES): void {
  if (size > maxBytes) throw new FileError('too_large', { limit: maxBytes / BYTES_PER_MEGABYTE });
}

export function assertValueLengths(values: string[]): void {
  if (values.some((value) => value.length > MAX_VALUE_LENGTH)) {
    throw new FileError('field_too_long', { field: 'lyrics', limit: MAX_LYRICS_LENGTH });
  }
}

/** Refuses a file that alone has more hymns than an import may, before they are all read. */
export function assertHymnCount(count: number): void {
  if (count > MAX_HYMN_COUNT) throw new LimitError('too_many_hymns', { limit: MAX_HYMN_COUNT });
}
