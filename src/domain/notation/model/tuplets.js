import { divideNode, EPSILON, isPowerOfTwo } from './meterTree';

/** The shortest written value, a 128th note, in quarter notes. */
export const MIN_VALUE_BEATS = 1 / 32;

const GRID_TOLERANCE = MIN_VALUE_BEATS / 8;
const MAX_TUPLET_TOLERANCE = 0.012;
const MAX_STEP_COUNT = 64;
const MIN_NODE_BEATS = 1 / 8;
const OFF_GRID_COST = 4;
const TIE_COST = 0.4;
const OFF_BEAT_COST = 1;
const BOUNDARY_STEP = 1 / 4;

function isOnGrid(time, step, tolerance) {
  return Math.abs(time - Math.round(time / step) * step) <= tolerance;
}

function findStepCount({ start, end }, times) {
  for (let stepCount = 3; stepCount <= MAX_STEP_COUNT; stepCount++) {
    const step = (end - start) / stepCount;
    const tolerance = Math.min(MAX_TUPLET_TOLERANCE, step / 12);
    if (times.every((time) => isOnGrid(time - start, step, tolerance))) return stepCount;
  }
  return null;
}

/** Returns the cheapest single tuplet over `node` whose grid holds `times`, or null. */
function fitTuplet(node, times) {
  const length = node.end - node.start;
  const isDotted = isPowerOfTwo(length / 3);
  const stepCount = isDotted || isPowerOfTwo(length) ? findStepCount(node, times) : null;
  if (!stepCount || isPowerOfTwo(length / stepCount)) return null;

  let oddFactor = stepCount;
  while (oddFactor % 2 === 0) oddFactor /= 2;
  if (oddFactor === 1) return null;
  const noteCount = times.length + 1;
  let count = oddFactor;
  while (count < stepCount && count * 1.5 < noteCount) count *= 2;
  let normalCount = isDotted ? 3 : 2;
  while (normalCount * 2 < count) normalCount *= 2;
  const unit = length / normalCount;
  if ((unit * count) / stepCount < MIN_VALUE_BEATS || unit > 4) return null;

  const ratioCost = oddFactor === 3 ? 0 : 1 + 0.7 * Math.max(0, count - noteCount);
  const subdivisionCost = 0.5 * Math.log2(stepCount / count);
  const isLongTripletRun = oddFactor === 3 && count > (length > 1 ? 3 : 6);
  return {
    cost: 1 + ratioCost + subdivisionCost + (isLongTripletRun ? count : 0),
    tuplets: [{ start: node.start, end: node.end, count, unit, step: length / stepCount }],
  };
}

function solveNode(node, allTimes) {
  const times = allTimes.filter(
    (time) => time > node.start + GRID_TOLERANCE && time < node.end - GRID_TOLERANCE
  );
  const offGridCount = times.filter(
    (time) => !isOnGrid(time, MIN_VALUE_BEATS, GRID_TOLERANCE)
  ).length;
  let best = { cost: offGridCount * OFF_GRID_COST, tuplets: [] };
  if (offGridCount === 0) return best;

  if (node.end - node.start > MIN_NODE_BEATS) {
    const children = divideNode(node);
    const solutions = children.map((child) => solveNode(child, times));
    const tieCount = children
      .slice(1)
      .filter(
        ({ start }) => !times.some((time) => Math.abs(time - start) <= GRID_TOLERANCE)
      ).length;
    best = {
      cost: solutions.reduce((sum, { cost }) => sum + cost, tieCount * TIE_COST),
      tuplets: solutions.flatMap(({ tuplets }) => tuplets),
    };
  }
  const whole = fitTuplet(node, times);
  return whole && whole.cost < best.cost ? whole : best;
}

/** Fits one tuplet between each pair of plain boundaries, for tuplets that ignore the beats. */
function solveBetweenBoundaries(times) {
  const solution = { cost: 0, tuplets: [] };
  let start = null;
  let innerTimes = [];
  for (const time of times) {
    if (!isOnGrid(time, BOUNDARY_STEP, GRID_TOLERANCE)) {
      innerTimes.push(time);
      continue;
    }
    const end = Math.round(time / BOUNDARY_STEP) * BOUNDARY_STEP;
    if (innerTimes.length > 0) {
      const fit = start === null ? null : fitTuplet({ start, end }, innerTimes);
      if (!fit) return null;
      solution.cost += fit.cost + OFF_BEAT_COST;
      solution.tuplets.push(...fit.tuplets);
    }
    start = end;
    innerTimes = [];
  }
  return innerTimes.length > 0 ? null : solution;
}

/**
 * Returns the simplest tuplets `{start, end, count, unit, step}` that express the note boundaries
 * `times` of one voice. `count` written values of `unit` quarter notes fill a tuplet.
 */
export function findTuplets(barNode, times) {
  const metric = solveNode(barNode, times);
  const free = metric.cost > 0 ? solveBetweenBoundaries(times) : null;
  return (free && free.cost < metric.cost ? free : metric).tuplets;
}

function findGrid(tuplets, time) {
  const tuplet = tuplets.find(({ start, end }) => time > start - EPSILON && time < end - EPSILON);
  return tuplet ?? { start: 0, step: MIN_VALUE_BEATS };
}

/** Returns the writable time nearest to `time`, moved by `stepOffset` steps of its grid. */
export function snapTime(tuplets, time, stepOffset = 0) {
  const { start, step } = findGrid(tuplets, time + stepOffset * 1e-3);
  return start + (Math.round((time - start) / step) + stepOffset) * step;
}
