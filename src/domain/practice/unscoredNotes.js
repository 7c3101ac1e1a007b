/** Tracks the notes that are neither awaited nor scored, so that playing one is not an extra. */
export function createUnscoredNotes() {
  let notes = [];

  return {
    add: (note) => notes.push(note),
    /** True if a note of `pitch` starts between `fromMs` and `toMs`. */
    hasOnset: (pitch, fromMs, toMs) =>
      notes.some((note) => note.pitch === pitch && note.startMs >= fromMs && note.startMs <= toMs),
    discardBefore(positionMs) {
      if (notes.length > 0 && notes[0].startMs < positionMs) {
        notes = notes.filter((note) => note.startMs >= positionMs);
      }
    },
  };
}
