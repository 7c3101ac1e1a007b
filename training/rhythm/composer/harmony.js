import { drawLength, drawLogUniform, listLevelTicks, TICKS_PER_BEAT } from './styles';

// Pitches are composed as degrees: steps of the scale above its tonic in the lowest octave.
const SCALES = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] };
const TONIC = 0;
const DOMINANT = 4;
// The weight of each root after the root of the row.
const ROOT_TRANSITIONS = [
  [1, 2, 0.5, 4, 6, 2, 0.5],
  [1, 0, 0.3, 0.3, 7, 0.5, 1],
  [0.5, 0.5, 0, 3, 0.5, 4, 0],
  [4, 1.5, 0.7, 0, 4, 0.3, 0.5],
  [9, 0.3, 0.5, 0.7, 0.5, 2, 0],
  [0.7, 3, 1.5, 3, 2, 0, 0.3],
  [6, 0, 1, 0, 0.5, 0.5, 0],
];

const getDegreeClass = (degree) => ((degree % 7) + 7) % 7;

export function drawKey(random) {
  const mode = random.drawBoolean(0.7) ? 'major' : 'minor';
  return { tonicPitch: random.drawInteger(-5, 6), mode };
}

/** Returns the key of the dominant, the subdominant or the relative of `key`. */
export function drawRelatedKey(random, { tonicPitch, mode }) {
  const relative = mode === 'major' ? [-3, 'minor'] : [3, 'major'];
  const [semitones, newMode] = random.drawItem([[-5, mode], [5, mode], relative]);
  return { tonicPitch: tonicPitch + semitones, mode: newMode };
}

export function getPitch(degree, { key, root, isMajor }) {
  const scale = SCALES[key.mode];
  const pitch = key.tonicPitch + 12 * Math.floor(degree / 7) + scale[getDegreeClass(degree)];
  const isMinorThird = (scale[getDegreeClass(degree)] - scale[root] + 12) % 12 === 3;
  return pitch + Number(isMajor && isMinorThird && getDegreeClass(degree - root) === 2);
}

function isChordTone(degree, { root, hasSeventh }) {
  const interval = getDegreeClass(degree - root);
  return interval % 2 === 0 && (interval < 6 || hasSeventh);
}

/** Returns the first chord tone from `degree` in `direction`, which is 1 or -1. */
export function findChordTone(degree, chord, direction) {
  return isChordTone(degree, chord) ? degree : findChordTone(degree + direction, chord, direction);
}

/** Lists `count` neighbouring chord tones from `degree` in `direction`. */
export function listChordTones(degree, chord, direction, count) {
  if (count === 0) return [];
  const tone = findChordTone(degree, chord, direction);
  return [tone, ...listChordTones(tone + direction, chord, direction, count - 1)];
}

/** Returns the degree of the class of `degreeClass` that is nearest to `centre`. */
export function findNearestDegree(degreeClass, centre) {
  return centre - 3 + getDegreeClass(degreeClass - centre + 3);
}

export const findChord = (chords, tick) =>
  chords.findLast((chord) => chord.tick <= Math.max(0, tick));

/** Draws the usual length of a chord in ticks: from half a beat to two bars, and most often one. */
export function drawChordTicks(random, style) {
  const { barTicks } = style;
  const levels = listLevelTicks(style).filter((ticks) => ticks >= TICKS_PER_BEAT / 2);
  const lengths = [2 * barTicks, barTicks, ...levels];
  return drawLength(random, style, lengths, drawLogUniform(random, style.chordSec));
}

/** Draws the ticks within one bar at which the chord changes. */
function drawChangeTicks(random, style, chordTicks) {
  const [barTicks, ...levels] = listLevelTicks(style);
  const shorterTicks = levels.find((ticks) => ticks < chordTicks);
  const stepTicks = random.drawBoolean(0.18) ? shorterTicks : Math.min(chordTicks, barTicks);
  const isWeak = (tick) =>
    tick % levels[0] !== 0 || (style.divisions[0] === 3 && tick === levels[0]);
  return Array.from({ length: barTicks / stepTicks }, (_, index) => index * stepTicks).filter(
    (tick) => tick === 0 || random.drawBoolean(isWeak(tick) ? 0.72 : 0.88)
  );
}

function createChord(random, style, key, tick, root) {
  const isInverted = random.drawBoolean(style.inversionShare);
  return {
    tick,
    key,
    root,
    bass: root + (isInverted ? random.drawItem([2, 2, 2, 4]) : 0),
    hasSeventh: random.drawBoolean(root === DOMINANT ? 0.5 : 0.12),
    isMajor: root === DOMINANT ? style.name !== 'pop' : random.drawBoolean(0.1),
  };
}

/** Draws the chords of each of `barCount` bars, as lists of chords with their `tick` in the bar. */
export function drawProgression(random, style, { key, chordTicks }, barCount) {
  const hasPedalPoint = random.drawBoolean(0.4 * style.irregularShare);
  let chord = null;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const holdShare =
      chordTicks > style.barTicks ? [0.15, 0.75][barIndex % 2] : [0.08, 0.2][barIndex % 2];
    return drawChangeTicks(random, style, chordTicks).map((tick) => {
      const weights = ROOT_TRANSITIONS[chord?.root ?? DOMINANT];
      const root = random.drawWeighted(weights.map((weight, index) => [index, weight]));
      const isHeld = chord && tick === 0 && random.drawBoolean(holdShare);
      chord = isHeld ? { ...chord, tick, isHeld } : createChord(random, style, key, tick, root);
      return hasPedalPoint ? { ...chord, bass: TONIC } : chord;
    });
  });
}

/** Returns `bars` with a full or half cadence that arrives at `arrivalTick` of the last bar. */
export function addCadence(random, style, bars, { arrivalTick, isFull }) {
  const { key } = bars[0][0];
  const createRootChord = (tick, root) => ({
    ...createChord(random, style, key, tick, root),
    bass: root,
  });
  const replaceLast = (chords) => [
    ...chords.slice(0, -1),
    createRootChord(chords.at(-1).tick, isFull ? DOMINANT : random.drawItem([0, 1, 3])),
  ];
  const finalChord = createRootChord(arrivalTick, isFull ? TONIC : DOMINANT);
  if (arrivalTick === 0) return [...bars.slice(0, -2), replaceLast(bars.at(-2)), [finalChord]];
  const approach = replaceLast(bars.at(-1).filter((chord) => chord.tick < arrivalTick));
  return [...bars.slice(0, -1), [...approach, finalChord]];
}
