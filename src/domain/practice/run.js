import { listClicks, listCountInClicks } from './metronome';
import { CHORD_TOLERANCE_MS } from './noteRoles';
import { createNoteWindow } from './noteWindow';
import { createTimedMatcher, NEAR_MISS_WINDOW_MS } from './timedMatcher';
import { createTimeline } from './timeline';
import { createTransport } from './transport';
import { createWaitMatcher } from './waitMatcher';

/** Score time ahead of the cursor for which notes are loaded. */
const LOOK_AHEAD_MS = 6000;

/** Real time before the first count-in click, and before the first note without a count-in. */
const COUNT_IN_DELAY_MS = 400;
const SILENT_LEAD_IN_MS = 1500;

/** Real time before the first note where the player has nothing to play: the first chunk is mixed in it. */
const LISTEN_LEAD_IN_MS = 700;

const POSITION_EPSILON_MS = 0.01;

/**
 * One uninterrupted playback of the lesson, from `startBar` under fixed `rules` (see `assignRoles`), loop
 * and mode. A seek or a change to any of them starts a new run. Every `timeMs` is monotonic clock time.
 *
 * `fromBarIndex` chooses among the repeats of `startBar` (see `findWrittenBar`).
 * `deliveryDelayMs` is the longest time between a key press and its event. `onBarEnd(playedBar)` fires
 * once every note of a bar is judged; the other callbacks are the matchers'.
 */
