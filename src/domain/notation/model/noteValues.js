import { divideNode, EPSILON, isPowerOfTwo, isSameTime } from './meterTree';
import { MIN_VALUE_BEATS } from './tuplets';

const DOT_FACTORS = [1, 1.5, 1.75];
const MAX_VALUE_BEATS = 4;

/** Returns `{valueBeats, dotCount}` if one symbol lasts `length` quarter notes, otherwise null. */
function findValue(length) {
  const dotCount = DOT_FACTORS.findIndex((factor) => isPowerOfTwo(length / factor));
  if (dotCount < 0) return null;
  const valueBeats = 2 ** Math.round(Math.log2(length / DOT_FACTORS[dotCount]));
  return valueBeats <= MAX_VALUE_BEATS ? { valueBeats, dotCount } : null;
}

function describeSpan(node, children, start, end) {
  const length = node.end - node.start;
  return {
    fraction: (end - start) / length,
    isMiddleHalf:
      isSameTime(start - node.start, length / 4) && isSameTime(node.end - end, length / 4),
    startsNode: isSameTime(start, node.start),
    endsNode: isSameTime(end, node.end),
    startsChild: children.some((child) => isSameTime(child.start, start)),
    endsChild: children.some((child) => isSameTime(child.end, end)),
    hasDottedChild: children.some((child) => !isPowerOfTwo(child.end - child.start)),
    isBinary: children.length === 2,
  };
}

function canWriteNote(span, { dotCount }) {
  if (span.hasDottedChild) return span.startsChild && span.endsChild;
  if (span.startsChild) return dotCount < 2 || span.startsNode;
  if (span.isBinary) return span.endsNode ? dotCount === 1 : span.isMiddleHalf;
  // Off the beat in triple time: one beat's length, or the second note of a duplet.
  return isSameTime(span.fraction, 1 / 3) || (span.endsNode && isSameTime(span.fraction, 0.5));
}

function canWriteRest(span, { valueBeats, dotCount }, node) {
  if (node.isTuplet) return span.startsChild && span.endsChild && dotCount === 0;
  if (!span.startsNode) return false;
  if (span.endsNode) return dotCount < 2;
  if (span.hasDottedChild) return false;
  return valueBeats + dotCount < 2 && dotCount < 2 && (span.isBinary || span.endsChild);
}

function splitInNode(node, start, end, isRest) {
  const value = findValue(end - start);
  if (node.end - node.start < MIN_VALUE_BEATS + EPSILON) {
    return [{ start, end, valueBeats: MIN_VALUE_BEATS, dotCount: 0 }];
  }
  const children = divideNode(node);
  const parent = children.find(
    (child) => start > child.start - EPSILON && end < child.end + EPSILON
  );
  if (parent) return splitInNode(parent, start, end, isRest);

  const span = describeSpan(node, children, start, end);
  if (value && (isRest ? canWriteRest(span, value, node) : canWriteNote(span, value))) {
    return [{ start, end, ...value }];
  }
  const boundaries = children
    .map((child) => child.end)
    .filter((time) => time > start + EPSILON && time < end - EPSILON);
  const splitTime = boundaries[span.startsChild ? boundaries.length - 1 : 0];
  return [
    ...splitInNode(node, start, splitTime, isRest),
    ...splitInNode(node, splitTime, end, isRest),
  ];
}

function splitInTuplet(tuplet, start, end, isRest) {
  const { count, unit } = tuplet;
  const node = { start: 0, end: count * unit, parts: Array(count).fill(unit), isTuplet: true };
  const ratio = node.end / (tuplet.end - tuplet.start);
  const toWritten = (time) => (time - tuplet.start) * ratio;
  const toReal = (time) => tuplet.start + time / ratio;
  return splitInNode(node, toWritten(start), toWritten(end), isRest).map((value) => ({
    ...value,
    start: toReal(value.start),
    end: toReal(value.end),
    tuplet,
  }));
}

/**
 * Splits a note or rest from `start` to `end` into written values that show the beats.
 * Each is `{start, end, valueBeats, dotCount, tuplet?}`.
 */
export function splitIntoValues(barNode, tuplets, start, end, isRest) {
  const values = [];
  let time = start;
  for (const tuplet of tuplets) {
    if (tuplet.end < time + EPSILON || tuplet.start > end - EPSILON) continue;
    if (tuplet.start > time + EPSILON) {
      values.push(...splitInNode(barNode, time, tuplet.start, isRest));
    }
    const tupletEnd = Math.min(end, tuplet.end);
    values.push(...splitInTuplet(tuplet, Math.max(time, tuplet.start), tupletEnd, isRest));
    time = tupletEnd;
  }
  if (end > time + EPSILON) values.push(...splitInNode(barNode, time, end, isRest));
  return values;
}
