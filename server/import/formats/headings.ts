import { yieldIfDue } from '@/server/import/event-loop';
import type { NumberedLine } from './numbered-lines';

const BEAM_WIDTH = 8;
const USUAL_MAX_VERSE_COUNT = 10;
const UNFINISHED_SENTENCE = /[,;，；،]$/;
const TRAILING_PAGE_NUMBER = /\s\s\d{1,4}$/;

/** How unusual each observation is in a hymnbook. Only the relative sizes matter. */
const COSTS = {
  skippedHymnNumber: 1.5,
  repeatedHymnNumber: 2.5,
  fallingHymnNumber: 4.5,
  changedSpacing: 0.25,
  changedStyle: 1.5,
  headingInVerseStyle: 3,
  headingWithoutGap: 1.5,
  unfinishedTitle: 1,
  hymnWithoutLyrics: 3,
  contentsEntry: 0.5,
  firstContentsEntry: 3,
  lastContentsEntry: 4,
  numberedFrontMatter: 6,
  sungNumber: 0.5,
  unnumberedFirstVerse: 1,
  repeatedVerseNumber: 2.5,
  irregularVerseNumber: 4,
  implausibleVerseNumber: 8,
  highVerseNumber: 1,
  oneLineVerse: 1,
  titleLikeVerse: 2.5,
  titleLikeFirstVerseNumber: 5,
  markedVerse: 10,
};

/** One way to read the numbered lines so far as headings and verses. */
interface Reading {
  cost: number;
  heading: NumberedLine | null;
  /** The reading up to the line before `heading`. */
  previous: Reading | null;
  verseNumber: number;
  verseStyle: string | null;
  hasVerseOne: boolean;
  hasTitleLikeVerse: boolean;
  hasLyrics: boolean;
}

export function isUnfinishedSentence(text: string): boolean {
  return UNFINISHED_SENTENCE.test(text.slice(-1));
}

function getHymnNumberCost(previous: NumberedLine, line: NumberedLine): number {
  if (line.number === previous.number + 1) return 0;
  if (line.number > previous.number) return COSTS.skippedHymnNumber;
  if (line.number < previous.number) return COSTS.fallingHymnNumber;
  return line.suffix === previous.suffix ? COSTS.repeatedHymnNumber : 0;
}

/** Returns the cost of `reading` if its last hymn ends here. */
function getClosingCost({ cost, heading, hasLyrics }: Reading): number {
  return cost + (heading && !hasLyrics ? COSTS.hymnWithoutLyrics : 0);
}

function readAsHeading(reading: Reading, line: NumberedLine): Reading {
  const { heading, verseStyle } = reading;
  let cost = getClosingCost(reading);
  if (heading) {
    const numberCost = getHymnNumberCost(heading, line);
    cost += numberCost;
    if (line.precedesGap !== heading.precedesGap) cost += COSTS.changedSpacing;
    // A line that breaks both the sequence and the style is hardly a heading.
    if (line.style !== heading.style) {
      cost += numberCost + COSTS.changedStyle;
      if (line.style === verseStyle) cost += COSTS.headingInVerseStyle;
    }
  }
  const isGapExpected = !line.isMarked && (heading?.followsGap ?? true);
  if (isGapExpected && !line.followsGap) cost += COSTS.headingWithoutGap;
  if (isUnfinishedSentence(line.text)) cost += COSTS.unfinishedTitle;
  return {
    cost,
    heading: line,
    previous: reading,
    verseNumber: 0,
    hasVerseOne: false,
    hasTitleLikeVerse: false,
    verseStyle,
    hasLyrics: line.hasBody,
  };
}

function getVerseNumberCost({ verseNumber, hasLyrics }: Reading, line: NumberedLine): number {
  if (line.number === verseNumber + 1) return 0;
  if (line.number === verseNumber) return COSTS.repeatedVerseNumber;
  if (line.number === 2 && verseNumber === 0 && hasLyrics) return COSTS.unnumberedFirstVerse;
  const isImplausible = line.followsGap && line.number > verseNumber + USUAL_MAX_VERSE_COUNT;
  return isImplausible ? COSTS.implausibleVerseNumber : COSTS.irregularVerseNumber;
}

function getFrontMatterCost(reading: Reading, { text, hasBody, followsGap }: NumberedLine): number {
  if (TRAILING_PAGE_NUMBER.test(text)) return COSTS.contentsEntry;
  const isFirstLine = reading.cost === 0;
  if (!hasBody) return isFirstLine ? COSTS.firstContentsEntry : COSTS.contentsEntry;
  return followsGap ? COSTS.numberedFrontMatter : COSTS.lastContentsEntry;
}

