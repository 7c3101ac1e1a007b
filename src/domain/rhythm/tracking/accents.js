import { mixSeries, subtractLocalMean } from '../statistics';
import { ACCENT_WEIGHTS } from './weights';

const NEIGHBOUR_COUNT = 8;
const MAX_LENGTH_SEC = 2;
const MAX_LOOKAHEAD_COUNT = 12;
const BASS_SEMITONES = 4;
const MELODY_SEMITONES = 5;
const MEMORY_SEC = 1;

/** Returns the square root of the time until `isSuccessor` holds for a later onset. */
function getSpan(onsets, onsetIndex, isSuccessor) {
  const onset = onsets[onsetIndex];
  const lastIndex = Math.min(onsets.length - 1, onsetIndex + MAX_LOOKAHEAD_COUNT);
  let index = onsetIndex + 1;
  while (index < lastIndex && !isSuccessor(onset, onsets[index])) index++;
  const spanSec = index < onsets.length ? onsets[index].timeSec - onset.timeSec : MAX_LENGTH_SEC;
  return Math.sqrt(Math.min(spanSec, MAX_LENGTH_SEC));
}

const isNextBass = (onset, later) => later.lowPitch <= onset.lowPitch + BASS_SEMITONES;
const isNextMelody = (onset, later) => later.highPitch >= onset.highPitch - MELODY_SEMITONES;

/**
 * Measures the notes of each onset: how many, how long, how loud and how new their pitch classes.
 */
function measureNotes(onsets) {
  const series = { noteCount: [], length: [], loudness: [], novelty: [] };
  const lastHeardSec = new Array(12).fill(-Infinity);
  for (const { notes, timeSec } of onsets) {
    let lengthSum = 0;
    let velocity = 0;
    let novelty = 0;
    for (const note of notes) {
      lengthSum += Math.min(note.durationSec, MAX_LENGTH_SEC);
      if (note.velocity > velocity) velocity = note.velocity;
      novelty += Math.min(1, (timeSec - lastHeardSec[note.pitch % 12]) / MEMORY_SEC);
      lastHeardSec[note.pitch % 12] = timeSec;
    }
    series.noteCount.push(Math.sqrt(notes.length));
    series.length.push(Math.sqrt(lengthSum));
    series.loudness.push(velocity / 20);
    series.novelty.push(Math.sqrt(novelty));
  }
  return series;
}

/**
 * Yields between passes, and returns the cues that make each onset stand out from its neighbours.
 */
export function* measureAccentCues(onsets) {
  const cues = measureNotes(onsets);
  yield 0;
  cues.depth = onsets.map((onset) => -onset.lowPitch / 12);
  cues.bassSpan = onsets.map((onset, index) => getSpan(onsets, index, isNextBass));
  cues.melodySpan = onsets.map((onset, index) => getSpan(onsets, index, isNextMelody));
  yield 0;
  for (const name of Object.keys(cues)) cues[name] = subtractLocalMean(cues[name], NEIGHBOUR_COUNT);
  yield 0;
  return cues;
}

/**
 * Yields between passes, and returns `{onsets, times, accentCues, accents}`: a passage to track.
 */
export function* describePassage(onsets) {
  const accentCues = yield* measureAccentCues(onsets);
  const accents = mixSeries(accentCues, ACCENT_WEIGHTS, onsets.length);
  return { onsets, times: onsets.map((onset) => onset.timeSec), accentCues, accents };
}
