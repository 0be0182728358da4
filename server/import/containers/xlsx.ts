import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { yieldIfDue } from '@/server/import/event-loop';
import {
  assertPartCount,
  assertTextSize,
  assertValueLengths,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from '@/server/import/limits';
import { runParser } from '@/server/import/messages';
import { parseXml, type XmlElement } from './xml';
import type { Archive } from './zip';

export const WORKBOOK_PATH = 'xl/workbook.xml';
const MAX_GRID_CELL_COUNT = 5_000_000;
/** An ordinary sheet may hold an empty but formatted row as far down as row 1,048,576. */
const MAX_FORMATTED_ROW_COUNT = 4_000_000;
const MAX_SHEET_COUNT = 100;
const WORKBOOK_PART = /^xl\/(?:_rels\/|worksheets\/)?(?!calcChain)[^/]+\.(?:xml|rels)$/;
const ERROR_CELL_TYPE = /(<(?:\w{1,20}:)?c\s(?:[^<>]*\s)?t=["'])e(?=["'])/g;

interface Sheet {
  name: string;
  rows: string[][];
}

/** Returns 1 for "A7" and 27 for "AA7". */
function getColumnNumber(cellAddress: string): number {
  const letters = [...(/^\D*/.exec(cellAddress)?.[0] ?? '')];
  return letters.reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The library allocates every cell up to the last filled one, however few the file holds. */
async function assertGridSize(parts: Buffer[]): Promise<void> {
  const grid = { sheetCount: 0, formattedRowCount: 0, rowCount: 0, columnCount: 0 };
  for (const part of parts) {
    let rowNumber = 0;
    let isRowFilled = false;
    const measureCell = ({ attributes: { r: address = '' }, children }: XmlElement) => {
      rowNumber = Math.max(rowNumber, Number(address.replace(/^\D*/, '')) - 1 || 0);
      if (children.length === 0) return;
      isRowFilled = true;
      grid.columnCount = Math.max(grid.columnCount, getColumnNumber(address));
    };
    const measureRow = ({ attributes }: XmlElement) => {
      rowNumber = Math.max(rowNumber + 1, Number(attributes.r) || 0);
      if (isRowFilled) grid.rowCount = Math.max(grid.rowCount, rowNumber);
      isRowFilled = false;
    };
    const countSheet = () => {
      grid.sheetCount += 1;
    };
    const skipSharedString = () => {};
    const consumers = { c: measureCell, row: measureRow, sheet: countSheet, si: skipSharedString };
    await parseXml(part, new Map(Object.entries(consumers)));
    grid.formattedRowCount += rowNumber;
  }
  assertPartCount(grid.sheetCount, MAX_SHEET_COUNT);
  assertPartCount(grid.formattedRowCount, MAX_FORMATTED_ROW_COUNT);
  assertPartCount(grid.rowCount, MAX_ROW_COUNT);
  assertPartCount(grid.sheetCount * grid.rowCount * grid.columnCount, MAX_GRID_CELL_COUNT);
}

/** The library reads an error such as #N/A as an empty cell, so such cells are retyped as text. */
function convertErrorCells(part: Buffer): Buffer {
  // Latin-1 maps bytes to characters one to one, so the UTF-8 text passes through unchanged.
  const xml = part.toString('latin1').replace(ERROR_CELL_TYPE, '$1str');
  return xml.length === part.length ? part : Buffer.from(xml, 'latin1');
}

async function unpackParts(archive: Archive): Promise<Record<string, Buffer>> {
  const parts: Record<string, Buffer> = {};
  let byteCount = 0;
  for (const [path, unpack] of archive) {
    if (!WORKBOOK_PART.test(path)) continue;
    const part = await unpack();
    byteCount += part.length;
    // The library holds several copies of the XML, and parses each part without yielding.
    assertTextSize(byteCount);
    parts[path] = convertErrorCells(part);
  }
  return parts;
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** Returns the sheets that are not empty. */
export function readSheets(archive: Archive): Promise<Sheet[]> {
  return runParser('Excel', async () => {
    const parts = await unpackParts(archive);
    await assertGridSize(Object.values(parts));

    // The library unpacks without a size limit, so it gets only the parts that have been checked.
    const workbook = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 }).buffer));
    await yieldIfDue();
    let textLength = 0;
    const formatRow = (values: unknown[]) => {
      const cells = values.slice(0, MAX_COLUMN_COUNT).map(formatCell);
      assertValueLengths(cells);
      textLength += cells.reduce((sum, cell) => sum + cell.length, 0);
      assertTextSize(textLength);
      return cells;
    };
    return workbook
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: data.filter((values) => values.some((value) => value !== null)).map(formatRow),
      }))
      .filter(({ rows }) => rows.length > 0);
  });
}
