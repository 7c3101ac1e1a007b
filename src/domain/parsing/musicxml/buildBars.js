import { assertWithinLimit } from '../../music/limits';
import { getBarBeats, getPickupBeats, isCompoundMeter } from '../../music/meter';
import { roundBeats } from '../../music/notes';
import { normaliseTempoMap } from '../../music/tempo';
import { addNavigation } from './addNavigation';
import { snapBeats } from './snapBeats';

const DEFAULT_TIME_SIG = '4/4';
const DEFAULT_BPM = 100;
const OPENING_BAR_COUNT = 2;
// Long enough for a whole piece written without bar lines.
const MAX_BAR_BEATS = 4096;
// A bar this close to its meter is full: the difference is the rounding of tuplets.
const FULL_BAR_TOLERANCE_BEATS = 0.03;

/** Regroups the measures of `parts` into one column, with an entry per part, for each bar. */
function getColumns(parts) {
  const columns = [];
  for (const part of parts) {
    part.measures.forEach((measure, index) => (columns[index] ??= []).push(measure));
  }
  return columns;
}

function getDurationBeats(column, timeSig) {
  const getLongest = (field) => Math.max(...column.map((measure) => measure[field]));
  const meterBeats = getBarBeats(timeSig);
  const writtenBeats = getLongest('contentBeats') || Math.min(getLongest('restBeats'), meterBeats);
  const isFull = Math.abs(writtenBeats - meterBeats) < FULL_BAR_TOLERANCE_BEATS;
  return isFull ? meterBeats : snapBeats(writtenBeats) || meterBeats;
}

/** Sets the printed bar numbers. A pickup that the file numbers 1 shifts them all down by one. */
function addDisplayNumbers(barTable, columns) {
  const hasPickup = getPickupBeats(barTable) > 0;
  const shift = hasPickup && columns[0][0].number === '1' ? 1 : 0;
  barTable.forEach((bar, index) => {
    const number = parseInt(columns[index][0].number, 10) - shift;
    const unnumbered = index === 0 ? Number(!hasPickup) : barTable[index - 1].displayNumber;
    bar.displayNumber = number >= 0 ? number : unnumbered;
  });
}

function getOpeningBpm(barTable, openingMeasures) {
  const markedBpm = openingMeasures.find(({ tempos }) => tempos.length > 0)?.tempos[0].bpm;
  const pulseRate = openingMeasures.find((measure) => measure.pulseRate)?.pulseRate;
  if (markedBpm || !pulseRate) return markedBpm ?? DEFAULT_BPM;
  // A dotted pulse is taken a little slower than a plain one with the same tempo word.
  return isCompoundMeter(barTable[0].timeSig) ? Math.round(pulseRate * 1.25) : pulseRate;
}

function buildTempoMap(barTable, columns) {
  const openingBpm = getOpeningBpm(barTable, columns.slice(0, OPENING_BAR_COUNT).flat());
  const tempos = barTable.flatMap((bar, index) =>
    columns[index]
      .flatMap((measure) => measure.tempos)
      .map(({ offsetBeats, bpm }) => ({
        startBeat: roundBeats(bar.startBeat + Math.min(snapBeats(offsetBeats), bar.durationBeats)),
        bpm,
      }))
  );
  return normaliseTempoMap(
    [{ startBeat: 0, bpm: openingBpm }, ...tempos].map(({ startBeat, bpm }) => ({
      startBeat,
      bpm: Math.round(bpm * 100) / 100,
    }))
  );
}

/** Builds the bars that all `parts` share. The first part supplies the key and the bar numbers. */
export function buildBars(parts) {
  const columns = getColumns(parts);
  let timeSig = DEFAULT_TIME_SIG;
  let keyFifths = 0;
  let startBeat = 0;
  const barTable = columns.map((column) => {
    timeSig = column.find((measure) => measure.timeSig)?.timeSig ?? timeSig;
    keyFifths = column[0].key?.keyFifths ?? keyFifths;
    const durationBeats = getDurationBeats(column, timeSig);
    assertWithinLimit('Bar length in beats', durationBeats, MAX_BAR_BEATS);
    const bar = {
      startBeat: roundBeats(startBeat),
      durationBeats: roundBeats(durationBeats),
      timeSig,
      keyFifths,
    };
    startBeat += durationBeats;
    return bar;
  });
  addDisplayNumbers(barTable, columns);
  addNavigation(barTable, columns);
  return {
    barTable,
    tempoMap: buildTempoMap(barTable, columns),
    keyMode: columns[0][0].key?.keyMode ?? null,
  };
}
