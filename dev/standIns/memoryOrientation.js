export function createMemoryOrientation() {
  let lock = 'none';

  return {
    async setLock(nextLock) {
      lock = nextLock;
    },
    getLock: () => lock,
  };
}
