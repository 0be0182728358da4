import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useJumpDigits, useSetJumpDigits } from '@/contexts/JumpContext';
import { createDigitActions, useKeyActions } from '@/hooks/app/use-key-actions';
import { appendDigit, JumpSheet } from './JumpSheet';

const PATHS_WITHOUT_SHORTCUTS = /^\/(admin|present)/;

function openSearch() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/search');
}

/** Shows the jump sheet, and binds the keyboard shortcuts that find a hymn. */
export function JumpSheetHost() {
  const digits = useJumpDigits();
  const setDigits = useSetJumpDigits();
  const pathname = usePathname();
  // biome-ignore lint/correctness/useExhaustiveDependencies: a browser's Back closes the sheet
  useEffect(() => setDigits(null), [pathname, setDigits]);

  const shortcuts = {
    ...createDigitActions((digit) => setDigits((current) => appendDigit(current ?? '', digit))),
    '/': openSearch,
  };
  const hasShortcuts = !PATHS_WITHOUT_SHORTCUTS.test(pathname) && digits === null;
  useKeyActions(hasShortcuts ? shortcuts : {});
  return digits === null ? null : <JumpSheet digits={digits} onChange={setDigits} />;
}
