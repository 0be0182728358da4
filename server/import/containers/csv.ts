import { pipeline } from 'node:stream/promises';
import { type Options, parse } from 'csv-parse';
import { iterateChunks } from '@/server/import/event-loop';
import {
  assertPartCount,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_VALUE_LENGTH,
} from '@/server/import/limits';
import { runParser } from '@/server/import/messages';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16 * 1024;
const MAX_CELL_COUNT = 1_000_000;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
  max_record_size: MAX_VALUE_LENGTH,
  ignore_last_delimiters: MAX_COLUMN_COUNT,
};

async function parseRows(text: string, options: Options): Promise<string[][]> {
  const rows: string[][] = [];
  let cellCount = 0;
  await pipeline(
    iterateChunks(Buffer.from(text)),
    parse({ ...PARSER_OPTIONS, ...options }),
    async (records: AsyncIterable<string[]>) => {
      for await (const row of records) {
        rows.push(row.map((cell) => cell.trim()));
        cellCount += row.length;
        assertPartCount(rows.length, MAX_ROW_COUNT);
        assertPartCount(cellCount, MAX_CELL_COUNT);
      }
    }
  );
  return rows;
}

/** Returns the first rows of `text` as each usual delimiter splits them. */
export function sampleCsv(text: string): Promise<{ delimiter: string; rows: string[][] }[]> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return Promise.all(
    DELIMITERS.map(async (delimiter) => ({
      delimiter,
      rows: await parseRows(sample, { delimiter, skip_records_with_error: true }),
    }))
  );
}

export function parseCsv(text: string, delimiter: string): Promise<string[][]> {
  return runParser('CSV', () => parseRows(text, { delimiter }));
}
