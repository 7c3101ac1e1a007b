import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { createComputerKeyboard } from './createComputerKeyboard';

const MICROPHONE_DELIVERY_DELAY_MS = 300;

/**
 * Merges every source of played notes into one stream of events:
 * `{type: 'noteOn'|'noteOff', pitch, velocity, timeMs, input, shouldSound}` and
 * `{type: 'sustain', isDown, timeMs, input, shouldSound}`.
 *
 * The on-screen and computer keyboards always work. The microphone and MIDI run only while they are
 * the chosen input and a screen holds `acquire()`.
 */
export function createInputs({ settings, clock, hardwareKeys, microphoneInput, midiDevices }) {
  const events = createEmitter();
  const computerKeyboard = createComputerKeyboard({ hardwareKeys, emit });
  const store = createStore(getInputState());
  const holders = new Set();

  function getInputState() {
    const { defaultInput } = settings.store.getState();
    const microphone = microphoneInput.store.getState();
    const { connectedDevice, connectingDeviceId } = midiDevices.store.getState();
    const isMicrophoneChosen = defaultInput === 'mic';
    const isMicrophoneUnusable = ['denied', 'unavailable'].includes(microphone.status);
    const activeInput = isMicrophoneChosen && isMicrophoneUnusable ? 'onscreen' : defaultInput;
    const midiStatus = connectingDeviceId ? 'connecting' : 'disconnected';
    const statusByInput = {
      mic: microphone.status === 'listening' ? 'ready' : 'connecting',
      midi: connectedDevice ? 'ready' : midiStatus,
    };
    return {
      activeInput,
      status: statusByInput[activeInput] ?? 'ready',
      midiDevice: connectedDevice,
      isMicrophoneDenied: isMicrophoneChosen && microphone.status === 'denied',
      isMicrophoneUnavailable: isMicrophoneChosen && microphone.status === 'unavailable',
      deliveryDelayMs:
        Math.max(0, getLatencyMs(activeInput)) +
        (activeInput === 'mic' ? MICROPHONE_DELIVERY_DELAY_MS : 0),
      ...computerKeyboard.store.getState(),
    };
  }

  function getLatencyMs(input) {
    return settings.store.getState().latencyMs[input] ?? 0;
  }

  function shouldSound(input) {
    if (microphoneInput.store.getState().status === 'listening') return false;
    if (input !== 'midi') return true;
    return settings.store.getState().soundedMidiDeviceIds.includes(store.getState().midiDevice?.id);
  }

  /** `timeMs` defaults to now, and `input` to the on-screen keyboard. */
  function emit({ input = 'onscreen', timeMs = clock.now(), velocity = 80, ...event }) {
    events.emit({
      ...event,
      velocity,
      input,
      timeMs: timeMs - getLatencyMs(input),
      shouldSound: shouldSound(input),
    });
  }

  /** Tells the microphone's detector what is due: `{pitch, timeMs}`, with `null` for "any time". */
  function setExpectedNotes(notes) {
    const latencyMs = getLatencyMs('mic');
    microphoneInput.setExpectedNotes(
      notes.map((note) =>
        note.timeMs === null ? note : { ...note, timeMs: note.timeMs + latencyMs }
      )
    );
  }

  function updateSources() {
    const { defaultInput } = settings.store.getState();
    const isHeld = holders.size > 0;
    const needsMicrophone = [...holders].some((holder) => holder.withMicrophone);
    computerKeyboard.setEnabled(isHeld);
    microphoneInput.setEnabled(needsMicrophone && defaultInput === 'mic');
    midiDevices.setAutoConnect(isHeld && defaultInput === 'midi');
  }

  /** Starts the chosen input, and returns the function that releases it. */
  function acquire({ withMicrophone = true } = {}) {
    const holder = { withMicrophone };
    holders.add(holder);
    updateSources();
    return () => {
      holders.delete(holder);
      updateSources();
    };
  }

  for (const source of [settings, microphoneInput, midiDevices, computerKeyboard]) {
    source.store.subscribe(() => store.setState(getInputState()));
  }
  settings.store.subscribe(updateSources);
  microphoneInput.subscribe((event) => emit({ ...event, input: 'mic' }));
  midiDevices.subscribe((event) => emit({ ...event, input: 'midi' }));

  return {
    store,
    /** `{level}`, 0..1: the microphone's loudness, about ten times a second. */
    levelStore: microphoneInput.levelStore,
    subscribe: events.subscribe,
    emit,
    acquire,
    selectInput: (defaultInput) => settings.update({ defaultInput }),
    setExpectedNotes,
    setComputerOctave: computerKeyboard.setOctave,
  };
}
