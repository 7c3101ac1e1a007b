/**
 * The `files` adapter over a Map-like `contents` of path to bytes, whose methods may be async.
 * `readUri(uri)` resolves to the bytes of a file outside the app.
 */
export function createMemoryFiles({ contents = new Map(), readUri } = {}) {
  async function readBytes(path) {
    const bytes = await contents.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  async function writeBytes(path, bytes) {
    await contents.set(path, bytes);
  }

  const listPaths = async () => [...(await contents.keys())];

  return {
    getUri: (path) => `memory:///${path}`,
    exists: async (path) => Boolean(await contents.get(path)),
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    readBytes,
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    writeBytes,
    copyFromUri: async (uri, path) => writeBytes(path, await readUri(uri)),
    async remove(path) {
      for (const storedPath of await listPaths()) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) {
          await contents.delete(storedPath);
        }
      }
    },
    listPaths,
  };
}
