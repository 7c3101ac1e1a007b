import { assertWithinLimit, MAX_BAR_COUNT } from '../../music/limits';
import { getBarBeats, getPulseCount, isCompoundMeter, parseTimeSig } from '../../music/meter';
import { scaleProgress } from '../../steps';
import { getRelativeChange } from '../statistics';
import { describePassage } from './accents';
import { analyseTrack } from './analyseTrack';
import { findDownbeats } from './downbeats';
import { getBarPulseCount, getCandidateTimeSig, GROUPINGS } from './groupings';
import { listPulseTracks } from './pulseTracks';
import { findBestCandidate, scoreMeters } from './scoreMeters';
import { trackPulses } from './trackPulses';
import { TRACKING_COSTS } from './weights';

const TEMPO_CHANGE_COST = 14;
const CONTINUITY_BONUS = 2.5;
const MAX_CONTINUED_TEMPO_CHANGE = 0.2;
// A long movement is tracked once, with the pulse and grouping that suit its opening.
const OPENING_SEC = 60;
const MIN_LONG_SEC = 80;
// Bounds the memory for sparse notes over many hours.
const MAX_PULSE_COUNT = 4 * MAX_BAR_COUNT;
const OPENING_PROGRESS = 0.4;
const PULSE_PROGRESS = 0.3;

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

function chooseCandidate(tracks, timeSig, previous) {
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

/** Yields progress, and returns the result of `analyseTrack` for each likely pulse of `onsets`. */
export function* analysePulseTracks(onsets) {
  const passage = yield* describePassage(onsets);
  const tracks = yield* scaleProgress(listPulseTracks(passage), 0, PULSE_PROGRESS);
  const analysedTracks = [];
  const trackProgress = (1 - PULSE_PROGRESS) / tracks.length;
  for (const [index, track] of tracks.entries()) {
    const start = PULSE_PROGRESS + index * trackProgress;
    analysedTracks.push(
      yield* scaleProgress(analyseTrack(passage, track), start, start + trackProgress)
    );
  }
  return analysedTracks;
}

/** Yields progress, and returns the candidate that continues that of the opening through all of `onsets`. */
function* extendCandidate(onsets, { track: opening, grouping }, runModel) {
  const passage = yield* describePassage(onsets);
  const steps = trackPulses(passage.times, passage.accents, opening.periodSec, TRACKING_COSTS);
  const pulseTrack = yield* scaleProgress(steps, 0, PULSE_PROGRESS);
  assertWithinLimit('Pulse count', pulseTrack.pulseTimes.length, MAX_PULSE_COUNT);
  const track = yield* scaleProgress(
    analyseTrack(passage, pulseTrack, runModel),
    PULSE_PROGRESS,
    1
  );
  return { track, grouping, downbeatIndexes: findDownbeats(track, getBarPulseCount(grouping)) };
}

/**
 * Yields progress, and returns `{track, grouping, downbeatIndexes}` for `onsets`. `timeSig` is the
 * user's choice, if any, `previous` is the result for the movement before, and `runModel` gives the
 * downbeat logits of a long movement.
 */
export function* trackMovement(onsets, { timeSig, previous, runModel }) {
  const startSec = onsets[0].timeSec;
  const isLong = onsets[onsets.length - 1].timeSec - startSec > MIN_LONG_SEC;
  const opening = isLong
    ? onsets.filter(({ timeSec }) => timeSec - startSec < OPENING_SEC)
    : onsets;
  const tracks = yield* scaleProgress(
    analysePulseTracks(opening),
    0,
    isLong ? OPENING_PROGRESS : 1
  );
  const best = chooseCandidate(tracks, timeSig, previous);
  return isLong
    ? yield* scaleProgress(extendCandidate(onsets, best, runModel), OPENING_PROGRESS, 1)
    : best;
}
