import { createContext, useContext } from 'react';

/** Where a screen is laid out: across the whole window, or in one pane of the split view. */
export type Pane = 'window' | 'list' | 'detail';

export const PaneContext = createContext<Pane>('window');

/** The id of the hymn in the split view's detail pane, which the list pane highlights. */
export const DetailHymnContext = createContext<string | undefined>(undefined);

export function usePane(): Pane {
  return useContext(PaneContext);
}

export function useDetailHymnId(): string | undefined {
  return useContext(DetailHymnContext);
}
