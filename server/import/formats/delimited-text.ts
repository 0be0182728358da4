import { parseCsv, sampleCsv } from '@/server/import/containers/csv';
import { FileError } from '@/server/import/messages';
import { findKnownHeader } from './table-columns';

/**
 * Returns the delimiter under which the most headers are recognized. Counting delimiters would
 * not do, since lyrics are full of commas and semicolons.
 */
export async function detectDelimiter(text: string) {
  const candidates = (await sampleCsv(text)).map(({ delimiter, rows }) => {
    const widths = rows.map((row) => row.length).sort((left, right) => left - right);
    const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0;
    const regularRowCount = widths.filter((width) => width > 1 && width === medianWidth).length;
    const regularity = regularRowCount / Math.max(rows.length, 1);
    return { delimiter, fieldCount: findKnownHeader(rows).fieldCount, regularity };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.fieldCount - best.fieldCount || candidate.regularity - best.regularity) > 0
      ? candidate
      : best
  );
}

/** Refuses a row that is wider than the header: an unquoted delimiter has cut its lyrics short. */
export async function readDelimitedRows(text: string, delimiter: string): Promise<string[][]> {
  const rows = (await parseCsv(text, delimiter)).filter((row) => row.some(Boolean));
  const { index, fieldCount } = findKnownHeader(rows);
  const headerWidth = rows[index]?.length;
  const wideRow = rows.slice(index + 1).find((row) => row.slice(headerWidth).some(Boolean));
  if (fieldCount > 0 && wideRow) {
    const detail = `a row has more cells than the header. Put text with "${delimiter}" in quotes: ${wideRow.join(delimiter)}`;
    throw new FileError('damaged_file', { format: 'CSV', detail });
  }
  return rows;
}
