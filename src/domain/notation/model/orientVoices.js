import { EPSILON, getBeatStart, isSameTime, sumValues } from './meterTree';

export const UP = 1;
export const DOWN = -1;

function overlapsSpan(event, start, end) {
  return event.start < end - EPSILON && event.end > start + EPSILON;
}

function listNotesDuring(events, start, end) {
  return events.filter((event) => event.heads.length > 0 && overlapsSpan(event, start, end));
}

function listPositions(events) {
  return events.flatMap((event) => event.heads.map((head) => head.position));
}

/** The note furthest from the middle line decides, then the majority. */
function chooseStemDirection(group) {
  const positions = listPositions(group);
  const balance = Math.max(...positions) + Math.min(...positions) || sumValues(positions);
  return balance < 0 ? UP : DOWN;
}

function getSoundingBeats(events, start = -Infinity, end = Infinity) {
  return sumValues(
    listNotesDuring(events, start, end).map(
      (event) => Math.min(event.end, end) - Math.max(event.start, start)
    )
  );
}

/** A rest in two-voice writing is drawn only where the other voice does not show the rhythm. */
function isRestNeeded(rest, events, otherEvents, isMainVoice, barNode) {
  const otherBeats = getSoundingBeats(otherEvents, rest.start, rest.end);
  const isCovered = isSameTime(otherBeats, rest.end - rest.start);
  if (isMainVoice && !isCovered) return true;
  if (otherBeats === 0) return false;
  const nextNote = events.find((event) => event.heads.length > 0 && event.start > rest.start);
  if (!nextNote) return false;
  const entersOnOtherNote = otherEvents.some((event) => isSameTime(event.start, nextNote.start));
  if (entersOnOtherNote) return false;
  const [heldNote] = listNotesDuring(otherEvents, nextNote.start, nextNote.start + 2 * EPSILON);
  const leadInStart = Math.min(heldNote?.start ?? Infinity, getBeatStart(barNode, nextNote.start));
  return rest.end > leadInStart + EPSILON;
}

function getRestPosition(rest, otherEvents, side) {
  const positions = listPositions(listNotesDuring(otherEvents, rest.start, rest.end));
  if (positions.length === 0) return undefined;
  const clearance = rest.valueBeats >= 2 ? 4 : 5;
  const distance = Math.max(...positions.map((position) => position * side)) + clearance;
  return side * Math.max(2, 2 * Math.ceil(distance / 2));
}

/**
 * Sets `stemDirection`, `isBeamed` and `isShared` (the other voice is drawn meanwhile) on the notes
 * of one staff, and `isHidden` and `restPosition` on its rests. `voices` are `{events, stemGroups}`,
 * upper first.
 */
export function orientVoices(voices, barNode) {
  const soundingBeats = voices.map(({ events }) => getSoundingBeats(events));
  const mainIndex = soundingBeats.indexOf(Math.max(...soundingBeats));

  const getOtherEvents = (index) => voices[1 - index]?.events ?? [];
  const sides = [UP, DOWN];

  if (voices.length > 1) {
    voices.forEach(({ events }, index) => {
      const otherEvents = getOtherEvents(index);
      for (const rest of events.filter((event) => event.heads.length === 0)) {
        rest.isHidden = !isRestNeeded(rest, events, otherEvents, index === mainIndex, barNode);
        rest.restPosition = getRestPosition(rest, otherEvents, sides[index]);
      }
    });
  }
  voices.forEach(({ stemGroups }, index) => {
    for (const group of stemGroups) {
      const isShared = getOtherEvents(index).some(
        (event) =>
          !event.isHidden && overlapsSpan(event, group[0].start, group[group.length - 1].end)
      );
      const stemDirection = isShared ? sides[index] : chooseStemDirection(group);
      const isBeamed = group.length > 1;
      group.forEach((event) => Object.assign(event, { stemDirection, isShared, isBeamed }));
    }
  });
}
