import { createManualClock } from './manualClock';
import { createMemoryFilePicker } from './memoryFilePicker';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

/** The adapters that the storage services need, in memory. */
export function createStorageStandIns() {
  const filePicker = createMemoryFilePicker();
  let idCount = 0;

  return {
    clock: createManualClock(),
    createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    filePicker,
    files: createMemoryFiles({ readUri: filePicker.readUri }),
    keyValueStore: createMemoryKeyValueStore(),
  };
}
