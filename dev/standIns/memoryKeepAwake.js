export function createMemoryKeepAwake() {
  const activeTags = new Set();

  return {
    activate: async (tag) => void activeTags.add(tag),
    deactivate: async (tag) => void activeTags.delete(tag),
    isActive: () => activeTags.size > 0,
  };
}
