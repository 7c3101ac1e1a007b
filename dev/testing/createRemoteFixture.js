import { createRemoteServices } from '../../src/services/createRemoteServices';
import { createImporter } from '../../src/services/songs/createImporter';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { listContractViolations } from '../fakeServer/listContractViolations';
import { createStorageStandIns } from '../standIns/createStorageStandIns';
import { createManualClock } from '../standIns/manualClock';
import { createMemoryAppState } from '../standIns/memoryEvents';
import { createMemoryHttp } from '../standIns/memoryHttp';
import { createMemoryNetwork } from '../standIns/memoryNetwork';
import { createMemorySecureStore } from '../standIns/memorySecureStore';
import { createCoreFixture } from './createCoreFixture';

export const EMAIL = 'learner@example.com';

/** Runs the timers of the next `durationMs`, and all the work that needs no timer. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function launchPhone(adapters, server, disposers) {
  const core = await createCoreFixture(adapters);
  const remote = createRemoteServices({ ...adapters, ...core });
  const importer = createImporter({ ...adapters, ...core, ...remote });
  const dispose = () => Object.values(remote).forEach((service) => service.dispose?.());
  disposers.push(dispose);
  for (const service of Object.values(remote)) await service.load();
  await advanceTime();

  return {
    ...core,
    ...remote,
    network: adapters.network,
    listTitles: () => core.songs.store.getState().songs.map((song) => song.title),
    /** Imports one file for each of `names`, and resolves to the song's id. */
    async importUpload(names = ['waltz.mp3']) {
      const pickedFiles = names.map((name) => ({ name, bytes: new TextEncoder().encode(name) }));
      adapters.filePicker.setNextFiles(...pickedFiles);
      const songId = await importer.importFiles(await adapters.filePicker.pickDocument(), 'Waltz');
      await advanceTime();
      return songId;
    },
    async signIn(email = EMAIL) {
      await remote.account.requestCode(email);
      await remote.account.verifyCode(email, server.accounts.getCode(email));
      await advanceTime();
    },
    /** Kills the app, and resolves to the same phone after the next launch. */
    restart() {
      dispose();
      return launchPhone(adapters, server, disposers);
    },
  };
}

/**
 * Call in a test file. Each test gets fake timers and `fixture.server`, starts phones with
 * `fixture.startPhone()`, and fails if a request or a response violates openapi.yaml.
 */
export function createRemoteFixture() {
  const disposers = [];
  const fixture = {
    startPhone() {
      const { server, clock } = fixture;
      const storage = createStorageStandIns();
      const network = createMemoryNetwork();
      const phoneNumber = disposers.length;
      const adapters = {
        ...storage,
        createId: () => `${phoneNumber}-${storage.createId()}`,
        clock,
        network,
        apiUrl: 'http://api.test',
        appState: createMemoryAppState(),
        secureStore: createMemorySecureStore(),
        http: createMemoryHttp({ server, files: storage.files, network }),
      };
      return launchPhone(adapters, server, disposers);
    },
  };

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    fixture.clock = createManualClock();
    fixture.server = createFakeServer(fixture);
  });

  afterEach(() => {
    disposers.splice(0).forEach((dispose) => dispose());
    jest.useRealTimers();
    expect(listContractViolations(fixture.server.exchanges)).toEqual([]);
  });

  return fixture;
}
