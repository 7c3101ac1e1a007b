import { assertWithinLimit, MAX_BAR_COUNT } from '../../music/limits';
import { scaleProgress } from '../../steps';
import { describePassage } from './accents';
import { analyseTrack } from './analyseTrack';
import { chooseCandidate } from './chooseCandidate';
import { findDownbeats } from './downbeats';
import { getBarPulseCount } from './groupings';
import { listPulseTracks } from './pulseTracks';
import { trackPulses } from './trackPulses';
import { TRACKING_COSTS } from './weights';

// A long movement is tracked once, with the pulse and grouping that suit its opening.
const OPENING_SEC = 60;
const MIN_LONG_SEC = 80;
// Bounds the memory for sparse notes over many hours.
const MAX_PULSE_COUNT = 4 * MAX_BAR_COUNT;
const OPENING_PROGRESS = 0.4;
const PULSE_PROGRESS = 0.3;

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

/** Yields progress, and continues the opening's pulse and grouping through all of `onsets`. */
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
  yield 1;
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
