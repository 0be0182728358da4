/** Returns a function that puts the focus back. Phones do that themselves when a modal closes. */
export function captureFocus(): () => void {
  return () => {};
}

/** Lets a keyboard scroll `_scrollView`. Phones route scroll keys themselves. */
export function claimIdleFocus(_scrollView: unknown): void {}
