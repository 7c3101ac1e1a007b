async function scanWithBluetooth(preview, availability) {
  await preview.page.evaluate((bluetoothAvailability) => {
    const { usbMidi, bluetoothMidi } = globalThis.fermata.adapters;
    usbMidi.attach('Digital piano');
    bluetoothMidi.attach('Wireless 61-key controller');
    bluetoothMidi.setAvailability(bluetoothAvailability);
  }, availability);
  await preview.navigate('MidiDevices');
  await preview.press('Scan');
}

async function chooseInput(preview, title) {
  await preview.press('Settings', 'tab');
  await preview.press('Default input');
  await preview.press(title, 'radio');
}

export const scenes = {
  'midi-none-found': {
    async run(preview) {
      await preview.navigate('MidiDevices');
      await preview.press('Scan');
      await preview.press('Stop scanning');
    },
  },
  'midi-scanning': { run: (preview) => scanWithBluetooth(preview, 'ready') },
  'midi-bluetooth-off': { run: (preview) => scanWithBluetooth(preview, 'off') },
  'midi-bluetooth-denied': { run: (preview) => scanWithBluetooth(preview, 'denied') },
  'midi-connected': {
    async run(preview) {
      await scanWithBluetooth(preview, 'ready');
      await preview.press('Stop scanning');
      await preview.press('Connect Digital piano');
      await preview.page.evaluate(() =>
        globalThis.fermata.adapters.usbMidi.sendBytes([0x90, 60, 80])
      );
    },
  },
  'input-check': { run: (preview) => chooseInput(preview, 'Computer keyboard') },
  'input-microphone-denied': { run: (preview) => chooseInput(preview, 'Microphone') },
  'calibration-start': { run: (preview) => preview.navigate('Calibration') },
  'calibration-failed': {
    async run(preview) {
      await preview.navigate('Calibration');
      await preview.press('Start');
      await preview.waitForText('We didn’t catch enough notes');
    },
  },
  'calibration-running': {
    async run(preview) {
      await preview.navigate('Calibration');
      await preview.press('Start');
    },
  },
};
