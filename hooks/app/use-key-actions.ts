import { useEffect, useEffectEvent } from 'react';
import { subscribeToKeyPresses } from '@/lib/key-presses';

export const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

/** Actions by `KeyboardEvent.key` value. */
export type KeyActions = Record<string, (() => void) | undefined>;

export function createDigitActions(handleDigit: (digit: string) => void): KeyActions {
  return Object.fromEntries(DIGITS.map((digit) => [digit, () => handleDigit(digit)]));
}

export function useKeyActions(actions: KeyActions, scope: 'page' | 'dialog' = 'page'): void {
  const handleKey = useEffectEvent((key: string) => {
    const action = actions[key];
    action?.();
    return action !== undefined;
  });
  useEffect(() => subscribeToKeyPresses((key) => handleKey(key), scope), [scope]);
}
