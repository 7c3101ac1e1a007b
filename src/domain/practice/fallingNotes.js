import { SCROLL_STEP_MS } from './runView';

const MAX_MOUNTED_NOTE_COUNT = 120;

const MIN_VISIBLE_MS = 1200;
const MAX_VISIBLE_MS = 5000;
const TYPICAL_NOTE_HEIGHT = 36;
const SAMPLED_NOTE_COUNT = 400;

/** Returns the score time that fits in `height`, such that the piece's shorter notes hold a number. */
export function getVisibleDuration(song, notes, height) {
  const durations = notes
    .slice(0, SAMPLED_NOTE_COUNT)
    .map((note) => note.durationBeats)
    .sort((a, b) => a - b);
  const typicalBeats = durations[Math.floor(durations.length / 4)] ?? 1;
  const visibleMs = (height / TYPICAL_NOTE_HEIGHT) * typicalBeats * (60000 / song.bpm);
  return Math.min(MAX_VISIBLE_MS, Math.max(MIN_VISIBLE_MS, visibleMs));
}

/** Returns the notes that can be on screen before `scrollMs` takes its next step. */
export function listVisibleNotes(notes, scrollMs, visibleMs) {
  const fromMs = scrollMs - SCROLL_STEP_MS;
  const toMs = scrollMs + visibleMs + 2 * SCROLL_STEP_MS;
  return notes
    .filter((note) => note.endMs > fromMs && note.startMs < toMs && note.role !== 'unison')
    .slice(0, MAX_MOUNTED_NOTE_COUNT);
}
