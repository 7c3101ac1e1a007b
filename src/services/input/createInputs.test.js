import { createFakeBluetoothMidi, createFakeUsbMidi } from '../../../dev/standIns/fakeMidi';
import { createMemoryAppState, createMemoryHardwareKeys } from '../../../dev/standIns/memoryEvents';
import { createMemoryMicrophone } from '../../../dev/standIns/memoryMicrophone';
import { createCoreFixture } from '../../../dev/testing/createCoreFixture';
import { createInputs } from './createInputs';
import { createMicrophoneInput } from './createMicrophoneInput';
import { createMidiDevices } from './createMidiDevices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function startInputs(settingsPatch, { isMicrophoneGranted = true } = {}) {
  const { settings, adapters } = await createCoreFixture();
  const devices = {
    appState: createMemoryAppState(),
    bluetoothMidi: createFakeBluetoothMidi(),
    hardwareKeys: createMemoryHardwareKeys(),
    microphone: createMemoryMicrophone({ isGranted: isMicrophoneGranted }),
    usbMidi: createFakeUsbMidi(),
  };
  const dependencies = { ...adapters, ...devices, settings };
  const midiDevices = createMidiDevices(dependencies);
  const microphoneInput = createMicrophoneInput(dependencies);
  const inputs = createInputs({ ...dependencies, midiDevices, microphoneInput });
  const events = [];
  inputs.subscribe((event) => events.push(event));
  await settings.update(settingsPatch);
  await midiDevices.load();
  const release = inputs.acquire();
  await advanceTimers();
  return { ...devices, inputs, midiDevices, microphoneInput, events, release };
}

describe('computer keyboard', () => {
  test('three keys play a chord', async () => {
    const { hardwareKeys, events } = await startInputs({});
    ['a', 'd', 'g'].forEach(hardwareKeys.press);
    expect(events.map((event) => event.pitch)).toEqual([60, 64, 67]);
  });

  test('key repeat plays no new note', async () => {
    const { hardwareKeys, events } = await startInputs({});
    ['a', 'a'].forEach(hardwareKeys.press);
    expect(events).toHaveLength(1);
  });

  test('X shifts up an octave', async () => {
    const { hardwareKeys, events } = await startInputs({});
    ['x', 'a'].forEach(hardwareKeys.press);
    expect(events).toMatchObject([{ pitch: 72 }]);
  });

  test('a key held through an octave shift releases its own pitch', async () => {
    const { hardwareKeys, events } = await startInputs({});
    ['a', 'x'].forEach(hardwareKeys.press);
    hardwareKeys.release('a');
    expect(events.pop()).toMatchObject({ type: 'noteOff', pitch: 60 });
  });
});

describe('MIDI', () => {
  async function startWithUsbKeyboard(settingsPatch) {
    const fixture = await startInputs({ defaultInput: 'midi', ...settingsPatch });
    fixture.usbMidi.attach('Stage piano');
    await advanceTimers();
    return fixture;
  }

  test('a USB keyboard connects when it is plugged in', async () => {
    const { inputs } = await startWithUsbKeyboard();
    expect(inputs.store.getState().midiDevice.name).toBe('Stage piano');
  });

  test('events are compensated by the input’s own latency', async () => {
    const { usbMidi, events } = await startWithUsbKeyboard({ latencyMs: { midi: 30, mic: 90 } });
    usbMidi.sendBytes([0x90, 60, 80]);
    expect(events).toMatchObject([{ pitch: 60, input: 'midi', timeMs: -30 }]);
  });

  test.each([
    [[], false],
    [['usb:Stage piano'], true],
  ])('with sounded devices %j, shouldSound is %s', async (soundedMidiDeviceIds, shouldSound) => {
    const { usbMidi, events } = await startWithUsbKeyboard({ soundedMidiDeviceIds });
    usbMidi.sendBytes([0x90, 60, 80]);
    expect(events).toMatchObject([{ shouldSound }]);
  });

  test('unplugging releases the held keys', async () => {
    const { usbMidi, events } = await startWithUsbKeyboard();
    usbMidi.sendBytes([0x90, 60, 80]);
    usbMidi.detach('Stage piano');
    expect(events).toContainEqual(expect.objectContaining({ type: 'noteOff', pitch: 60 }));
  });

  test('a keyboard that the user disconnected stays disconnected', async () => {
    const { midiDevices, inputs } = await startWithUsbKeyboard();
    midiDevices.disconnect();
    await advanceTimers(10000);
    expect(inputs.store.getState().status).toBe('disconnected');
  });

  test('the last Bluetooth keyboard reconnects once it is switched on', async () => {
    const { bluetoothMidi, inputs } = await startInputs({
      defaultInput: 'midi',
      lastMidiDeviceId: 'bluetooth:AA:BB',
    });
    bluetoothMidi.attach('AA:BB');
    await advanceTimers(3000);
    expect(inputs.store.getState().status).toBe('ready');
  });
});

describe('microphone', () => {
  const startDenied = () => startInputs({ defaultInput: 'mic' }, { isMicrophoneGranted: false });

  test('a denied permission falls back to the on-screen keyboard', async () => {
    const { inputs } = await startDenied();
    expect(inputs.store.getState()).toMatchObject({
      activeInput: 'onscreen',
      isMicrophoneDenied: true,
    });
  });

  test('granting the permission in the system settings starts it on return', async () => {
    const { inputs, microphone, appState } = await startDenied();
    microphone.setGranted(true);
    appState.setActive(true);
    await advanceTimers();
    expect(inputs.store.getState()).toMatchObject({ activeInput: 'mic', status: 'ready' });
  });

  test('it stops when the last screen releases it', async () => {
    const { microphoneInput, release } = await startInputs({ defaultInput: 'mic' });
    release();
    await advanceTimers();
    expect(microphoneInput.store.getState().status).toBe('off');
  });

  test('no key sounds through the speaker while it listens', async () => {
    const { inputs, events } = await startInputs({ defaultInput: 'mic' });
    inputs.emit({ type: 'noteOn', pitch: 60 });
    expect(events).toMatchObject([{ shouldSound: false }]);
  });
});
