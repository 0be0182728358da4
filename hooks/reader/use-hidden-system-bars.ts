import { useEffect } from 'react';
import { setSystemBarsHidden } from '@/lib/system-bars';

export function useHiddenSystemBars(isHidden: boolean): void {
  useEffect(() => {
    if (!isHidden) return;
    setSystemBarsHidden(true);
    return () => setSystemBarsHidden(false);
  }, [isHidden]);
}
