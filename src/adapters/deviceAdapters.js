import { appState } from './appState';
import { audioOutput } from './audioOutput';
import { billing } from './billing';
import { bluetoothMidi } from './bluetoothMidi';
import { clock } from './clock';
import { createId } from './createId';
import { filePicker } from './filePicker';
import { files } from './files';
import { hardwareKeys } from './hardwareKeys';
import { http } from './http';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { locale } from './locale';
import { microphone } from './microphone';
import { network } from './network';
import { notifications } from './notifications';
import { orientation } from './orientation';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { systemSettings } from './systemSettings';
import TimePicker from './TimePicker';
import { usbMidi } from './usbMidi';
import { vibrator } from './vibrator';

export const deviceAdapters = {
  appState,
  audioOutput,
  billing,
  bluetoothMidi,
  clock,
  createId,
  filePicker,
  files,
  hardwareKeys,
  http,
  keepAwake,
  keyValueStore,
  locale,
  microphone,
  network,
  notifications,
  orientation,
  printer,
  secureStore,
  sharing,
  splashScreen,
  systemSettings,
  TimePicker,
  usbMidi,
  vibrator,
};
