/** Costs of the fingering search. Distances are in half white keys. See docs/arrangement.md. */
export const FINGERING_WEIGHTS = {
  // One finger on one key.
  useFinger1: 0.3,
  useFinger2: 0.2,
  useFinger3: 0.1,
  useFinger4: 0.4,
  useFinger5: 0.7,
  thumbOnBlack: 1,
  innerThumbOnBlack: 2,
  finger4OnBlack: 0.1,
  finger5OnBlack: 1,
  // The fingers that a note leaves for the notes around it.
  noRoomAbove: 0.15,
  noRoomBelow: 0.15,
  idleAbove: 0.15,
  idleBelow: 0.15,
  // Two fingers, in sequence or together.
  thumbSlack: 2,
  thumbStretch: 0.3,
  indexStretch: 0.7,
  outerStretch: 1,
  wideStretch: 0.6,
  overreach: 1,
  thumbSqueeze: 0.4,
  squeeze: 0.6,
  tightSqueeze: 0.8,
  // Crossings.
  crossFinger2: 2.5,
  crossFinger3: 2,
  crossFinger4: 2.4,
  crossFinger5: 7,
  crossDistance: 0.4,
  crossOverBlack: 0.8,
  crossThumbOnBlack: 2,
  thumbUnder: 0.2,
  // Lifting the hand.
  shift: 5,
  shiftSameFinger: 5,
  shiftDistance: 0.15,
  changeOnRepeat: 1.5,
  fastRepeat: 1.5,
  // Factors on a transition's cost.
  afterLongNote: 0.7,
  afterRest: 0.3,
  afterLongRest: 0.15,
  betweenChords: 0.6,
  acrossOneNote: 0.4,
  // Across one note.
  skipChange: 1.5,
  skipSameFinger: 1.5,
  skipCross: 2,
  // Chords.
  chordShape: 1,
  chordEvenness: 0.3,
  chordThumbOnBlack: 0.4,
  chordShift: 2,
  chordWithoutThumb: 0.3,
};
