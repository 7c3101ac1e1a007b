import { scaleProgress } from '../../steps';
import { findPulsePeriods } from './periods';
import { trackPulses } from './trackPulses';
import { TRACKING_COSTS } from './weights';

const MIN_SHARED_PULSE_SHARE = 0.9;

function isSameTrack(track, other) {
  const times = new Set(other.pulseTimes);
  const sharedCount = track.pulseTimes.filter((timeSec) => times.has(timeSec)).length;
  return sharedCount >= MIN_SHARED_PULSE_SHARE * Math.max(times.size, track.pulseTimes.length);
}

/** Yields progress, and returns the distinct `{pulseTimes, score}` of each likely pulse period. */
export function* listPulseTracks({ times, accents }, costs = TRACKING_COSTS) {
  const periods = findPulsePeriods(times, accents, costs);
  const tracks = [];
  for (const [index, periodSec] of periods.entries()) {
    const steps = trackPulses(times, accents, periodSec, costs);
    const track = yield* scaleProgress(steps, index / periods.length, (index + 1) / periods.length);
    const sameIndex = tracks.findIndex((other) => isSameTrack(track, other));
    if (sameIndex < 0) tracks.push(track);
    else if (track.score > tracks[sameIndex].score) tracks[sameIndex] = track;
    yield (index + 1) / periods.length;
  }
  return tracks;
}
