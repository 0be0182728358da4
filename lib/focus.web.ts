/** react-native-web's Modal loses track of its opener if the modal holds an `autoFocus` field. */
export function captureFocus(): () => void {
  const opener = document.activeElement;
  return () => {
    // The timeout lets the modal's focus trap unmount first.
    setTimeout(() => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLButtonElement) opener.focus({ preventScroll: true });
    });
  };
}

/** Lets a keyboard scroll `scrollView`, unless a control has the focus. */
export function claimIdleFocus(scrollView: unknown): void {
  if (!(scrollView instanceof HTMLElement) || !document.activeElement?.contains(scrollView)) return;
  // The reader did not move the focus here, so no ring frames the page.
  scrollView.style.outline = 'none';
  scrollView.addEventListener('blur', () => scrollView.style.removeProperty('outline'), {
    once: true,
  });
  scrollView.focus({ preventScroll: true });
}
