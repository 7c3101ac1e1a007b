import { MAX_PITCH, MIN_PITCH } from '../../domain/music/pitch';
import { createStore } from '../../utils/createStore';

/** A microphone note shows as held for this long, because its release is not always heard. */
const MICROPHONE_HOLD_MS = 350;

/**
 * Follows the keys that the player holds, and sounds them with release and sustain. `store` holds
 * `heldPitches` and `isSustained`.
 */
export function createKeyMonitor({ inputs, sound }) {
  const store = createStore({ heldPitches: [], isSustained: false });
  const releaseByPitch = new Map();
  const timeoutByPitch = new Map();

  function stopNote(pitch) {
    releaseByPitch.get(pitch)?.();
    releaseByPitch.delete(pitch);
  }

  const listOtherPitches = (pitch) => store.getState().heldPitches.filter((held) => held !== pitch);

  function pressKey({ pitch, velocity, shouldSound, input }) {
    // A controller's octave buttons reach pitches that have no sample and no key.
    if (pitch < MIN_PITCH || pitch > MAX_PITCH) return;
    stopNote(pitch);
    if (shouldSound) releaseByPitch.set(pitch, sound.startNote(pitch, velocity));
    store.setState({ heldPitches: [...listOtherPitches(pitch), pitch] });
    clearTimeout(timeoutByPitch.get(pitch));
    if (input === 'mic')
      timeoutByPitch.set(pitch, setTimeout(releaseKey, MICROPHONE_HOLD_MS, pitch));
  }

  function releaseKey(pitch) {
    store.setState({ heldPitches: listOtherPitches(pitch) });
    if (!store.getState().isSustained) stopNote(pitch);
  }

  function setSustain(isSustained) {
    store.setState({ isSustained });
    if (isSustained) return;
    const { heldPitches } = store.getState();
    [...releaseByPitch.keys()].filter((pitch) => !heldPitches.includes(pitch)).forEach(stopNote);
  }

  function handleEvent(event) {
    if (event.type === 'noteOn') pressKey(event);
    else if (event.type === 'noteOff') releaseKey(event.pitch);
    else setSustain(event.isDown);
  }

  /** Starts following the inputs. Returns the function that stops, and silences every note. */
  function connect() {
    const releaseSound = sound.acquire();
    const unsubscribe = inputs.subscribe(handleEvent);
    return function disconnect() {
      unsubscribe();
      timeoutByPitch.forEach((timeout) => clearTimeout(timeout));
      store.setState({ heldPitches: [] });
      setSustain(false);
      releaseSound();
    };
  }

  return { store, connect, setSustain };
}
