export function createMemoryKeyValueStore(entries = new Map()) {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => entries.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
