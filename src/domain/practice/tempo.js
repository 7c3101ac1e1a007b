export const MIN_TEMPO_PCT = 25;
export const MAX_TEMPO_PCT = 150;
export const FULL_TEMPO_PCT = 100;
export const TEMPO_STEP_PCT = 5;

const TRAINER_MIN_ACCURACY = 90;

export function clampTempo(tempoPct) {
  return Math.min(MAX_TEMPO_PCT, Math.max(MIN_TEMPO_PCT, Math.round(tempoPct)));
}

/** Returns the speed trainer's tempo after a loop pass with `passAccuracy`, which may be `null`. */
export function getTrainerTempo(tempoPct, passAccuracy) {
  const isRaised = passAccuracy >= TRAINER_MIN_ACCURACY && tempoPct < FULL_TEMPO_PCT;
  return isRaised ? Math.min(FULL_TEMPO_PCT, tempoPct + TEMPO_STEP_PCT) : tempoPct;
}
