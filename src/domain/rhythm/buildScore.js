import { ImportError } from '../ImportError';
import { assertWithinLimit, MAX_NOTE_COUNT } from '../music/limits';
import { BEAT_EPSILON, findBar } from '../music/meter';
import { compareNotes, roundBeats } from '../music/notes';
import { scaleProgress } from '../steps';
import { layOutBars, numberBars } from './barLayout';
import { assignKeySignatures } from './keySignatures';
import { assignNoteValues } from './noteValues';
import { groupOnsets } from './onsets';
import { buildPracticeTempoMap } from './practiceTempo';
import { getUnit, quantiseOnsets } from './quantiseOnsets';
import { rebarScore } from './rebarScore';
import { readSequencedTiming } from './sequencedTiming';
import { trackPerformance } from './tracking/trackPerformance';

const MAX_FINAL_NOTE_BEATS = 16;
const TIMING_PROGRESS = 0.7;

/**
 * @typedef {object} Timing How the seconds of a performance map to beats and bars.
 * @property {{toBeat: Function, toSeconds: Function}} timeMap
 * @property {{startBeat: number, timeSig: string}[]} meters Each starts a bar.
 * @property {object[]} keys The key signatures that the file declares.
 * @property {object[]} [declaredTempoMap] Set where the file's own grid is used.
 * @property {boolean} isExact True where a sequencer quantised the notes.
 * @property {boolean} [followsTimeSig] True where `meters` already have the user's `timeSig`.
 */

/** Returns the lists of notes that are quantised together. Sequenced parts are independent. */
function splitLines(notes, timing) {
  if (!timing.declaredTempoMap) return [notes];
  const notesByPart = new Map();
  for (const note of notes) {
    if (!notesByPart.has(note.partId)) notesByPart.set(note.partId, []);
    notesByPart.get(note.partId).push(note);
  }
  return [...notesByPart.values()];
}

function* quantiseNotes(notes, timing) {
  const lines = splitLines(notes, timing);
  for (const [index, line] of lines.entries()) {
    const onsets = groupOnsets(line, timing.isExact);
    yield index / lines.length;
    quantiseOnsets(onsets, timing);
    yield index / lines.length;
    const steps = assignNoteValues(onsets, timing);
    yield* scaleProgress(steps, index / lines.length, (index + 1) / lines.length);
  }
}

/** Drops the silent bars before `firstBeat`, and makes a pickup of a bar that starts late. */
function trimOpening(bars, firstBeat) {
  const trimmedBars = bars.slice(findBar(bars, firstBeat) - 1);
  const [firstBar] = trimmedBars;
  const restBeats = firstBeat - firstBar.startBeat;
  const isPickup = firstBar.startBeat < 0 || restBeats >= firstBar.durationBeats / 2 - BEAT_EPSILON;
  if (isPickup && trimmedBars.length > 1) {
    const { isCompound, unitBeats } = getUnit(firstBar.timeSig);
    const slotBeats = unitBeats / (isCompound ? 3 : 2);
    const cutBeats = Math.floor(restBeats / slotBeats + BEAT_EPSILON) * slotBeats;
    firstBar.startBeat += cutBeats;
    firstBar.durationBeats -= cutBeats;
  }
  return trimmedBars;
}

/** The last bar is the one that holds the last onset, unless a sequencer holds notes beyond it. */
function findEndBeat(notes, timing) {
  const maxHeldBeats = timing.isExact ? MAX_FINAL_NOTE_BEATS : 0.01;
  const getEndBeat = (note) => note.startBeat + Math.min(note.durationBeats, maxHeldBeats);
  return notes.reduce((endBeat, note) => Math.max(endBeat, getEndBeat(note)), -Infinity);
}

function toScoreNote(note, barTable, originBeat) {
  const lastBar = barTable[barTable.length - 1];
  const startBeat = roundBeats(note.startBeat - originBeat);
  const remainingBeats = roundBeats(lastBar.startBeat + lastBar.durationBeats - startBeat);
  const scoreNote = {
    id: note.id,
    pitch: note.pitch,
    startBeat,
    durationBeats: Math.min(note.durationBeats, remainingBeats),
    bar: findBar(barTable, startBeat),
    partId: note.partId,
    velocity: note.velocity,
    sourceOnsetSec: note.onsetSec,
  };
  if (note.hand) scoreNote.hand = note.hand;
  return scoreNote;
}

function* assembleScore(performance, notes, timing) {
  const bars = trimOpening(
    layOutBars(timing.meters, findEndBeat(notes, timing)),
    notes[0].startBeat
  );
  const keyMode = assignKeySignatures(bars, notes, timing.keys);
  const originBeat = bars[0].startBeat;
  const barTable = bars.map((bar) => ({
    ...bar,
    startBeat: roundBeats(bar.startBeat - originBeat),
    sourceStartSec: Math.max(0, Math.round(timing.timeMap.toSeconds(bar.startBeat) * 1e4) / 1e4),
  }));
  numberBars(barTable);
  yield 1;
  return {
    kind: 'score',
    title: performance.title,
    composer: performance.composer,
    parts: performance.parts,
    notes: notes.map((note) => toScoreNote(note, barTable, originBeat)),
    barTable,
    tempoMap: buildPracticeTempoMap(bars, timing),
    playOrder: barTable.map((bar, index) => index + 1),
    keyMode,
  };
}

function* findTiming(notes, grid, timeSig) {
  const onsets = groupOnsets(notes, false);
  yield 0;
  const timing = grid ? yield* readSequencedTiming(onsets, grid) : null;
  return timing ?? (yield* trackPerformance(onsets, timeSig));
}

/**
 * Yields progress, and returns the Score of a Performance. The `id` of each note is its index in
 * `performance.notes`.
 *
 * @param {{timeSig?: string, pickupBeats?: number, tempoFactor?: number}} [adjustments]
 */
export function* buildScore(performance, adjustments = {}) {
  if (performance.notes.length === 0) throw new ImportError('no_notes', 'notes is empty');
  assertWithinLimit('Note count', performance.notes.length, MAX_NOTE_COUNT);
  const notes = performance.notes
    .map(({ pitch, onsetSec, durationSec, velocity, partId, hand }, id) => {
      return { id, pitch, onsetSec, durationSec, velocity, partId, hand };
    })
    .sort((left, right) => left.onsetSec - right.onsetSec || left.id - right.id);
  yield 0;

  const timingSteps = findTiming(notes, performance.grid, adjustments.timeSig);
  const timing = yield* scaleProgress(timingSteps, 0, TIMING_PROGRESS);
  yield* scaleProgress(quantiseNotes(notes, timing), TIMING_PROGRESS, 1);
  notes.sort((left, right) => compareNotes(left, right) || left.id - right.id);
  yield 1;
  const score = yield* assembleScore(performance, notes, timing);

  // A tracked performance already follows the chosen meter, at the times of the played downbeats.
  const timeSig = timing.followsTimeSig ? undefined : adjustments.timeSig;
  return rebarScore(score, { ...adjustments, timeSig });
}
