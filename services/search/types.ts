import type { TextRange } from '@/domain/fold-ranges';
import type { Snippet } from '@/domain/snippet';

export type { TextRange };

export type SearchField = 'title' | 'reference' | 'category' | 'credit' | 'lyrics';

export interface SearchResult {
  id: string;
  songbookAbbr: string;
  number: number;
  title: string;
  languageId: string;
  field: SearchField;
  isCloseMatch: boolean;
  titleRanges: TextRange[];
  /** Null if the title or the number matched. */
  snippet: Snippet | null;
}

export interface SearchResponse {
  results: SearchResult[];
  /** Set for a query such as "SB 12". `isImmediate` is false while "SB 120" could be meant. */
  jump: { hymnId: string; isImmediate: boolean } | null;
}
