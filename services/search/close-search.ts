import { findCloseMatch } from '@/domain/text-match';
import { type Candidate, findCandidates } from './close-candidates';
import {
  type Clause,
  createOneThirdClauses,
  createTwoThirdsClause,
  createWordClauses,
} from './close-clauses';
import type { PhraseSearch } from './exact-search';
import { createResult, type IndexedResult } from './hymn-rows';
import { findSpellings, findSuspectWords, MIN_TRUSTED_HYMN_COUNT } from './spellings';

const MIN_PHRASE_LENGTH = 4;
/** From these lengths on, such a part of the phrase has three words and seldom occurs by chance. */
const MIN_TWO_THIRDS_WORD_COUNT = 5;
const MIN_ONE_THIRD_WORD_COUNT = 9;
/** In a shorter phrase, the words that are typed correctly say too little about the hymn. */
const MIN_UNCORRECTED_WORD_COUNT = 3;
/** A match this close is taken to be the meant line, and ends the search. */
const CONVINCING_COST_PER_WORD = 0.5;

/** In rank order. */
const COLUMN_FIELDS = [
  ['title', 'title'],
  ['author', 'credit'],
  ['tune', 'credit'],
  ['lyrics', 'lyrics'],
] as const;

interface RankedResult {
  result: IndexedResult;
  cost: number;
  fieldRank: number;
}

function compareResults(left: RankedResult, right: RankedResult): number {
  return left.cost - right.cost || left.fieldRank - right.fieldRank;
}

function matchCandidate(candidate: Candidate, words: string[]): RankedResult | undefined {
  const matches = COLUMN_FIELDS.flatMap(([column, field], fieldRank) => {
    const text = candidate[column];
    const match = text && findCloseMatch(text, words);
    if (!match) return [];
    const result = { ...createResult(candidate, field, text, match.ranges), isCloseMatch: true };
    return [{ result, cost: match.cost, fieldRank }];
  });
  return matches.sort(compareResults)[0];
}

/** Returns the sets of clauses to try in turn, each slower and more tolerant than the last. */
function listAttempts({ database, found }: PhraseSearch, words: string[]) {
  const isCorrectedFirst =
    words.length < MIN_UNCORRECTED_WORD_COUNT && found.length < MIN_TRUSTED_HYMN_COUNT;
  const attempts: (() => Promise<Clause[]>)[] = [];
  if (words.length >= MIN_TWO_THIRDS_WORD_COUNT) {
    attempts.push(async () => [createTwoThirdsClause(words)]);
  }
  if (words.length >= MIN_ONE_THIRD_WORD_COUNT) {
    attempts.push(async () => createOneThirdClauses(words));
  }
  if (!isCorrectedFirst) {
    attempts.push(async () => createWordClauses(words, await findSpellings(database, words, [])));
  }
  attempts.push(async () => {
    const suspectWords = await findSuspectWords(database, words);
    if (suspectWords.length === 0 && !isCorrectedFirst) return [];
    return createWordClauses(words, await findSpellings(database, words, suspectWords));
  });
  return attempts;
}

/** Finds the hymns that nearly hold the phrase: the index proposes them, and their text decides. */
export async function searchCloseMatches(search: PhraseSearch): Promise<IndexedResult[]> {
  const { phrase, found, limit } = search;
  if (phrase.length < MIN_PHRASE_LENGTH) return [];
  const words = phrase.split(' ');
  const convincingCost = words.length * CONVINCING_COST_PER_WORD;
  const checkedIds = new Set<string>();
  const matches: RankedResult[] = [];

  for (const createClauses of listAttempts(search, words)) {
    for (const candidate of await findCandidates(search, await createClauses())) {
      if (checkedIds.has(candidate.id)) continue;
      checkedIds.add(candidate.id);
      const match = matchCandidate(candidate, words);
      if (match) matches.push(match);
    }
    if (found.length > 0 || matches.some(({ cost }) => cost <= convincingCost)) break;
  }
  return matches
    .sort(compareResults)
    .slice(0, limit)
    .map(({ result }) => result);
}
