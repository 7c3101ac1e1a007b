import { KEYBOARD_RANGES } from '../../domain/practice/keyboardLayout';
import { getOtherHand, MAX_MICROPHONE_CHORD_SIZE } from '../../domain/practice/noteRoles';

/** Returns what a run needs to know of the player's instrument, from the inputs' and settings' state. */
export function getInstrument({ activeInput, deliveryDelayMs }, { keyboardSize }) {
  const isPhysical = activeInput === 'mic' || activeInput === 'midi';
  return {
    pitchRange: (isPhysical && KEYBOARD_RANGES[keyboardSize]) || KEYBOARD_RANGES[88],
    maxChordSize: activeInput === 'mic' ? MAX_MICROPHONE_CHORD_SIZE : Infinity,
    deliveryDelayMs,
  };
}

export function isSameInstrument(a, b) {
  return Object.keys(a).every((field) => a[field] === b[field]);
}

/** Returns the hands that the app plays. The microphone would hear them, so there it plays none. */
export function getAccompanimentHands(hands, { activeInput }, { accompaniment }) {
  return accompaniment && activeInput !== 'mic' ? getOtherHand(hands) : 'none';
}
