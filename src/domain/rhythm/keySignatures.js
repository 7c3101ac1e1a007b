import { estimateKey } from '../music/estimateKey';
import { BEAT_EPSILON } from '../music/meter';
import { getPitchClass } from '../music/pitch';
import { findFloorIndex } from '../music/tempo';

// Sequencers write C major by default. It is kept unless another key saves this share of
// accidentals.
const MIN_ACCIDENTAL_SAVING = 0.02;

function getAccidentalShare(notes, keyFifths) {
  const isAccidental = (note) => getPitchClass(7 * note.pitch - keyFifths + 1) > 6;
  return notes.filter(isAccidental).length / notes.length;
}

function chooseKeys(notes, declaredKeys) {
  if (declaredKeys.some((key) => key.keyFifths !== 0 || key.keyMode)) return declaredKeys;
  const estimatedKey = estimateKey(notes);
  const saving = getAccidentalShare(notes, 0) - getAccidentalShare(notes, estimatedKey.keyFifths);
  const keepsDeclaredKeys = declaredKeys.length > 0 && saving < MIN_ACCIDENTAL_SAVING;
  return keepsDeclaredKeys ? declaredKeys : [{ startBeat: 0, ...estimatedKey }];
}

/** Sets `keyFifths` on each of `bars` from `declaredKeys` or from `notes`, and returns the mode. */
export function assignKeySignatures(bars, notes, declaredKeys) {
  const keys = chooseKeys(notes, declaredKeys);
  const keyBeats = keys.map((key) => key.startBeat);
  const findKey = (bar) => keys[findFloorIndex(keyBeats, bar.startBeat + BEAT_EPSILON)];
  for (const bar of bars) bar.keyFifths = findKey(bar).keyFifths;
  const { keyFifths, keyMode } = findKey(bars[0]);
  return keyMode ?? estimateKey(notes, keyFifths).keyMode;
}
