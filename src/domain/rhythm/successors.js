const MAX_LOOKAHEAD_COUNT = 24;
const NEIGHBOUR_SEMITONES = 4;
const LINE_SEMITONES = 9;
const MIN_OVERHANG_SEC = 0.15;
const MAX_LEGATO_OVERLAP_SEC = 0.18;

const getReleaseSec = (note) => note.onsetSec + note.durationSec;

/** True if `note` is still held well after the lower note `later` is released, as a melody is. */
function isHeldOver(note, later) {
  return later.pitch < note.pitch && getReleaseSec(note) - getReleaseSec(later) > MIN_OVERHANG_SEC;
}

/** True if `note` only just overlaps the next note of its line, as legato fingers do. */
function isLegatoInto(note, later) {
  const overlapSec = getReleaseSec(note) - later.onsetSec;
  const isInLine = Math.abs(later.pitch - note.pitch) <= LINE_SEMITONES;
  return isInLine && overlapSec > 0 && overlapSec < MAX_LEGATO_OVERLAP_SEC;
}

/**
 * Returns the beat at which a later note replaces `note`, or Infinity. That is the same key,
 * or in a performance the next note of its line, over which only legato or the pedal holds it.
 */
export function findSuccessorBeat(onsets, onsetIndex, note, releaseBeat, isPerformed) {
  const { pitch } = note;
  const { startBeat } = onsets[onsetIndex];
  const rangeSemitones = isPerformed ? NEIGHBOUR_SEMITONES : 0;
  const endIndex = Math.min(onsets.length, onsetIndex + MAX_LOOKAHEAD_COUNT);
  let arpeggioBeat = null;
  let isMelody = false;
  for (let index = onsetIndex + 1; index < endIndex; index++) {
    const onset = onsets[index];
    if (onset.startBeat === startBeat) continue;
    for (let noteIndex = 0; noteIndex < onset.notes.length; noteIndex++) {
      const later = onset.notes[noteIndex];
      if (isPerformed && index === onsetIndex + 1 && isLegatoInto(note, later)) {
        return onset.startBeat;
      }
      if (later.pitch > pitch + rangeSemitones || later.pitch < pitch - rangeSemitones) continue;
      isMelody ||= isHeldOver(note, later);
      if (!isMelody || later.pitch >= pitch) return arpeggioBeat ?? onset.startBeat;
    }
    if (onset.startBeat >= releaseBeat) break;
    if (isPerformed && onset.lowPitch > pitch && onset.lowPitch <= pitch + LINE_SEMITONES) {
      arpeggioBeat ??= onset.startBeat;
    }
  }
  return Infinity;
}
