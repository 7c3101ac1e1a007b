import { getBarBeats, getPulseCount, isCompoundMeter, parseTimeSig } from '../../music/meter';
import { getRelativeChange } from '../statistics';
import { getBarPulseCount, getCandidateTimeSig, GROUPINGS } from './groupings';
import { findBestCandidate, scoreMeters } from './scoreMeters';

const TEMPO_CHANGE_COST = 14;
const CONTINUITY_BONUS = 2.5;
const MAX_CONTINUED_TEMPO_CHANGE = 0.2;

/** The groupings that fit a meter chosen by the user: its pulse, or the next smaller note value. */
function getChosenGroupings(timeSig) {
  const groupCount = Math.max(2, getPulseCount(timeSig));
  return [1, isCompoundMeter(timeSig) ? 3 : 2].map((groupSize) => ({ groupCount, groupSize }));
}

const getBarSec = ({ track, grouping }) => track.periodSec * getBarPulseCount(grouping);

/**
 * A user who changes the meter expects the tempo to stay: either the quarter note or the note of
 * the denominator keeps the length that it has in `automatic`, the result without a chosen meter.
 */
function getTempoChangeCost(candidate, timeSig, automatic) {
  const automaticTimeSig = getCandidateTimeSig(automatic);
  const barRatios = [
    getBarBeats(timeSig) / getBarBeats(automaticTimeSig),
    parseTimeSig(timeSig).numerator / parseTimeSig(automaticTimeSig).numerator,
  ];
  const changes = barRatios.map((ratio) =>
    Math.abs(getRelativeChange(getBarSec(candidate), ratio * getBarSec(automatic)))
  );
  return TEMPO_CHANGE_COST * Math.min(...changes);
}

/** A silence is often only a pause, after which the music goes on as before. */
function getContinuityBonus({ track, grouping }, previous) {
  if (grouping !== previous?.grouping) return 0;
  const change = Math.abs(getRelativeChange(track.periodSec, previous.track.periodSec));
  return change < MAX_CONTINUED_TEMPO_CHANGE ? CONTINUITY_BONUS : 0;
}

/**
 * Returns the best candidate of `scoreMeters` on `tracks`, in the user's `timeSig` if there is one.
 */
export function chooseCandidate(tracks, timeSig, previous) {
  const chooseAmong = (groupings, getCost) =>
    findBestCandidate(
      tracks
        .flatMap((track) => scoreMeters(track, groupings))
        .map((candidate) => ({ ...candidate, score: candidate.score - getCost(candidate) }))
    );
  const automatic = chooseAmong(GROUPINGS, (candidate) => -getContinuityBonus(candidate, previous));
  if (!timeSig) return automatic;
  return chooseAmong(getChosenGroupings(timeSig), (candidate) =>
    getTempoChangeCost(candidate, timeSig, automatic)
  );
}
