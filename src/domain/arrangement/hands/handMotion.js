import { getMismatch } from './splitCosts';

// Costs that depend on what each hand played before.

const MAX_LEAP_SEMITONES = 36;
const MIN_MOVE_SEC = 0.08;
// A leap costs less with more time, up to this interval.
const MAX_LEAP_SEC = 3;
const MAX_RHYTHM_SEC = 2;
const OVERLAP_TOLERANCE_SEC = 0.04;
const MIN_REST_SEC = 0.05;
const LONG_REST_SEC = 1.5;
const HAND_SPAN = 12;
const COLLISION_SEMITONES = 4;
const COLLISION_SEC = 0.6;

// Indexed by the sum of two distances: a leap's cost grows more slowly than its size.
const LEAP_SIZES = Array.from({ length: 256 }, (_, semitones) => {
  const distance = Math.min(semitones / 2, MAX_LEAP_SEMITONES);
  return Math.sqrt(distance + 2) * 2 + distance / 4 - Math.sqrt(2) * 2;
});

/**
 * @typedef {object} HandState
 * @property {object | null} stroke The hand's last stroke.
 * @property {object | null} earlierStroke The stroke before it.
 * @property {object | null} heldStroke The stroke that is released last.
 * @property {number} centre A moving average of the hand's pitches.
 */
export const IDLE_HAND = { stroke: null, earlierStroke: null, heldStroke: null, centre: 0 };

export function advanceHand(hand, stroke, weights) {
  if (stroke === null) return hand;
  const pitch = (stroke.lowPitch + stroke.highPitch) / 2;
  const isFirst = hand.stroke === null;
  return {
    stroke,
    earlierStroke: hand.stroke,
    heldStroke:
      isFirst || stroke.releaseSec >= hand.heldStroke.releaseSec ? stroke : hand.heldStroke,
    centre: isFirst ? pitch : pitch + (hand.centre - pitch) * weights.centreInertia,
  };
}

function getLeapSize(from, to) {
  const lowMove = to.lowPitch - from.lowPitch;
  const highMove = to.highPitch - from.highPitch;
  return LEAP_SIZES[(lowMove < 0 ? -lowMove : lowMove) + (highMove < 0 ? -highMove : highMove)];
}

/** The cost of striking while the hand still holds a key, or of entering after a rest. */
function getArticulationCost({ heldStroke }, stroke, weights) {
  const overlapSec = heldStroke.releaseSec - stroke.onsetSec;
  if (overlapSec < -LONG_REST_SEC) return weights.reentry + weights.longRest;
  if (overlapSec < -MIN_REST_SEC) return weights.reentry;
  if (overlapSec <= OVERLAP_TOLERANCE_SEC) return 0;
  const share = overlapSec < stroke.durationSec ? overlapSec / stroke.durationSec : 1;
  const above = stroke.highPitch - heldStroke.heldPitch;
  const below = heldStroke.heldPitch - stroke.lowPitch;
  const excess = (above > below ? above : below) - HAND_SPAN;
  const stretch = excess <= 0 ? 0 : excess < HAND_SPAN ? excess : HAND_SPAN;
  const chordCost = stroke.noteCount > 1 ? weights.chordOverlap : 0;
  return share * (weights.overlap + chordCost + stretch * weights.heldBeyondOctave);
}

/** The cost of `hand` playing `stroke` next. */
export function getMotionCost(hand, stroke, leapWeight, weights) {
  const { stroke: previous, earlierStroke } = hand;
  if (previous === null) return weights.firstStroke;
  const intervalSec = stroke.onsetSec - previous.onsetSec;
  const leapSize = getLeapSize(previous, stroke);
  const highPitch = stroke.highPitch > previous.highPitch ? stroke.highPitch : previous.highPitch;
  const lowPitch = stroke.lowPitch < previous.lowPitch ? stroke.lowPitch : previous.lowPitch;
  const excessSpan = highPitch - lowPitch - HAND_SPAN;
  const fromCentre = (stroke.lowPitch + stroke.highPitch) / 2 - hand.centre;
  const speedCost =
    leapSize * weights.leapSpeed +
    (excessSpan > 0 ? excessSpan * weights.outOfPosition : 0) +
    (stroke.noteCount - 1) * (leapSize > 0 ? weights.chordSpeed : weights.repeatedChordSpeed);
  let cost =
    (leapSize * leapWeight) / (1 + (intervalSec < MAX_LEAP_SEC ? intervalSec : MAX_LEAP_SEC)) +
    speedCost / (intervalSec + MIN_MOVE_SEC) +
    (fromCentre < 0 ? -fromCentre : fromCentre) * weights.fromCentre +
    getMismatch(stroke.durationSec, previous.durationSec, weights.durationSlackSec) *
      weights.durationChange +
    getArticulationCost(hand, stroke, weights);
  if (stroke.noteCount !== previous.noteCount) {
    const isAlternating = earlierStroke !== null && stroke.noteCount === earlierStroke.noteCount;
    cost +=
      (isAlternating ? weights.sizeReturn : weights.sizeChange) +
      weights.sizeChangeSpeed / (intervalSec + MIN_MOVE_SEC);
  }
  if (earlierStroke === null) return cost;

  // Alberti and stride basses alternate, so the stroke before the last one also predicts this one.
  const returnSize = getLeapSize(earlierStroke, stroke);
  cost += (returnSize < leapSize ? returnSize : leapSize) * weights.returnLeap;
  const earlierIntervalSec = previous.onsetSec - earlierStroke.onsetSec;
  if (intervalSec > MAX_RHYTHM_SEC || earlierIntervalSec > MAX_RHYTHM_SEC) return cost;
  return cost + getMismatch(intervalSec, earlierIntervalSec, 0) * weights.rhythmChange;
}

/** The cost of the two hands' latest strokes being close together or crossed. */
export function getCollisionCost(left, right, weights) {
  if (left === null || right === null) return 0;
  const gap = right.lowPitch - left.highPitch;
  if (gap >= COLLISION_SEMITONES) return 0;
  const idleSec =
    left.onsetSec < right.onsetSec
      ? right.onsetSec - left.releaseSec
      : left.onsetSec - right.releaseSec;
  if (idleSec > COLLISION_SEC) return 0;
  return gap > 0
    ? (COLLISION_SEMITONES - gap) * weights.handsCollide
    : COLLISION_SEMITONES * weights.handsCollide + weights.handsCross;
}
