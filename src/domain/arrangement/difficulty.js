import { groupByOnset } from './onsetGroups';

const PASSAGE_SEC = 8;
const HARD_PASSAGE_QUANTILE = 0.8;
// A chord's notes are pressed in one movement, so each further note adds less than a new onset.
const CHORD_NOTE_WEIGHT = 0.5;
const FIVE_FINGER_SPAN = 7;
const MAX_COUNTED_SPAN = 19;
const SPAN_CHORD_COUNT = 4;
// Each semitone of mean span beyond the five-finger position adds this share to the note rate.
const SPAN_WEIGHT = 0.17;
// The lowest load of difficulty 2, 3 ... 10.
const LOAD_THRESHOLDS = [1.8, 3.3, 5, 7, 9.5, 13, 17, 22, 28];

/** Returns the weighted notes per second of a hard passage. Silent passages do not count. */
function getNoteRate(handChords, durationSec) {
  const passageCount = Math.max(1, Math.round(durationSec / PASSAGE_SEC));
  const passageSec = durationSec / passageCount;
  const weightsByPassage = new Map();
  for (const chord of handChords) {
    const passage = Math.floor(chord[0].onsetSec / passageSec);
    const weight = 1 + (chord.length - 1) * CHORD_NOTE_WEIGHT;
    weightsByPassage.set(passage, (weightsByPassage.get(passage) ?? 0) + weight);
  }
  const weights = [...weightsByPassage.values()].sort((left, right) => left - right);
  return weights[Math.floor(weights.length * HARD_PASSAGE_QUANTILE)] / passageSec;
}

/** Sums, over one hand's chords, the semitones beyond a five-finger span of the last few chords. */
function sumExcessSpans(chords) {
  let total = 0;
  for (let index = 0; index < chords.length; index++) {
    let lowPitch = Infinity;
    let highPitch = -Infinity;
    for (let other = Math.max(0, index - SPAN_CHORD_COUNT + 1); other <= index; other++) {
      const chord = chords[other];
      lowPitch = Math.min(lowPitch, chord[0].pitch);
      highPitch = Math.max(highPitch, chord[chord.length - 1].pitch);
    }
    total += Math.max(0, Math.min(highPitch - lowPitch, MAX_COUNTED_SPAN) - FIVE_FINGER_SPAN);
  }
  return total;
}

/** Returns notes per second, scaled up by the hand span. `notes` are sorted working notes. */
function measureLoad(notes) {
  if (notes.length === 0) return 0;
  const leftChords = groupByOnset(notes.filter((note) => note.hand === 'L'));
  const rightChords = groupByOnset(notes.filter((note) => note.hand === 'R'));
  const handChords = leftChords.concat(rightChords);
  const lastNote = notes[notes.length - 1];
  const noteRate = getNoteRate(handChords, lastNote.onsetSec + lastNote.durationSec);
  const meanExcessSpan =
    (sumExcessSpans(leftChords) + sumExcessSpans(rightChords)) / handChords.length;
  return noteRate * (1 + SPAN_WEIGHT * meanExcessSpan);
}

/** Rates sorted working notes from 1 to 10. */
export function rateDifficulty(notes) {
  const load = measureLoad(notes);
  return 1 + LOAD_THRESHOLDS.filter((threshold) => load >= threshold).length;
}
