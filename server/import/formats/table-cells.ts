import { splitLines } from '@/server/import/containers/text';
import { formatSections, getSectionLabel, parseLabelLine, splitSections } from './sections';

/** Text that a spreadsheet would read as a formula or an error, after any apostrophes. */
const FORMULA = /^'*[-=+@#＝＋－＠]/;
/** A failed formula. XLSX stores the English name; a CSV file has the user's language. */
const ERROR_VALUE = /^(?:#[¡¿]?[\p{Lu}/0_]{3,15}[!?]|#N\/[AD]|#NV|#GETTING_DATA|Err:\d{3})$/u;
const LIST_ITEM = /(?:\\.|[^;\\]){1,1000}/g;
/** A section tag of a projection program, such as "[1]", "[V2]" or "[C]". */
const SECTION_TAG = /^\[([a-z]|[a-z]?\d{1,2})\]$/i;
/** A line of chords, which the same programs mark with a full stop. */
const CHORD_LINE = /^\. *[A-H][#b\w/+]{0,7}(?: +[A-H][#b\w/+]{0,7}){0,30} *(?:\r?\n|$)/gm;

/** An apostrophe makes a spreadsheet show the cell as text. */
export function escapeFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

export function isErrorValue(cell: string): boolean {
  return ERROR_VALUE.test(cell);
}

export function formatExportedList(items: string[]): string {
  return items.map((item) => item.replace(/[;\\]/g, '\\$&')).join('; ');
}

export function parseExportedList(cell: string): string[] {
  return (cell.match(LIST_ITEM) ?? []).map((item) => item.replace(/\\(.)/g, '$1'));
}

/** A comma separates items only in a cell without a clearer separator. */
export function parseTypedList(cell: string): string[] {
  return cell.split(/[;|\n]/.test(cell) ? /[;|\n]/ : ',');
}

function parseSectionTag(line: string) {
  const name = SECTION_TAG.exec(line)?.[1];
  if (name === undefined) return parseLabelLine(line);
  return { label: getSectionLabel(name, /\d/.test(name)), lines: [] };
}

/** Removes a projection program's chords, and turns its section tags into labels. */
export function parseTypedLyrics(cell: string): string {
  const lines = splitLines(cell.replace(CHORD_LINE, '')).map((line) => line.trim());
  if (!SECTION_TAG.test(lines[0] ?? '')) return lines.join('\n');
  return formatSections(splitSections(lines, parseSectionTag));
}
