const ONSET_TOLERANCE_SEC = 0.04;

/** Groups notes that are struck together. Returns `{onsetSec, notes, indexes}`, low to high. */
export function groupOnsets(notes) {
  const order = notes.map((_, index) => index);
  const isSorted = notes.every(
    (note, index) => index === 0 || notes[index - 1].onsetSec <= note.onsetSec
  );
  if (!isSorted)
    order.sort((left, right) => notes[left].onsetSec - notes[right].onsetSec || left - right);
  const onsets = [];
  let onset = null;
  for (const index of order) {
    const note = notes[index];
    if (onset === null || note.onsetSec - onset.onsetSec > ONSET_TOLERANCE_SEC) {
      onset = { onsetSec: note.onsetSec, notes: [], indexes: [] };
      onsets.push(onset);
    }
    let position = onset.notes.length;
    for (; position > 0 && onset.notes[position - 1].pitch > note.pitch; position--) {
      onset.notes[position] = onset.notes[position - 1];
      onset.indexes[position] = onset.indexes[position - 1];
    }
    onset.notes[position] = note;
    onset.indexes[position] = index;
  }
  return onsets;
}
