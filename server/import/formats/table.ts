import type { ColumnMapping, ImportField } from '@/domain/import-api';
import { matchLabel } from '@/domain/stanza-labels';
import { mapInSlices } from '@/server/import/event-loop';
import { createExcerpt, createMessage } from '@/server/import/messages';
import type { FileContent, ImportSettings, SourceHymn } from '@/server/import/types';
import { listCategories } from './song-metadata';
import {
  isErrorValue,
  parseExportedList,
  parseTypedList,
  parseTypedLyrics,
  unescapeFormula,
} from './table-cells';
import { detectMapping, findHeaderIndex, getHeaderKey, parseStanzaHeader } from './table-columns';

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 100;
/** What databases write for a missing value. */
const NULL_CELLS = ['NULL', '\\N'];

export interface TableSettings extends Pick<ImportSettings, 'columnNames'> {
  /** The admin's choice, which replaces the detected mapping. */
  mapping?: ColumnMapping;
}

function selectMapping(
  headers: string[],
  rows: string[][],
  settings: TableSettings
): ColumnMapping {
  if (settings.mapping) return headers.map((_, index) => settings.mapping?.[index] ?? null);
  const { columnNames = [] } = settings;
  const namedFields = headers.map(
    (header) => columnNames.find(([, name]) => getHeaderKey(name) === getHeaderKey(header))?.[0]
  );
  return detectMapping(headers, rows[0]).map((field, index) => {
    const isOverridden = columnNames.some(([namedField]) => namedField === field);
    return namedFields[index] ?? (isOverridden ? null : field);
  });
}

/** An error in the number column is left to become `invalid_number`, which renumbering solves. */
function findCellProblem(row: string[], mapping: ColumnMapping) {
  for (const [index, field] of mapping.entries()) {
    const value = row[index] ?? '';
    if (field && field !== 'number' && isErrorValue(value)) {
      return createMessage('invalid_field', { field, value });
    }
  }
  return undefined;
}

/** Names each filled column that no field takes, since it may hold numbers or further verses. */
function listUnmappedColumns(headers: string[], rows: string[][], mapping: ColumnMapping) {
  return headers.flatMap((header, index) => {
    const cell = mapping[index] ? undefined : rows.find((row) => row[index])?.[index];
    return cell ? createMessage('text_left_out', { text: `${header}: ${cell}` }) : [];
  });
}

function createRowReader(headers: string[], mapping: ColumnMapping) {
  // An exported table holds stored values, which must come back exactly.
  const isExported = mapping.includes('id');
  const stanzaLabels = headers.map((header) => parseStanzaHeader(header)?.label);

  function readStanza(cell: string, columnIndex: number): string {
    const label = stanzaLabels[columnIndex];
    const text = isExported ? cell : parseTypedLyrics(cell);
    return label && !matchLabel(text.split('\n', 1).join('')) ? `${label}\n${text}` : text;
  }

  return function readRow(row: string[]): SourceHymn {
    const cells: Partial<Record<ImportField, string[]>> = {};
    mapping.forEach((field, index) => {
      const cell = unescapeFormula(row[index] ?? '');
      if (!field || !cell || (!isExported && NULL_CELLS.includes(cell))) return;
      cells[field] ??= [];
      cells[field].push(field === 'lyrics' ? readStanza(cell, index) : cell);
    });
    const { lyrics = [], categories = [], songbook, songbookName, ...otherCells } = cells;
    return {
      ...Object.fromEntries(Object.entries(otherCells).map(([field, [cell]]) => [field, cell])),
      // A lone songbook column may hold either a name or an abbreviation.
      songbook: songbookName
        ? { abbr: songbook?.[0], name: songbookName[0] }
        : { name: songbook?.[0] },
      lyrics: lyrics.join('\n\n'),
      categories: listCategories(
        categories.flatMap(isExported ? parseExportedList : parseTypedList)
      ),
      problem: findCellProblem(row, mapping),
    };
  };
}

/** Reads the trimmed cells of a CSV file or a sheet, one hymn a row. */
export async function readTable(
  allRows: string[][],
  settings: TableSettings
): Promise<FileContent> {
  const filledRows = allRows.filter((row) => row.some(Boolean));
  if (filledRows.length === 0) return { hymns: [] };
  const headerIndex = findHeaderIndex(filledRows);
  const headerRow = filledRows[headerIndex] ?? [];
  const isRepeatedHeader = (row: string[]) => row.every((cell, index) => cell === headerRow[index]);
  const rows = filledRows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row));

  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), headerRow.length);
  const headers = Array.from(
    { length: columnCount },
    (_, index) => headerRow[index] || `${index + 1}`
  );
  const mapping = selectMapping(headers, rows, settings);
  const columns = headers.map((header, index) => {
    const cells = rows.slice(0, SAMPLED_ROW_COUNT).flatMap((row) => row[index] || []);
    return {
      name: createExcerpt(header),
      samples: cells.slice(0, SAMPLE_COUNT).map(createExcerpt),
    };
  });
  const table = { columns, mapping };

  if (!mapping.includes('lyrics')) {
    return { hymns: [], table, problem: createMessage('missing_lyrics_column') };
  }
  const notes = settings.mapping ? [] : listUnmappedColumns(headers, rows, mapping);
  return { hymns: await mapInSlices(rows, createRowReader(headers, mapping)), table, notes };
}
