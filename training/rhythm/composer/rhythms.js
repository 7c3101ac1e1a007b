import { TICKS_PER_BEAT } from './styles';

const MIN_NOTE_SEC = 0.075;

/**
 * Draws the lengths, in children of the level below, into which a span of `count` children splits.
 */
function drawSplit(random, count, { dottedShare, anticipationShare }, isLong) {
  const unevenWeight = isLong ? 2 : 0.4;
  if (count === 2) {
    return random.drawWeighted([
      [[1, 1], 1],
      [[1.5, 0.5], dottedShare * unevenWeight],
      [[0.5, 1, 0.5], (0.02 + anticipationShare / 3) * unevenWeight],
    ]);
  }
  return random.drawWeighted([
    [[1, 1, 1], 1],
    [[2, 1], isLong ? 1.2 : 0.15],
    [[1, 2], isLong ? 0.15 : 0.03],
    [[1.5, 0.5, 1], dottedShare * unevenWeight],
  ]);
}

/** Splits a span at metrical level `depth` until its notes last about `pace.noteSec`. */
function splitSpan(random, style, pace, { tick, ticks }, depth, bias) {
  const count = pace.divisions[depth];
  const spanSec = ticks * style.tickSec;
  const logOdds = pace.evenness * Math.log(spanSec / (1.45 * pace.noteSec)) + bias;
  const canSplit = count && spanSec / count > MIN_NOTE_SEC;
  if (!canSplit || !random.drawBoolean(1 / (1 + Math.exp(-logOdds)))) return [{ tick, ticks }];
  let childTick = tick;
  const isLong = spanSec / count < 1.5 * pace.noteSec && pace.evenness < 6;
  const split = pace.evenness > 8 ? Array(count).fill(1) : drawSplit(random, count, style, isLong);
  return split.flatMap((childCount, index) => {
    const child = { tick: childTick, ticks: (childCount * ticks) / count };
    childTick += child.ticks;
    if (childCount === 0.5) return splitSpan(random, style, pace, child, depth + 2, -1);
    if (childCount !== 1) return [child];
    return splitSpan(random, style, pace, child, depth + 1, pace.longFirst * (index ? 0.5 : -0.5));
  });
}

/** Draws how fast and how evenly a line moves, and how often its long notes come first. */
export function drawPace(random, style, noteSec) {
  const beatDepth = style.beatCount === 4 ? 2 : 1;
  const divisions = [...style.divisions];
  if (random.drawBoolean(style.tripletShare / 2)) divisions[beatDepth] = 3;
  const isRunning = noteSec < 0.3 && style.isInstrumental && random.drawBoolean(0.4);
  return {
    noteSec,
    divisions,
    evenness: isRunning ? 12 : random.drawUniform(2.5, style.name === 'hymn' ? 8 : 5.5),
    longFirst: 0.6 + random.drawNormal(1.1),
  };
}

/** Draws one bar of `{tick, ticks}` events that fill it. */
export function drawBarRhythm(random, style, pace) {
  return splitSpan(random, style, pace, { tick: 0, ticks: style.barTicks }, 0, 1);
}

/** Marks some of `events` as rests or as tied to the one before, and starts some early. */
export function addSyncopation(random, style, events) {
  const shiftTicks = TICKS_PER_BEAT / (style.tickSec * TICKS_PER_BEAT > 0.7 ? 4 : 2);
  return events.map((event, index) => {
    const isOnBeat = event.tick % TICKS_PER_BEAT === 0;
    const isAtEdge = events.length > 2 && (index === 0 || index === events.length - 1);
    const isEarly =
      isOnBeat && style.writtenTimeSig === '4/4' && random.drawBoolean(style.anticipationShare);
    return {
      ...event,
      isRest: random.drawBoolean(style.restShare * (isAtEdge ? 0.7 : 0.12)),
      isTied: isOnBeat && random.drawBoolean(style.tieShare),
      earlyTicks: isEarly ? shiftTicks : 0,
    };
  });
}

/** Returns `events` with one long note from `arrivalTick` until the pickup of the next phrase. */
export function closeRhythm(events, arrivalTick, pickupTick, barTicks) {
  const pickup = events.filter(({ tick }) => tick > pickupTick);
  const pickupTicks = (pickup[0]?.tick ?? barTicks) - pickupTick;
  return [
    ...events.filter(({ tick }) => tick < arrivalTick),
    { tick: arrivalTick, ticks: pickupTick - arrivalTick, isFinal: true },
    ...(pickupTicks > 0 ? [{ tick: pickupTick, ticks: pickupTicks }, ...pickup] : []),
  ];
}
