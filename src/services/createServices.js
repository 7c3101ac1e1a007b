import { BUILTIN_SONGS, getBuiltinSource } from '../content/catalogue';
import { createHaptics } from './createHaptics';
import { createPdfExporter } from './createPdfExporter';
import { createRemoteServices } from './createRemoteServices';
import { createSettings } from './createSettings';
import { createToasts } from './createToasts';
import { createInputs } from './input/createInputs';
import { createMicrophoneInput } from './input/createMicrophoneInput';
import { createMidiDevices } from './input/createMidiDevices';
import { createPracticeServices } from './practice/createPracticeServices';
import { createProgressServices } from './progress/createProgressServices';
import { createImporter } from './songs/createImporter';
import { createSongs } from './songs/createSongs';
import { createRecords } from './storage/createRecords';
import { createTakes } from './takes/createTakes';

const CATALOGUE = { builtinSongs: BUILTIN_SONGS, getBuiltinSource };
const QUARANTINE_MESSAGE =
  'Some saved data was damaged, so we have set it aside. Everything else is as you left it.';

function createCoreServices(adapters) {
  const toasts = createToasts();
  const onQuarantine = () => toasts.show(QUARANTINE_MESSAGE, { tone: 'danger' });
  const records = createRecords({ ...adapters, onQuarantine });
  const settings = createSettings({ records, toasts });
  const songs = createSongs({ ...adapters, records, catalogue: CATALOGUE });
  const microphoneInput = createMicrophoneInput(adapters);
  const midiDevices = createMidiDevices({ ...adapters, settings });

  return {
    toasts,
    records,
    settings,
    songs,
    takes: createTakes({ records, songs }),
    haptics: createHaptics({ ...adapters, settings }),
    microphoneInput,
    midiDevices,
    inputs: createInputs({ ...adapters, settings, microphoneInput, midiDevices }),
  };
}

/** Builds every service. `load` and `dispose` call those of each service, in order of creation. */
export function createServices(adapters, { deleteLocalData }) {
  const core = createCoreServices(adapters);
  const dependencies = { ...adapters, ...core };
  const remote = createRemoteServices(dependencies);
  const ownedServices = {
    ...core,
    ...createProgressServices(dependencies),
    ...createPracticeServices(dependencies),
    ...remote,
    pdfExporter: createPdfExporter(dependencies),
    importer: createImporter({ ...dependencies, uploads: remote.uploads }),
  };
  const { appState, clock, filePicker, orientation, systemSettings, TimePicker } = adapters;

  return {
    services: {
      ...ownedServices,
      appState,
      clock,
      filePicker,
      orientation,
      systemSettings,
      TimePicker,
      deleteLocalData,
    },
    async load() {
      for (const service of Object.values(ownedServices)) await service.load?.();
    },
    dispose: () => Object.values(ownedServices).forEach((service) => service.dispose?.()),
  };
}
