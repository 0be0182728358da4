import { createContext, type PropsWithChildren, useContext, useState } from 'react';
import { useRequiredContext } from './use-required-context';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);
ShowToastContext.displayName = 'ShowToastContext';

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the visible toast. Null dismisses it. */
export function useShowToast() {
  return useRequiredContext(ShowToastContext);
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
