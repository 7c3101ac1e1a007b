import { groupOnsets } from './groupOnsets';
import { advanceHand, getCollisionCost, getMotionCost, IDLE_HAND } from './handMotion';
import { HAND_WEIGHTS } from './handWeights';
import { listSplits } from './splitCosts';

const BEAM_WIDTH = 8;
const COST_MARGIN = 12;
const ONSETS_PER_STEP = 100;

/** Inserts `path` into `beam`, which is sorted by cost. It replaces a costlier equivalent path. */
function insertPath(beam, path) {
  let position = beam.length;
  for (let index = 0; index < beam.length; index++) {
    const other = beam[index];
    if (other.left.stroke !== path.left.stroke || other.right.stroke !== path.right.stroke)
      continue;
    if (other.cost <= path.cost) return;
    position = index;
    break;
  }
  if (position === BEAM_WIDTH) position--;
  for (; position > 0 && beam[position - 1].cost > path.cost; position--) {
    beam[position] = beam[position - 1];
  }
  beam[position] = path;
}

function extendBeam(beam, splits, weights) {
  const nextBeam = [];
  let costLimit = Infinity;
  for (let pathIndex = 0; pathIndex < beam.length; pathIndex++) {
    const parent = beam[pathIndex];
    for (let splitIndex = 0; splitIndex < splits.length; splitIndex++) {
      const { split, left, right, cost: splitCost } = splits[splitIndex];
      let cost = parent.cost + splitCost;
      if (left !== null && cost < costLimit) {
        cost += getMotionCost(parent.left, left, weights.leftLeap, weights);
      }
      if (right !== null && cost < costLimit) {
        cost += getMotionCost(parent.right, right, weights.rightLeap, weights);
      }
      if (cost >= costLimit) continue;
      cost += getCollisionCost(left ?? parent.left.stroke, right ?? parent.right.stroke, weights);
      if (cost >= costLimit) continue;
      insertPath(nextBeam, {
        cost,
        split,
        parent,
        left: advanceHand(parent.left, left, weights),
        right: advanceHand(parent.right, right, weights),
      });
      costLimit = nextBeam[0].cost + COST_MARGIN;
      if (nextBeam.length === BEAM_WIDTH && nextBeam[BEAM_WIDTH - 1].cost < costLimit) {
        costLimit = nextBeam[BEAM_WIDTH - 1].cost;
      }
    }
  }
  return nextBeam;
}

function traceHands(lastPath, onsets, notes) {
  const hands = notes.map((note) => note.hand);
  let path = lastPath;
  for (let index = onsets.length - 1; index >= 0; index--) {
    const { indexes } = onsets[index];
    for (let position = 0; position < indexes.length; position++) {
      hands[indexes[position]] ??= position < path.split ? 'L' : 'R';
    }
    path = path.parent;
  }
  return hands;
}

/**
 * Infers the hand of each note by a beam search over the ways to split each onset's notes.
 *
 * @param {{pitch, onsetSec, durationSec, velocity?, hand?}[]} notes A given `hand` is kept.
 * @returns {Generator<number, ('L'|'R')[]>} The hands, in the order of `notes`.
 */
export function* separateHands(notes, weights = HAND_WEIGHTS) {
  const onsets = groupOnsets(notes);
  let beam = [{ cost: 0, split: 0, parent: null, left: IDLE_HAND, right: IDLE_HAND }];
  for (let index = 0; index < onsets.length; index++) {
    if (index % ONSETS_PER_STEP === 0) yield index / onsets.length;
    beam = extendBeam(beam, listSplits(onsets, index, weights, COST_MARGIN), weights);
  }
  return traceHands(beam[0], onsets, notes);
}
