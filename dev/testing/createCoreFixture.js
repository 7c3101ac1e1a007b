import { createSettings } from '../../src/services/createSettings';
import { createToasts } from '../../src/services/createToasts';
import { createImporter } from '../../src/services/songs/createImporter';
import { createSongs } from '../../src/services/songs/createSongs';
import { createRecords } from '../../src/services/storage/createRecords';
import { createTakes } from '../../src/services/takes/createTakes';
import { createStorageStandIns } from '../standIns/createStorageStandIns';
import { waitForState } from './waitForState';

/** The storage services, loaded as at launch. Passing the `adapters` of another is a restart. */
export async function createCoreFixture(adapters = createStorageStandIns()) {
  const quarantinedKeys = [];
  const toasts = createToasts();
  const records = createRecords({ ...adapters, onQuarantine: (key) => quarantinedKeys.push(key) });
  const settings = createSettings({ records, toasts });
  const songs = createSongs({ ...adapters, records, catalogue: { builtinSongs: [] } });
  const takes = createTakes({ records, songs });
  const importer = createImporter({ ...adapters, songs, toasts });
  for (const service of [settings, songs, takes, importer]) await service.load();
  await songs.finishInterruptedDeletions();

  async function startImport(file) {
    adapters.filePicker.setNextFiles(file);
    return importer.importFiles(await adapters.filePicker.pickDocument(), 'Evening waltz');
  }

  async function waitForConversion(songId) {
    await waitForState(songs.store, () => songs.getSong(songId).status !== 'processing');
    return songs.getSong(songId);
  }

  return {
    adapters,
    quarantinedKeys,
    toasts,
    records,
    settings,
    songs,
    takes,
    importer,
    startImport,
    waitForConversion,
    importFile: async (file) => waitForConversion(await startImport(file)),
  };
}
