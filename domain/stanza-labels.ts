import { parseNumeral } from './stanza-numbers';
import {
  INSTRUMENTAL_WORDS,
  LABEL_WORDS,
  QUALIFIER_WORDS,
  type StanzaRole,
} from './stanza-vocabulary';

export interface StanzaLabel {
  /** The label as written, without brackets and closing punctuation. */
  text: string;
  role: StanzaRole;
  /** Equal for labels that name the same kind of stanza, such as "Refrain" and "Ref". */
  name: string;
  /** Distinguishes stanzas of one name: "2", "b" or "last". Empty if the label has none. */
  index: string;
  /** True for "Intro" or "Repeat chorus", which are complete without any lines. */
  isStandalone?: boolean;
}

export interface LabelMatch {
  label: StanzaLabel;
  remainder: string;
}

function indexByWord<Key extends string>(wordsByKey: Record<Key, string[]>): Map<string, Key> {
  const keys = Object.keys(wordsByKey) as Key[];
  return new Map(keys.flatMap((key) => wordsByKey[key].map((word) => [word, key])));
}

function createAlternation(words: Map<string, string>): string {
  return [...words.keys()].join('|').replaceAll('.', '\\.');
}

const ROLE_BY_WORD = indexByWord(LABEL_WORDS);
const INDEX_BY_QUALIFIER = indexByWord(QUALIFIER_WORDS);

const QUALIFIER = `(${createAlternation(INDEX_BY_QUALIFIER)})`;
const WORD = `(${createAlternation(ROLE_BY_WORD)})`;
const INDEX = String.raw`\.?( ?#?\p{Nd}{1,2}[a-f]?| ?\(\p{Nd}{1,2}\)| (?:[a-fа-д]|[ivx]{1,4})| ?[一二三四五])`;
const REPEAT_COUNT = String.raw` ?(?:[x×] ?\d|\d ?[x×]|\([^()]{1,30}\))`;
const LABEL = `((?:${QUALIFIER} )?${WORD}(?: ${QUALIFIER}|${INDEX})?(?:${REPEAT_COUNT})?)`;

const LABEL_PATTERNS = [
  // Alone on its line: "Chorus", "CHORUS 2:", "*Refrain*", "Ref. —"
  String.raw`^[-–—*_ ]{0,4}${LABEL}[-–—*_\s.:;/…：。]*$`,
  // In brackets: "[Chorus]", "(副) text"
  String.raw`^[(\[<（【〔] ?${LABEL}[.:：]? ?[)\]>）】〕][.:：]?\s*`,
  // Closed by a colon or full stop: "Refrain : text", "Ref.: text", "Cho.—text", "R/ text"
  String.raw`^${LABEL}(?:\.?\s?[:：፦]|/?[.．。।።۔]|/)[-–—]*\s*`,
].map((pattern) => new RegExp(pattern, 'iu'));

/** East Asian verse labels, whose counter word follows the numeral: "第一節", "2절", "3番". */
const COUNTER_LABEL =
  /^[([（【]?([第제]?(\p{Nd}{1,2}|[一二三四五六七八九十])[节節절番])(?:[)\]）】.:：、\s]+|$)/u;
const TRAILING_BRACKETS = /[([（【][^()[\]（）【】]{1,30}[)\]）】]$/;
const FIRST_WORD = /[^\s\p{P}\p{N}<>一二三四五]+/u;

function getFirstWord(text: string): string | undefined {
  return FIRST_WORD.exec(text)?.[0].toLowerCase();
}

/** Spares most lines the long alternations of `LABEL_PATTERNS`, which Hermes interprets. */
const LABEL_FIRST_WORDS = new Set(
  [...ROLE_BY_WORD.keys(), ...INDEX_BY_QUALIFIER.keys()].map(getFirstWord)
);

function normalizeIndex(writtenIndex: string): string {
  const index = writtenIndex.replace(/[\s#()]/g, '');
  return String(parseNumeral(index.toUpperCase()) || index.toLowerCase());
}

function matchCounterLabel(line: string): LabelMatch | null {
  const match = COUNTER_LABEL.exec(line);
  if (!match) return null;
  const [heading, text = '', numeral = ''] = match;
  return {
    label: { text, role: 'verse', name: 'verse', index: normalizeIndex(numeral) },
    remainder: line.slice(heading.length),
  };
}

function matchWordLabel(line: string): LabelMatch | null {
  if (!LABEL_FIRST_WORDS.has(getFirstWord(line))) return null;
  const match = LABEL_PATTERNS.map((pattern) => pattern.exec(line)).find(Boolean);
  if (!match) return null;

  const [heading, text = '', leadingQualifier, writtenWord = '', trailingQualifier, index] = match;
  const word = writtenWord.toLowerCase();
  const role = ROLE_BY_WORD.get(word) ?? 'other';
  const qualifier = leadingQualifier ?? trailingQualifier ?? '';
  const qualifierIndex = INDEX_BY_QUALIFIER.get(qualifier.toLowerCase());
  return {
    label: {
      text,
      role,
      name: role === 'other' ? word : role,
      index: index ? normalizeIndex(index) : (qualifierIndex ?? ''),
      isStandalone: qualifierIndex === '' || INSTRUMENTAL_WORDS.includes(word),
    },
    remainder: line.slice(heading.length),
  };
}

/** Returns the label that opens `line`, or null if the line is lyrics, as "Chorus of angels" is. */
export function matchLabel(line: string): LabelMatch | null {
  return matchWordLabel(line) ?? matchCounterLabel(line);
}

/** Returns the bracketed label that ends a sung line, as in "…and set us free. [Refrain]". */
export function matchTrailingLabel(line: string): LabelMatch | null {
  const brackets = TRAILING_BRACKETS.exec(line);
  const label = brackets && matchLabel(brackets[0])?.label;
  if (!label) return null;
  const remainder = line.slice(0, brackets.index).trimEnd();
  // In "the glad refrain (refrain)", other voices echo the last word.
  const isEcho = remainder
    .toLowerCase()
    .split(/\P{L}+/u)
    .slice(-2)
    .includes(label.text.toLowerCase());
  return remainder && !isEcho ? { label, remainder } : null;
}

/**
 * Returns the stanza that `cue`, a label without lines, asks to be sung: the latest of `stanzas`
 * that it names. Where the stanzas' own labels have no index, "Chorus 2" names the second.
 */
export function findCuedStanza<Candidate extends { label: StanzaLabel | null; lines: string[] }>(
  cue: StanzaLabel,
  stanzas: Candidate[]
): Candidate | undefined {
  const candidates = stanzas.filter(
    ({ label, lines }) => label?.name === cue.name && lines.length > 0
  );
  if (!cue.index) return candidates.at(-1);
  return (
    candidates.filter(({ label }) => label?.index === cue.index).at(-1) ??
    candidates.filter(({ label }) => !label?.index)[Number(cue.index) - 1]
  );
}
