import { BEAT_EPSILON } from '../music/meter';
import { roundBeats } from '../music/notes';
import { findFloorIndex } from '../music/tempo';

// Lengths that one note head shows, in 24ths of a beat.
const SINGLE_HEAD_LENGTHS = new Set([3, 4, 6, 8, 12, 16, 18, 24, 36, 48, 72, 96, 144]);
const MAX_LOOKAHEAD_COUNT = 24;
const NEARBY_ONSET_COUNT = 2;
const EXACT_TOLERANCE_BEATS = 0.01;
const NEIGHBOUR_SEMITONES = 4;
const ARPEGGIO_SEMITONES = 9;
const MIN_OVERHANG_SEC = 0.15;

// Keys are released early far more often than late, so lengthening costs less than shortening.
const COSTS = {
  shorten: 1.5,
  tie: 0.3,
  endOffUnit: 0.15,
  restOnUnit: 0.12,
  restOffUnit: 0.35,
  exact: -0.4,
};

/** True if `note` is still held well after the lower note `later` is released, as a melody is. */
function isHeldOver(note, later) {
  const overhangSec = note.onsetSec + note.durationSec - (later.onsetSec + later.durationSec);
  return later.pitch < note.pitch && overhangSec > MIN_OVERHANG_SEC;
}

/**
 * Returns the beat at which a later note takes over from `note`: the same key, or in a performance
 * a neighbouring key or a rising arpeggio, over which only the pedal holds the note.
 */
function findTakeoverBeat(onsets, onsetIndex, note, releaseBeat, isPerformed) {
  const { pitch } = note;
  const { startBeat } = onsets[onsetIndex];
  const reach = isPerformed ? NEIGHBOUR_SEMITONES : 0;
  const endIndex = Math.min(onsets.length, onsetIndex + MAX_LOOKAHEAD_COUNT);
  let arpeggioBeat = null;
  let isMelody = false;
  for (let index = onsetIndex + 1; index < endIndex; index++) {
    const onset = onsets[index];
    if (onset.startBeat === startBeat) continue;
    for (const later of onset.notes) {
      if (later.pitch > pitch + reach || later.pitch < pitch - reach) continue;
      isMelody ||= isHeldOver(note, later);
      if (!isMelody || later.pitch >= pitch) return arpeggioBeat ?? onset.startBeat;
    }
    if (onset.startBeat >= releaseBeat) break;
    if (isPerformed && onset.lowPitch > pitch && onset.lowPitch <= pitch + ARPEGGIO_SEMITONES) {
      arpeggioBeat ??= onset.startBeat;
    }
  }
  return Infinity;
}

function getLengthCost(lengthBeats, heldBeats, isExact) {
  const tickCount = lengthBeats * 24;
  const isSingleHead =
    Math.abs(tickCount - Math.round(tickCount)) < 0.01 &&
    SINGLE_HEAD_LENGTHS.has(Math.round(tickCount));
  const ratio = heldBeats / lengthBeats;
  return (
    (ratio <= 1 ? 1 - ratio : (ratio - 1) * COSTS.shorten) +
    (isSingleHead ? 0 : COSTS.tie * Math.min(1, 1 / lengthBeats)) +
    (isExact && Math.abs(lengthBeats - heldBeats) < EXACT_TOLERANCE_BEATS ? COSTS.exact : 0)
  );
}

function isOnUnit(beat, { startBeat, unitBeats }) {
  const unitCount = (beat - startBeat) / unitBeats;
  return Math.abs(unitCount - Math.round(unitCount)) < BEAT_EPSILON;
}

/** Chooses the end of a note among the nearby onsets and the points of the grid. */
function chooseLength(onset, onsetBeats, releaseBeat, maxEndBeat, isExact) {
  const { startBeat, unit } = onset;
  const heldBeats = Math.max(releaseBeat - startBeat, BEAT_EPSILON);
  let bestCost = Infinity;
  let bestLength = Math.min(unit.unitBeats, maxEndBeat - startBeat);
  const consider = (endBeat, restCost) => {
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
    const isInsideLaterUnit =
      onsetBeats[index] - startBeat > unit.unitBeats && !isOnUnit(onsetBeats[index], unit);
    consider(onsetBeats[index], isInsideLaterUnit ? COSTS.endOffUnit : 0);
  }
  const unitCount = (startBeat + heldBeats - unit.startBeat) / unit.unitBeats;
  consider(unit.startBeat + Math.floor(unitCount) * unit.unitBeats, COSTS.restOnUnit);
  consider(unit.startBeat + Math.ceil(unitCount) * unit.unitBeats, COSTS.restOnUnit);
  const slotCount = (unit.isCompound ? 3 : 2) * (isExact ? 2 : 1);
  const slotPhase = Math.ceil(unitCount * slotCount - 0.1) / slotCount;
  consider(unit.startBeat + slotPhase * unit.unitBeats, COSTS.restOffUnit);
  return roundBeats(bestLength);
}

/** Yields progress, and sets `startBeat` and a readable `durationBeats` on the notes of `onsets`. */
export function* assignNoteValues(onsets, { timeMap, isExact }) {
  const onsetBeats = [...new Set(onsets.map((onset) => onset.startBeat))];
  for (let index = 0; index < onsets.length; index++) {
    const onset = onsets[index];
    for (const note of onset.notes) {
      const releaseBeat = timeMap.toBeat(note.onsetSec + note.durationSec);
      const maxEndBeat = findTakeoverBeat(onsets, index, note, releaseBeat, !isExact);
      const endBeat = Math.min(releaseBeat, maxEndBeat);
      note.startBeat = onset.startBeat;
      note.durationBeats = chooseLength(onset, onsetBeats, endBeat, maxEndBeat, isExact);
    }
    if (index % 256 === 255) yield index / onsets.length;
  }
}
