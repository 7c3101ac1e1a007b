import { getBarBeats, parseTimeSig } from '../../music/meter';
import { getMean } from '../statistics';
import { describePassage } from './accents';
import { analyseTrack } from './analyseTrack';
import { getDownbeatEvidence } from './downbeats';
import { GROUPINGS } from './groupings';
import { findBestCandidate, scoreMeters } from './scoreMeters';

const MIN_BAR_COUNT = 6;
const MAX_PULSE_COUNT = 200;
const MAX_ONSET_COUNT = 800;
// The margin in log-odds over tick 0 that another downbeat needs to overrule the file.
const MIN_PICKUP_ADVANTAGE = 1.5;
// The middle of a long bar is accented anyway, so it needs more.
const MIN_HALF_BAR_ADVANTAGE = 5;
const MIN_LONG_BAR_PULSE_COUNT = 6;

/** Describes the opening of a sequenced piece in pulses of `pulseBeats`. */
function* describeGrid(allOnsets, timeMap, pulseBeats) {
  const endSec = timeMap.toSeconds(MAX_PULSE_COUNT * pulseBeats);
  const onsets = allOnsets
    .slice(0, MAX_ONSET_COUNT)
    .filter(({ timeSec }, index) => index === 0 || timeSec < endSec);
  const lastBeat = timeMap.toBeat(onsets[onsets.length - 1].timeSec);
  const length = Math.min(MAX_PULSE_COUNT, Math.floor(lastBeat / pulseBeats + 0.1) + 2);
  const pulseTimes = Array.from({ length }, (_, index) => timeMap.toSeconds(index * pulseBeats));
  return yield* analyseTrack(yield* describePassage(onsets), { pulseTimes, score: 0 });
}

/** Returns the pulse of the bar that has clearly the most downbeat evidence, or 0. */
function findDownbeatPhase(track, barPulseCount) {
  if (track.pulses.length < MIN_BAR_COUNT * barPulseCount) return 0;
  const evidence = getDownbeatEvidence(track, barPulseCount);
  const means = Array.from({ length: barPulseCount }, (_, phase) =>
    getMean(evidence.filter((value, index) => index % barPulseCount === phase))
  );
  const bestMean = Math.max(...means);
  const phase = means.indexOf(bestMean);
  const isHalfBar = barPulseCount >= MIN_LONG_BAR_PULSE_COUNT && 2 * phase >= barPulseCount;
  const minAdvantage = isHalfBar ? MIN_HALF_BAR_ADVANTAGE : MIN_PICKUP_ADVANTAGE;
  return bestMean - means[0] > minAdvantage ? phase : 0;
}

/** Returns the beat of the first downbeat in a file of known meter: the length of its pickup. */
export function* findDownbeatOffset(onsets, timeMap, timeSig) {
  const pulseBeats = Math.min(0.5, 4 / parseTimeSig(timeSig).denominator);
  const track = yield* describeGrid(onsets, timeMap, pulseBeats);
  return findDownbeatPhase(track, getBarBeats(timeSig) / pulseBeats) * pulseBeats;
}

/** Returns `{startBeat, timeSig}` for a sequenced file that declares no meter: 3/4 or 4/4. */
export function* inferGridMeter(onsets, timeMap) {
  const track = yield* describeGrid(onsets, timeMap, 1);
  if (track.pulses.length < MIN_BAR_COUNT * 4) return { startBeat: 0, timeSig: '4/4' };
  const groupings = GROUPINGS.filter(({ name }) => ['2', '3', '4'].includes(name));
  const { grouping } = findBestCandidate(scoreMeters(track, groupings));
  const barBeats = grouping.name === '3' ? 3 : 4;
  const phase = findDownbeatPhase(track, barBeats);
  return { startBeat: phase > 0 ? phase - barBeats : 0, timeSig: `${barBeats}/4` };
}