/** Counted once a hymn, since every verse may open with the same "Holy, Holy, Holy". */
function getTitleLikeCost(reading: Reading, line: NumberedLine): number {
  const { heading, hasTitleLikeVerse, hasLyrics } = reading;
  const resemblesHeading = line.isTitleLike && heading?.isTitleLike && line.style === heading.style;
  if (!resemblesHeading || hasTitleLikeVerse) return 0;
  // A book's verse numbers hardly begin in the middle of a later hymn.
  const startsVerseNumbers = hasLyrics && reading.verseStyle === null && reading.previous?.heading;
  return startsVerseNumbers ? COSTS.titleLikeFirstVerseNumber : COSTS.titleLikeVerse;
}

function readAsText(reading: Reading, line: NumberedLine): Reading {
  if (!reading.heading) {
    return { ...reading, cost: reading.cost + getFrontMatterCost(reading, line) };
  }
  const numberCost = getVerseNumberCost(reading, line);
  const isSung = numberCost > 0 && line.isUnpunctuated && !line.followsGap;
  if (isSung && line.style !== reading.heading.style) {
    return { ...reading, cost: reading.cost + COSTS.sungNumber, hasLyrics: true };
  }

  let cost = reading.cost + numberCost + getTitleLikeCost(reading, line);
  if (line.isMarked) cost += COSTS.markedVerse;
  const hasVerseOne = reading.hasVerseOne || line.number === 1;
  // Otherwise a whole book without verse numbers could pass for the verses of its first hymn.
  if (!hasVerseOne && line.number > USUAL_MAX_VERSE_COUNT) cost += COSTS.highVerseNumber;
  if (line.text && line.precedesGap && line.hasBody) cost += COSTS.oneLineVerse;
  const hasUnexpectedStyle = reading.verseStyle
    ? line.style !== reading.verseStyle
    : line.style === reading.heading.style && !hasVerseOne;
  if (hasUnexpectedStyle) cost += COSTS.changedStyle;
  const hasLyrics = reading.hasLyrics || line.hasBody || line.text !== '';
  const verse = { verseNumber: line.number, verseStyle: line.style };
  const hasTitleLikeVerse = reading.hasTitleLikeVerse || line.isTitleLike;
  return { ...reading, ...verse, cost, hasVerseOne, hasTitleLikeVerse, hasLyrics };
}

/** Returns the cheapest readings. Of two in the same state, the costlier can never win. */
function pruneReadings(readings: Reading[]): Reading[] {
  const kept: Reading[] = [];
  for (const reading of readings.sort((left, right) => left.cost - right.cost)) {
    const isDominated = kept.some(
      (other) =>
        other.heading === reading.heading &&
        other.verseNumber === reading.verseNumber &&
        other.verseStyle === reading.verseStyle
    );
    if (!isDominated && kept.length < BEAM_WIDTH) kept.push(reading);
  }
  return kept;
}

/** Tells whether the numbers only count from 1 again and again, as unnumbered hymns' verses do. */
function hasOnlyVerseNumbers(numberedLines: NumberedLine[]): boolean {
  let restartCount = 0;
  let irregularCount = 0;
  numberedLines.forEach((line, index) => {
    const previous = numberedLines[index - 1] ?? { ...line, number: 0 };
    const isVerseLike =
      line.style === previous.style &&
      line.number <= USUAL_MAX_VERSE_COUNT &&
      !line.isMarked &&
      !line.isTitleLike;
    const isRestart = line.number === 1 && previous.number > 1 && previous.hasBody;
    if (isVerseLike && isRestart) restartCount += 1;
    else if (!isVerseLike || line.number !== previous.number + 1) irregularCount += 1;
  });
  // In a numbered book, nearly every hymn's heading is irregular as a verse number.
  return restartCount > irregularCount * 3;
}

/**
 * Returns the numbered lines that are hymns' headings. One line cannot tell: "4" after hymn 3's
 * third verse is a heading only if "1" comes next. So a beam search finds the reading of the whole
 * document in which hymn numbers and verse numbers both count up most regularly.
 */
export async function selectHeadings(
  numberedLines: NumberedLine[]
): Promise<{ headings: NumberedLine[]; cost: number }> {
  if (hasOnlyVerseNumbers(numberedLines)) return { headings: [], cost: 0 };
  let readings: Reading[] = [
    {
      cost: 0,
      heading: null,
      previous: null,
      verseNumber: 0,
      hasVerseOne: false,
      hasTitleLikeVerse: false,
      verseStyle: null,
      hasLyrics: false,
    },
  ];
  for (const line of numberedLines) {
    readings = pruneReadings(
      readings.flatMap((reading) => [readAsHeading(reading, line), readAsText(reading, line)])
    );
    await yieldIfDue();
  }

  const headings: NumberedLine[] = [];
  let reading =
    readings.sort((left, right) => getClosingCost(left) - getClosingCost(right))[0] ?? null;
  const cost = reading ? getClosingCost(reading) : 0;
  for (; reading?.heading; reading = reading.previous) headings.push(reading.heading);
  return { headings: headings.reverse(), cost };
}
