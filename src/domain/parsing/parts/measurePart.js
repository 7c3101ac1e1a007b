const CHORD_WINDOW_BEATS = 0.1;
const COVERAGE_WINDOW_BEATS = 4;
const MAX_HAND_SPAN = 16;
const MAX_VELOCITY = 127;

function groupChords(notes) {
  const chords = [];
  let chord = null;
  for (const { pitch, startBeat } of notes) {
    if (!chord || startBeat - chord.startBeat > CHORD_WINDOW_BEATS) {
      chord = { startBeat, lowPitch: pitch, highPitch: pitch };
      chords.push(chord);
    }
    chord.lowPitch = Math.min(chord.lowPitch, pitch);
    chord.highPitch = Math.max(chord.highPitch, pitch);
  }
  return chords;
}

function getShare(items, predicate) {
  return items.filter(predicate).length / Math.max(1, items.length);
}

/** Summarises the texture of `notes`, which are sorted by `startBeat`. */
export function measurePart(notes) {
  const chords = groupChords(notes);
  const intervals = chords
    .slice(1)
    .map((chord, index) => Math.abs(chord.highPitch - chords[index].highPitch));
  const activeWindows = new Set(
    chords.map((chord) => Math.floor(chord.startBeat / COVERAGE_WINDOW_BEATS))
  );
  const activeBeats = activeWindows.size * COVERAGE_WINDOW_BEATS;
  return {
    activeWindows,
    meanPitch: notes.reduce((sum, note) => sum + note.pitch, 0) / notes.length,
    loudness:
      notes.reduce((sum, note) => sum + (note.velocity ?? 0), 0) / notes.length / MAX_VELOCITY,
    notesPerChord: notes.length / chords.length,
    chordsPerBeat: chords.length / activeBeats,
    stepShare: getShare(intervals, (interval) => interval === 1 || interval === 2),
    fitsOneHand:
      getShare(chords, (chord) => chord.highPitch - chord.lowPitch > MAX_HAND_SPAN) < 0.05,
  };
}
