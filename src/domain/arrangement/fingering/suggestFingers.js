import { IS_BLACK_KEY } from './keyGeometry';
import { ARPEGGIO_PATTERNS, SCALE_PATTERNS } from './standardFingerings';

// `getFingers(notes)` returns the fingers of a run given from the thumb's side, or null.
const RUN_TYPES = [
  { getFingers: getScaleFingers, minSemitones: 1, maxSemitones: 3, minNoteCount: 8 },
  { getFingers: getTriadFingers, minSemitones: 3, maxSemitones: 5, minNoteCount: 7 },
  { getFingers: getSeventhFingers, minSemitones: 2, maxSemitones: 4, minNoteCount: 8 },
];
const MIN_FOURTH_FINGER_SEMITONES = 8;
const MAX_RUN_REST_SEC = 0.3;
const FIGURE_RADIUS = 2;

/** Returns the index after the run of single notes, in one direction, that starts at `start`. */
function findRunEnd(events, start, { minSemitones, maxSemitones }) {
  let direction = 0;
  let end = start + 1;
  for (; end < events.length; end++) {
    const previous = events[end - 1];
    const event = events[end];
    if (previous.pitches.length > 1 || event.pitches.length > 1) break;
    const interval = event.pitches[0] - previous.pitches[0];
    direction = direction || Math.sign(interval);
    const semitones = interval * direction;
    if (semitones < minSemitones || semitones > maxSemitones || event.restSec > MAX_RUN_REST_SEC)
      break;
  }
  return end;
}

/** Returns the fingers of the pattern that starts or ends the run on its tonic, or null. */
function getPatternFingers(notes, patterns) {
  const { hand } = notes[0];
  const degreeStep = hand === 'R' ? 1 : -1;
  const pattern = patterns.find(({ degrees, fingers }) => {
    const degreeCount = fingers[hand].length;
    const firstDegree = degrees[notes[0].pitch % 12];
    const getDegree = (index) => (firstDegree + index * (degreeCount + degreeStep)) % degreeCount;
    return (
      firstDegree >= 0 &&
      notes.every(({ pitch }, index) => degrees[pitch % 12] === getDegree(index))
    );
  });
  if (pattern === undefined) return null;
  const degrees = notes.map(({ pitch }) => pattern.degrees[pitch % 12]);
  if (degrees[0] !== 0 && degrees[degrees.length - 1] !== 0) return null;
  return degrees.map((degree) => pattern.fingers[hand][degree]);
}

/**
 * Fingers an arpeggio that repeats at the octave every `cycleLength` notes, with the thumb on its
 * first white key. Returns null for any other run.
 */
function getCycleFingers(notes, cycleLength) {
  const getSemitones = (index, count) => Math.abs(notes[index + count].pitch - notes[index].pitch);
  const isCycle = notes
    .slice(cycleLength)
    .every((_, index) => getSemitones(index, cycleLength) === 12);
  const thumbIndex = notes.findIndex(({ pitch }) => !IS_BLACK_KEY[pitch]);
  if (!isCycle || thumbIndex < 0) return null;
  const isWide = cycleLength === 3 && getSemitones(thumbIndex, 2) >= MIN_FOURTH_FINGER_SEMITONES;
  const cycle = isWide ? [1, 2, 4] : [1, 2, 3, 4];
  return notes.map((_, index) => cycle[(index + cycleLength - thumbIndex) % cycleLength]);
}

/** The notes before the first thumb start from finger 2, and the outermost needs no crossing. */
function adaptRunEnds(fingers, getLastFinger) {
  if (fingers === null) return null;
  const thumbIndex = fingers.indexOf(1);
  return fingers.map((finger, index) => {
    if (index < thumbIndex) return index + 2;
    return finger === 1 && index === fingers.length - 1
      ? getLastFinger(fingers[index - 1])
      : finger;
  });
}

/** A scale that neither starts nor ends on the tonic is passage work, and the search fingers it. */
function getScaleFingers(notes) {
  return adaptRunEnds(getPatternFingers(notes, SCALE_PATTERNS), (finger) => finger + 1);
}

function getTriadFingers(notes) {
  const fingers = getPatternFingers(notes, ARPEGGIO_PATTERNS) ?? getCycleFingers(notes, 3);
  return adaptRunEnds(fingers, () => 5);
}

function getSeventhFingers(notes) {
  return adaptRunEnds(getCycleFingers(notes, 4), () => 5);
}

function suggestStandardRuns(events, suggestions) {
  for (const runType of RUN_TYPES) {
    for (let start = 0; start + runType.minNoteCount <= events.length;) {
      const end = findRunEnd(events, start, runType);
      if (end - start >= runType.minNoteCount) {
        const run = events.slice(start, end);
        if (run[0].pitches[0] > run[1].pitches[0]) run.reverse();
        const notes = run.map((event) => event.notes[0]);
        const fingers = runType.getFingers(notes);
        fingers?.forEach((finger, index) => suggestions.set(notes[index], finger));
      }
      start = Math.max(start + 1, end - 1);
    }
  }
}

/** Editors print a figure's fingering once. Its later and earlier repeats take the same fingers. */
function suggestRepeatedFigures(events, suggestions) {
  const getFigureKey = (index) =>
    events
      .slice(Math.max(0, index - FIGURE_RADIUS), index + FIGURE_RADIUS + 1)
      .map((event) => event.pitches.join())
      .join(' ');
  const printedNotesByFigure = new Map();
  events.forEach(({ notes }, index) => {
    if (notes.some((note) => note.finger !== undefined)) {
      printedNotesByFigure.set(getFigureKey(index), notes);
    }
  });
  if (printedNotesByFigure.size === 0) return;
  events.forEach(({ notes }, index) => {
    printedNotesByFigure.get(getFigureKey(index))?.forEach(({ pitch, finger }, noteIndex) => {
      if (finger !== undefined && notes[noteIndex]?.pitch === pitch) {
        suggestions.set(notes[noteIndex], finger);
      }
    });
  });
}

/** Returns a Map from note to the finger that convention suggests, for one hand's events. */
export function suggestFingers(events) {
  const suggestions = new Map();
  suggestStandardRuns(events, suggestions);
  suggestRepeatedFigures(events, suggestions);
  return suggestions;
}
