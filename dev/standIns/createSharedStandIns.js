import { createFakeBluetoothMidi, createFakeUsbMidi } from './fakeMidi';
import { htmlPrinter } from './htmlPrinter';
import { createMemoryKeepAwake } from './memoryKeepAwake';
import { createMemoryNotifications } from './memoryNotifications';
import { createMemoryOrientation } from './memoryOrientation';
import { createMemorySystemSettings } from './memorySystemSettings';
import { createMemoryVibrator } from './memoryVibrator';
import TextTimePicker from './TextTimePicker';

/** The stand-ins that are the same in tests and in the browser preview. */
export function createSharedStandIns() {
  return {
    bluetoothMidi: createFakeBluetoothMidi(),
    keepAwake: createMemoryKeepAwake(),
    notifications: createMemoryNotifications(),
    orientation: createMemoryOrientation(),
    printer: htmlPrinter,
    splashScreen: { preventAutoHide() {}, hide() {} },
    systemSettings: createMemorySystemSettings(),
    TimePicker: TextTimePicker,
    usbMidi: createFakeUsbMidi(),
    vibrator: createMemoryVibrator(),
  };
}
