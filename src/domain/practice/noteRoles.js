export const MAX_MICROPHONE_CHORD_SIZE = 4;

/** Notes whose onsets differ by less than this, in score time, form one chord. */
export const CHORD_TOLERANCE_MS = 1;

/** Splits notes that are sorted by `startMs` into chords. */
function groupChords(notes) {
  const chords = [];
  for (const note of notes) {
    const chord = chords[chords.length - 1];
    if (chord && note.startMs - chord[0].startMs < CHORD_TOLERANCE_MS) chord.push(note);
    else chords.push([note]);
  }
  return chords;
}

/** Returns the hand that `hands` leaves out, or `'none'`. */
export function getOtherHand(hands) {
  return { L: 'R', R: 'L', both: 'none' }[hands];
}

export function isHandSelected(hands, hand) {
  return hands === 'both' || hands === hand;
}

function getRole(note, earlierPitches, { hands, pitchRange }) {
  if (!isHandSelected(hands, note.hand)) return 'otherHand';
  if (note.pitch < pitchRange[0] || note.pitch > pitchRange[1]) return 'outOfRange';
  return earlierPitches.includes(note.pitch) ? 'unison' : 'scored';
}

/**
 * Sets `role` and `isScored` on each of `notes`, in place. Only a `'scored'` note is awaited; the other
 * roles are `'otherHand'`, `'outOfRange'`, `'denseChord'` and `'unison'` (a key that the chord already
 * has, and that one press plays).
 *
 * @param {{hands: 'L'|'R'|'both'|'none', pitchRange: number[], maxChordSize: number}} rules
 */
export function assignRoles(notes, rules) {
  for (const chord of groupChords(notes)) {
    const scoredPitches = [];
    for (const note of chord) {
      note.role = getRole(note, scoredPitches, rules);
      if (note.role === 'scored') scoredPitches.push(note.pitch);
    }
    for (const note of chord) {
      if (note.role === 'scored' && scoredPitches.length > rules.maxChordSize) {
        note.role = 'denseChord';
      }
      note.isScored = note.role === 'scored';
    }
  }
  return notes;
}
