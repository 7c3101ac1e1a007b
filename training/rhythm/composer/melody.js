import { findChord, findChordTone, listChordTones } from './harmony';
import { addSyncopation, drawBarRhythm } from './rhythms';
import { TICKS_PER_BEAT } from './styles';

const MAX_DISTANCE = 5;
const STEP_WEIGHTS = {
  song: [
    [0, 2.5],
    [1, 6],
    [2, 2],
    [3, 0.8],
    [4, 0.4],
    [5, 0.2],
  ],
  scale: [
    [1, 12],
    [2, 1],
    [5, 0.3],
  ],
  arpeggio: [
    [1, 1],
    [2, 6],
    [3, 2],
    [5, 1],
    [7, 0.5],
  ],
  repeated: [
    [0, 6],
    [1, 2],
    [2, 1],
  ],
};

/** Returns `events` with the `step` in degrees by which the line reaches each. */
export function addContour(random, style, events) {
  const isSung = !style.isInstrumental && random.drawBoolean(0.8);
  const kind = isSung
    ? 'song'
    : random.drawItem(['song', 'song', 'scale', 'scale', 'arpeggio', 'arpeggio', 'repeated']);
  const cellTicks = random.drawItem([
    TICKS_PER_BEAT,
    style.barTicks / style.divisions[0],
    Infinity,
    Infinity,
  ]);
  const stepsByTick = new Map();
  let direction = random.drawItem([-1, 1]);
  return events.map((event) => {
    if (random.drawBoolean(kind === 'scale' ? 0.15 : 0.4)) direction = -direction;
    const cellTick = isSung ? event.tick : event.tick % cellTicks;
    if (!stepsByTick.has(cellTick))
      stepsByTick.set(cellTick, direction * random.drawWeighted(STEP_WEIGHTS[kind]));
    const isLeaning =
      event.tick % TICKS_PER_BEAT === 0 &&
      random.drawBoolean(style.name === 'hymn' ? 0.03 : 0.1 + 0.4 * style.irregularShare);
    return { ...event, step: stepsByTick.get(cellTick), isLeaning };
  });
}

/** Draws one bar of a line, as events with steps but no pitches. */
export function drawMotif(random, style, pace) {
  const rhythm = addSyncopation(random, style, drawBarRhythm(random, style, pace));
  return addContour(random, style, rhythm);
}

/**
 * Returns `motif` over `chords`, with the `degrees` and `chord` of each event. Strong and long notes
 * and leaps go to chord tones. `line` holds the current `degree`, its `centre` and its `thickness`.
 */
export function fitMotif(style, line, motif, chords) {
  return motif.map((event) => {
    const chord = findChord(chords, event.tick);
    const distance = line.degree + event.step - line.centre;
    const isTooFar = Math.abs(distance) > MAX_DISTANCE && distance * event.step > 0;
    const step = isTooFar ? -event.step : event.step;
    const isStrong =
      event.tick % (event.ticks >= TICKS_PER_BEAT ? 2 * TICKS_PER_BEAT : TICKS_PER_BEAT) === 0;
    const needsChordTone =
      event.isFinal ||
      (!event.isLeaning &&
        (isStrong ||
          event.tick === chord.tick ||
          Math.abs(step) > 1 ||
          event.ticks * style.tickSec > 0.8));
    line.degree += step;
    if (needsChordTone) line.degree = findChordTone(line.degree, chord, distance > 0 ? -1 : 1);
    const lowerDegrees = {
      single: [],
      octave: [line.degree - 7],
      third: [line.degree - 2],
      chord: event.ticks * style.tickSec > 0.2 ? listChordTones(line.degree - 2, chord, -1, 2) : [],
    }[line.thickness];
    return { ...event, chord, degrees: [line.degree, ...lowerDegrees] };
  });
}
