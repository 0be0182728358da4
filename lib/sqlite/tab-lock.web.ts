const LOCK_NAME = 'descant-database-lock';

export interface TabLock {
  isHeld(): boolean;
  /** Whether another tab has asked for the lock since this one acquired it. */
  isRequested(): boolean;
  acquire(): Promise<void>;
  release(): void;
}

/**
 * Returns an exclusive lock across this origin's tabs, which the browser releases when its holder
 * closes. `onRequest` is called when another tab starts to wait for it.
 */
export function createTabLock(onRequest: () => void): TabLock {
  const channel = new BroadcastChannel(LOCK_NAME);
  let releaseLock: (() => void) | undefined;
  let isRequested = false;

  channel.onmessage = () => {
    isRequested = true;
    onRequest();
  };

  async function hasPendingRequest(): Promise<boolean> {
    const { pending = [] } = await navigator.locks.query();
    return pending.some((request) => request.name === LOCK_NAME);
  }

  return {
    isHeld: () => releaseLock !== undefined,
    isRequested: () => isRequested,
    async acquire() {
      const grant = new Promise<() => void>((resolve, reject) => {
        navigator.locks
          .request(LOCK_NAME, () => new Promise<void>((release) => resolve(release)))
          .catch(reject);
      });
      // The message follows the request, so a holder either receives it or finds the request below.
      if (await hasPendingRequest()) channel.postMessage(null);
      releaseLock = await grant;
      isRequested = false;
      if (await hasPendingRequest()) isRequested = true;
    },
    release() {
      releaseLock?.();
      releaseLock = undefined;
    },
  };
}
