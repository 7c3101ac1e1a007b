import { getBarBeats, getPulseCount, isCompoundMeter, parseTimeSig } from '../../music/meter';
import { createTimeMap } from '../../music/tempo';
import { scaleProgress } from '../../steps';
import { getRelativeChange, mixSeries } from '../statistics';
import { measureAccentCues } from './accents';
import { describePulses } from './describePulses';
import { getCandidateTimeSig, GROUPINGS } from './groupings';
import { findPulsePeriods } from './periods';
import { findBestCandidate, scoreMeters } from './scoreMeters';
import { trackPulses } from './trackPulses';
import { DOWNBEAT_ACCENT_WEIGHTS, PULSE_ACCENT_WEIGHTS } from './weights';

const MOVEMENT_SILENCE_SEC = 2;
const MIN_MOVEMENT_ONSET_COUNT = 60;
// A longer gap always ends a movement, which bounds the number of pulses between two notes.
const MAX_GAP_SEC = 30;
const TYPICAL_COUNT_SEC = 0.6;
const COUNTING_COST = 8;
const CONTINUITY_BONUS = 2.5;
const MAX_CONTINUED_TEMPO_CHANGE = 0.2;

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
export function* listMeterCandidates(onsets, groupings) {
  const cues = yield* measureAccentCues(onsets);
  const times = onsets.map((onset) => onset.timeSec);
  const pulseAccents = mixSeries(cues, PULSE_ACCENT_WEIGHTS, onsets.length);
  const downbeatAccents = mixSeries(cues, DOWNBEAT_ACCENT_WEIGHTS, onsets.length);
  yield 0;
  const periods = findPulsePeriods(times, pulseAccents);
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

/** Returns the meter of a bar of `barBeats`, in the note value of `timeSig` where that divides it. */
function resizeTimeSig(timeSig, barBeats) {
  let { denominator } = parseTimeSig(timeSig);
  while (!Number.isInteger((barBeats * denominator) / 4)) denominator *= 2;
  return `${(barBeats * denominator) / 4}/${denominator}`;
}

/** Returns the pulse indexes of a bar. Empty pulses that make it too long are a pause, not rests. */
function listBarPulses(pulses, startIndex, endIndex, barPulseCount) {
  const indexes = [];
  let surplusCount = endIndex - startIndex - barPulseCount;
  for (let index = endIndex - 1; index >= startIndex; index--) {
    if (surplusCount > 0 && index > startIndex && pulses.onsetCount[index] === 0) surplusCount -= 1;
    else indexes.push(index);
  }
  return indexes.reverse();
}

/** Appends one movement to `layout`: a `{beat, timeSec}` anchor for each pulse, and its meters. */
function appendMovement(layout, candidate, chosenTimeSig) {
  const { track, pulses, grouping, downbeatIndexes } = candidate;
  const timeSig = chosenTimeSig ?? getCandidateTimeSig(candidate);
  const barPulseCount = grouping.groupCount * grouping.groupSize;
  const pulseBeats = getBarBeats(timeSig) / barPulseCount;
  const [firstIndex] = downbeatIndexes;
  const edges = [
    ...(firstIndex > 0 ? [firstIndex - barPulseCount] : []),
    ...downbeatIndexes,
    downbeatIndexes[downbeatIndexes.length - 1] + barPulseCount,
  ];
  for (let barIndex = 0; barIndex < edges.length - 1; barIndex++) {
    const indexes = listBarPulses(pulses, edges[barIndex], edges[barIndex + 1], barPulseCount);
    const barBeats = indexes.length * pulseBeats;

    layout.meters.push({ startBeat: layout.endBeat, timeSig: resizeTimeSig(timeSig, barBeats) });
    indexes.forEach((pulseIndex, order) => {
      const timeSec = track.pulseTimes[pulseIndex];
      const previousSec = layout.anchors[layout.anchors.length - 1]?.timeSec ?? -Infinity;
      const beat = layout.endBeat + order * pulseBeats;
      if (timeSec > previousSec) layout.anchors.push({ beat, timeSec });
    });
    layout.endBeat += barBeats;
  }
  layout.lastBpm = (60 * pulseBeats) / candidate.periodSec;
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
  const groupings = timeSig ? getChosenGroupings(timeSig) : GROUPINGS;
  const layout = { anchors: [], meters: [], endBeat: 0, lastBpm: 0 };
  let doneCount = 0;
  let candidate = null;
  for (const movement of splitMovements(onsets)) {
    const startProgress = doneCount / onsets.length;
    doneCount += movement.length;
    const steps = listMeterCandidates(movement, groupings);
    const candidates = yield* scaleProgress(steps, startProgress, doneCount / onsets.length);
    candidate = chooseCandidate(candidates, candidate, Boolean(timeSig));
    appendMovement(layout, candidate, timeSig);
  }
  const { meters } = layout;
  return { timeMap: toTimeMap(layout), meters, keys: [], isExact: false, followsTimeSig: true };
}
