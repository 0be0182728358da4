import { stringify } from 'csv-stringify/sync';
import { IMPORT_FIELDS } from '@/domain/import-api';
import { escapeFormula, formatExportedList } from '@/server/import/formats/table-cells';
import { COLUMN_HEADERS } from '@/server/import/formats/table-columns';
import type { SongbookFile } from './songbook-files';

export function formatCsv({ songbook, hymns }: SongbookFile): string {
  const records = hymns.map((hymn) => ({
    ...hymn,
    categories: formatExportedList(hymn.categories),
    songbook: songbook.abbr,
    songbookName: songbook.name,
  }));
  return stringify(records, {
    columns: IMPORT_FIELDS.map((key) => ({ key, header: COLUMN_HEADERS[key] })),
    header: true,
    // Excel reads a file without a byte order mark as the system's code page.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    // The library's own escape cannot be undone: it leaves "'=a" and "=a" as the same cell.
    cast: { string: escapeFormula },
  });
}
