import { getEventCosts, getMoveFactor } from './eventCosts';
import { FINGER_COUNT } from './fingeringModel';
import { suggestFingers } from './suggestFingers';

const EVENTS_PER_STEP = 200;
const MAX_FAST_NOTE_SEC = 0.2;
const RELEASED_KEY_COST = 200;
// A path this far behind the best one is not extended, unless it may be the one that holds a key.
const PATH_MARGIN = 6;
const HELD_KEY_PATH_MARGIN = 5000;
const NO_SKIP_COSTS = new Array(FINGER_COUNT * FINGER_COUNT).fill(0);

/**
 * One event's column of the Viterbi search. State `s` uses fingering `s % fingerings.length`.
 * A single note after a single note has 25 states, which also hold the previous finger.
 *
 * @typedef {object} Column
 * @property {number[][]} fingerings The candidate fingers of the event's keys.
 * @property {number[]} costs The cost of the cheapest path to each state.
 * @property {number[]} origins The previous column's state on that path.
 */

function findCheapestIndex(costs) {
  let cheapestIndex = 0;
  for (let index = 1; index < costs.length; index++) {
    if (costs[index] < costs[cheapestIndex]) cheapestIndex = index;
  }
  return cheapestIndex;
}

/** Extends the paths from one single note to the next, with a cost across the last three notes. */
function connectNotes(events, index, fromColumn, column, model) {
  const { weights } = model;
  const event = events[index];
  const previous = events[index - 1];
  const pitch = event.pitches[0];
  const moveCosts = model.getMoveCosts(previous.pitches[0], pitch);
  const moveFactor = getMoveFactor(event, weights);
  const fastCost = previous.pitches[0] === pitch ? weights.fastRepeat : weights.fastSameFinger;
  const sameFingerCost = event.intervalSec <= MAX_FAST_NOTE_SEC ? fastCost : 0;
  const hasSkip = index > 1 && events[index - 2].pitches.length === 1;
  const skipCosts = hasSkip
    ? model.getSkipCosts(events[index - 2].pitches[0], pitch)
    : NO_SKIP_COSTS;
  const skipFactor = Math.min(moveFactor, getMoveFactor(previous, weights));

  const { costs, origins } = column;
  const fromCosts = fromColumn.costs;
  const costLimit = fromCosts[findCheapestIndex(fromCosts)] + PATH_MARGIN;
  for (let from = 0; from < fromCosts.length; from++) {
    const fromCost = fromCosts[from];
    if (fromCost > costLimit) continue;
    const fromIndex = from % FINGER_COUNT;
    const moveRow = fromIndex * FINGER_COUNT;
    const skipRow = from - fromIndex;
    for (let toIndex = 0; toIndex < FINGER_COUNT; toIndex++) {
      const to = moveRow + toIndex;
      let cost = fromCost + moveCosts[to] * moveFactor + skipCosts[skipRow + toIndex] * skipFactor;
      if (toIndex === fromIndex) cost += sameFingerCost;
      if (cost < costs[to]) {
        costs[to] = cost;
        origins[to] = from;
      }
    }
  }
}

function countReleasedKeys(heldIndexes, fromFingers, toFingers) {
  let count = 0;
  for (let index = 0; index < heldIndexes.length; index++) {
    if (heldIndexes[index] >= 0 && fromFingers[heldIndexes[index]] !== toFingers[index]) count++;
  }
  return count;
}

/** Extends the paths to or from a chord, by the moves of the lowest and of the highest keys. */
function connectChords(events, index, fromColumn, column, model) {
  const { pitches, heldIndexes } = events[index];
  const fromPitches = events[index - 1].pitches;
  const fromLast = fromPitches.length - 1;
  const toLast = pitches.length - 1;
  // A hand that holds a key cannot lift.
  const getPairCosts = heldIndexes === null ? model.getChordMoveCosts : model.getMoveCosts;
  const lowCosts = getPairCosts(fromPitches[0], pitches[0]);
  const highCosts = getPairCosts(fromPitches[fromLast], pitches[toLast]);
  const moveFactor = getMoveFactor(events[index], model.weights);

  const { fingerings, costs, origins } = column;
  const fromCosts = fromColumn.costs;
  const margin = heldIndexes === null ? PATH_MARGIN : HELD_KEY_PATH_MARGIN;
  const costLimit = fromCosts[findCheapestIndex(fromCosts)] + margin;
  for (let from = 0; from < fromCosts.length; from++) {
    const fromCost = fromCosts[from];
    if (fromCost > costLimit) continue;
    const fromFingers = fromColumn.fingerings[from % fromColumn.fingerings.length];
    const lowRow = (fromFingers[0] - 1) * FINGER_COUNT - 1;
    const highRow = (fromFingers[fromLast] - 1) * FINGER_COUNT - 1;
    for (let to = 0; to < fingerings.length; to++) {
      const fingers = fingerings[to];
      let cost =
        fromCost +
        (lowCosts[lowRow + fingers[0]] + highCosts[highRow + fingers[toLast]]) * moveFactor;
      if (heldIndexes !== null && cost < costs[to]) {
        cost += RELEASED_KEY_COST * countReleasedKeys(heldIndexes, fromFingers, fingers);
      }
      if (cost < costs[to]) {
        costs[to] = cost;
        origins[to] = from;
      }
    }
  }
}

function createColumn(events, index, fromColumn, suggestions, model) {
  const { pitches, notes } = events[index];
  const shapes = model.getShapes(pitches, notes.length > 1 && notes.some(hasGivenFinger));
  const { fingerings } = shapes;
  const eventCosts = getEventCosts(events, index, shapes, suggestions, model);
  if (index === 0) return { fingerings, costs: eventCosts, origins: [] };

  const isLine = pitches.length === 1 && events[index - 1].pitches.length === 1;
  const stateCount = isLine ? FINGER_COUNT * FINGER_COUNT : fingerings.length;
  const costs = new Array(stateCount).fill(Infinity);
  const column = { fingerings, costs, origins: new Array(stateCount).fill(0) };
  (isLine ? connectNotes : connectChords)(events, index, fromColumn, column, model);
  for (let state = 0; state < stateCount; state++)
    costs[state] += eventCosts[state % fingerings.length];
  fromColumn.costs = null;
  return column;
}

function hasGivenFinger(note) {
  return note.finger !== undefined;
}

function tracePath(columns) {
  const path = [];
  let state = findCheapestIndex(columns[columns.length - 1].costs);
  for (let index = columns.length - 1; index >= 0; index--) {
    const { fingerings, origins } = columns[index];
    path.push(fingerings[state % fingerings.length]);
    state = origins[state];
  }
  return path.reverse();
}

/** Returns the cheapest fingering of one hand: for each HandEvent, the fingers of its keys. */
export function* searchFingerings(events, model) {
  if (events.length === 0) return [];
  const suggestions = suggestFingers(events);
  const columns = [];
  for (let index = 0; index < events.length; index++) {
    if (index % EVENTS_PER_STEP === 0) yield index / events.length;
    columns[index] = createColumn(events, index, columns[index - 1], suggestions, model);
  }
  return tracePath(columns);
}
