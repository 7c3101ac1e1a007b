import { FINGER_COUNT } from './fingeringModel';
import { IS_BLACK_KEY, KEY_POSITIONS, OCTAVE_WIDTH } from './keyGeometry';

// A given finger outranks every other cost. A suggested one outranks only comfort.
const GIVEN_FINGER_COST = 1e7;
const SUGGESTED_FINGER_COST = 8;

const MIN_REST_SEC = 0.1;
const MIN_LONG_REST_SEC = 0.55;
const MIN_LONG_NOTE_SEC = 0.45;
const CONTEXT_EVENT_COUNT = 4;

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
    if (high - low > OCTAVE_WIDTH) return;
    range.low = low;
    range.high = high;
  }
}

/** Returns the cost of each of the event's `fingerings`, apart from the move into it. */
export function getEventCosts(events, index, { fingerings, costs }, suggestions, model) {
  const { notes, pitches } = events[index];
  const last = pitches.length - 1;
  const low = KEY_POSITIONS[pitches[0]];
  const high = KEY_POSITIONS[pitches[last]];
  const range = { low, high };
  extendRange(range, events, index, 1);
  extendRange(range, events, index, -1);

  const belowCosts = model.freeFingersBelowCosts[low - range.low];
  const aboveCosts = model.freeFingersAboveCosts[range.high - high];
  const eventCosts = new Array(fingerings.length);
  for (let state = 0; state < fingerings.length; state++) {
    const fingers = fingerings[state];
    eventCosts[state] =
      costs[state] + belowCosts[fingers[0] - 1] + aboveCosts[FINGER_COUNT - fingers[last]];
  }
  // The thumb takes a black key readily only where that is the edge of the hand's position.
  if (last === 0 && low > range.low && IS_BLACK_KEY[pitches[0]]) {
    eventCosts[0] += model.weights.innerThumbOnBlack;
  }
  for (let noteIndex = 0; noteIndex <= last; noteIndex++) {
    const note = notes[noteIndex];
    const finger = note.finger ?? suggestions.get(note);
    if (finger === undefined) continue;
    const cost = note.finger === undefined ? SUGGESTED_FINGER_COST : GIVEN_FINGER_COST;
    for (let state = 0; state < fingerings.length; state++) {
      if (fingerings[state][noteIndex] !== finger) eventCosts[state] += cost;
    }
  }
  return eventCosts;
}
