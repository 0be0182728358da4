/** The store contract of React's `useSyncExternalStore`. */
export interface Observable<Value> {
  getSnapshot(): Value;
  subscribe(listener: () => void): () => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getSnapshot: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      for (const listener of listeners) listener();
    },
  };
}
