import { ARPEGGIO_PATTERNS, SCALE_PATTERNS } from './standardFingerings';

const RUN_TYPES = [
  { patterns: SCALE_PATTERNS, minSemitones: 1, maxSemitones: 3, minNoteCount: 8 },
  { patterns: ARPEGGIO_PATTERNS, minSemitones: 3, maxSemitones: 5, minNoteCount: 7 },
];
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

/** Returns the standard fingers of a run given from the thumb's side, or null if it has none. */
function getStandardFingers(notes, patterns) {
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
  // A run that neither starts nor ends on the tonic is passage work, and the search fingers it.
  if (degrees[0] !== 0 && degrees[degrees.length - 1] !== 0) return null;

  const fingers = degrees.map((degree) => pattern.fingers[hand][degree]);
  // The notes before the first thumb start from finger 2, and the outermost needs no crossing.
  for (let index = 0; fingers[index] !== 1; index++) fingers[index] = index + 2;
  const last = fingers.length - 1;
  if (fingers[last] === 1) fingers[last] = patterns === SCALE_PATTERNS ? fingers[last - 1] + 1 : 5;
  return fingers;
}

function suggestStandardRuns(events, suggestions) {
  for (const runType of RUN_TYPES) {
    for (let start = 0; start + runType.minNoteCount <= events.length;) {
      const end = findRunEnd(events, start, runType);
      if (end - start >= runType.minNoteCount) {
        const run = events.slice(start, end);
        if (run[0].pitches[0] > run[1].pitches[0]) run.reverse();
        const notes = run.map((event) => event.notes[0]);
        const fingers = getStandardFingers(notes, runType.patterns);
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
