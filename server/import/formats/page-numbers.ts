import { type DocumentLine, EMPTY_LINE } from '@/server/import/containers/docx';
import { selectHeadings } from './headings';
import { findNumberedLines, type NumberedLine } from './numbered-lines';

/** "Page 3", "p. 3" or "Seite 3 von 40". */
const PAGE_LABEL = /^(?:p\.|page|seite|p[aá]gina) ?\d{1,4}(?: ?(?:of|von|de|sur|\/) ?\d{1,4})?$/i;
/** "3" and "- 3 -" may each number pages, hymns or verses. */
const AMBIGUOUS_FORMS = [/^\d+$/, /^[-–—] ?\d+ ?[-–—]$/];
const MIN_CONSECUTIVE_FRACTION = 0.9;
/** On the scale of the costs of `selectHeadings`. */
const PAGE_NUMBER_COST = 0.5;

/** Returns the indexes of the lines in `form` that stand alone, if they count up as pages do. */
function findPageSequence(lines: DocumentLine[], numberedLines: NumberedLine[], form: RegExp) {
  const sequence = numberedLines.filter(
    ({ lineIndex, followsGap, precedesGap }) =>
      followsGap && precedesGap && form.test(lines[lineIndex]?.text ?? '')
  );
  const stepCount = sequence.filter(
    ({ number }, index) => number - 1 === sequence[index - 1]?.number
  ).length;
  const isConsecutive = stepCount >= Math.max(sequence.length - 1, 1) * MIN_CONSECUTIVE_FRACTION;
  return new Set(isConsecutive ? sequence.map(({ lineIndex }) => lineIndex) : []);
}

async function analyzeLines(allLines: DocumentLine[], pageNumberIndexes = new Set<number>()) {
  const isPageNumber = ({ text }: DocumentLine, index: number) =>
    pageNumberIndexes.has(index) || PAGE_LABEL.test(text);
  const lines = allLines.map((line, index) => (isPageNumber(line, index) ? EMPTY_LINE : line));
  const numberedLines = await findNumberedLines(lines);
  const firstPageNumber = allLines.find(isPageNumber)?.text;
  return { lines, numberedLines, firstPageNumber, ...(await selectHeadings(numberedLines)) };
}

/**
 * Returns the lines of a document without page numbers, and its headings. Numbers that stand alone
 * are page numbers if the hymns and verses count up more regularly without them.
 */
export async function removePageNumbers(allLines: DocumentLine[]) {
  const initial = await analyzeLines(allLines);
  let best = initial;
  for (const form of AMBIGUOUS_FORMS) {
    const indexes = findPageSequence(allLines, initial.numberedLines, form);
    const pageCost = indexes.size * PAGE_NUMBER_COST;
    if (indexes.size === 0 || pageCost >= best.cost) continue;
    const candidate = await analyzeLines(allLines, indexes);
    const cost = candidate.cost + pageCost;
    if (candidate.headings.length > 1 && cost < best.cost) best = { ...candidate, cost };
  }
  return best;
}
