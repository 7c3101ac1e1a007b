import { createFakeBluetoothMidi, createFakeUsbMidi } from './fakeMidi';
import { htmlPrinter } from './htmlPrinter';
import { createMemorySystemSettings, createMemoryVibrator, noSplashScreen } from './memoryEvents';
import { createMemoryKeepAwake } from './memoryKeepAwake';
import { createMemoryNotifications } from './memoryNotifications';
import { createMemoryOrientation } from './memoryOrientation';
import TextTimePicker from './TextTimePicker';

/** The stand-ins that are the same in tests and in the browser preview. */
export function createSharedStandIns() {
  return {
    bluetoothMidi: createFakeBluetoothMidi(),
    keepAwake: createMemoryKeepAwake(),
    notifications: createMemoryNotifications(),
    orientation: createMemoryOrientation(),
    printer: htmlPrinter,
    splashScreen: noSplashScreen,
    systemSettings: createMemorySystemSettings(),
    TimePicker: TextTimePicker,
    usbMidi: createFakeUsbMidi(),
    vibrator: createMemoryVibrator(),
  };
}
