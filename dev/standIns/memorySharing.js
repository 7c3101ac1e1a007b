/** The `sharing` adapter for tests. `sharedUris` lists what reached the share sheet. */
export function createMemorySharing() {
  const sharedUris = [];
  return {
    sharedUris,
    async sharePdf(uri) {
      sharedUris.push(uri);
    },
  };
}
