/** Receives a `KeyboardEvent.key` value, and returns whether it handled the key. */
export type KeyHandler = (key: string) => boolean;

/** React Native reports no hardware key events on phones, so `_handleKey` is never called. */
export function subscribeToKeyPresses(_handleKey: KeyHandler, _scope: 'page' | 'dialog') {
  return () => {};
}
