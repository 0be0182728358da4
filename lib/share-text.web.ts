import type { ShareMethod } from './share-text';

/** Copies `text` in browsers that have no share sheet. */
export async function shareText(text: string): Promise<ShareMethod> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'clipboard';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
  return 'shareSheet';
}
