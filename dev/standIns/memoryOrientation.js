export function createMemoryOrientation() {
  let lock = null;

  return {
    async lockLandscape() {
      lock = 'landscape';
    },
    async lockPortrait() {
      lock = 'portrait';
    },
    getLock: () => lock,
  };
}
