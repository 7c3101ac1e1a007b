import { FULL_TEMPO_PCT, MIN_TEMPO_PCT } from './tempo';

const GOOD_BAR_ACCURACY = 80;
export const GOOD_TAKE_ACCURACY = 90;
export const LOW_ACCURACY = 70;

const TEMPO_DECREASE_PCT = 15;
const TEMPO_INCREASE_PCT = 10;
const WEAK_HAND_MARGIN = 10;
const TIMING_BIAS_THRESHOLD_MS = 25;
const NEXT_LEVELS = { easy: 'medium', medium: 'pro' };

/**
 * Returns the two consecutive scored bars with the lowest mean accuracy, if that is below 80%. A scored
 * bar with no scored neighbour is a candidate on its own.
 */
export function findWeakestBars(perBarAccuracy) {
  const isScored = (index) => typeof perBarAccuracy[index] === 'number';
  let weakestBars = null;
  let lowestAccuracy = GOOD_BAR_ACCURACY;
  perBarAccuracy.forEach((accuracy, index) => {
    if (!isScored(index) || (!isScored(index + 1) && isScored(index - 1))) return;
    const lastIndex = isScored(index + 1) ? index + 1 : index;
    const meanAccuracy = (accuracy + perBarAccuracy[lastIndex]) / 2;
    if (meanAccuracy < lowestAccuracy) {
      lowestAccuracy = meanAccuracy;
      weakestBars = [index + 1, lastIndex + 1];
    }
  });
  return weakestBars;
}

function findWeakHand({ L, R }) {
  if (L === null || R === null) return null;
  const difference = Math.round((R - L) * 10) / 10;
  if (Math.abs(difference) <= WEAK_HAND_MARGIN) return null;
  return difference > 0 ? 'L' : 'R';
}

/** Returns the take's CoachTip, or `null` if it has nothing to correct. */
export function buildCoachTip(take) {
  const isTooFast = take.accuracy < LOW_ACCURACY && take.tempoPct > MIN_TEMPO_PCT;
  const loopBars = findWeakestBars(take.perBarAccuracy);
  const suggestedTempoPct = isTooFast
    ? Math.max(MIN_TEMPO_PCT, take.tempoPct - TEMPO_DECREASE_PCT)
    : null;
  const weakHand = findWeakHand(take.perHandAccuracy);
  if (!loopBars && !suggestedTempoPct && !weakHand) return null;
  return { takeId: take.id, loopBars, suggestedTempoPct, weakHand };
}

/** Returns the practice options with which `take` was played. */
export function getTakeOptions({ level, tempoPct, hands, waitMode, loopA, loopB }) {
  return { level, tempoPct, hands, waitMode, loop: loopA ? [loopA, loopB] : null };
}

/** Returns the practice options of `take` with `tip` applied. */
export function applyCoachTip(take, tip) {
  const options = getTakeOptions(take);
  return {
    ...options,
    loop: tip.loopBars ?? options.loop,
    tempoPct: tip.suggestedTempoPct ?? options.tempoPct,
    hands: tip.weakHand ?? options.hands,
  };
}

/**
 * Returns the step after a good take as `{kind, options}`, or `null` if the take is below 90% or nothing
 * harder is left. `needsCompleteTake` puts the whole piece before any change of mode or tempo.
 *
 * @param {{hasBothHands: boolean, hasNextLevel: boolean, needsCompleteTake?: boolean}} piece
 */
export function findNextStep(take, { hasBothHands, hasNextLevel, needsCompleteTake }) {
  if (take.accuracy < GOOD_TAKE_ACCURACY) return null;
  const options = getTakeOptions(take);
  const createStep = (kind, patch) => ({ kind, options: { ...options, ...patch } });
  if (take.hands !== 'both' && hasBothHands) return createStep('bothHands', { hands: 'both' });
  const wholePieceStep = take.isComplete ? null : createStep('wholePiece', { loop: null });
  if (wholePieceStep && needsCompleteTake) return wholePieceStep;
  if (take.waitMode) return createStep('waitModeOff', { waitMode: false });
  if (take.tempoPct < FULL_TEMPO_PCT) {
    const tempoPct = Math.min(FULL_TEMPO_PCT, take.tempoPct + TEMPO_INCREASE_PCT);
    return createStep('faster', { tempoPct });
  }
  if (wholePieceStep) return wholePieceStep;
  if (!hasNextLevel || !NEXT_LEVELS[take.level]) return null;
  return createStep('nextLevel', { level: NEXT_LEVELS[take.level], waitMode: true, loop: null });
}

/** Returns `'rushing'`, `'dragging'` or `'steady'`, or `null` for a take without timing. */
export function classifyTiming({ timingBiasMs }) {
  if (typeof timingBiasMs !== 'number') return null;
  if (Math.abs(timingBiasMs) < TIMING_BIAS_THRESHOLD_MS) return 'steady';
  return timingBiasMs < 0 ? 'rushing' : 'dragging';
}

/** Returns `'good'`, `'fair'` or `'weak'`, or `null` for an unscored bar. */
export function gradeAccuracy(accuracy) {
  if (typeof accuracy !== 'number') return null;
  if (accuracy >= GOOD_BAR_ACCURACY) return 'good';
  return accuracy >= 60 ? 'fair' : 'weak';
}
