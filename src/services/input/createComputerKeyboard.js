import {
  DEFAULT_COMPUTER_OCTAVE,
  getPitchForKey,
  MAX_COMPUTER_OCTAVE,
  MIN_COMPUTER_OCTAVE,
  OCTAVE_DOWN_KEY,
  OCTAVE_UP_KEY,
  SUSTAIN_KEY,
} from '../../domain/input/computerKeys';
import { createStore } from '../../utils/createStore';

const OCTAVE_SHIFTS = { [OCTAVE_DOWN_KEY]: -1, [OCTAVE_UP_KEY]: 1 };

/** Turns hardware key events into note events. */
export function createComputerKeyboard({ hardwareKeys, emit }) {
  const store = createStore({
    computerOctave: DEFAULT_COMPUTER_OCTAVE,
    hasUsedComputerKeys: false,
  });
  // A key keeps the pitch that it went down with, even if the octave changes under it.
  const pitchByHeldKey = new Map();
  let unsubscribe = null;

  function setOctave(octave) {
    const computerOctave = Math.min(MAX_COMPUTER_OCTAVE, Math.max(MIN_COMPUTER_OCTAVE, octave));
    store.setState({ computerOctave });
  }

  function pressKey(key) {
    if (pitchByHeldKey.has(key)) return;
    const { computerOctave, hasUsedComputerKeys } = store.getState();
    const pitch = getPitchForKey(key, computerOctave);
    pitchByHeldKey.set(key, pitch);
    if (!hasUsedComputerKeys) store.setState({ hasUsedComputerKeys: true });
    if (pitch !== null) emit({ type: 'noteOn', pitch, input: 'computer' });
    else if (key === SUSTAIN_KEY) emit({ type: 'sustain', isDown: true, input: 'computer' });
    else if (key in OCTAVE_SHIFTS) setOctave(computerOctave + OCTAVE_SHIFTS[key]);
  }

  function releaseKey(key) {
    const pitch = pitchByHeldKey.get(key);
    if (!pitchByHeldKey.delete(key)) return;
    if (pitch !== null) emit({ type: 'noteOff', pitch, input: 'computer' });
    else if (key === SUSTAIN_KEY) emit({ type: 'sustain', isDown: false, input: 'computer' });
  }

  function setEnabled(isEnabled) {
    if (isEnabled === Boolean(unsubscribe)) return;
    if (isEnabled) {
      unsubscribe = hardwareKeys.subscribe(({ key, isDown }) =>
        isDown ? pressKey(key) : releaseKey(key)
      );
    } else {
      unsubscribe();
      unsubscribe = null;
      [...pitchByHeldKey.keys()].forEach(releaseKey);
    }
  }

  return { store, setEnabled, setOctave };
}
