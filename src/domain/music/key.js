import { formatSpelling, getPitchClass } from './pitch';

// A spelling is one index on the line of fifths: ... B♭ = -2, F = -1, C = 0, G = 1 ... F♯ = 6 ...
const STEPS_BY_FIFTHS = 'FCGDAEB';
const MIN_FIFTHS_INDEX = -15; // F♭♭
const MAX_FIFTHS_INDEX = 19; // B♯♯
const RELATIVE_MINOR_FIFTHS = 3;

// Offset from the key signature of the flattest of the 12 spellings in use. C major spans
// E♭..G♯ and A minor B♭..D♯, which holds the raised degrees of each mode.
const FLATTEST_OFFSET = { major: -3, minor: -2 };

function toFifthsIndex({ step, alter }) {
  return STEPS_BY_FIFTHS.indexOf(step) - 1 + 7 * alter;
}

function toSpelling(fifthsIndex) {
  const alter = Math.floor((fifthsIndex + 1) / 7);
  return { step: STEPS_BY_FIFTHS[fifthsIndex + 1 - 7 * alter], alter };
}

function getTonicFifthsIndex(keyFifths, keyMode) {
  return keyMode === 'minor' ? keyFifths + RELATIVE_MINOR_FIFTHS : keyFifths;
}

/** Returns a name such as 'G major' or 'F♯ minor'. A `keyMode` of null counts as major. */
export function getKeyName(keyFifths, keyMode) {
  const tonic = toSpelling(getTonicFifthsIndex(keyFifths, keyMode));
  return `${formatSpelling(tonic)} ${keyMode ?? 'major'}`;
}

export function getTonicPitchClass(keyFifths, keyMode) {
  return getPitchClass(7 * getTonicFifthsIndex(keyFifths, keyMode));
}

/** Returns the alteration (-1, 0 or 1) that the key signature gives to `step`. */
export function getKeyAlter(step, keyFifths) {
  return Math.floor((keyFifths + 6 - STEPS_BY_FIFTHS.indexOf(step)) / 7);
}

/** Returns the `{step, alter}` of `pitch` in a key. Only a leading note takes a double sharp. */
export function spellPitch(pitch, keyFifths, keyMode = 'major') {
  const flattestIndex = keyFifths + FLATTEST_OFFSET[keyMode ?? 'major'];
  const fifthsIndex = flattestIndex + getPitchClass(7 * pitch - flattestIndex);
  const spelling = toSpelling(fifthsIndex);
  const isLeadingNote = fifthsIndex === getTonicFifthsIndex(keyFifths, keyMode) + 5;
  if (Math.abs(spelling.alter) < 2 || isLeadingNote) return spelling;
  return toSpelling(fifthsIndex - 12 * Math.sign(spelling.alter));
}

/** Returns the key signature `semitones` higher, with at most 6 flats or 5 sharps. */
export function transposeKeyFifths(keyFifths, semitones) {
  if (getPitchClass(semitones) === 0) return keyFifths;
  return getPitchClass(keyFifths + 7 * semitones + 6) - 6;
}

/** Moves `spelling` by `fifthsShift` on the line of fifths: the new key minus the old key. */
export function transposeSpelling(spelling, fifthsShift) {
  let fifthsIndex = toFifthsIndex(spelling) + fifthsShift;
  while (fifthsIndex < MIN_FIFTHS_INDEX) fifthsIndex += 12;
  while (fifthsIndex > MAX_FIFTHS_INDEX) fifthsIndex -= 12;
  return toSpelling(fifthsIndex);
}
