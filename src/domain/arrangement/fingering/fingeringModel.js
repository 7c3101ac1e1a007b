import { FINGERING_WEIGHTS } from './fingeringWeights';
import {
  FINGER_SPACING,
  IS_BLACK_KEY,
  KEY_POSITIONS,
  MAX_REACH_SEMITONES,
  OCTAVE_WIDTH,
} from './keyGeometry';
import { getChordMoveCost, getMoveCost, getSkipCost, getSpanCost } from './pairCosts';

export const FINGER_COUNT = 5;
const FINGERS = [1, 2, 3, 4, 5];
const UNREACHABLE_COST = 10000;

/** Every ascending choice of `count` fingers, from `firstFinger` upwards. */
function listCombinations(count, firstFinger = 1) {
  if (count === 0) return [[]];
  return FINGERS.filter((finger) => finger >= firstFinger).flatMap((finger) =>
    listCombinations(count - 1, finger + 1).map((rest) => [finger, ...rest])
  );
}

const COMBINATIONS_BY_COUNT = [0, ...FINGERS].map((count) => listCombinations(count));

/** Returns a memoised `(fromPitch, toPitch) => costs`: a row for each first finger. */
function tabulatePairs(weights, getCost) {
  const tables = new Map();
  return (fromPitch, toPitch) => {
    const key = (toPitch - fromPitch) * 12 + (fromPitch % 12);
    let table = tables.get(key);
    if (table === undefined) {
      table = FINGERS.flatMap((fromFinger) =>
        FINGERS.map((toFinger) => getCost(weights, fromFinger, fromPitch, toFinger, toPitch))
      );
      tables.set(key, table);
    }
    return table;
  };
}

/**
 * Returns the cost of leaving some fingers free on one side of a key, by the width that the notes
 * around it need on that side and then by the number of free fingers.
 */
function tabulateFreeFingerCosts(shortfallWeight, idleWeight) {
  const handWidth = FINGER_SPACING * (FINGER_COUNT - 1);
  return Array.from({ length: OCTAVE_WIDTH + 1 }, (_, neededWidth) =>
    FINGERS.map((_, freeFingerCount) => {
      const shortfall = Math.min(neededWidth, handWidth) - FINGER_SPACING * freeFingerCount;
      return shortfall > 0 ? shortfall * shortfallWeight : -shortfall * idleWeight;
    })
  );
}

function getKeyCost(weights, finger, pitch, isChord) {
  const useCost = weights[`useFinger${finger}`];
  if (!IS_BLACK_KEY[pitch]) return useCost;
  if (finger === 1) return useCost + (isChord ? weights.chordThumbOnBlack : weights.thumbOnBlack);
  if (finger === 4) return useCost - weights.finger4OnBlack;
  return finger === 5 && !isChord ? useCost + weights.finger5OnBlack : useCost;
}

function countOverreach(fingers, pitches) {
  let semitones = 0;
  for (let low = 0; low < fingers.length; low++) {
    for (let high = low + 1; high < fingers.length; high++) {
      const maxReach = MAX_REACH_SEMITONES[fingers[low]][fingers[high]];
      semitones += Math.max(0, pitches[high] - pitches[low] - maxReach);
    }
  }
  return semitones;
}

function filterReachable(fingerings, pitches) {
  const overreaches = fingerings.map((fingers) => countOverreach(fingers, pitches));
  const leastOverreach = Math.min(...overreaches);
  return fingerings.filter((_, index) => overreaches[index] === leastOverreach);
}

function getShapeCost(weights, fingers, pitches) {
  const last = fingers.length - 1;
  let cost = 0;
  fingers.forEach((finger, index) => {
    cost += getKeyCost(weights, finger, pitches[index], last > 0);
  });
  if (last === 0) return cost;

  const width = KEY_POSITIONS[pitches[last]] - KEY_POSITIONS[pitches[0]];
  for (let index = 1; index <= last; index++) {
    const [lowFinger, highFinger] = [fingers[index - 1], fingers[index]];
    cost +=
      weights.chordShape *
      getSpanCost(weights, lowFinger, pitches[index - 1], highFinger, pitches[index]);
    // An inner finger is best where an evenly opened hand puts it.
    const keyShare = (KEY_POSITIONS[pitches[index]] - KEY_POSITIONS[pitches[0]]) / width;
    const fingerShare = (highFinger - fingers[0]) / (fingers[last] - fingers[0]);
    cost += weights.chordEvenness * Math.abs(keyShare - fingerShare) * width;
  }
  if (fingers[0] !== 1) cost += weights.chordWithoutThumb;
  return cost + UNREACHABLE_COST * countOverreach(fingers, pitches);
}

/**
 * Creates the cost tables of the fingering search. They fill on demand, and depend only on the
 * intervals and key colours, so one model serves both hands and all levels.
 */
export function createFingeringModel(weights = FINGERING_WEIGHTS) {
  const shapesByKey = new Map();

  /**
   * Returns `{fingerings, costs, isReachable}` for 1 to 5 ascending hand pitches. Unless
   * `includesUnreachable`, it holds only the fingerings that reach the keys, or come closest.
   */
  function getShapes(pitches, includesUnreachable) {
    let key = pitches[0] % 12;
    for (let index = 1; index < pitches.length; index++)
      key = key * 128 + pitches[index] - pitches[0];
    key = key * 16 + pitches.length + (includesUnreachable ? 8 : 0);
    let shapes = shapesByKey.get(key);
    if (shapes === undefined) {
      const allFingerings = COMBINATIONS_BY_COUNT[pitches.length];
      const fingerings = includesUnreachable
        ? allFingerings
        : filterReachable(allFingerings, pitches);
      const costs = fingerings.map((fingers) => getShapeCost(weights, fingers, pitches));
      shapes = { fingerings, costs, isReachable: Math.min(...costs) < UNREACHABLE_COST / 2 };
      shapesByKey.set(key, shapes);
    }
    return shapes;
  }

  return {
    weights,
    getShapes,
    freeFingersBelowCosts: tabulateFreeFingerCosts(weights.shortfallBelow, weights.idleBelow),
    freeFingersAboveCosts: tabulateFreeFingerCosts(weights.shortfallAbove, weights.idleAbove),
    getMoveCosts: tabulatePairs(weights, getMoveCost),
    getChordMoveCosts: tabulatePairs(weights, getChordMoveCost),
    getSkipCosts: tabulatePairs(weights, getSkipCost),
  };
}
