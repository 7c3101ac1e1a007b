import { isBlackKey } from '../../music/pitch';

// Horizontal centre of each pitch class in half white keys, so adjacent white keys are 2 apart.
const POSITION_BY_PITCH_CLASS = [0, 1, 2, 3, 4, 6, 7, 8, 9, 10, 11, 12];
export const OCTAVE_WIDTH = 14;
export const FINGER_SPACING = 2;
// The keyboard is symmetrical about D, so pitch `124 - p` has the colour and spacing of `p`.
const MIRROR_PITCH_SUM = 124;
const PITCHES = Array.from({ length: 128 }, (_, pitch) => pitch);

export const KEY_POSITIONS = PITCHES.map(
  (pitch) => Math.floor(pitch / 12) * OCTAVE_WIDTH + POSITION_BY_PITCH_CLASS[pitch % 12]
);

export const IS_BLACK_KEY = PITCHES.map(isBlackKey);

/** Mirrors the left hand's pitches, so that for both hands the thumb is on the low side. */
export function toHandPitch(pitch, hand) {
  return hand === 'R' ? pitch : MIRROR_PITCH_SUM - pitch;
}

/** The widest reach in semitones, indexed by the lower and the higher finger. */
export const MAX_REACH_SEMITONES = [
  [],
  [0, 0, 10, 12, 14, 15],
  [0, 0, 0, 5, 7, 10],
  [0, 0, 0, 0, 4, 7],
  [0, 0, 0, 0, 0, 5],
];
