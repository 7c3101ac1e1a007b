import { getTonicPitchClass } from './key';
import { getPitchClass } from './pitch';

// Share of each scale degree in common-practice music (Albrecht and Shanahan, 2013).
const KEY_PROFILES = {
  major: [0.238, 0.006, 0.111, 0.006, 0.137, 0.094, 0.016, 0.214, 0.009, 0.08, 0.008, 0.081],
  minor: [0.22, 0.006, 0.104, 0.123, 0.019, 0.103, 0.012, 0.214, 0.062, 0.022, 0.061, 0.052],
};
const FINAL_BASS_BONUS = 0.004;
const EDGE_NOTE_COUNT = 40;
const MAX_WEIGHT_BEATS = 2;
const ALL_KEY_FIFTHS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, -6];

/** Pitch-class shares by duration. The opening and the ending, which state the key, count double. */
function getPitchClassShares(notes) {
  const weights = new Array(12).fill(0);
  let totalWeight = 0;
  notes.forEach((note, index) => {
    const isEdge = index < EDGE_NOTE_COUNT || index >= notes.length - EDGE_NOTE_COUNT;
    const weight = Math.min(note.durationBeats, MAX_WEIGHT_BEATS) * (isEdge ? 2 : 1);
    weights[getPitchClass(note.pitch)] += weight;
    totalWeight += weight;
  });
  return weights.map((weight) => weight / (totalWeight || 1));
}

function findFinalBassPitch(notes) {
  const lastStartBeat = notes.length > 0 ? notes[notes.length - 1].startBeat : 0;
  return notes
    .filter((note) => note.startBeat + note.durationBeats >= lastStartBeat)
    .reduce((lowest, note) => Math.min(lowest, note.pitch), Infinity);
}

/**
 * Estimates `{keyFifths, keyMode}` from notes sorted by `startBeat`. Where the signature is known,
 * pass it as `knownKeyFifths` and only the mode is estimated.
 */
export function estimateKey(notes, knownKeyFifths) {
  const shares = getPitchClassShares(notes);
  const finalBassPitchClass = getPitchClass(findFinalBassPitch(notes));
  let bestKey = null;
  let bestDistance = Infinity;
  for (const keyFifths of knownKeyFifths === undefined ? ALL_KEY_FIFTHS : [knownKeyFifths]) {
    for (const keyMode of ['major', 'minor']) {
      const tonic = getTonicPitchClass(keyFifths, keyMode);
      let distance = tonic === finalBassPitchClass ? -FINAL_BASS_BONUS : 0;
      KEY_PROFILES[keyMode].forEach((profileShare, degree) => {
        const difference = shares[(tonic + degree) % 12] - profileShare;
        distance += difference * difference;
      });
      if (distance < bestDistance) {
        bestDistance = distance;
        bestKey = { keyFifths, keyMode };
      }
    }
  }
  return bestKey;
}
