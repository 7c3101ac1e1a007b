import { del, get, keys, set } from 'idb-keyval';
import { createMemoryFiles } from './memoryFiles';

/** The `files` adapter over IndexedDB. */
export const browserFiles = createMemoryFiles({
  contents: { get, set, keys, delete: del },
  readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
});
