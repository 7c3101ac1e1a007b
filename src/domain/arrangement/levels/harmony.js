import { BEAT_EPSILON } from '../../music/meter';
import { getEndBeat } from '../onsetGroups';

// `bias` makes a rarer chord win only on clear evidence. Intervals start at the root.
const CHORD_TYPES = [
  { intervals: [0, 4, 7], bias: 0 },
  { intervals: [0, 3, 7], bias: 0 },
  { intervals: [0, 4, 7, 10], bias: -0.06 },
  { intervals: [0, 3, 7, 10], bias: -0.14 },
  { intervals: [0, 3, 6], bias: -0.08 },
];
const ROOT_POSITION_INTERVALS = ['0,7', '0,3,7', '0,4,7'];
const ROOT_IN_BASS_BONUS = 0.17;
const MISSING_TONE_COST = 0.06;
const LEFT_HAND_WEIGHT = 1.5;
// A note that starts at the end of the span counts for this share of one at its start.
const END_OF_SPAN_WEIGHT = 0.3;

/** Returns each pitch class's share of the sound between two beats, or null if there is none. */
export function measurePitchClasses(notes, startBeat, endBeat) {
  const shares = new Array(12).fill(0);
  let totalWeight = 0;
  for (const note of notes) {
    const noteStartBeat = Math.max(note.startBeat, startBeat);
    const beats = Math.min(getEndBeat(note), endBeat) - noteStartBeat;
    if (beats < BEAT_EPSILON) continue;
    const position = (noteStartBeat - startBeat) / (endBeat - startBeat);
    const weight =
      beats *
      (1 - position * (1 - END_OF_SPAN_WEIGHT)) *
      (note.hand === 'L' ? LEFT_HAND_WEIGHT : 1);
    shares[note.pitch % 12] += weight;
    totalWeight += weight;
  }
  return totalWeight === 0 ? null : shares.map((weight) => weight / totalWeight);
}

/** Returns the pitch class of the root of the chord that best explains `shares`. A root sounds. */
export function findRoot(shares, bassPitchClass) {
  // A square root lets a chord tone count for being there more than for being doubled or held.
  const strengths = shares.map(Math.sqrt);
  const totalStrength = strengths.reduce((sum, strength) => sum + strength);
  let bestRoot = bassPitchClass;
  let bestFit = -Infinity;
  for (let root = 0; root < 12; root++) {
    if (shares[root] === 0) continue;
    for (const { intervals, bias } of CHORD_TYPES) {
      let fit = bias + (root === bassPitchClass ? ROOT_IN_BASS_BONUS : 0);
      for (let index = 0; index < intervals.length; index++) {
        const strength = strengths[(root + intervals[index]) % 12];
        fit += strength > 0 ? strength / totalStrength : -MISSING_TONE_COST;
      }
      if (fit > bestFit) {
        bestFit = fit;
        bestRoot = root;
      }
    }
  }
  return bestRoot;
}

/** True if `shares` holds `root`, its fifth, and nothing else but a third. */
export function isChordOn(shares, root) {
  const intervals = shares
    .map((_, interval) => interval)
    .filter((interval) => shares[(root + interval) % 12] > 0);
  return ROOT_POSITION_INTERVALS.includes(intervals.join());
}
