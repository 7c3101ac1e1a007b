import { FINGER_SPACING, IS_BLACK_KEY, KEY_POSITIONS, MAX_REACH_SEMITONES } from './keyGeometry';

// Costs of two fingers on two keys. Pitches are hand pitches: the thumb is on the low side.

function getStretchWeight(weights, lowFinger, highFinger) {
  if (lowFinger === 1) return weights.thumbStretch;
  if (highFinger - lowFinger > 1) return weights.wideStretch;
  return lowFinger === 2 ? weights.indexStretch : weights.outerStretch;
}

/** The cost of holding `lowFinger` < `highFinger` on `lowPitch` < `highPitch`. */
export function getSpanCost(weights, lowFinger, lowPitch, highFinger, highPitch) {
  const isThumb = lowFinger === 1;
  const excess =
    KEY_POSITIONS[highPitch] - KEY_POSITIONS[lowPitch] - FINGER_SPACING * (highFinger - lowFinger);
  // A semitone, between a black and a white key, is as natural as two white keys.
  if (excess < 0) {
    const squeeze = Math.max(
      0,
      -excess - (IS_BLACK_KEY[lowPitch] || IS_BLACK_KEY[highPitch] ? 1 : 0)
    );
    return (
      squeeze * (isThumb ? weights.thumbSqueeze : weights.squeeze) +
      Math.max(0, squeeze - 2 * FINGER_SPACING) * weights.tightSqueeze
    );
  }
  const stretch = isThumb ? excess - Math.min(excess, weights.thumbSlack) / 2 : excess;
  const overreach = highPitch - lowPitch + 2 - MAX_REACH_SEMITONES[lowFinger][highFinger];
  return (
    stretch * getStretchWeight(weights, lowFinger, highFinger) +
    Math.max(0, overreach) * weights.overreach
  );
}

function getCrossingCost(weights, thumbPitch, finger, fingerPitch) {
  const distance = KEY_POSITIONS[thumbPitch] - KEY_POSITIONS[fingerPitch];
  const isThumbBlack = IS_BLACK_KEY[thumbPitch];
  const isFingerBlack = IS_BLACK_KEY[fingerPitch];
  return (
    weights[`crossFinger${finger}`] +
    Math.max(0, distance - FINGER_SPACING) * weights.crossDistance +
    (isThumbBlack && !isFingerBlack ? weights.crossThumbOnBlack : 0) -
    (isFingerBlack && !isThumbBlack ? weights.crossOverBlack : 0)
  );
}

/** Returns the cost of a legato move between two different fingers, or Infinity if there is none. */
function getLegatoCost(weights, fromFinger, fromPitch, toFinger, toPitch) {
  const isOutward = fromFinger < toFinger;
  const lowFinger = isOutward ? fromFinger : toFinger;
  const lowPitch = isOutward ? fromPitch : toPitch;
  const highFinger = isOutward ? toFinger : fromFinger;
  const highPitch = isOutward ? toPitch : fromPitch;
  if (lowPitch < highPitch) return getSpanCost(weights, lowFinger, lowPitch, highFinger, highPitch);
  if (lowFinger !== 1) return Infinity;
  return (
    getCrossingCost(weights, lowPitch, highFinger, highPitch) + (isOutward ? 0 : weights.thumbUnder)
  );
}

function getHandTravel(fromFinger, fromPitch, toFinger, toPitch) {
  const distance = KEY_POSITIONS[toPitch] - KEY_POSITIONS[fromPitch];
  return Math.abs(distance - FINGER_SPACING * (toFinger - fromFinger));
}

/** The cost of one note after another: legato, or by lifting the hand if that is cheaper. */
export function getMoveCost(weights, fromFinger, fromPitch, toFinger, toPitch) {
  const travelCost =
    getHandTravel(fromFinger, fromPitch, toFinger, toPitch) * weights.shiftDistance;
  if (fromPitch === toPitch)
    return fromFinger === toFinger ? 0 : weights.changeOnRepeat + travelCost;
  if (fromFinger === toFinger) return weights.shiftSameFinger + travelCost;
  const legatoCost = getLegatoCost(weights, fromFinger, fromPitch, toFinger, toPitch);
  return Math.min(legatoCost, weights.shift + travelCost);
}

/** The cost of a move to or from a chord, where the hand lifts more readily. */
export function getChordMoveCost(weights, fromFinger, fromPitch, toFinger, toPitch) {
  const moveCost = getMoveCost(weights, fromFinger, fromPitch, toFinger, toPitch);
  const travelCost =
    getHandTravel(fromFinger, fromPitch, toFinger, toPitch) * weights.shiftDistance;
  return Math.min(moveCost, weights.chordShift + travelCost) * weights.betweenChords;
}

/** The cost between two notes with one note in between: it measures a change of hand position. */
export function getSkipCost(weights, fromFinger, fromPitch, toFinger, toPitch) {
  if (fromPitch === toPitch) return fromFinger === toFinger ? 0 : weights.skipChange;
  if (fromFinger === toFinger) return weights.skipSameFinger;
  const isCrossed = fromFinger < toFinger !== fromPitch < toPitch;
  if (isCrossed) return weights.skipCross * weights.acrossOneNote;
  return getMoveCost(weights, fromFinger, fromPitch, toFinger, toPitch) * weights.acrossOneNote;
}
