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

/** Starts the calibration, and plays 45 ms after each of its first `clickCount` clicks. */
async function playCalibration({ page, navigate, getControl }, clickCount) {
  await navigate('Calibration');
  await getControl('Start').waitFor();
  const startMs = await getControl('Start').evaluate((button) => {
    const timeMs = globalThis.fermata.services.clock.now();
    button.click();
    return timeMs;
  });
  const timesMs = Array.from({ length: clickCount }, (_, index) => startMs + 1045 + 750 * index);
  await page.evaluate((noteTimesMs) => {
    const { inputs } = globalThis.fermata.services;
    noteTimesMs.forEach((timeMs) => inputs.emit({ type: 'noteOn', pitch: 60, timeMs }));
  }, timesMs);
}

export const scenes = {
  'midi-idle': { run: (preview) => preview.navigate('MidiDevices') },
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
      // Dropping the later clicks' timers holds the screen on the seventh click.
      await preview.page.evaluate(() => {
        const { setTimeout } = globalThis;
        globalThis.setTimeout = (callback, delayMs) =>
          delayMs > 6000 ? 0 : setTimeout(callback, delayMs);
      });
      await playCalibration(preview, 7);
      await preview.page.waitForTimeout(6000);
    },
  },
  'calibration-succeeded': {
    async run(preview) {
      await playCalibration(preview, 12);
      await preview.waitForText('All set');
    },
  },
  'calibration-no-keyboard': {
    async run({ page, navigate }) {
      await page.evaluate(() => globalThis.fermata.services.inputs.selectInput('midi'));
      await navigate('Calibration');
    },
  },
};
