import { BEAT_EPSILON } from '../../music/meter';
import { mapInSteps } from '../mapInSteps';
import { groupByOnset } from '../onsetGroups';
import { changeNote, moveToHand } from '../workingNotes';

// Some pieces give the tune to the left hand, under repeated right-hand chords.

const BARS_PER_STEP = 128;
const MIN_REPEATED_SHARE = 1 / 3;
const MIN_CHORD_SHARE = 0.5;
const MIN_TUNE_PITCH_COUNT = 3;
const MIN_TUNE_MEAN_PITCH = 48; // C3
const MIN_TUNE_BAR_SHARE = 0.2;

function isAccompaniment(rightNotes) {
  const chords = groupByOnset(rightNotes);
  if (chords.length < 3) return false;
  const topPitches = chords.map((chord) => chord[chord.length - 1].pitch);
  const repeatedCount = topPitches.filter((pitch, index) => pitch === topPitches[index - 1]).length;
  return (
    repeatedCount >= MIN_REPEATED_SHARE * (chords.length - 1) &&
    chords.filter((chord) => chord.length > 1).length >= MIN_CHORD_SHARE * chords.length
  );
}

function isTenorLine(leftNotes) {
  const pitches = leftNotes.map((note) => note.pitch);
  return (
    new Set(pitches).size >= MIN_TUNE_PITCH_COUNT &&
    pitches.reduce((sum, pitch) => sum + pitch) >= MIN_TUNE_MEAN_PITCH * pitches.length &&
    groupByOnset(leftNotes).length === leftNotes.length
  );
}

/** A walking bass or a broken chord moves in equal notes, and a tune does not. */
function hasVariedRhythm(notes) {
  const beats = notes.map((note) => note.durationBeats);
  return Math.max(...beats) > 2 * Math.min(...beats) - BEAT_EPSILON;
}

/** Returns, for each bar, whether its left hand has the tune. A few such bars are not enough. */
export function* findTuneBars(leftBars, rightBars) {
  let isTune = false;
  const tuneFlags = yield* mapInSteps(
    leftBars,
    (leftNotes, barIndex) => {
      isTune =
        isAccompaniment(rightBars[barIndex]) &&
        isTenorLine(leftNotes) &&
        (isTune || hasVariedRhythm(leftNotes));
      return isTune;
    },
    BARS_PER_STEP
  );
  const isCommon = tuneFlags.filter(Boolean).length >= MIN_TUNE_BAR_SHARE * tuneFlags.length;
  return tuneFlags.map((flag) => flag && isCommon);
}

/** Returns a note of the left hand's tune as Easy plays it: in the right hand, an octave higher. */
export function liftTuneNote(note) {
  return changeNote(moveToHand(note, 'R'), {
    pitch: note.pitch + 12,
    graceNotes: undefined,
  });
}
