import { BEAT_EPSILON } from '../music/meter';

function isPreferred(note, otherNote) {
  if (note.isInMelodyPart !== otherNote.isInMelodyPart) return note.isInMelodyPart;
  const extraBeats = note.durationBeats - otherNote.durationBeats;
  if (Math.abs(extraBeats) > BEAT_EPSILON) return extraBeats > 0;
  return note.hand === 'R' && otherNote.hand !== 'R';
}

/**
 * Keeps one note of each unison, since a key is pressed once: a melody part's, else the longest,
 * else the right hand's. `notes` is sorted by `compareNotes`.
 */
export function mergeUnisons(notes) {
  const merged = [];
  let previous = null;
  for (const note of notes) {
    const isUnison =
      previous !== null &&
      previous.pitch === note.pitch &&
      note.startBeat - previous.startBeat < BEAT_EPSILON;
    if (isUnison && !isPreferred(note, previous)) continue;
    merged[isUnison ? merged.length - 1 : merged.length] = note;
    previous = note;
  }
  return merged;
}
