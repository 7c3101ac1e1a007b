import { createFakeBilling } from '../fakeBilling';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { createSharedStandIns } from './createSharedStandIns';
import { createStorageStandIns } from './createStorageStandIns';
import { createMemoryAudioOutput } from './memoryAudioOutput';
import { createMemoryAppState, createMemoryHardwareKeys } from './memoryEvents';
import { createMemoryHttp } from './memoryHttp';
import { createMemoryMicrophone } from './memoryMicrophone';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemorySecureStore } from './memorySecureStore';
import { createMemorySharing } from './memorySharing';

/** Every adapter, in memory, and the `fakeServer` that `http` reaches. */
export function createMemoryAdapters(overrides = {}) {
  const storage = { ...createStorageStandIns(), ...overrides };
  const { clock, files } = storage;
  const network = createMemoryNetwork();
  const fakeServer = overrides.fakeServer ?? createFakeServer({ clock });

  return {
    ...createSharedStandIns(),
    apiUrl: 'https://api.fermata.example',
    appState: createMemoryAppState(),
    audioOutput: createMemoryAudioOutput({ clock }),
    billing: createFakeBilling({ clock }),
    hardwareKeys: createMemoryHardwareKeys(),
    http: createMemoryHttp({ server: fakeServer, files, network }),
    locale: { getRegionCode: () => 'GB' },
    microphone: createMemoryMicrophone(),
    network,
    secureStore: createMemorySecureStore(),
    fakeServer,
    sharing: createMemorySharing(),
    ...storage,
  };
}
