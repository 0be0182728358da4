import { createContext, type PropsWithChildren, useState } from 'react';
import { useRequiredContext } from './use-required-context';

const ImmersiveContext = createContext<[boolean, (isImmersive: boolean) => void] | null>(null);
ImmersiveContext.displayName = 'ImmersiveContext';

/** Shared above the navigator, because immersive mode also hides the split view's list pane. */
export function ImmersiveProvider({ children }: PropsWithChildren) {
  const state = useState(false);
  return <ImmersiveContext value={state}>{children}</ImmersiveContext>;
}

export function useImmersiveState() {
  return useRequiredContext(ImmersiveContext);
}
