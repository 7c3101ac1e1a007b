import { EPSILON, isSameTime } from './meterTree';
import { splitIntoValues } from './noteValues';
import { groupByOnset } from './separateVoices';
import { findTuplets, snapTime } from './tuplets';

/** Gives each chord one length that stops at the next onset. Notes tied onwards keep theirs. */
function removeOverlaps(segments) {
  const groups = groupByOnset(segments);
  return groups.flatMap((group, index) => {
    const longestEnd = Math.max(...group.map((segment) => segment.end));
    const end = Math.min(longestEnd, groups[index + 1]?.[0].start ?? Infinity);
    const { start } = group[0];
    return group.map((segment) => ({
      ...segment,
      start,
      end: segment.isTiedOut ? segment.end : end,
    }));
  });
}

function listDistinctTimes(segments, span) {
  const times = [span.start, span.end];
  for (const { start, end } of segments) times.push(start, end);
  return times
    .sort((first, second) => first - second)
    .filter((time, index) => index === 0 || time - times[index - 1] > 1e-3);
}

function snapSegment(segment, tuplets, span) {
  let start = Math.max(span.start, snapTime(tuplets, segment.start));
  if (start > span.end - EPSILON) start = snapTime(tuplets, span.end, -1);
  let end = Math.min(span.end, snapTime(tuplets, segment.end));
  if (end < start + EPSILON) end = snapTime(tuplets, start, 1);
  return { ...segment, start, end };
}

function createHeads(segments, { start, end }) {
  return segments
    .map((segment) => ({
      note: segment.note,
      isOnset: !segment.isTiedIn && isSameTime(segment.start, start),
      isTied: segment.isTiedOut || segment.end > end + EPSILON,
    }))
    .sort((first, second) => first.note.pitch - second.note.pitch);
}

/**
 * Writes one voice's segments as events that fill `barSpan` exactly. An event is
 * `{start, end, valueBeats, dotCount, tuplet?, heads}`; a rest has no heads.
 */
export function buildVoice(sourceSegments, barNode, barSpan) {
  const chords = removeOverlaps(sourceSegments);
  const tuplets = findTuplets(barNode, listDistinctTimes(chords, barSpan));
  const span = snapSegment(barSpan, tuplets, barNode);
  const segments = chords.map((segment) => snapSegment(segment, tuplets, span));

  const times = listDistinctTimes(segments, span);
  const events = [];
  for (let index = 1; index < times.length; index++) {
    const [start, end] = [times[index - 1], times[index]];
    const sounding = segments.filter(
      (segment) => segment.start < start + EPSILON && segment.end > end - EPSILON
    );
    for (const value of splitIntoValues(barNode, tuplets, start, end, sounding.length === 0)) {
      events.push({ ...value, heads: createHeads(sounding, value) });
    }
  }
  return events;
}
