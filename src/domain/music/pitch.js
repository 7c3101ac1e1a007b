export const MIN_PITCH = 21;
export const MAX_PITCH = 108;
export const MIDDLE_C = 60;

/** Semitones above C of each natural step. */
export const STEP_SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

export const STEPS = 'CDEFGAB';

const SHARP_STEPS = 'CCDDEFFGGAAB';
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
const ACCIDENTAL_SIGNS = ['♭♭', '♭', '', '♯', '♯♯'];

/** Returns 0 (C) to 11 (B), for any integer. */
export function getPitchClass(pitch) {
  return ((pitch % 12) + 12) % 12;
}

export function isBlackKey(pitch) {
  return BLACK_PITCH_CLASSES.includes(getPitchClass(pitch));
}

/** Moves `pitch` by octaves into MIN_PITCH..MAX_PITCH. */
export function foldIntoPianoRange(pitch) {
  if (pitch < MIN_PITCH) return MIN_PITCH + getPitchClass(pitch - MIN_PITCH);
  if (pitch > MAX_PITCH) return MAX_PITCH - getPitchClass(MAX_PITCH - pitch);
  return pitch;
}

/** Returns the MIDI number of a written note; C4 is 60. */
export function getPitch({ step, alter }, octave) {
  return (octave + 1) * 12 + STEP_SEMITONES[step] + alter;
}

function spellWithSharps(pitch) {
  return { step: SHARP_STEPS[getPitchClass(pitch)], alter: isBlackKey(pitch) ? 1 : 0 };
}

/** Returns the written octave, which depends on `spelling`: pitch 60 is C4 or B♯3. */
export function getOctave(pitch, spelling = spellWithSharps(pitch)) {
  return Math.floor((pitch - spelling.alter) / 12) - 1;
}

/** Returns the staff line or space of a written note: 7 × octave + step, so 28 for C4. */
export function getDiatonicIndex(pitch, spelling) {
  return 7 * getOctave(pitch, spelling) + STEPS.indexOf(spelling.step);
}

/** Formats a spelling without an octave, such as 'F♯'. */
export function formatSpelling({ step, alter }) {
  return step + ACCIDENTAL_SIGNS[alter + 2];
}

/** Returns a name without an octave, such as 'F♯'. The default `spelling` uses sharps. */
export function getNoteName(pitch, spelling = spellWithSharps(pitch)) {
  return formatSpelling(spelling);
}

/** Returns a name with an octave, such as 'F♯4'. The default `spelling` uses sharps. */
export function getPitchName(pitch, spelling = spellWithSharps(pitch)) {
  return formatSpelling(spelling) + getOctave(pitch, spelling);
}
