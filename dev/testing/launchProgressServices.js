import { BUILTIN_SONGS, getBuiltinSource } from '../../src/content/catalogue';
import { createToasts } from '../../src/services/createToasts';
import { createProgressServices } from '../../src/services/progress/createProgressServices';
import { createSongs } from '../../src/services/songs/createSongs';
import { createRecords } from '../../src/services/storage/createRecords';
import { createTakes } from '../../src/services/takes/createTakes';
import { createEmitter } from '../../src/utils/createEmitter';
import { createFakeBilling } from '../fakeBilling';
import { createManualClock } from '../standIns/manualClock';
import { createMemoryKeyValueStore } from '../standIns/memoryKeyValueStore';
import { createMemoryNotifications } from '../standIns/memoryNotifications';

/** Resolves once work that a service started without awaiting it has finished. */
export const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Loads the progress services on stand-ins. Pass an earlier launch's `adapters` to launch again. */
export async function launchProgressServices(overrides = {}) {
  const clock = overrides.clock ?? createManualClock();
  const adapters = {
    clock,
    keyValueStore: createMemoryKeyValueStore(),
    appState: createEmitter(),
    billing: createFakeBilling({ clock }),
    notifications: createMemoryNotifications(),
    ...overrides,
  };
  const toasts = createToasts();
  const records = createRecords({ ...adapters, onQuarantine: toasts.showSaveError });
  const catalogue = { builtinSongs: BUILTIN_SONGS, getBuiltinSource };
  const songs = createSongs({ ...adapters, records, catalogue });
  const core = { toasts, records, songs, takes: createTakes({ records, songs }) };
  const services = { ...core, ...createProgressServices({ ...adapters, ...core }) };
  for (const service of Object.values(services)) await service.load?.();
  await flushPromises();
  return { ...services, adapters };
}