export function createRun({
  lesson,
  startBar,
  fromBarIndex,
  loop,
  waitMode,
  tempoPct,
  rules,
  deliveryDelayMs = 0,
  onJudgement,
  onExtra,
  onBarEnd,
}) {
  const timeline = createTimeline(lesson, loop);
  const startBarIndex = timeline.findWrittenBar(startBar, fromBarIndex);
  let openBar = timeline.getPlayedBar(startBarIndex);
  let resumeMs = openBar.startMs;
  let countInClicks = [];
  const queuedClicks = [];
  const queuedNotes = [];

  const transport = createTransport({ positionMs: resumeMs, rate: tempoPct / 100 });
  const getRate = () => transport.getState().rate;
  const matcher = (waitMode ? createWaitMatcher : createTimedMatcher)({
    onJudgement(judgement) {
      noteWindow.setResult(judgement.note, judgement.result);
      onJudgement(judgement);
    },
    onExtra,
    onChordEnd: handleChordEnd,
  });
  const noteWindow = createNoteWindow({ timeline, startBarIndex, rules, onBarLoad: handleBarLoad });

  function handleBarLoad(playedBar, notes) {
    notes.forEach(matcher.addNote);
    if (!waitMode) return;
    queuedClicks.push(...listClicks(lesson, playedBar));
    queuedNotes.push(...notes.filter((note) => note.role === 'otherHand'));
  }

  function loadAhead(positionMs, timeMs) {
    noteWindow.loadUntil(positionMs + LOOK_AHEAD_MS);
    if (!waitMode) return;
    const limitMs = matcher.getFirstPendingNote()?.startMs ?? noteWindow.getLoadedUntil();
    transport.setLimit(limitMs, timeMs);
  }

  function dequeueBefore(queue, positionMs) {
    let count = 0;
    while (count < queue.length && queue[count].startMs < positionMs) count += 1;
    return queue.splice(0, count);
  }

  /** Continues from the chord. If it was played early, the cues that the jump passes stay silent. */
  function handleChordEnd(startMs, timeMs) {
    dequeueBefore(queuedClicks, startMs - CHORD_TOLERANCE_MS);
    dequeueBefore(queuedNotes, startMs - CHORD_TOLERANCE_MS);
    transport.runFrom(startMs, timeMs);
    loadAhead(startMs, timeMs);
  }

  function endBarsBefore(positionMs) {
    while (openBar && openBar.endMs <= positionMs + POSITION_EPSILON_MS) {
      const endedBar = openBar;
      openBar = timeline.getPlayedBar(endedBar.barIndex + 1);
      onBarEnd(endedBar);
    }
  }

  /** Returns the played bar under the cursor. A lead-in belongs to the bar that it leads to. */
  function getCurrentBar(timeMs) {
    const positionMs = Math.max(resumeMs, transport.getPosition(timeMs));
    return timeline.getPlayedBar(timeline.findBarIndex(positionMs + POSITION_EPSILON_MS));
  }

  function advance(timeMs) {
    const positionMs = transport.getPosition(timeMs);
    loadAhead(positionMs, timeMs);
    if (waitMode) {
      matcher.expireNotes(positionMs - LOOK_AHEAD_MS);
      endBarsBefore(positionMs);
    } else {
      const deliveredMs = positionMs - deliveryDelayMs * getRate();
      matcher.expireNotes(deliveredMs, getRate());
      endBarsBefore(deliveredMs - NEAR_MISS_WINDOW_MS * getRate());
    }
    noteWindow.discardBefore(getCurrentBar(timeMs).barIndex);
  }

  /** Starts or resumes. Timed playing first rewinds by a count-in or a silent lead-in. */
  function play(timeMs, { hasCountIn }) {
    countInClicks =
      hasCountIn && !waitMode ? listCountInClicks(lesson, getCurrentBar(timeMs), resumeMs) : [];
    if (countInClicks.length > 0) {
      transport.runFrom(countInClicks[0].startMs, timeMs + COUNT_IN_DELAY_MS);
    } else {
      const leadInMs = rules.hands === 'none' ? LISTEN_LEAD_IN_MS : SILENT_LEAD_IN_MS;
      transport.runFrom(resumeMs, timeMs + (waitMode ? 0 : leadInMs));
    }
  }

  /** Starts with the first pending note at `timeMs`, for a player who begins by playing it. */
  function playFromFirstNote(timeMs) {
    countInClicks = [];
    transport.runFrom(waitMode ? resumeMs : matcher.getFirstPendingNote().startMs, timeMs);
  }

  /** Stops at the first note that can still be hit, so that a pause costs no note. */
  function pause(timeMs) {
    advance(timeMs);
    const positionMs = Math.max(resumeMs, transport.getPosition(timeMs));
    if (!waitMode) matcher.flushNotes(positionMs - deliveryDelayMs * getRate(), getRate());
    resumeMs = Math.min(positionMs, matcher.getFirstPendingNote()?.startMs ?? Infinity);
    countInClicks = [];
    transport.stopAt(resumeMs);
    const isEveryNoteJudged =
      noteWindow.getLoadedUntil() === Infinity && !matcher.getFirstPendingNote();
    endBarsBefore(isEveryNoteJudged ? Infinity : resumeMs);
  }

  function pressKey(pitch, timeMs) {
    const positionMs = transport.getPosition(timeMs);
    loadAhead(positionMs, timeMs);
    if (waitMode) matcher.pressKey(pitch, positionMs, timeMs);
    else if (positionMs >= resumeMs - NEAR_MISS_WINDOW_MS * getRate()) {
      matcher.pressKey(pitch, positionMs, getRate());
    }
  }

  /**
   * Wait mode: returns the clicks and other-hand notes that are due by `timeMs`, each once. A click
   * sounds on reaching an awaited chord; the other hand sounds only after the chord is played.
   */
  function dequeueDueCues(timeMs) {
    const dueMs = transport.getPosition(timeMs) + CHORD_TOLERANCE_MS;
    const awaitedMs = transport.getState().limitMs - CHORD_TOLERANCE_MS;
    return {
      clicks: dequeueBefore(queuedClicks, dueMs),
      notes: dequeueBefore(queuedNotes, Math.min(dueMs, awaitedMs)),
    };
  }

  loadAhead(resumeMs, 0);

  return {
    timeline,
    transport,
    waitMode,
    play,
    playFromFirstNote,
    pause,
    advance,
    pressKey,
    dequeueDueCues,
    getCurrentBar,
    getBars: noteWindow.getBars,
    getNotes: noteWindow.getNotes,
    getCountInClicks: () => countInClicks,
    getResumePosition: () => resumeMs,
    /** False for a loop pass that the run joined after its first bar. */
    isWholePass: (passIndex) => passIndex > 0 || startBarIndex === 0,
    isFinished: () => openBar === null,
    setTempo: (nextTempoPct, timeMs) => transport.setRate(nextTempoPct / 100, timeMs),
    skipChord: (timeMs) => waitMode && matcher.skipChord(timeMs),
  };
}
