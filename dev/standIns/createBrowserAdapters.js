import { appState } from '../../src/adapters/appState';
import { clock } from '../../src/adapters/clock';
import { createId } from '../../src/adapters/createId';
import { keyValueStore } from '../../src/adapters/keyValueStore';
import { locale } from '../../src/adapters/locale';
import { createBrowserAudioOutput } from './browserAudioOutput';
import { browserFilePicker } from './browserFilePicker';
import { browserFiles } from './browserFiles';
import { browserHttp } from './browserHttp';
import { browserKeys } from './browserKeys';
import { browserMicrophone } from './browserMicrophone';
import { browserNetwork } from './browserNetwork';
import { browserSecureStore } from './browserSecureStore';
import { createBrowserSharing } from './browserSharing';
import { createSharedStandIns } from './createSharedStandIns';

/** The device adapters that also work in a browser, and stand-ins for the rest. */
export function createBrowserAdapters() {
  return {
    ...createSharedStandIns(),
    appState,
    audioOutput: createBrowserAudioOutput(),
    clock,
    createId,
    filePicker: browserFilePicker,
    files: browserFiles,
    hardwareKeys: browserKeys,
    http: browserHttp,
    keyValueStore,
    locale,
    microphone: browserMicrophone,
    network: browserNetwork,
    secureStore: browserSecureStore,
    sharing: createBrowserSharing({ files: browserFiles }),
  };
}
