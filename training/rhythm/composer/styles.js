export const TICKS_PER_BEAT = 24;

const MAX_BAR_SEC = 7;

// `divisions` splits a bar, level by level, down to its shortest notes.
const METERS = {
  '2/4': { beatCount: 2, divisions: [2, 2, 2, 2] },
  '3/4': { beatCount: 3, divisions: [3, 2, 2, 2] },
  '4/4': { beatCount: 4, divisions: [2, 2, 2, 2, 2] },
  '6/8': { beatCount: 2, divisions: [2, 3, 2, 2] },
  '9/8': { beatCount: 3, divisions: [3, 3, 2, 2] },
  '12/8': { beatCount: 4, divisions: [2, 2, 3, 2, 2] },
};

// Where bar lines go is partly convention, so a piece may be composed in bars of another length:
// `[timeSig, its length in written bars, probability]`.
const COMPOSED_METERS = {
  '2/4': ['4/4', 2, 0.3],
  '3/4': ['6/8', 2, 0.1],
  '4/4': ['2/4', 0.5, 0.5],
  '6/8': ['3/4', 0.5, 0.5],
  '9/8': ['9/8', 1, 0],
  '12/8': ['6/8', 0.5, 0.6],
};

/**
 * `meters` lists `[timeSig, weight, median seconds a bar]`, and `tempoSpread` is the deviation of
 * the logarithm of that length. `noteSec` and `chordSec` are ranges of typical lengths. The shares
 * are upper bounds, from which each piece draws its own. `rebarFactor` scales the probabilities of
 * COMPOSED_METERS, and `textures` weights the accompaniments.
 */
const STYLES = {
  classical: {
    weight: 10,
    meters: [
      ['2/4', 20, 1.25],
      ['3/4', 28, 1.4],
      ['4/4', 36, 2.15],
      ['6/8', 13, 1.7],
      ['9/8', 2, 2.8],
      ['12/8', 2, 3.2],
    ],
    tempoSpread: 0.5,
    noteSec: [0.11, 0.6],
    chordSec: [0.6, 2.6],
    pickupShare: 0.4,
    tieShare: 0.2,
    restShare: 0.3,
    anticipationShare: 0,
    tripletShare: 0.15,
    inversionShare: 0.6,
    textureChangeShare: 0.7,
    irregularShare: 0.6,
    rebarFactor: 1.1,
    textures: {
      held: 2,
      stride: 3,
      broken: 5,
      repeated: 2,
      offbeat: 1,
      comping: 2,
      counterpoint: 3,
      homophonic: 3,
      unison: 0.6,
      none: 0.4,
    },
  },
  baroque: {
    weight: 2.5,
    meters: [
      ['2/4', 8, 1.4],
      ['3/4', 24, 1.6],
      ['4/4', 55, 2.9],
      ['6/8', 8, 2],
      ['9/8', 2, 2.4],
      ['12/8', 3, 2.8],
    ],
    tempoSpread: 0.35,
    noteSec: [0.12, 0.35],
    chordSec: [0.5, 1.8],
    pickupShare: 0.15,
    tieShare: 0.4,
    restShare: 0.4,
    anticipationShare: 0,
    tripletShare: 0.05,
    inversionShare: 0.7,
    textureChangeShare: 0.3,
    irregularShare: 0.8,
    rebarFactor: 1.4,
    textures: { counterpoint: 8, broken: 2, held: 1, comping: 1 },
  },
  beginner: {
    weight: 3,
    meters: [
      ['2/4', 10, 1.2],
      ['3/4', 27, 1.9],
      ['4/4', 52, 2.5],
      ['6/8', 7, 1.8],
    ],
    tempoSpread: 0.25,
    noteSec: [0.3, 0.8],
    chordSec: [1.2, 3.5],
    pickupShare: 0.3,
    tieShare: 0.03,
    restShare: 0.1,
    anticipationShare: 0,
    tripletShare: 0,
    inversionShare: 0.4,
    textureChangeShare: 0.3,
    irregularShare: 0.15,
    rebarFactor: 0.7,
    textures: { held: 5, stride: 2, broken: 3, counterpoint: 1.5, unison: 1, none: 3 },
  },
  hymn: {
    weight: 3,
    meters: [
      ['2/4', 1, 1.4],
      ['3/4', 27, 1.9],
      ['4/4', 60, 2.4],
      ['6/8', 10, 2.6],
      ['9/8', 1, 2.9],
      ['12/8', 1, 3.8],
    ],
    tempoSpread: 0.2,
    noteSec: [0.4, 0.7],
    chordSec: [0.4, 1.2],
    pickupShare: 0.55,
    tieShare: 0,
    restShare: 0,
    anticipationShare: 0,
    tripletShare: 0,
    inversionShare: 0.5,
    textureChangeShare: 0,
    irregularShare: 0,
    rebarFactor: 0.7,
    textures: { homophonic: 1 },
  },
  pop: {
    weight: 4,
    meters: [
      ['3/4', 6, 1.7],
      ['4/4', 86, 2.9],
      ['6/8', 5, 2.2],
      ['12/8', 3, 3.2],
    ],
    tempoSpread: 0.27,
    noteSec: [0.2, 0.55],
    chordSec: [1.4, 3.4],
    pickupShare: 0.4,
    tieShare: 0.25,
    restShare: 0.7,
    anticipationShare: 0.6,
    tripletShare: 0.02,
    inversionShare: 0.2,
    textureChangeShare: 0.6,
    irregularShare: 0.25,
    rebarFactor: 0.7,
    textures: { held: 2, stride: 1, broken: 6, repeated: 2, comping: 4 },
  },
};

