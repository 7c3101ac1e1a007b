import { listDueNotes, listSoundingNotes } from './dueNotes';
import { CHORD_TOLERANCE_MS } from './noteRoles';

/** `scrollMs` moves in steps of this size, which bounds how often the mounted notes change. */
export const SCROLL_STEP_MS = 250;

function reuseIfEqual(notes, previousNotes) {
  const isEqual =
    notes.length === previousNotes?.length &&
    notes.every((note, index) => note === previousNotes[index]);
  return isEqual ? previousNotes : notes;
}

function getCountInNumber(run, positionMs) {
  if (positionMs >= run.getResumePosition()) return null;
  const passedClicks = run.getCountInClicks().filter((click) => click.startMs <= positionMs);
  return passedClicks[passedClicks.length - 1]?.count ?? null;
}

/**
 * Returns what the screen shows of `run` at `timeMs`. A field keeps its identity from `previousView`
 * while its content is the same, and none changes from frame to frame.
 */
export function getRunView(run, timeMs, previousView, { isListening }) {
  const motion = run.transport.getState();
  const positionMs = run.transport.getPosition(timeMs);
  const playedBar = run.getCurrentBar(timeMs);
  const isSameBar =
    previousView.timeline === run.timeline &&
    previousView.playedBar.barIndex === playedBar.barIndex;
  const dueNotes = isListening ? listSoundingNotes(run, timeMs) : listDueNotes(run, timeMs);
  return {
    timeline: run.timeline,
    motion,
    playedBar: isSameBar ? previousView.playedBar : playedBar,
    bars: run.getBars(),
    notes: run.getNotes(),
    scrollMs: Math.floor(positionMs / SCROLL_STEP_MS) * SCROLL_STEP_MS,
    dueNotes: reuseIfEqual(dueNotes, previousView.dueNotes),
    isWaiting:
      run.waitMode && dueNotes.length > 0 && dueNotes[0].startMs - positionMs < CHORD_TOLERANCE_MS,
    countInNumber: getCountInNumber(run, positionMs),
  };
}
