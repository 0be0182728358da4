import type { PropsWithChildren } from 'react';

import { layout } from '@/theme/layout';
import { FormScrollView } from './keyboard';

/** A scrolling column of cards, centered on wide screens. */
export function ScrollPage({ children }: PropsWithChildren) {
  return (
    <FormScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.page]}
    >
      {children}
    </FormScrollView>
  );
}
