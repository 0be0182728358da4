import type { KeyHandler } from './key-presses';

const TOGGLE_SELECTOR = '[role="checkbox"], [role="radio"], [role="tab"]';

function isReservedForTarget({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof HTMLElement)) return false;
  if (target.matches('input, textarea')) return true;
  return key === ' ' && target.matches(`button, ${TOGGLE_SELECTOR}`);
}

/** Calls `handleKey` for unmodified keys. The `page` scope is inactive while a dialog is open. */
export function subscribeToKeyPresses(handleKey: KeyHandler, scope: 'page' | 'dialog') {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.ctrlKey || event.metaKey || event.altKey || isReservedForTarget(event)) return;
    if (scope === 'page' && document.querySelector('[aria-modal="true"]')) return;
    if (!handleKey(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
  }
  // The capture phase lets a handled Enter skip the button that happens to have the focus.
  document.addEventListener('keydown', handleKeyDown, true);
  return () => document.removeEventListener('keydown', handleKeyDown, true);
}

// react-native-web activates only buttons with Space. Delete this once it covers these roles.
document.addEventListener('keydown', (event) => {
  const { target, key } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(TOGGLE_SELECTOR)) return;
  event.preventDefault();
  target.click();
});
