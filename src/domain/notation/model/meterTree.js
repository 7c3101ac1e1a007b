import { getPulseBeats, getPulseCount, parseTimeSig } from '../../music/meter';

/**
 * A node is a span `{start, end}` of a bar in quarter notes. One that holds several beats also has
 * `parts`, their lengths. Nodes divide into the spans that notation must keep visible.
 */

export const EPSILON = 1e-6;

export function isPowerOfTwo(value) {
  const exponent = Math.log2(value);
  return Math.abs(exponent - Math.round(exponent)) < EPSILON;
}

export function isSameTime(first, second) {
  return Math.abs(first - second) < EPSILON;
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the lengths of the beamed beats: [1, 1, 1] in 3/4, [1.5] in 3/8, [1, 1, 1.5] in 7/8. */
export function getBeatLengths(timeSig) {
  const { numerator, denominator } = parseTimeSig(timeSig);
  if (!isPowerOfTwo(denominator) || denominator > 64) return [1];
  const unit = 4 / denominator;
  if (denominator < 8 || numerator === 1 || numerator % 3 === 0) {
    if (denominator >= 8 && numerator === 3) return [3 * unit];
    return Array(getPulseCount(timeSig)).fill(getPulseBeats(timeSig));
  }
  const lengths = Array(Math.floor(numerator / 2)).fill(2 * unit);
  if (numerator % 2 === 1) lengths[numerator === 5 ? 0 : lengths.length - 1] += unit;
  return lengths;
}

/** Returns the root node of a bar, with extra beats if `durationBeats` exceeds the meter. */
export function createBarNode(timeSig, durationBeats) {
  const parts = getBeatLengths(timeSig);
  let end = sumValues(parts);
  while (end < durationBeats - 1e-3) {
    parts.push(parts[0]);
    end += parts[0];
  }
  return { start: 0, end, parts };
}

function groupParts(parts) {
  const isHalved = parts.length === 5 || (parts.length > 3 && parts.length % 2 === 0);
  if (!isHalved) return parts.map((part) => [part]);
  const splitIndex = Math.ceil(parts.length / 2);
  return [parts.slice(0, splitIndex), parts.slice(splitIndex)];
}

/** Returns the child nodes: beats or half bars, thirds of a dotted span, otherwise halves. */
export function divideNode(node) {
  const length = node.end - node.start;
  const partCount = isPowerOfTwo(length) ? 2 : 3;
  const parts = node.parts?.length > 1 ? node.parts : Array(partCount).fill(length / partCount);
  let start = node.start;
  return (node.isTuplet ? parts.map((part) => [part]) : groupParts(parts)).map((childParts) => {
    const child = { start, end: start + sumValues(childParts), parts: childParts };
    start = child.end;
    return child;
  });
}

/** Returns the start of the beat of `barNode` that holds `time`. */
export function getBeatStart(barNode, time) {
  let start = 0;
  for (const length of barNode.parts) {
    if (time < start + length - EPSILON) break;
    start += length;
  }
  return start;
}
