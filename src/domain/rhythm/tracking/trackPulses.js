import { getRelativeChange } from '../statistics';
import { buildPhaseCosts, PHASE_BIN_COUNT } from './phaseCosts';

const MAX_TEMPO_RATIO = 1.55;
const MAX_STEP_PULSE_COUNT = 4;
const MAX_STEP_ONSET_COUNT = 24;
// A step may pass over a pulse only if no onset is this close to it, as a share of the period.
const SILENT_PULSE_MARGIN = 0.14;
const EDGE_PULSE_COUNT = 2;
const BEAM_WIDTH = 3;
const START_VARIANCE = 0.005;

/**
 * The search is over steps. A step leads from one onset on a pulse to the next such onset, across
 * `pulseCount` equal pulses, and holds the `score` of the best path that ends with it. Each path
 * keeps its own `meanPeriodSec` and `variance` of tempo, so steady playing is held to its tempo
 * through syncopation and long notes, and rubato is followed.
 */
function createStartStep({ costs, periodSec }, onsetIndex) {
  return {
    onsetIndex,
    periodSec,
    meanPeriodSec: periodSec,
    variance: START_VARIANCE,
    pulseCount: 0,
    isTernary: false,
    score: -onsetIndex * costs.quarter,
    previous: null,
  };
}

/** Inserts `step` into `steps`, which are sorted by falling score and at most BEAM_WIDTH. */
function insertStep(steps, step) {
  let index = Math.min(steps.length, BEAM_WIDTH - 1);
  for (; index > 0 && steps[index - 1].score < step.score; index--) steps[index] = steps[index - 1];
  steps[index] = step;
}

function addStep(search, startIndex, endIndex, pulseCount, isForced) {
  const { times, binaryCosts, ternaryCosts, costs } = search;
  const startSec = times[startIndex];
  const periodSec = (times[endIndex] - startSec) / pulseCount;
  const drift = getRelativeChange(periodSec, search.periodSec);
  const chargedCount = pulseCount < MAX_STEP_PULSE_COUNT ? pulseCount : MAX_STEP_PULSE_COUNT;
  const stepScore =
    costs.pulseBonus +
    costs.accentScale * search.accents[endIndex] -
    costs.silentPulse * (chargedCount - 1) -
    costs.tempoDrift * drift * drift * chargedCount;
  const previousSteps = search.stepsByOnset[startIndex];
  const steps = search.stepsByOnset[endIndex];
  let score = steps.length < BEAM_WIDTH ? -Infinity : steps[BEAM_WIDTH - 1].score;
  if (previousSteps[0].score + stepScore <= score) return;

  let binaryCost = 0;
  let ternaryCost = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const position = (times[index] - startSec) / periodSec;
    if (pulseCount > 1 && !isForced && position > 0.5 && position < pulseCount - 0.5) {
      const distance = position - ((position + 0.5) | 0);
      if (distance < SILENT_PULSE_MARGIN && distance > -SILENT_PULSE_MARGIN) return;
    }
    const bin = ((position * PHASE_BIN_COUNT) | 0) % PHASE_BIN_COUNT;
    binaryCost += binaryCosts[bin];
    ternaryCost += ternaryCosts[bin];
  }

  const { tempoChange, maxTempoChange, divisionChange } = costs;
  let previous = null;
  let isTernary = false;
  let variance = 0;
  for (let index = 0; index < previousSteps.length; index++) {
    const step = previousSteps[index];
    const change = (2 * (periodSec - step.meanPeriodSec)) / (periodSec + step.meanPeriodSec);
    const changeCost = (tempoChange * change * change) / (step.variance + search.minVariance);
    const keptCost = step.isTernary ? ternaryCost : binaryCost;
    const switchedCost = (step.isTernary ? binaryCost : ternaryCost) + divisionChange;
    const isSwitched = switchedCost < keptCost;
    const pathScore =
      step.score +
      stepScore -
      changeCost / (1 + changeCost / maxTempoChange) -
      (costs.unsteadiness * step.variance) / (step.variance + START_VARIANCE) -
      (isSwitched ? switchedCost : keptCost);
    if (pathScore > score) {
      score = pathScore;
      previous = step;
      isTernary = step.isTernary !== isSwitched;
      variance = step.variance + costs.varianceRate * (change * change - step.variance);
    }
  }
  if (!previous) return;
  const memory = previous.pulseCount > 0 ? costs.tempoMemory : 0;
  const meanPeriodSec = (periodSec + memory * previous.meanPeriodSec) / (1 + memory);
  insertStep(steps, {
    onsetIndex: endIndex,
    periodSec,
    meanPeriodSec,
    variance,
    pulseCount,
    isTernary,
    score,
    previous,
  });
}

