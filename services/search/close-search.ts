import { findCloseMatch } from '@/domain/text-match';
import { type Candidate, findCandidates } from './close-candidates';
import {
  type Clause,
  createKnownWordClauses,
  createPartClauses,
  createRemainderClauses,
  createWordClauses,
} from './close-clauses';
import type { PhraseSearch } from './exact-search';
import { createResult, type IndexedResult } from './hymn-rows';
import {
  findIndexedTerms,
  findSpellings,
  findSuspectWords,
  MIN_TRUSTED_HYMN_COUNT,
} from './spellings';

const MIN_PHRASE_LENGTH = 4;
/** In a shorter phrase, the words that are typed correctly say too little about the hymn. */
const MIN_UNCORRECTED_WORD_COUNT = 3;
/** The longer the phrase, the fewer hymns come close to it and the more each alignment costs. */
const SINGLE_WORD_CANDIDATE_LIMIT = 60;
const MIN_CANDIDATE_LIMIT = 12;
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

/** Returns the clause builders to try in turn, each slower and more tolerant than the last. */
function listAttempts(
  { database, found }: PhraseSearch,
  words: string[]
): (() => Clause[] | Promise<Clause[]>)[] {
  const createSpellingClauses = async (suspectWords: string[]) =>
    createWordClauses(words, await findSpellings(database, words, suspectWords));
  if (words.length < MIN_UNCORRECTED_WORD_COUNT && found.length < MIN_TRUSTED_HYMN_COUNT) {
    return [async () => createSpellingClauses(await findSuspectWords(database, words))];
  }
  return [
    () => createRemainderClauses(words),
    () => createPartClauses(words),
    async () => createKnownWordClauses(words, [...(await findIndexedTerms(database, words))]),
    () => createSpellingClauses([]),
    async () => {
      const suspectWords = await findSuspectWords(database, words);
      return suspectWords.length > 0 ? createSpellingClauses(suspectWords) : [];
    },
  ];
}

/** Finds the hymns that nearly hold the phrase: the index proposes them, and their text decides. */
export async function searchCloseMatches(search: PhraseSearch): Promise<IndexedResult[]> {
  const { phrase, found, limit } = search;
  if (phrase.length < MIN_PHRASE_LENGTH) return [];
  const words = phrase.split(' ');
  const convincingCost = words.length * CONVINCING_COST_PER_WORD;
  const candidateLimit = Math.max(
    MIN_CANDIDATE_LIMIT,
    Math.ceil(SINGLE_WORD_CANDIDATE_LIMIT / words.length)
  );
  // Each candidate joins `found`, so that a later attempt proposes other hymns.
  const scope = { ...search, found: [...found] };
  const matches: RankedResult[] = [];

  for (const createClauses of listAttempts(search, words)) {
    const clauses = await createClauses();
    if (clauses.length === 0) continue;
    for (const candidate of await findCandidates(scope, clauses, candidateLimit)) {
      scope.found.push(candidate);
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
