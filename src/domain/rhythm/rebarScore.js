import { BEAT_EPSILON, findBar, getBarBeats, getPickupBeats } from '../music/meter';
import { roundBeats } from '../music/notes';
import { layOutBars, numberBars } from './barLayout';

const OPENING_MARKS = ['segno', 'coda'];

const getEndBeat = (bar) => roundBeats(bar.startBeat + bar.durationBeats);

function scaleScore(score, factor) {
  const scaleSpan = (item) => ({
    ...item,
    startBeat: roundBeats(item.startBeat * factor),
    durationBeats: roundBeats(item.durationBeats * factor),
  });
  return {
    notes: score.notes.map(scaleSpan),
    barTable: score.barTable.map(scaleSpan),
    tempoMap: score.tempoMap.map(({ startBeat, bpm }) => ({
      startBeat: roundBeats(startBeat * factor),
      bpm: bpm * factor,
    })),
  };
}

/** Splits `playOrder` into runs of consecutive bars, as `[firstBar, lastBar]`. */
function findRuns(playOrder) {
  const runs = [];
  playOrder.forEach((bar, index) => {
    if (bar === playOrder[index - 1] + 1) runs[runs.length - 1][1] = bar;
    else runs.push([bar, bar]);
  });
  return runs;
}

function getMeters(oldBars, timeSig, pickupBeats) {
  const meters = oldBars
    .filter((bar, index) => index === 0 || (!timeSig && bar.timeSig !== oldBars[index - 1].timeSig))
    .map((bar) => ({ startBeat: bar.startBeat, timeSig: timeSig ?? bar.timeSig }));
  const offsetBeats = pickupBeats % getBarBeats(meters[0].timeSig);
  if (offsetBeats < BEAT_EPSILON) return meters;
  const laterMeters = meters.slice(1).filter((meter) => meter.startBeat > offsetBeats);
  return [meters[0], { ...meters[0], startBeat: offsetBeats }, ...laterMeters];
}

/** Splits `bars` at each of the sorted `cutBeats` that falls inside one. */
function splitBars(bars, cutBeats) {
  let cutIndex = 0;
  return bars.flatMap((bar) => {
    const edges = [bar.startBeat];
    for (; cutBeats[cutIndex] < getEndBeat(bar) - BEAT_EPSILON; cutIndex++) {
      const isInside = cutBeats[cutIndex] > edges[edges.length - 1] + BEAT_EPSILON;
      if (isInside) edges.push(cutBeats[cutIndex]);
    }
    return edges.map((startBeat, index) => ({
      ...bar,
      startBeat,
      durationBeats: roundBeats((edges[index + 1] ?? getEndBeat(bar)) - startBeat),
    }));
  });
}

function getSourceStartSec(oldBars, oldIndex, beat) {
  const pairIndex = Math.max(0, Math.min(oldIndex, oldBars.length - 2));
  const [bar, nextBar = bar] = oldBars.slice(pairIndex, pairIndex + 2);
  const secondsPerBeat = (nextBar.sourceStartSec - bar.sourceStartSec) / bar.durationBeats;
  return Math.round((bar.sourceStartSec + (beat - bar.startBeat) * secondsPerBeat) * 1e4) / 1e4;
}

function copyBarFields(bars, oldBars) {
  for (const bar of bars) {
    const oldIndex = findBar(oldBars, bar.startBeat) - 1;
    const { keyFifths, volta, sourceStartSec } = oldBars[oldIndex];
    bar.keyFifths = keyFifths;
    if (volta) bar.volta = volta;
    if (sourceStartSec !== undefined) {
      bar.sourceStartSec = getSourceStartSec(oldBars, oldIndex, bar.startBeat);
    }
  }
}

const findFirstBar = (bars, oldBar) => findBar(bars, oldBar.startBeat);
const findLastBar = (bars, oldBar) => findBar(bars, getEndBeat(oldBar) - 2 * BEAT_EPSILON);

function copyNavigation(bars, oldBars) {
  for (const oldBar of oldBars) {
    const firstBar = bars[findFirstBar(bars, oldBar) - 1];
    const lastBar = bars[findLastBar(bars, oldBar) - 1];
    if (oldBar.repeatStart) firstBar.repeatStart = true;
    if (oldBar.repeatEnd) lastBar.repeatEnd = true;
    if (oldBar.repeatCount) lastBar.repeatCount = oldBar.repeatCount;
    for (const mark of oldBar.marks ?? []) {
      const bar = OPENING_MARKS.includes(mark) ? firstBar : lastBar;
      bar.marks = [...(bar.marks ?? []), mark];
    }
  }
}

/**
 * Returns `score` with new bar lines. The music sounds the same: a bar is split where a repeat or
 * jump now falls inside it. Returns `score` itself if nothing is adjusted.
 *
 * @param {{timeSig?: string, pickupBeats?: number, tempoFactor?: number}} adjustments A
 *   `tempoFactor` of 2 doubles every note value and the tempo. `pickupBeats` is in the new values.
 */
export function rebarScore(score, { timeSig, pickupBeats, tempoFactor } = {}) {
  const factor = tempoFactor ?? 1;
  if (!timeSig && (pickupBeats ?? null) === null && factor === 1) return score;

  const { notes, barTable: oldBars, tempoMap } = scaleScore(score, factor);
  const meters = getMeters(
    oldBars,
    timeSig,
    pickupBeats ?? getPickupBeats(score.barTable) * factor
  );
  const endBeat = getEndBeat(oldBars[oldBars.length - 1]);
  const runs = findRuns(score.playOrder).map((run) => run.map((bar) => oldBars[bar - 1]));
  const cutBeats = runs
    .flatMap(([first, last]) => [first.startBeat, getEndBeat(last)])
    .filter((beat) => beat < endBeat)
    .sort((left, right) => left - right);

  const barTable = splitBars(layOutBars(meters, endBeat), cutBeats);
  copyBarFields(barTable, oldBars);
  copyNavigation(barTable, oldBars);
  numberBars(barTable);
  for (const note of notes) note.bar = findBar(barTable, note.startBeat);
  const playOrder = runs.flatMap(([first, last]) => {
    const firstBar = findFirstBar(barTable, first);
    const length = findLastBar(barTable, last) - firstBar + 1;
    return Array.from({ length }, (_, index) => firstBar + index);
  });
  return { ...score, notes, barTable, tempoMap, playOrder };
}
