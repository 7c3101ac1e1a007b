import { createPitchDetector, selectExpectedPitches } from '../../domain/input/pitchDetector';
import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createSampleClock } from './createSampleClock';

/**
 * Runs the pitch detector on live audio, which is neither stored nor sent.
 * `store.status` is off, listening, denied or unavailable.
 */
export function createMicrophoneInput({ microphone, appState, clock }) {
  const store = createStore({ status: 'off' });
  const levelStore = createStore({ level: 0 });
  const events = createEmitter();
  const enqueue = createTaskQueue();
  const heldPitches = new Set();
  let isEnabled = false;
  let isAppActive = true;
  let expectedNotes = [];
  let detector = null;
  let sampleClock = null;
  let stopStream = null;

  function handleBuffer(samples, sampleRate) {
    if (!detector) {
      detector = createPitchDetector({ sampleRate });
      sampleClock = createSampleClock(sampleRate);
    }
    const { startMs, endMs } = sampleClock.addBuffer(samples.length, clock.now());
    detector.setExpectedPitches(selectExpectedPitches(expectedNotes, startMs, endMs));
    for (const { timeSec, ...event } of detector.pushSamples(samples)) {
      if (event.type === 'noteOn') heldPitches.add(event.pitch);
      else heldPitches.delete(event.pitch);
      events.emit({ ...event, timeMs: sampleClock.getTimeMs(timeSec) });
    }
    levelStore.setState({ level: detector.getLevel() });
  }

  async function startListening(canPrompt) {
    if (!(await microphone.requestAccess({ canPrompt }))) return 'denied';
    stopStream = await microphone.start(handleBuffer, handleStall);
    return 'listening';
  }

  function stopListening() {
    stopStream();
    stopStream = null;
    detector = null;
    heldPitches.forEach((pitch) => events.emit({ type: 'noteOff', pitch }));
    heldPitches.clear();
    levelStore.setState({ level: 0 });
    return 'off';
  }

  function updateStream({ canPrompt }) {
    enqueue(async () => {
      const shouldListen = isEnabled && isAppActive;
      if (shouldListen === Boolean(stopStream)) return;
      const status = shouldListen
        ? await startListening(canPrompt).catch(() => 'unavailable')
        : stopListening();
      store.setState({ status });
    });
  }

  /** Restarts a stream that the system has stopped. One that never delivered a buffer stays off. */
  function handleStall() {
    enqueue(async () => {
      if (!stopStream) return;
      const hasDelivered = detector !== null;
      store.setState({ status: stopListening() });
      if (hasDelivered) updateStream({ canPrompt: false });
      else store.setState({ status: 'unavailable' });
    });
  }

  // The permission dialog itself deactivates the app, so returning to the app never prompts again.
  const unsubscribe = appState.subscribe((isActive) => {
    isAppActive = isActive;
    updateStream({ canPrompt: false });
  });

  function setEnabled(nextIsEnabled) {
    if (nextIsEnabled === isEnabled) return;
    isEnabled = nextIsEnabled;
    updateStream({ canPrompt: true });
  }

  return {
    store,
    levelStore,
    subscribe: events.subscribe,
    setEnabled,
    setExpectedNotes(notes) {
      expectedNotes = notes;
    },
    dispose() {
      setEnabled(false);
      unsubscribe();
    },
  };
}
