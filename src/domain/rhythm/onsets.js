const MIN_REPEAT_SEC = 0.015;
const MAX_COMPARED_COUNT = 32;
const CHORD_WINDOW_SEC = 0.035;
const EXACT_CHORD_WINDOW_SEC = 0.012;
const MAX_ROLL_GAP_SEC = 0.11;
const MAX_ROLL_SEC = 0.25;
const MIN_ROLL_ISOLATION_SEC = 0.24;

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
 * Returns the onsets of `notes`, each `{timeSec, notes, lowPitch, highPitch}`. A note
 * joins a chord within `windowSec` of the note before, and twice that of the first. `repeatsKey`
 * marks an onset that strikes a key of the previous onset again, so the two must stay apart.
 */
function groupChords(notes, windowSec) {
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

/**
 * True if a burst of onsets is one chord, spread or with the hands apart: all held, and no step.
 */
function isRolledChord(burst) {
  const lastSec = burst[burst.length - 1].timeSec;
  if (burst.length === 1 || lastSec - burst[0].timeSec > MAX_ROLL_SEC) return false;
  return burst.slice(1).every((onset, index) => {
    const isChordTone = (note) =>
      note.onsetSec + note.durationSec > lastSec + MAX_ROLL_GAP_SEC &&
      Math.abs(note.pitch - onset.highPitch) > 2;
    return !onset.repeatsKey && burst[index].notes.every(isChordTone);
  });
}

function mergeRolledChords(onsets) {
  const getGapBefore = (index) =>
    (onsets[index]?.timeSec ?? Infinity) - (onsets[index - 1]?.timeSec ?? -Infinity);
  const merged = [];
  for (let startIndex = 0, endIndex = 1; startIndex < onsets.length; startIndex = endIndex++) {
    while (getGapBefore(endIndex) <= MAX_ROLL_GAP_SEC) endIndex++;
    const isIsolated =
      endIndex > startIndex + 1 &&
      Math.min(getGapBefore(startIndex), getGapBefore(endIndex)) >= MIN_ROLL_ISOLATION_SEC;
    const isChord = isIsolated && isRolledChord(onsets.slice(startIndex, endIndex));
    merged.push(onsets[startIndex]);
    for (let index = startIndex + 1; index < endIndex; index++) {
      if (isChord) onsets[index].notes.forEach((note) => addNote(onsets[startIndex], note));
      else merged.push(onsets[index]);
    }
  }
  return merged;
}

/**
 * Groups notes sorted by `onsetSec` into onsets. Unless `isExact`, a chord may be spread in time.
 */
export function groupOnsets(notes, isExact) {
  if (isExact) return groupChords(notes, EXACT_CHORD_WINDOW_SEC);
  return mergeRolledChords(groupChords(notes, CHORD_WINDOW_SEC));
}
