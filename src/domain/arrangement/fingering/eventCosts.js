import { FINGER_COUNT, getPairIndex } from './fingeringModel';
import { IS_BLACK_KEY, KEY_POSITIONS } from './keyGeometry';

// A given finger outranks reach, which outranks holding a key, which outranks convention.
const GIVEN_FINGER_COST = 1e7;
const RELEASED_KEY_COST = 200;
const SUGGESTED_FINGER_COST = 8;

const MIN_REST_SEC = 0.1;
const MIN_LONG_REST_SEC = 0.55;
const MIN_LONG_NOTE_SEC = 0.45;
const MAX_FAST_REPEAT_SEC = 0.2;
const CONTEXT_EVENT_COUNT = 4;
const MAX_CONTEXT_WIDTH = 14;

/** Returns how much the move into `event` matters: less where there is time to lift the hand. */
export function getMoveFactor(event, weights) {
  if (event.restSec >= MIN_LONG_REST_SEC) return weights.afterLongRest;
  if (event.restSec >= MIN_REST_SEC) return weights.afterRest;
  return event.intervalSec >= MIN_LONG_NOTE_SEC ? weights.afterLongNote : 1;
}

/** Widens `range` by the neighbouring events that one hand position can cover. */
function extendRange(range, events, index, direction) {
  for (let count = 1; count <= CONTEXT_EVENT_COUNT; count++) {
    const event = events[index + count * direction];
    if (event === undefined) return;
    const laterEvent = direction > 0 ? event : events[index - count + 1];
    if (laterEvent.restSec >= MIN_REST_SEC && laterEvent.intervalSec >= MIN_LONG_NOTE_SEC) return;
    const lowPosition = KEY_POSITIONS[event.pitches[0]];
    const highPosition = KEY_POSITIONS[event.pitches[event.pitches.length - 1]];
    const low = lowPosition < range.low ? lowPosition : range.low;
    const high = highPosition > range.high ? highPosition : range.high;
    if (high - low > MAX_CONTEXT_WIDTH) return;
    range.low = low;
    range.high = high;
  }
}

function getRoomCost(neededWidth, freeFingerCount, noRoomWeight, idleWeight) {
  const shortfall = (neededWidth < 8 ? neededWidth : 8) - 2 * freeFingerCount;
  return shortfall > 0 ? shortfall * noRoomWeight : -shortfall * idleWeight;
}

/** Returns the cost of each of the event's `fingerings`, apart from the move into it. */
export function getEventCosts(events, index, { fingerings, costs }, suggestions, weights) {
  const { notes, pitches } = events[index];
  const last = pitches.length - 1;
  const low = KEY_POSITIONS[pitches[0]];
  const high = KEY_POSITIONS[pitches[last]];
  const range = { low, high };
  extendRange(range, events, index, 1);
  extendRange(range, events, index, -1);

  const eventCosts = [];
  for (let state = 0; state < fingerings.length; state++) {
    const fingers = fingerings[state];
    eventCosts.push(
      costs[state] +
        getRoomCost(low - range.low, fingers[0] - 1, weights.noRoomBelow, weights.idleBelow) +
        getRoomCost(
          range.high - high,
          FINGER_COUNT - fingers[last],
          weights.noRoomAbove,
          weights.idleAbove
        )
    );
  }
  // The thumb takes a black key readily where that is the edge of the hand's position.
  if (last === 0 && low > range.low && IS_BLACK_KEY[pitches[0]]) {
    eventCosts[0] += weights.innerThumbOnBlack;
  }
  for (let noteIndex = 0; noteIndex <= last; noteIndex++) {
    const note = notes[noteIndex];
    const finger = note.finger ?? suggestions.get(note);
    if (finger === undefined) continue;
    const cost = note.finger === undefined ? SUGGESTED_FINGER_COST : GIVEN_FINGER_COST;
    fingerings.forEach((fingers, state) => {
      if (fingers[noteIndex] !== finger) eventCosts[state] += cost;
    });
  }
  return eventCosts;
}

function getFastRepeatCosts(costs, weights) {
  return costs.map((cost, index) =>
    index % (FINGER_COUNT + 1) === 0 ? cost + weights.fastRepeat : cost
  );
}

function countReleasedKeys(heldIndexes, fromFingers, toFingers) {
  let count = 0;
  for (let index = 0; index < heldIndexes.length; index++) {
    if (heldIndexes[index] >= 0 && fromFingers[heldIndexes[index]] !== toFingers[index]) count++;
  }
  return count;
}

/** Compares the lowest keys of two chords, and their highest keys. */
function getChordMoveCosts(previous, event, fromFingerings, toFingerings, model) {
  const fromLast = previous.pitches.length - 1;
  const toLast = event.pitches.length - 1;
  const { heldIndexes } = event;
  // A hand that holds a key cannot lift.
  const getPairCosts = heldIndexes === null ? model.getChordMoveCosts : model.getMoveCosts;
  const lowCosts = getPairCosts(previous.pitches[0], event.pitches[0]);
  const highCosts = getPairCosts(previous.pitches[fromLast], event.pitches[toLast]);
  const releaseCost = RELEASED_KEY_COST;
  const costs = [];
  for (let from = 0; from < fromFingerings.length; from++) {
    const fromFingers = fromFingerings[from];
    const lowRow = getPairIndex(fromFingers[0], 0);
    const highRow = getPairIndex(fromFingers[fromLast], 0);
    for (let to = 0; to < toFingerings.length; to++) {
      const toFingers = toFingerings[to];
      const cost = lowCosts[lowRow + toFingers[0]] + highCosts[highRow + toFingers[toLast]];
      costs.push(
        heldIndexes === null
          ? cost
          : cost + releaseCost * countReleasedKeys(heldIndexes, fromFingers, toFingers)
      );
    }
  }
  return costs;
}

/** Returns the costs between two events' fingerings, at `from * toFingerings.length + to`. */
export function getMoveCosts(previous, event, fromFingerings, toFingerings, model) {
  if (previous.pitches.length > 1 || event.pitches.length > 1) {
    return getChordMoveCosts(previous, event, fromFingerings, toFingerings, model);
  }
  const costs = model.getMoveCosts(previous.pitches[0], event.pitches[0]);
  const isFastRepeat =
    previous.pitches[0] === event.pitches[0] && event.intervalSec <= MAX_FAST_REPEAT_SEC;
  return isFastRepeat ? getFastRepeatCosts(costs, model.weights) : costs;
}
