import { hash } from 'node:crypto';
import { foldText } from '@/domain/fold';
import type { Hymn } from '@/domain/hymn';
import { getFirstLine } from '@/domain/stanzas';
import { yieldIfDue } from '@/server/import/event-loop';
import { createMessage } from '@/server/import/messages';
import type { ValidCandidate } from './candidates';

type Identifiable = Pick<Hymn, 'title' | 'lyrics'> & { number: number | null };
type KeyFunction = (hymn: Identifiable) => string;

/** A text without letters or digits folds to nothing, and would equal every other such text. */
function foldForIdentity(text: string): string {
  return foldText(text) || text;
}

const getTitleKey: KeyFunction = ({ title }) => foldForIdentity(title);
const getFirstLineKey: KeyFunction = ({ lyrics }) =>
  foldForIdentity(getFirstLine(lyrics) || lyrics);

/** An imported hymn is a stored one of the same songbook if one of these keys is equal. */
export const IDENTITY_KEYS = {
  numberAndText: (hymn) => `${hymn.number} ${hymn.title}\n${hymn.lyrics}`,
  numberAndTitle: (hymn) => `${hymn.number} ${getTitleKey(hymn)}`,
  numberAndFirstLine: (hymn) => `${hymn.number} ${getFirstLineKey(hymn)}`,
  titleAndLyrics: (hymn) => `${getTitleKey(hymn)}\n${foldForIdentity(hymn.lyrics)}`,
  titleAndFirstLine: (hymn) => `${getTitleKey(hymn)}\n${getFirstLineKey(hymn)}`,
} satisfies Record<string, KeyFunction>;

/** A digest, so that an index by lyrics does not hold a second copy of them all. */
function hashKey(songbookId: string, key: string): string {
  return hash('sha256', `${songbookId} ${key}`, 'base64');
}

/** Pairs candidates with stored hymns, by setting `stored`. Each stored hymn is paired once. */
export function createMatcher(storedHymns: Hymn[]) {
  const unmatchedById = new Map(storedHymns.map((hymn) => [hymn.id, hymn]));

  function pairHymns(candidate: ValidCandidate, stored: Hymn | undefined): void {
    candidate.stored = stored;
    if (stored) unmatchedById.delete(stored.id);
  }

  function matchById(candidates: ValidCandidate[]): void {
    const titlesById = new Map<string, string>();
    for (const candidate of candidates) {
      const { id } = candidate.fields;
      if (id === null) continue;
      const title = titlesById.get(id);
      if (title === undefined) {
        titlesById.set(id, candidate.title);
        pairHymns(candidate, unmatchedById.get(id));
      } else {
        candidate.fields.id = null;
        candidate.problem = createMessage('duplicate_hymn', { title });
      }
    }
  }

  async function matchByKey(candidates: ValidCandidate[], getKey: KeyFunction): Promise<void> {
    const pending = candidates.filter(({ stored }) => !stored);
    const songbookIds = new Set(pending.map(({ songbook }) => songbook.id));
    const stacksByKey = new Map<string, Hymn[]>();
    for (const hymn of [...unmatchedById.values()].reverse()) {
      if (!songbookIds.has(hymn.songbookId)) continue;
      const key = hashKey(hymn.songbookId, getKey(hymn));
      const stack = stacksByKey.get(key) ?? [];
      stack.push(hymn);
      stacksByKey.set(key, stack);
      await yieldIfDue();
    }
    if (stacksByKey.size === 0) return;

    for (const candidate of pending) {
      const { songbook, number, title, fields } = candidate;
      const key = getKey({ number, title, lyrics: fields.lyrics });
      pairHymns(candidate, stacksByKey.get(hashKey(songbook.id, key))?.pop());
      await yieldIfDue();
    }
  }

  return { matchById, matchByKey };
}
