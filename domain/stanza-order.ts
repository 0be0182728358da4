import { findCuedStanza, matchLabel } from './stanza-labels';
import type { Stanza } from './stanzas';

/** Bounds the arrangement, which would otherwise grow as verses times choruses. */
const MAX_CHORUS_PARTS = 4;

export type ArrangedStanza = Stanza & { isSung: boolean };

interface ArrangementOptions {
  repeatChorus: boolean;
  /** The `verseOrdinal` of each verse that is sung, or null for all. */
  sungVerses: number[] | null;
}

/** One stanza of the hymn as it is sung. */
interface Step {
  /** The stanza printed at this point, or null for a repeat that the book leaves out. */
  written: Stanza | null;
  /** The stanza that holds the lines. */
  source: Stanza;
  isSung: boolean;
}

function parseLabel(stanza: Stanza) {
  return matchLabel(stanza.label ?? '')?.label ?? null;
}

/** Returns `stanzas` with each cue replaced by the stanza that it names, if there is one. */
function resolveCues(stanzas: Stanza[]): Stanza[] {
  const entries = stanzas.map((stanza) => ({
    stanza,
    label: parseLabel(stanza),
    lines: stanza.lines,
  }));
  return entries.map(({ stanza, label, lines }, index) => {
    if (!label || lines.length > 0) return stanza;
    const cued =
      findCuedStanza(label, entries.slice(0, index)) ??
      findCuedStanza(label, entries.slice(index).reverse());
    return cued?.stanza ?? stanza;
  });
}

/** Returns the consecutive choruses from `startIndex`, since a chorus may be in several parts. */
function getChorusParts(stanzas: Stanza[], startIndex: number): Stanza[] {
  const partsByText = new Map<string, Stanza>();
  for (const stanza of stanzas.slice(startIndex, startIndex + MAX_CHORUS_PARTS)) {
    if (stanza.kind !== 'chorus') break;
    if (stanza.lines.length > 0) partsByText.set(stanza.lines.join('\n'), stanza);
  }
  return [...partsByText.values()];
}

/** Returns the stanzas between a verse and its chorus: pre-choruses and verses' second halves. */
function findVerseContinuations(stanzas: Stanza[]): Set<Stanza> {
  const unlabelled = stanzas.filter(
    ({ kind, label }, index) => kind === 'other' && !label && stanzas[index - 1]?.kind === 'verse'
  );
  const hasSplitVerses = unlabelled.some(
    (stanza) => stanzas[stanzas.indexOf(stanza) + 1]?.kind === 'chorus'
  );
  const preChoruses = stanzas.filter((stanza) => parseLabel(stanza)?.role === 'pre-chorus');
  return new Set(hasSplitVerses ? [...preChoruses, ...unlabelled] : preChoruses);
}

function listSteps(stanzas: Stanza[], sungVerses: number[] | null): Step[] {
  const sources = resolveCues(stanzas);
  const continuations = findVerseContinuations(stanzas);
  const isPartOfVerse = (stanza: Stanza) => stanza.kind === 'chorus' || continuations.has(stanza);
  const firstChorusIndex = stanzas.findIndex((stanza) => stanza.kind === 'chorus');
  let chorusParts = getChorusParts(sources, firstChorusIndex);
  let isSung = true;

  return stanzas.flatMap((written, index) => {
    if (written.kind === 'chorus' && stanzas[index - 1]?.kind !== 'chorus') {
      chorusParts = getChorusParts(sources, index);
    }
    if (!isPartOfVerse(written)) {
      isSung = !written.verseOrdinal || !sungVerses || sungVerses.includes(written.verseOrdinal);
    }
    const next = stanzas[index + 1];
    const lacksChorus =
      (written.kind === 'verse' || continuations.has(written)) && !(next && isPartOfVerse(next));
    const repeats = lacksChorus ? chorusParts : [];
    return [
      { written, source: sources[index] ?? written, isSung },
      ...repeats.map((source) => ({ written: null, source, isSung })),
    ];
  });
}

/**
 * Returns the stanzas to show. The written order never changes. With `repeatChorus`, cues get
 * their lines, and each verse that no chorus follows gets the latest one.
 */
export function arrangeStanzas(
  stanzas: Stanza[],
  { repeatChorus, sungVerses }: ArrangementOptions
): ArrangedStanza[] {
  const steps = listSteps(stanzas, sungVerses);
  if (repeatChorus) {
    return steps.map(({ written, source, isSung }) => ({
      ...(written ?? { ...source, number: null }),
      lines: source.lines,
      isSung,
    }));
  }
  // A chorus printed once serves every sung verse, even if the verse above it is left out.
  const sungSources = new Set(steps.filter((step) => step.isSung).map((step) => step.source));
  return steps.flatMap(({ written, isSung }) =>
    written ? [{ ...written, isSung: isSung || sungSources.has(written) }] : []
  );
}
