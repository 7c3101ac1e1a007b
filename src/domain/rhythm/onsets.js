const MIN_REPEAT_SEC = 0.015;
const MAX_COMPARED_COUNT = 32;

function isRepeatedIn({ notes }, note) {
  for (let index = Math.min(notes.length, MAX_COMPARED_COUNT) - 1; index >= 0; index--) {
    const other = notes[index];
    const isSameKey = other.pitch === note.pitch && other.partId === note.partId;
    if (isSameKey && note.onsetSec - other.onsetSec > MIN_REPEAT_SEC) return true;
  }
  return false;
}

function addNote(onset, note) {
  onset.notes.push(note);
  onset.timeSec += (note.onsetSec - onset.timeSec) / onset.notes.length;
  if (note.pitch < onset.lowPitch) onset.lowPitch = note.pitch;
  if (note.pitch > onset.highPitch) onset.highPitch = note.pitch;
}

/**
 * Groups notes sorted by `onsetSec` into onsets: `{timeSec, notes, lowPitch, highPitch}`. A note
 * joins a chord within `windowSec` of the note before, and twice that of the first. `repeatsKey`
 * marks an onset that strikes a key of the previous onset again, so the two must stay apart.
 */
export function groupOnsets(notes, windowSec) {
  const onsets = [];
  let onset = null;
  let previousOnset = null;
  let previousSec = -Infinity;
  for (const note of notes) {
    const isInChord =
      note.onsetSec - previousSec <= windowSec &&
      note.onsetSec - onset.notes[0].onsetSec <= 2 * windowSec &&
      !isRepeatedIn(onset, note);
    if (!isInChord) {
      previousOnset = onset;
      const { pitch } = note;
      onset = { timeSec: 0, notes: [], lowPitch: pitch, highPitch: pitch, repeatsKey: false };
      onsets.push(onset);
    }
    addNote(onset, note);
    if (previousOnset && !onset.repeatsKey) onset.repeatsKey = isRepeatedIn(previousOnset, note);
    previousSec = note.onsetSec;
  }
  return onsets;
}
