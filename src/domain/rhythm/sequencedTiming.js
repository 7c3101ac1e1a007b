import { getBarBeats } from '../music/meter';
import { createTimeMap } from '../music/tempo';
import { getMean } from './statistics';
import { findDownbeatOffset, inferGridMeter } from './tracking/gridMeter';

const SLOT_COUNTS = [1, 2, 3, 4, 6];
const EXACT_SLOT_COUNTS = [8, 6];
const EXACT_TOLERANCE_BEATS = 0.005;
const MIN_EXACT_SHARE = 0.6;
const MIN_ALIGNMENT = 0.2;
const MAX_START_BEATS = 0.05;
// A piece that opens with a deep bass note opens on a downbeat.
const MIN_PICKUP_PITCH = 48;

function getSlotDistance(beat, slotCount) {
  return Math.abs(beat * slotCount - Math.round(beat * slotCount));
}

/** True if onsets gather at the grid by more than chance, as when played to the click. */
function isAligned(beats) {
  const minAlignment = MIN_ALIGNMENT + 1.5 / Math.sqrt(beats.length);
  return SLOT_COUNTS.some(
    (slotCount) =>
      1 - 4 * getMean(beats.map((beat) => getSlotDistance(beat, slotCount))) > minAlignment
  );
}

function isQuantised(beats) {
  const isOnGrid = (beat) =>
    EXACT_SLOT_COUNTS.some((count) => getSlotDistance(beat, count) < EXACT_TOLERANCE_BEATS * count);
  return beats.filter(isOnGrid).length >= MIN_EXACT_SHARE * beats.length;
}

/** Keeps the last meter at each beat, and starts with 4/4, as the MIDI standard does. */
function completeMeters(meters) {
  const timeSigByBeat = new Map([[0, '4/4']]);
  for (const { startBeat, timeSig } of meters) timeSigByBeat.set(startBeat, timeSig);
  return Array.from(timeSigByBeat, ([startBeat, timeSig]) => ({ startBeat, timeSig }));
}

/** Files cannot mark a pickup. Editors write it as one short meter, or just start it at tick 0. */
function* applyPickup(meters, onsets, timeMap) {
  const [first, second] = meters;
  const firstBarBeats = getBarBeats(first.timeSig);
  if (second) {
    const fullBarBeats = getBarBeats(second.timeSig);
    const isPickup = second.startBeat <= firstBarBeats && second.startBeat < fullBarBeats;
    if (!isPickup) return meters;
    return [{ ...second, startBeat: second.startBeat - fullBarBeats }, ...meters.slice(1)];
  }
  const [{ timeSec, lowPitch }] = onsets;
  if (timeMap.toBeat(timeSec) > MAX_START_BEATS || lowPitch < MIN_PICKUP_PITCH) return meters;
  const offsetBeats = yield* findDownbeatOffset(onsets, timeMap, first.timeSig);
  return offsetBeats > 0 ? [{ ...first, startBeat: offsetBeats - firstBarBeats }] : meters;
}

/** Returns the timing that a MIDI file's `grid` gives, or null if the notes do not follow it. */
export function* readSequencedTiming(onsets, grid) {
  const timeMap = createTimeMap(grid.tempoMap);
  const beats = onsets.map((onset) => timeMap.toBeat(onset.notes[0].onsetSec));
  const isExact = isQuantised(beats);
  if (!isExact && !isAligned(beats)) return null;
  yield 0;
  const meters =
    grid.meters.length > 0
      ? yield* applyPickup(completeMeters(grid.meters), onsets, timeMap)
      : [yield* inferGridMeter(onsets, timeMap)];
  return { timeMap, meters, keys: grid.keys, declaredTempoMap: grid.tempoMap, isExact };
}
