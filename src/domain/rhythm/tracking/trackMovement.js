import { getPulseCount, isCompoundMeter } from '../../music/meter';
import { scaleProgress } from '../../steps';
import { getRelativeChange, mixSeries } from '../statistics';
import { measureAccentCues } from './accents';
import { describePulses } from './describePulses';
import { GROUPINGS } from './groupings';
import { findPulsePeriods } from './periods';
import { findBestCandidate, scoreMeters } from './scoreMeters';
import { trackPulses } from './trackPulses';
import { DOWNBEAT_ACCENT_WEIGHTS, PULSE_ACCENT_WEIGHTS } from './weights';

const TYPICAL_COUNT_SEC = 0.6;
const COUNTING_COST = 8;
const CONTINUITY_BONUS = 2.5;
const MAX_CONTINUED_TEMPO_CHANGE = 0.2;
// A long movement is tracked once, with the pulse and grouping that suit its opening.
const OPENING_ONSET_COUNT = 500;
const OPENING_PROGRESS = 0.4;

/** The groupings that fit a meter chosen by the user: its pulse, or the next smaller note value. */
function getChosenGroupings(timeSig) {
  const groupCount = Math.max(2, getPulseCount(timeSig));
  return [1, isCompoundMeter(timeSig) ? 3 : 2].map((groupSize) => ({ groupCount, groupSize }));
}

/** With the meter given, a candidate also decides the tempo at which that meter is counted. */
function getCountingCost({ periodSec, grouping }) {
  const change = getRelativeChange(periodSec * grouping.groupSize, TYPICAL_COUNT_SEC);
  return COUNTING_COST * change * change;
}

/** A silence is often only a pause, after which the music goes on as before. */
function getContinuityBonus({ periodSec, grouping }, previous) {
  if (grouping !== previous?.grouping) return 0;
  const change = Math.abs(getRelativeChange(periodSec, previous.periodSec));
  return change < MAX_CONTINUED_TEMPO_CHANGE ? CONTINUITY_BONUS : 0;
}

function chooseCandidate(candidates, previous, isMeterChosen) {
  return findBestCandidate(
    candidates.map((candidate) => {
      const cost = isMeterChosen ? getCountingCost(candidate) : 0;
      return {
        ...candidate,
        score: candidate.score - cost + getContinuityBonus(candidate, previous),
      };
    })
  );
}

/** Yields progress, and returns every scored combination of a pulse and a grouping. */
function* listMeterCandidates(onsets, groupings, knownPeriodSec) {
  const cues = yield* measureAccentCues(onsets);
  const times = onsets.map((onset) => onset.timeSec);
  const pulseAccents = mixSeries(cues, PULSE_ACCENT_WEIGHTS, onsets.length);
  const downbeatAccents = mixSeries(cues, DOWNBEAT_ACCENT_WEIGHTS, onsets.length);
  yield 0;
  const periods = knownPeriodSec ? [knownPeriodSec] : findPulsePeriods(times, pulseAccents);
  const candidates = [];
  for (const [index, periodSec] of periods.entries()) {
    const [start, middle, end] = [0, 0.5, 1].map((share) => (index + share) / periods.length);
    const track = yield* scaleProgress(trackPulses(times, pulseAccents, periodSec), start, middle);
    yield middle;
    const pulses = describePulses(onsets, downbeatAccents, track.pulseTimes);
    candidates.push(...(yield* scaleProgress(scoreMeters(track, pulses, groupings), middle, end)));
  }
  return candidates;
}

/**
 * Yields progress, and returns the best candidate of `scoreMeters` for `onsets`. `timeSig` is the
 * user's choice, if any, and `previous` is the result for the movement before.
 */
export function* trackMovement(onsets, timeSig, previous) {
  const groupings = timeSig ? getChosenGroupings(timeSig) : GROUPINGS;
  const isLong = onsets.length > 1.5 * OPENING_ONSET_COUNT;
  const opening = isLong ? onsets.slice(0, OPENING_ONSET_COUNT) : onsets;
  const openingSteps = listMeterCandidates(opening, groupings);
  const candidates = yield* scaleProgress(openingSteps, 0, isLong ? OPENING_PROGRESS : 1);
  const best = chooseCandidate(candidates, previous, Boolean(timeSig));
  if (!isLong) return best;

  const wholeSteps = listMeterCandidates(onsets, [best.grouping], best.periodSec);
  const [candidate] = yield* scaleProgress(wholeSteps, OPENING_PROGRESS, 1);
  return candidate;
}
