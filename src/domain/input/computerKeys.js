/** Keys in semitone order from C: the home row is white keys, and the row above is black keys. */
const NOTE_KEYS = [..."awsedftgyhujkolp;'"];

export const OCTAVE_DOWN_KEY = 'z';
export const OCTAVE_UP_KEY = 'x';
export const SUSTAIN_KEY = ' ';

export const MIN_COMPUTER_OCTAVE = 1;
export const MAX_COMPUTER_OCTAVE = 6;
export const DEFAULT_COMPUTER_OCTAVE = 4;

function getLowestPitch(octave) {
  return 12 * (octave + 1);
}

/** The pitch that `key` plays when A is the C of `octave`, or `null`. */
export function getPitchForKey(key, octave) {
  const semitones = NOTE_KEYS.indexOf(key);
  return semitones === -1 ? null : getLowestPitch(octave) + semitones;
}

/** The label of the computer key that plays `pitch`, or `null`. */
export function getComputerKeyLabel(pitch, octave) {
  return NOTE_KEYS[pitch - getLowestPitch(octave)]?.toUpperCase() ?? null;
}
