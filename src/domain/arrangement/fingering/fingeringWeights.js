/** Costs of the fingering search. Distances are in half white keys. See docs/arrangement.md. */
export const FINGERING_WEIGHTS = {
  // One finger on one key.
  useFinger1: 0.32,
  useFinger2: 0.15,
  useFinger3: 0.083,
  useFinger4: 0.4,
  useFinger5: 0.71,
  thumbOnBlack: 1.6,
  innerThumbOnBlack: 4.5,
  finger4OnBlack: 0.12,
  finger5OnBlack: 0.86,
  // The fingers that a note leaves for the notes around it.
  noRoomAbove: 0.15,
  noRoomBelow: 0.15,
  idleAbove: 0.11,
  idleBelow: 0.21,
  // Two fingers, in sequence or together.
  thumbSlack: 3,
  thumbStretch: 0.3,
  indexStretch: 1.1,
  outerStretch: 0.8,
  wideStretch: 0.58,
  overreach: 0.5,
  thumbSqueeze: 0.33,
  squeeze: 0.34,
  tightSqueeze: 0.8,
  // Crossings.
  crossFinger2: 1.9,
  crossFinger3: 1.2,
  crossFinger4: 4.2,
  crossFinger5: 4.8,
  crossDistance: 0.41,
  crossOverBlack: 1.8,
  crossThumbOnBlack: 2.7,
  thumbUnder: 0.24,
  // Lifting the hand.
  shift: 5.7,
  shiftSameFinger: 4.7,
  shiftDistance: 0.16,
  changeOnRepeat: 1.3,
  fastRepeat: 1,
  // Factors on a transition's cost.
  afterLongNote: 0.47,
  afterRest: 0.34,
  afterLongRest: 0.17,
  betweenChords: 0.45,
  acrossOneNote: 0.35,
  // Across one note.
  skipChange: 1.3,
  skipSameFinger: 1.5,
  skipCross: 2,
  // Chords.
  chordShape: 1,
  chordEvenness: 0.33,
  chordThumbOnBlack: 0.72,
  chordShift: 2,
  chordWithoutThumb: 0.23,
};
