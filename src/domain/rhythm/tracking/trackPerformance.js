import { getBarBeats, parseTimeSig } from '../../music/meter';
import { createTimeMap } from '../../music/tempo';
import { scaleProgress } from '../../steps';
import { listBarPulses } from './barPulses';
import { getBarPulseCount, getCandidateTimeSig } from './groupings';
import { estimateDownbeats, runMeterNetwork } from './network/meterNetwork';
import { trackMovement } from './trackMovement';

const MOVEMENT_SILENCE_SEC = 2;
const MIN_MOVEMENT_ONSET_COUNT = 60;
// A longer gap always ends a movement, which bounds the number of pulses between two notes.
const MAX_GAP_SEC = 30;
// In a longer performance, the network reads only the opening of each movement.
const MAX_NETWORK_SEC = 360;

/** Splits a recording at long silences, after which tempo and meter may be new. */
function splitMovements(onsets) {
  const movements = [[]];
  let soundEndSec = onsets[0].timeSec;
  onsets.forEach((onset, index) => {
    const movement = movements[movements.length - 1];
    const isSubstantial =
      Math.min(movement.length, onsets.length - index) >= MIN_MOVEMENT_ONSET_COUNT;
    const isAfterSilence = isSubstantial && onset.timeSec - soundEndSec > MOVEMENT_SILENCE_SEC;
    const isAfterGap = index > 0 && onset.timeSec - onsets[index - 1].timeSec > MAX_GAP_SEC;
    if (isAfterSilence || isAfterGap) movements.push([onset]);
    else movement.push(onset);
    for (const { onsetSec, durationSec } of onset.notes) {
      soundEndSec = Math.max(soundEndSec, onsetSec + durationSec);
    }
  });
  return movements;
}

/**
 * Returns the meter of a bar of `barBeats`, in the note value of `timeSig` where that divides it.
 */
function resizeTimeSig(timeSig, barBeats) {
  let { denominator } = parseTimeSig(timeSig);
  while (!Number.isInteger((barBeats * denominator) / 4)) denominator *= 2;
  return `${(barBeats * denominator) / 4}/${denominator}`;
}

/** Appends one movement to `layout`: a `{beat, timeSec}` anchor for each pulse, and its meters. */
function appendMovement(layout, candidate, chosenTimeSig) {
  const { grouping, downbeatIndexes } = candidate;
  const timeSig = chosenTimeSig ?? getCandidateTimeSig(candidate);
  const barPulseCount = getBarPulseCount(grouping);
  const pulseBeats = getBarBeats(timeSig) / barPulseCount;
  const [firstIndex] = downbeatIndexes;
  const edges = [
    ...(firstIndex > 0 ? [firstIndex - barPulseCount] : []),
    ...downbeatIndexes,
    downbeatIndexes[downbeatIndexes.length - 1] + barPulseCount,
  ];
  for (let barIndex = 0; barIndex < edges.length - 1; barIndex++) {
    const pulseTimes = listBarPulses(
      candidate.track,
      edges[barIndex],
      edges[barIndex + 1],
      barPulseCount
    );
    const barBeats = pulseTimes.length * pulseBeats;

    layout.meters.push({ startBeat: layout.endBeat, timeSig: resizeTimeSig(timeSig, barBeats) });
    pulseTimes.forEach((timeSec, order) => {
      const previousSec = layout.anchors[layout.anchors.length - 1]?.timeSec ?? -Infinity;
      const beat = layout.endBeat + order * pulseBeats;
      if (timeSec > previousSec) layout.anchors.push({ beat, timeSec });
    });
    layout.endBeat += barBeats;
  }
  layout.lastBpm = (60 * pulseBeats) / candidate.track.periodSec;
}

function toTimeMap({ anchors, lastBpm }) {
  const tempoMap = anchors.map(({ beat, timeSec }, index) => {
    const next = anchors[index + 1];
    const bpm = next ? (60 * (next.beat - beat)) / (next.timeSec - timeSec) : lastBpm;
    return { startBeat: beat, bpm };
  });
  return createTimeMap(tempoMap, anchors[0].timeSec);
}

/** Yields progress, and returns the Timing of freely played `onsets`, in `timeSig` if given. */
export function* trackPerformance(onsets, timeSig) {
  const layout = { anchors: [], meters: [], endBeat: 0, lastBpm: 0 };
  const durationSec = onsets[onsets.length - 1].timeSec - onsets[0].timeSec;
  const runModel = durationSec > MAX_NETWORK_SEC ? estimateDownbeats : runMeterNetwork;
  let doneCount = 0;
  let candidate = null;
  for (const movement of splitMovements(onsets)) {
    const startProgress = doneCount / onsets.length;
    doneCount += movement.length;
    const steps = trackMovement(movement, { timeSig, previous: candidate, runModel });
    candidate = yield* scaleProgress(steps, startProgress, doneCount / onsets.length);
    yield doneCount / onsets.length;
    appendMovement(layout, candidate, timeSig);
    yield doneCount / onsets.length;
  }
  const { meters } = layout;
  return { timeMap: toTimeMap(layout), meters, keys: [], isExact: false, followsTimeSig: true };
}
