import { getRelativeChange } from '../statistics';
import { buildPhaseCosts, PHASE_BIN_COUNT } from './phaseCosts';
import { TRACKING_COSTS } from './weights';

const MAX_TEMPO_RATIO = 1.55;
const MAX_STEP_PULSE_COUNT = 4;
const MAX_STEP_ONSET_COUNT = 24;
// A step may pass over a pulse only if no onset is this close to it, as a share of the period.
const SILENT_PULSE_MARGIN = 0.14;
const EDGE_PULSE_COUNT = 2;
const BEAM_WIDTH = 3;

/**
 * The search is over steps. A step leads from one onset on a pulse to the next such onset, across
 * `pulseCount` equal pulses, and holds the `score` of the best path that ends with it.
 */
function createStartStep(onsetIndex, periodSec) {
  const score = -onsetIndex * TRACKING_COSTS.quarter;
  return {
    onsetIndex,
    periodSec,
    pulseCount: 0,
    isTernary: false,
    score,
    previous: null,
  };
}

function addStep(search, startIndex, endIndex, pulseCount, isForced) {
  const { times, binaryCosts, ternaryCosts } = search;
  const startSec = times[startIndex];
  const periodSec = (times[endIndex] - startSec) / pulseCount;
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

  const { tempoChange, maxTempoChange, divisionChange } = TRACKING_COSTS;
  const previousSteps = search.stepsByOnset[startIndex];
  let score = -Infinity;
  let previous = null;
  let isTernary = false;
  for (let index = 0; index < previousSteps.length; index++) {
    const step = previousSteps[index];
    const change = (2 * (periodSec - step.periodSec)) / (periodSec + step.periodSec);
    const changeCost = tempoChange * change * change;
    const keptCost = step.isTernary ? ternaryCost : binaryCost;
    const switchedCost = (step.isTernary ? binaryCost : ternaryCost) + divisionChange;
    const isSwitched = switchedCost < keptCost;
    const pathScore =
      step.score -
      changeCost / (1 + changeCost / maxTempoChange) -
      (isSwitched ? switchedCost : keptCost);
    if (pathScore > score) {
      score = pathScore;
      previous = step;
      isTernary = step.isTernary !== isSwitched;
    }
  }

  const drift = getRelativeChange(periodSec, search.periodSec);
  score +=
    TRACKING_COSTS.pulseBonus +
    TRACKING_COSTS.accentScale * search.accents[endIndex] -
    TRACKING_COSTS.silentPulse * Math.min(pulseCount - 1, MAX_STEP_PULSE_COUNT) -
    TRACKING_COSTS.tempoDrift * drift * drift * Math.min(pulseCount, MAX_STEP_PULSE_COUNT);
  const step = {
    onsetIndex: endIndex,
    periodSec,
    pulseCount,
    isTernary,
    score,
    previous,
  };
  search.stepsByOnset[endIndex].push(step);
}

/** Adds every plausible step from an onset. The first is forced, so that a path always continues. */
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

function findBestFinalStep({ times, periodSec, stepsByOnset }) {
  const lastIndex = times.length - 1;
  let best = null;
  for (let index = lastIndex; index >= 0; index--) {
    if (best && times[lastIndex] - times[index] > periodSec) break;
    for (const step of stepsByOnset[index]) {
      const score = step.score - (lastIndex - index) * TRACKING_COSTS.quarter;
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
export function* trackPulses(times, accents, periodSec) {
  const stepsByOnset = times.map((timeSec, index) => {
    const canStart = timeSec - times[0] < EDGE_PULSE_COUNT * periodSec;
    return canStart ? [createStartStep(index, periodSec)] : [];
  });
  const search = { times, accents, periodSec, stepsByOnset, ...buildPhaseCosts(periodSec) };
  for (let index = 0; index < times.length; index++) {
    const steps = stepsByOnset[index];
    if (steps.length > BEAM_WIDTH) {
      steps.sort((left, right) => right.score - left.score || left.periodSec - right.periodSec);
      steps.length = BEAM_WIDTH;
    }
    if (steps.length > 0) addStepsFrom(search, index);
    if (index % 256 === 255) yield index / times.length;
  }
  const { step, score } = findBestFinalStep(search);
  return { pulseTimes: listPulses(step, times), score };
}
