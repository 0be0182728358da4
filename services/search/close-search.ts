import { findCloseMatch } from '@/domain/text-match';
import { COSTS } from '@/domain/word-alignment';
import { type Candidate, findCandidates } from './close-candidates';
import { createThirdsClause, createWordClauses } from './close-clauses';
import type { PhraseSearch } from './exact-search';
import { createResult } from './hymn-rows';
import { findSpellings, findSuspectWords } from './spellings';
import type { SearchResult } from './types';

const MIN_PHRASE_LENGTH = 4;
/** Two thirds of a phrase this long seldom occur by chance. */
const MIN_LINE_WORD_COUNT = 5;
/** In a shorter phrase, the words that are typed correctly say too little about the hymn. */
const MIN_UNCORRECTED_WORD_COUNT = 3;

/** In rank order. */
const COLUMN_FIELDS = [
  ['title', 'title'],
  ['author', 'credit'],
  ['tune', 'credit'],
  ['lyrics', 'lyrics'],
] as const;

interface RankedResult {
  result: SearchResult;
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

async function findByThirds(search: PhraseSearch, words: string[]): Promise<Candidate[]> {
  return findCandidates(search, [createThirdsClause(words)]);
}

async function findByWords(search: PhraseSearch, words: string[], suspectWords: string[] = []) {
  const spellings = await findSpellings(search.database, words, suspectWords);
  return findCandidates(search, createWordClauses(words, spellings));
}

async function findByCorrectedWords(search: PhraseSearch, words: string[]): Promise<Candidate[]> {
  return findByWords(search, words, await findSuspectWords(search.database, words));
}

/** Returns the ways to find candidates, each slower and more tolerant than the one before. */
function getStrategies(wordCount: number, hasExactMatch: boolean) {
  if (wordCount >= MIN_LINE_WORD_COUNT) return [findByThirds, findByWords, findByCorrectedWords];
  if (wordCount < MIN_UNCORRECTED_WORD_COUNT && !hasExactMatch) return [findByCorrectedWords];
  return [findByWords, findByCorrectedWords];
}

/** Finds the hymns that nearly hold the phrase: the index proposes them, and their text decides. */
export async function searchCloseMatches(search: PhraseSearch): Promise<SearchResult[]> {
  const { phrase, found, limit } = search;
  if (phrase.length < MIN_PHRASE_LENGTH) return [];
  const words = phrase.split(' ');
  const hasExactMatch = found.length > 0;
  const checkedIds = new Set<string>();
  const matches: RankedResult[] = [];

  for (const findByStrategy of getStrategies(words.length, hasExactMatch)) {
    for (const candidate of await findByStrategy(search, words)) {
      const match = checkedIds.has(candidate.id) ? undefined : matchCandidate(candidate, words);
      if (match) matches.push(match);
      checkedIds.add(candidate.id);
    }
    if (
      hasExactMatch ||
      matches.some(
        ({ cost }) => cost < COSTS.wrongWord + (words.length >= MIN_LINE_WORD_COUNT ? 0.01 : 0)
      )
    )
      break;
  }
  return matches
    .sort(compareResults)
    .slice(0, limit)
    .map(({ result }) => result);
}
