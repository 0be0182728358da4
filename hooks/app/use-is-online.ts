import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/contexts/use-observable';

export function useIsOnline(): boolean {
  return useObservable(useRuntime().network);
}
