import { getNameKey, type Songbook } from '@/domain/filters';
import { type Hymn, MAX_LYRICS_LENGTH, MAX_TITLE_LENGTH } from '@/domain/hymn';
import type { ImportMessage, Resolution } from '@/domain/import-api';
import { getFirstLine } from '@/domain/stanzas';
import { normalizeSingleLineText } from '@/domain/text';
import { createMessage } from '@/server/import/messages';
import type {
  ImportSettings,
  SourceHymn,
  SourceLanguage,
  SourceSongbook,
} from '@/server/import/types';
import { validateFields } from '@/server/import/validate-fields';
import { type HymnFields, hymnFieldsSchema, songbookFieldsSchema } from './field-schemas';
import type { FilterCatalog } from './filter-catalog';
import { parseHymnNumber } from './hymn-number';

/** The problems that another number solves. */
const NUMBER_PROBLEMS = ['invalid_number', 'duplicate_number', 'number_taken', 'duplicate_hymn'];

/** An imported hymn while it is planned. Matching sets `stored`; numbering settles `number`. */
export interface Candidate {
  key: string;
  source: SourceHymn;
  /** The file's title, or else the first line. */
  title: string;
  /** Undefined if a field is invalid. */
  fields: HymnFields | undefined;
  songbook: Songbook | undefined;
  number: number | null;
  problem: ImportMessage | undefined;
  /** The stored hymn that this one is. */
  stored?: Hymn;
}

export type ValidCandidate = Candidate & { fields: HymnFields; songbook: Songbook };

export function isValidCandidate(candidate: Candidate): candidate is ValidCandidate {
  return candidate.fields !== undefined && candidate.songbook !== undefined;
}

/** Returns the resolutions that the problem of a hymn or a file allows, and the one chosen. */
export function resolveProblem(
  item: { key: string; problem?: ImportMessage; isOverLimit?: boolean },
  { resolutions, defaultResolutions = [] }: ImportSettings
): { allowedResolutions: Resolution[]; resolution: Resolution | null } {
  if (!item.problem || item.isOverLimit) return { allowedResolutions: [], resolution: null };
  const isAppendable = NUMBER_PROBLEMS.includes(item.problem.code);
  const allowedResolutions: Resolution[] = isAppendable ? ['skip', 'append'] : ['skip'];
  const resolution = [resolutions[item.key], ...defaultResolutions].find(
    (choice) => choice && allowedResolutions.includes(choice)
  );
  return { allowedResolutions, resolution: resolution ?? null };
}

/** Returns the language of the first of `sources` that states one, or else that of the import. */
export function selectLanguage(
  sources: (SourceLanguage | undefined)[],
  settings: ImportSettings
): SourceLanguage {
  const source = sources.find((owner) => owner?.language || owner?.languageTag);
  return { language: (source ?? settings).language, languageTag: source?.languageTag };
}

interface SongbookTarget {
  songbook?: Songbook;
  problem?: ImportMessage;
}

export function findTargetSongbook(
  source: SourceSongbook,
  settings: ImportSettings,
  catalog: FilterCatalog
): SongbookTarget {
  // A name without an abbreviation is that of any book that prints the song, not of the target.
  const overridingName = settings.songbookName ?? (source.abbr && source.name);
  const { fields, problem } = validateFields(songbookFieldsSchema, {
    songbook: settings.songbookAbbr ?? source.abbr,
    songbookName: settings.songbookAbbr ? overridingName : source.name,
    ...selectLanguage([source], settings),
  });
  const songbook = fields && catalog.resolveSongbook(fields);
  return songbook ? { songbook } : { problem: problem ?? createMessage('missing_songbook') };
}

function deriveTitle(lyrics: string): string {
  const firstLine = getFirstLine(lyrics.slice(0, MAX_LYRICS_LENGTH)).slice(0, MAX_TITLE_LENGTH);
  return normalizeSingleLineText(firstLine.replace(/[,;:，；،\p{Cs}]$/u, ''));
}

export function createCandidate(
  key: string,
  source: SourceHymn,
  target: SongbookTarget
): Candidate {
  const { songbook } = target;
  const { fields, problem } = source.problem
    ? { fields: undefined, problem: source.problem }
    : validateFields(hymnFieldsSchema, source);
  const title = (fields ?? source).title || deriveTitle((fields ?? source).lyrics);
  const titleProblem = title ? undefined : createMessage('missing_field', { field: 'title' });

  const ownNumber = source.numbersBySongbook?.get(getNameKey(songbook?.name ?? ''));
  const value = ownNumber || source.number;
  const number = value === undefined ? null : parseHymnNumber(value);
  const isNumberValid = value === undefined || number !== null;
  const numberProblem = isNumberValid ? undefined : createMessage('invalid_number', { value });

  return {
    key,
    source,
    title,
    fields: titleProblem ? undefined : fields,
    songbook,
    number,
    problem: target.problem ?? problem ?? titleProblem ?? numberProblem,
  };
}
