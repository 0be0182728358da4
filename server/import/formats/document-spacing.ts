import { matchLabel } from '@/domain/stanza-labels';
import { matchVerseNumber } from '@/domain/stanza-numbers';
import { type DocumentLine, EMPTY_LINE } from '@/server/import/containers/docx';

/** A longer line is a whole stanza. Bytes compare better across scripts than characters do. */
const MAX_SUNG_LINE_BYTES = 80;
const MAX_ADJACENT_LINE_FRACTION = 0.05;

export function opensStanza({ text }: DocumentLine): boolean {
  return matchVerseNumber(text) !== null || matchLabel(text) !== null;
}

function isDoubleSpaced(lines: DocumentLine[]): boolean {
  const counts = { filled: 0, adjacent: 0, short: 0 };
  lines.forEach(({ text }, index) => {
    if (!text) return;
    counts.filled += 1;
    if (lines[index - 1]?.text) counts.adjacent += 1;
    const isSungLine = text.includes(' ') && Buffer.byteLength(text) <= MAX_SUNG_LINE_BYTES;
    if (isSungLine) counts.short += 1;
  });
  return (
    counts.adjacent <= counts.filled * MAX_ADJACENT_LINE_FRACTION &&
    counts.short > (counts.filled * 2) / 3
  );
}

/** Where an empty line follows every line, only a wider gap, a number or a label starts a stanza. */
export function removeDoubleSpacing(lines: DocumentLine[]): DocumentLine[] {
  if (!isDoubleSpaced(lines)) return lines;
  return lines.filter(({ text }, index) => {
    const nextLine = lines[index + 1] ?? EMPTY_LINE;
    return text || !nextLine.text || opensStanza(nextLine);
  });
}
