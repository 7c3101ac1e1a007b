import { isCompoundMeter, parseTimeSig } from '../music/meter';
import { roundBeats } from '../music/notes';
import { findFloorIndex } from '../music/tempo';

// [equal slots in a unit, cost of reading them]. The timing error must outweigh the cost.
const SIMPLE_DIVISIONS = [
  [1, 0],
  [2, 1],
  [4, 2.5],
  [3, 3.5],
  [6, 6],
  [8, 6],
  [5, 10],
  [12, 12],
  [16, 14],
];
const COMPOUND_DIVISIONS = [
  [1, 0],
  [3, 1],
  [6, 2.5],
  [2, 3.5],
  [12, 7],
  [9, 9],
  [24, 14],
];
// The expected timing error: a constant part, and a part that grows with the unit. In a
// performance, a fine subdivision with few notes in it is more likely rubato than written.
const EXACT_TOLERANCE = { seconds: 0.004, unitShare: 0.012, emptySlotCost: 0 };
const PERFORMED_TOLERANCE = { seconds: 0.015, unitShare: 0.035, emptySlotCost: 1 };
const MAX_EMPTY_SLOT_COUNT = 3;
const CONTINUED_DIVISION_BONUS = 1.5;
const MERGED_REPEAT_COST = 30;
const SEPARATION_SHARE = 1 / 8;

/** Returns the span that is subdivided as a whole: a quarter note, or a dotted one in 6/8. */
export function getUnit(timeSig) {
  const { denominator } = parseTimeSig(timeSig);
  const isCompound = isCompoundMeter(timeSig) && denominator >= 8;
  return { isCompound, unitBeats: isCompound ? 12 / denominator : Math.min(1, 4 / denominator) };
}

/** Groups onsets by the unit in which they fall, each with its phase from 0 to 1. */
function groupByUnit(onsets, { timeMap, meters }) {
  const meterBeats = meters.map((meter) => meter.startBeat);
  const meterUnits = meters.map((meter) => getUnit(meter.timeSig));
  const units = [];
  let unit = null;
  for (const onset of onsets) {
    const beat = timeMap.toBeat(onset.timeSec);
    const meterIndex = findFloorIndex(meterBeats, beat);
    const { isCompound, unitBeats } = meterUnits[meterIndex];
    const unitIndex = Math.floor((beat - meterBeats[meterIndex]) / unitBeats + 1e-6);
    const startBeat = meterBeats[meterIndex] + unitIndex * unitBeats;
    if (unit?.startBeat !== startBeat) {
      unit = { startBeat, unitBeats, isCompound, onsets: [], phases: [] };
      units.push(unit);
    }
    unit.onsets.push(onset);
    unit.phases.push((beat - startBeat) / unitBeats);
  }
  return units;
}

function getFitCost({ onsets, phases }, slotCount, tolerancePhase) {
  let cost = 0;
  let previousSlot = -1;
  for (let index = 0; index < phases.length; index++) {
    const slot = Math.round(phases[index] * slotCount);
    const error = (phases[index] - slot / slotCount) / tolerancePhase;
    cost += (error * error) / 2;
    if (slot === previousSlot && onsets[index].repeatsKey) cost += MERGED_REPEAT_COST;
    previousSlot = slot;
  }
  return cost;
}

function chooseSlotCount(unit, tolerancePhase, emptySlotCost, previousSlotCount) {
  let bestCost = Infinity;
  let bestSlotCount = 1;
  for (const [slotCount, readingCost] of unit.isCompound ? COMPOUND_DIVISIONS : SIMPLE_DIVISIONS) {
    if (readingCost - CONTINUED_DIVISION_BONUS >= bestCost) break;
    const bonus = slotCount === previousSlotCount && slotCount > 2 ? CONTINUED_DIVISION_BONUS : 0;
    const emptyCount = readingCost > 1 ? Math.max(0, slotCount - unit.onsets.length) : 0;
    const sparseCost = emptySlotCost * Math.min(emptyCount, MAX_EMPTY_SLOT_COUNT);
    const cost = readingCost - bonus + sparseCost + getFitCost(unit, slotCount, tolerancePhase);
    if (cost < bestCost) {
      bestCost = cost;
      bestSlotCount = slotCount;
    }
  }
  return bestSlotCount;
}

/**
 * Sets `startBeat` and `unit` on each onset, using the simplest subdivision that fits each unit.
 */
export function quantiseOnsets(onsets, timing) {
  const { timeMap } = timing;
  const tolerance = timing.isExact ? EXACT_TOLERANCE : PERFORMED_TOLERANCE;
  let previousSlotCount = 1;
  let previousBeat = -Infinity;
  for (const unit of groupByUnit(onsets, timing)) {
    const { startBeat, unitBeats } = unit;
    const unitSec = timeMap.toSeconds(startBeat + unitBeats) - timeMap.toSeconds(startBeat);
    const tolerancePhase = tolerance.unitShare + tolerance.seconds / unitSec;
    const slotCount = chooseSlotCount(
      unit,
      tolerancePhase,
      tolerance.emptySlotCost,
      previousSlotCount
    );
    if (slotCount > 1) previousSlotCount = slotCount;
    unit.onsets.forEach((onset, index) => {
      const phase = Math.round(unit.phases[index] * slotCount) / slotCount;
      const beat = Math.max(previousBeat, roundBeats(startBeat + phase * unitBeats));
      const isMergedRepeat = beat === previousBeat && onset.repeatsKey;
      const separationBeats = (unit.isCompound ? 2 / 3 : 1) * unitBeats * SEPARATION_SHARE;
      onset.startBeat = isMergedRepeat ? roundBeats(beat + separationBeats) : beat;
      onset.unit = unit;
      previousBeat = onset.startBeat;
    });
  }
}
