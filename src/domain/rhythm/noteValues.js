import { BEAT_EPSILON } from '../music/meter';
import { roundBeats } from '../music/notes';
import { findFloorIndex } from '../music/tempo';
import { findSuccessorBeat } from './successors';

// Lengths that one note head shows, in 24ths of a beat.
const SINGLE_HEAD_LENGTHS = new Set([3, 4, 6, 8, 12, 16, 18, 24, 36, 48, 72, 96, 144]);
const NEARBY_ONSET_COUNT = 2;
const EXACT_TOLERANCE_BEATS = 0.01;
const MIN_WRITTEN_BEATS = 0.5;
const MAX_CHORD_INTERVAL = 7;
const MAX_CHORD_SPREAD_SEC = 0.3;

// Keys are released early far more often than late, so lengthening costs less than shortening.
const COSTS = {
  shorten: 1.5,
  tie: 0.3,
  endOffUnit: 0.15,
  restOnUnit: 0.12,
  restOffUnit: 0.35,
  performedRestOffUnit: 0.6,
  exact: -0.4,
};

function getLengthCost(lengthBeats, heldBeats, isExact) {
  const tickCount = lengthBeats * 24;
  const isSingleHead =
    Math.abs(tickCount - Math.round(tickCount)) < 0.01 &&
    SINGLE_HEAD_LENGTHS.has(Math.round(tickCount));
  // A sequencer's exact length is the written one, unless it is short enough to be a staccato.
  const isWritten =
    isExact &&
    lengthBeats >= MIN_WRITTEN_BEATS &&
    Math.abs(lengthBeats - heldBeats) < EXACT_TOLERANCE_BEATS;
  const ratio = heldBeats / lengthBeats;
  return (
    (ratio <= 1 ? 1 - ratio : (ratio - 1) * COSTS.shorten) +
    (isSingleHead ? 0 : COSTS.tie * Math.min(1, 1 / lengthBeats)) +
    (isWritten ? COSTS.exact : 0)
  );
}

function isOnUnit(beat, { startBeat, unitBeats }) {
  const unitCount = (beat - startBeat) / unitBeats;
  return Math.abs(unitCount - Math.round(unitCount)) < BEAT_EPSILON;
}

/** True if `later` continues the top of `onset` rather than the lower `pitch`. */
function isOtherLine(onset, pitch, later) {
  return (
    Math.abs(later.lowPitch - onset.highPitch) < Math.abs(later.lowPitch - pitch) &&
    later.lowPitch > pitch
  );
}

/**
 * The cost of ending a note at the onset `later`: free on a unit, or where its own line moves on.
 */
function getOnsetEndCost(onset, pitch, later, isExact) {
  if (isOnUnit(later.startBeat, onset.unit)) return 0;
  if (later.startBeat - onset.startBeat > onset.unit.unitBeats) return COSTS.endOffUnit;
  return !isExact && isOtherLine(onset, pitch, later) ? COSTS.performedRestOffUnit : 0;
}

/**
 * Chooses the length of a note, ending it at a nearby onset of `line` or at a point of the grid.
 */
function chooseLength(line, onset, pitch, releaseBeat, maxEndBeat) {
  const { onsets, onsetBeats, isExact } = line;
  const { startBeat, unit } = onset;
  const heldBeats = Math.max(releaseBeat - startBeat, BEAT_EPSILON);
  let bestCost = Infinity;
  let bestLength = Math.min(unit.unitBeats, maxEndBeat - startBeat);
  const considerEnd = (endBeat, restCost) => {
    const lengthBeats = endBeat - startBeat;
    if (lengthBeats < BEAT_EPSILON || endBeat > maxEndBeat + BEAT_EPSILON) return;
    const cost = restCost + getLengthCost(lengthBeats, heldBeats, isExact);
    if (cost < bestCost) {
      bestCost = cost;
      bestLength = lengthBeats;
    }
  };

  const floorIndex = findFloorIndex(onsetBeats, startBeat + heldBeats);
  const endIndex = Math.min(onsetBeats.length - 1, floorIndex + NEARBY_ONSET_COUNT);
  for (let index = Math.max(0, floorIndex - 1); index <= endIndex; index++) {
    considerEnd(onsetBeats[index], getOnsetEndCost(onset, pitch, onsets[index], isExact));
  }
  const unitCount = (startBeat + heldBeats - unit.startBeat) / unit.unitBeats;
  considerEnd(unit.startBeat + Math.floor(unitCount) * unit.unitBeats, COSTS.restOnUnit);
  considerEnd(unit.startBeat + Math.ceil(unitCount) * unit.unitBeats, COSTS.restOnUnit);
  const slotCount = unit.isCompound ? 3 : 2;
  const slotPhase = Math.ceil(unitCount * slotCount - 0.1) / slotCount;
  considerEnd(
    unit.startBeat + slotPhase * unit.unitBeats,
    isExact ? COSTS.restOffUnit : COSTS.performedRestOffUnit
  );
  return roundBeats(bestLength);
}

/** True if two notes of one onset are close in pitch and released at about the same time. */
function isSameChord(upper, lower) {
  return (
    upper.pitch - lower.pitch <= MAX_CHORD_INTERVAL &&
    Math.abs(upper.durationSec - lower.durationSec) <= MAX_CHORD_SPREAD_SEC
  );
}

/**
 * Yields progress, and sets `startBeat` and a readable `durationBeats` on the notes of `onsets`.
 */
export function* assignNoteValues(onsets, { timeMap, isExact }) {
  const line = { onsets, onsetBeats: onsets.map((onset) => onset.startBeat), isExact };
  for (let index = 0; index < onsets.length; index++) {
    const onset = onsets[index];
    let upper = null;
    for (const note of onset.notes.sort(
      (left, right) => right.pitch - left.pitch || left.id - right.id
    )) {
      const releaseBeat = timeMap.toBeat(note.onsetSec + note.durationSec);
      const maxEndBeat = findSuccessorBeat(onsets, index, note, releaseBeat, !isExact);
      note.startBeat = onset.startBeat;
      note.durationBeats =
        !isExact && upper && isSameChord(upper, note)
          ? Math.min(upper.durationBeats, roundBeats(maxEndBeat - onset.startBeat))
          : chooseLength(line, onset, note.pitch, Math.min(releaseBeat, maxEndBeat), maxEndBeat);
      upper = note;
    }
    if (index % 128 === 127) yield index / onsets.length;
  }
}
