import { divideNode, EPSILON, getBeatStart, isPowerOfTwo, isSameTime } from './meterTree';

const EIGHTH_BEATS = 0.5;

function isBeamable(event) {
  return event.heads.length > 0 && event.valueBeats <= EIGHTH_BEATS;
}

/** Events with the same key may share a beam: a long tuplet, or a beat of at most a quarter. */
function getBeamKey(event, barNode) {
  const { tuplet, start } = event;
  if (tuplet && tuplet.end - tuplet.start > EIGHTH_BEATS + EPSILON) return tuplet.start;
  const beatStart = getBeatStart(barNode, start);
  const isLongBeat = barNode.parts[0] >= 2;
  return isLongBeat ? beatStart + Math.floor(start - beatStart + EPSILON) : beatStart;
}

/** Returns the spans in which an unbroken run of eighth notes takes one beam. */
function listEighthSpans(barNode) {
  const { parts } = barNode;
  if (parts[0] >= 2) return parts.length > 1 ? divideNode(barNode) : [barNode];
  if (!parts.every((length) => length === 1)) return [];
  return parts.length > 3 ? divideNode(barNode) : [barNode];
}

function canJoin(first, second, barNode) {
  const events = [...first, ...second];
  const { start } = first[0];
  const { end } = second[second.length - 1];
  return (
    isSameTime(first[first.length - 1].end, second[0].start) &&
    second.length > 1 &&
    second[0].graceHeads.length === 0 &&
    // Three eighths that end a 3/4 bar would read as 6/8.
    (first.length > 1 || isPowerOfTwo(barNode.end) || start < 1) &&
    events.every(
      (event) => event.valueBeats === EIGHTH_BEATS && !event.dotCount && !event.tuplet
    ) &&
    first[0].register === second[0].register &&
    listEighthSpans(barNode).some(
      (span) => start > span.start - EPSILON && end < span.end + EPSILON
    )
  );
}

/** Partitions the notes of a voice into stem groups. A group of two or more has a beam. */
export function groupBeams(events, barNode) {
  const beatGroups = [];
  events.forEach((event, index) => {
    if (event.heads.length === 0) return;
    const previous = events[index - 1];
    const continuesBeam =
      previous &&
      isBeamable(previous) &&
      isBeamable(event) &&
      previous.register.clef === event.register.clef &&
      isSameTime(getBeamKey(previous, barNode), getBeamKey(event, barNode));
    if (continuesBeam) beatGroups[beatGroups.length - 1].push(event);
    else beatGroups.push([event]);
  });

  const groups = [];
  for (const group of beatGroups) {
    const previous = groups[groups.length - 1];
    if (previous && canJoin(previous, group, barNode)) previous.push(...group);
    else groups.push(group);
  }
  return groups;
}
