/** Returns a stand-in for AsyncStorage that keeps its values in `items`. */
export function createMemoryStorage(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
  };
}
