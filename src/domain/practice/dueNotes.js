import { CHORD_TOLERANCE_MS } from './noteRoles';
import { HIT_WINDOW_MS, NEAR_MISS_WINDOW_MS } from './timedMatcher';

/** Real time ahead of the cursor in which the microphone is told what to expect. */
const EXPECTATION_HORIZON_MS = 1000;

/** Returns the first chord of scored, unjudged notes that starts at or after `fromMs`. */
function findPendingChord(notes, fromMs) {
  const chord = [];
  for (let index = 0; index < notes.length; index += 1) {
    const note = notes[index];
    if (chord.length > 0 && note.startMs - chord[0].startMs >= CHORD_TOLERANCE_MS) break;
    if (note.isScored && !note.result && note.startMs >= fromMs) chord.push(note);
  }
  return chord;
}

/** Returns the notes to play next: the rest of the awaited chord, or the next chord that can be hit. */
export function listDueNotes(run, timeMs) {
  const { rate } = run.transport.getState();
  const fromMs = run.waitMode
    ? -Infinity
    : run.transport.getPosition(timeMs) - HIT_WINDOW_MS * rate;
  return findPendingChord(run.getNotes(), fromMs);
}

/** Returns the notes that sound at `timeMs`. */
export function listSoundingNotes(run, timeMs) {
  const positionMs = run.transport.getPosition(timeMs);
  return run.getNotes().filter((note) => note.startMs <= positionMs && positionMs < note.endMs);
}

/**
 * Returns what a pitch detector should listen for, as `{pitch, timeMs, isScored, isNext}`. `timeMs` is
 * `null` for a chord that is awaited, or that would start a stopped run; `isNext` marks the chord after it.
 */
export function listExpectedNotes(run, timeMs) {
  const { anchorTimeMs, rate } = run.transport.getState();
  const notes = run.getNotes();
  if (run.waitMode || anchorTimeMs === null) {
    const [first] = findPendingChord(notes, -Infinity);
    if (!first) return [];
    const nextMs = first.startMs + CHORD_TOLERANCE_MS;
    const lastMs = findPendingChord(notes, nextMs)[0]?.startMs ?? first.startMs;
    const fromMs = Math.min(first.startMs, run.transport.getPosition(timeMs)) - CHORD_TOLERANCE_MS;
    return notes
      .filter(
        (note) =>
          !note.result && note.startMs > fromMs && note.startMs < lastMs + CHORD_TOLERANCE_MS
      )
      .map(({ pitch, isScored, startMs }) => ({
        pitch,
        timeMs: null,
        isScored,
        isNext: startMs >= nextMs,
      }));
  }
  const positionMs = run.transport.getPosition(timeMs);
  const fromMs = positionMs - 2 * NEAR_MISS_WINDOW_MS * rate;
  const toMs = positionMs + EXPECTATION_HORIZON_MS * rate;
  return notes
    .filter((note) => !note.result && note.startMs >= fromMs && note.startMs <= toMs)
    .map((note) => ({
      pitch: note.pitch,
      timeMs: run.transport.getTime(note.startMs),
      isScored: note.isScored,
      isNext: false,
    }));
}
