import type { PublicationDetail } from '@/domain/history-api';
import { hymnInputSchema } from '@/domain/hymn';
import type { LibraryContent } from '@/test/support/fake-server-library';

export const LYRICS = 'A lantern by the quiet river\nStill burns to guide the boats to shore';

function buildHymn(number: number, title: string) {
  const input = hymnInputSchema.parse({
    songbookId: 'bay',
    number,
    title,
    lyrics: LYRICS,
    languageId: 'en',
    categoryIds: [],
    audioUrl: 'https://media.example.org/tune.mp3',
    youtubeUrl: 'https://youtu.be/abcdefghijk',
  });
  return { ...input, id: `hymn-${number}` };
}

export const SETLIST = {
  name: 'Evensong',
  entries: [{ hymnId: 'hymn-2', title: 'Harbor Lights', verses: null }],
};

export const LIBRARY: LibraryContent = {
  hymns: [buildHymn(1, 'The Lantern'), buildHymn(2, 'Harbor Lights')],
  filters: {
    languages: [{ id: 'en', name: 'English', tag: 'en', order: 0 }],
    categories: [],
    songbooks: [{ id: 'bay', name: 'Songs of the Bay', abbr: 'SB', languageId: 'en', order: 0 }],
  },
  boards: [{ ...SETLIST, id: 'board-1', date: '2099-01-04' }],
};

const STAMP = { version: 1, updatedAt: 0, updatedBy: 'admin' };

export const PUBLICATION_DETAIL: PublicationDetail = {
  publication: {
    version: 1,
    publishedAt: 0,
    adminEmail: null,
    kind: 'edit',
    sourceVersion: null,
    counts: { created: 0, updated: 1, deleted: 0 },
    sampleHymns: [],
    boardName: null,
  },
  changes: [
    {
      hymnId: 'hymn-1',
      before: { ...buildHymn(1, 'A Lantern'), ...STAMP },
      after: { ...buildHymn(1, 'The Lantern'), ...STAMP },
      currentVersion: 1,
    },
  ],
  nextOffset: null,
  filters: null,
  board: null,
};