/** Draws the name, meter, tempo and probabilities of one piece. */
export function drawStyle(random) {
  const name = random.drawWeighted(Object.keys(STYLES).map((key) => [key, STYLES[key].weight]));
  const style = STYLES[name];
  const [writtenTimeSig, , medianSec] = random.drawWeighted(
    style.meters.map((row) => [row, row[1]])
  );
  // Slow movements lie further from the median than fast ones.
  const deviation = random.drawNormal(style.tempoSpread);
  const slowness = Math.exp(
    deviation * (deviation > 0 ? 1.1 : writtenTimeSig === '3/4' ? 0.8 : 0.6)
  );
  const barSec = Math.min(MAX_BAR_SEC, medianSec * slowness);
  const scaleRange = (range) => range.map((seconds) => seconds * slowness ** 0.4);
  const [otherTimeSig, otherBarCount, otherShare] = COMPOSED_METERS[writtenTimeSig];
  const isRebarred = random.drawBoolean(otherShare * style.rebarFactor);
  const [timeSig, writtenBarCount] = isRebarred
    ? [otherTimeSig, otherBarCount]
    : [writtenTimeSig, 1];
  const barTicks = METERS[timeSig].beatCount * TICKS_PER_BEAT;
  return {
    ...style,
    ...METERS[timeSig],
    name,
    timeSig,
    barTicks,
    noteSec: scaleRange(style.noteSec),
    chordSec: scaleRange(style.chordSec),
    isInstrumental: name === 'classical' || name === 'baroque',
    writtenTimeSig,
    writtenBarTicks: barTicks / writtenBarCount,
    tickSec: (barSec * writtenBarCount) / barTicks,
    irregularShare: style.irregularShare * random.drawUnit(),
    tieShare: style.tieShare * random.drawUnit() ** 2,
    restShare: style.restShare * random.drawUnit(),
    anticipationShare: style.anticipationShare * random.drawUnit(),
    inversionShare: style.inversionShare * random.drawUnit(),
    dottedShare: 0.45 * random.drawUnit() ** 2,
  };
}

/** Lists the length in ticks of each metrical level, from the bar down. */
export function listLevelTicks({ barTicks, divisions }) {
  return divisions.reduce((levels, count) => [...levels, levels.at(-1) / count], [barTicks]);
}

/** Draws one of `lengths`, in ticks, that lasts about `targetSec`. */
export function drawLength(random, { tickSec }, lengths, targetSec) {
  const getWeight = (ticks) => Math.exp(-3 * Math.log((ticks * tickSec) / targetSec) ** 2);
  return random.drawWeighted(lengths.map((ticks) => [ticks, getWeight(ticks) + 1e-9]));
}

export function drawLogUniform(random, [min, max]) {
  return min * (max / min) ** random.drawUnit();
}
