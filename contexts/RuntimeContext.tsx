import { createContext } from 'react';
import type { Runtime } from '@/services/runtime';
import { useRequiredContext } from './use-required-context';

export const RuntimeContext = createContext<Runtime | null>(null);
RuntimeContext.displayName = 'RuntimeContext';

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext);
}