/**
 * Adds every plausible step from an onset. The first is forced, so that a path always continues.
 */
function addStepsFrom(search, startIndex) {
  const { times, periodSec } = search;
  const lastIndex = Math.min(times.length - 1, startIndex + MAX_STEP_ONSET_COUNT);
  let isForced = true;
  let largestGapSec = 0;
  for (let endIndex = startIndex + 1; endIndex <= lastIndex; endIndex++) {
    const span = (times[endIndex] - times[startIndex]) / periodSec;
    largestGapSec = Math.max(largestGapSec, times[endIndex] - times[endIndex - 1]);
    if (span < 1 / MAX_TEMPO_RATIO && endIndex < startIndex + MAX_STEP_ONSET_COUNT) continue;
    // In an unbroken run of notes, every pulse has an onset.
    const maxPulseCount = largestGapSec > 0.35 * periodSec ? MAX_STEP_PULSE_COUNT : 1;
    if (!isForced && span > maxPulseCount + MAX_TEMPO_RATIO - 1) return;
    const floorCount = Math.floor(span);
    if (floorCount >= 1 && (isForced || span / floorCount < MAX_TEMPO_RATIO)) {
      addStep(search, startIndex, endIndex, floorCount, isForced);
    }
    if (
      floorCount === 0 ||
      (span > 0.7 * (floorCount + 1) && (isForced || floorCount < maxPulseCount))
    ) {
      addStep(search, startIndex, endIndex, floorCount + 1, isForced);
    }
    isForced = false;
  }
}

function findBestFinalStep({ times, periodSec, stepsByOnset, costs }) {
  const lastIndex = times.length - 1;
  let best = null;
  for (let index = lastIndex; index >= 0; index--) {
    if (best && times[lastIndex] - times[index] > periodSec) break;
    for (const step of stepsByOnset[index]) {
      const score = step.score - (lastIndex - index) * costs.quarter;
      if (!best || score > best.score) best = { step, score };
    }
  }
  return best;
}

/** Lists the pulses of the path that ends with `finalStep`, extended to cover every onset. */
function listPulses(finalStep, times) {
  const steps = [];
  for (let step = finalStep; step; step = step.previous) steps.push(step);
  steps.reverse();

  const pulseTimes = [];
  const firstPeriodSec = (steps[1] ?? steps[0]).periodSec;
  const firstSec = times[steps[0].onsetIndex];
  const leadCount = Math.ceil((firstSec - times[0]) / firstPeriodSec);
  for (let count = leadCount; count >= 0; count--)
    pulseTimes.push(firstSec - count * firstPeriodSec);
  for (const { onsetIndex, periodSec, pulseCount } of steps) {
    for (let count = pulseCount - 1; count >= 0; count--) {
      pulseTimes.push(times[onsetIndex] - count * periodSec);
    }
  }
  do pulseTimes.push(pulseTimes[pulseTimes.length - 1] + finalStep.periodSec);
  while (pulseTimes[pulseTimes.length - 1] <= times[times.length - 1]);
  return pulseTimes;
}

/**
 * Follows a pulse of about `periodSec` through onset `times`. Yields progress, and returns
 * `{pulseTimes, score}`. The last pulse is after the last onset.
 */
export function* trackPulses(times, accents, periodSec, costs) {
  const minDeviation = costs.jitterShare + costs.jitterSec / periodSec;
  const search = { times, accents, periodSec, costs, ...buildPhaseCosts(periodSec, costs) };
  search.minVariance = minDeviation * minDeviation;
  search.stepsByOnset = times.map((timeSec, index) => {
    const canStart = timeSec - times[0] < EDGE_PULSE_COUNT * periodSec;
    return canStart ? [createStartStep(search, index)] : [];
  });
  for (let index = 0; index < times.length; index++) {
    if (search.stepsByOnset[index].length > 0) addStepsFrom(search, index);
    if (index % 128 === 127) yield index / times.length;
  }
  const { step, score } = findBestFinalStep(search);
  return { pulseTimes: listPulses(step, times), score };
}
