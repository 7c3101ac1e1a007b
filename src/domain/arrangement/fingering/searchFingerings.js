import { getEventCosts, getMoveCosts, getMoveFactor } from './eventCosts';
import { FINGER_COUNT } from './fingeringModel';
import { suggestFingers } from './suggestFingers';

const EVENTS_PER_STEP = 200;

/**
 * A column of the second-order Viterbi search. Its states are pairs of fingerings, one of the
 * previous event and one of this event, at `from * fingerings.length + to`.
 *
 * @typedef {object} Column
 * @property {number[][]} fingerings The candidates of this event.
 * @property {number} fromCount The number of candidates of the previous event.
 * @property {number[]} costs The cheapest path's cost into each state.
 * @property {number[]} origins The candidate, two events back, on that path.
 */

function findCheapestOrigin(column, state) {
  const { costs, fromCount } = column;
  const stateCount = column.fingerings.length;
  let origin = 0;
  for (let from = 1; from < fromCount; from++) {
    if (costs[from * stateCount + state] < costs[origin * stateCount + state]) origin = from;
  }
  return origin;
}

/** Extends each path by one event. `skipCosts` is null unless all three events are single notes. */
function extendPaths(column, { eventCosts, moveCosts, moveFactor, skipCosts, skipFactor }) {
  const previousCosts = column.costs;
  const fromCount = column.fingerings.length;
  const toCount = eventCosts.length;
  const costs = [];
  const origins = [];
  for (let from = 0; from < fromCount; from++) {
    const cheapestOrigin = skipCosts === null ? findCheapestOrigin(column, from) : 0;
    for (let to = 0; to < toCount; to++) {
      let origin = cheapestOrigin;
      let pathCost = previousCosts[origin * fromCount + from];
      if (skipCosts !== null) {
        pathCost += skipCosts[to] * skipFactor;
        for (let row = FINGER_COUNT; row < FINGER_COUNT * FINGER_COUNT; row += FINGER_COUNT) {
          const cost = previousCosts[row + from] + skipCosts[row + to] * skipFactor;
          if (cost < pathCost) {
            pathCost = cost;
            origin = row / FINGER_COUNT;
          }
        }
      }
      costs.push(pathCost + moveCosts[from * toCount + to] * moveFactor + eventCosts[to]);
      origins.push(origin);
    }
  }
  return { fromCount, costs, origins };
}

function getSkipCosts(events, index, model) {
  if (index < 2) return null;
  const first = events[index - 2].pitches;
  const last = events[index].pitches;
  const isLine = first.length + events[index - 1].pitches.length + last.length === 3;
  return isLine ? model.getSkipCosts(first[0], last[0]) : null;
}

function createColumn(events, index, previousColumn, suggestions, model) {
  const { weights } = model;
  const event = events[index];
  const shapes = model.getShapes(event.pitches);
  const { fingerings } = shapes;
  const eventCosts = getEventCosts(events, index, shapes, suggestions, weights);
  if (index === 0) return { fingerings, fromCount: 1, costs: eventCosts, origins: [] };

  const previous = events[index - 1];
  const moveFactor = getMoveFactor(event, weights);
  const { fromCount, costs, origins } = extendPaths(previousColumn, {
    eventCosts,
    moveCosts: getMoveCosts(previous, event, previousColumn.fingerings, fingerings, model),
    moveFactor,
    skipCosts: getSkipCosts(events, index, model),
    skipFactor: Math.min(moveFactor, getMoveFactor(previous, weights)),
  });
  previousColumn.costs = null;
  return { fingerings, fromCount, costs, origins };
}

function tracePath(columns) {
  const path = new Array(columns.length);
  const lastColumn = columns[columns.length - 1];
  const cheapestState = lastColumn.costs.indexOf(Math.min(...lastColumn.costs));
  let to = cheapestState % lastColumn.fingerings.length;
  let from = (cheapestState - to) / lastColumn.fingerings.length;
  for (let index = columns.length - 1; index >= 0; index--) {
    const { fingerings, origins } = columns[index];
    path[index] = fingerings[to];
    const origin = origins[from * fingerings.length + to];
    to = from;
    from = origin;
  }
  return path;
}

/** Returns the cheapest fingering of one hand: for each HandEvent, the fingers of its keys. */
export function* searchFingerings(events, model) {
  if (events.length === 0) return [];
  const suggestions = suggestFingers(events);
  const columns = [];
  for (let index = 0; index < events.length; index++) {
    if (index % EVENTS_PER_STEP === 0) yield index / events.length;
    columns.push(createColumn(events, index, columns[index - 1], suggestions, model));
  }
  return tracePath(columns);
}
