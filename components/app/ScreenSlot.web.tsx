import { useEffect, useRef } from 'react';
import type { ScreenSlotProps } from './ScreenSlot';

const BASE_STYLE = {
  display: 'flex',
  flexDirection: 'column',
  minWidth: 0,
  minHeight: 0,
  outline: 'none',
} as const;
const HIDDEN_STYLE = { position: 'absolute', inset: 0, visibility: 'hidden' } as const;

/** Also returns the focus to where it was when the screen was last active. */
export function ScreenSlot({ isHidden, width, isActive, children }: ScreenSlotProps) {
  const slotRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isActive || slotRef.current?.contains(document.activeElement)) return;
    const lastFocused = lastFocusedRef.current;
    // Focusing a text field would bring up the keyboard.
    const target =
      lastFocused?.isConnected && lastFocused.matches('button') ? lastFocused : slotRef.current;
    target?.focus({ preventScroll: true });
  }, [isActive]);

  return (
    <div
      ref={slotRef}
      tabIndex={-1}
      onFocusCapture={(event) => {
        lastFocusedRef.current = event.target;
      }}
      style={{ ...BASE_STYLE, ...(width ? { width } : { flex: 1 }), ...(isHidden && HIDDEN_STYLE) }}
    >
      {children}
    </div>
  );
}
