import { CHORD_TOLERANCE_MS } from './noteRoles';
import { createUnscoredNotes } from './unscoredNotes';

/** After this many wrong keys, the awaited keys are emphasised and named. */
export const WRONG_KEYS_BEFORE_HINT = 2;

/** Real time within which the presses of one chord arrive. */
const CHORD_SPREAD_MS = 150;

/** Score time around the awaited chord and the one before it in which unscored notes may be played. */
const UNSCORED_MARGIN_MS = 350;

/**
 * Matches key presses to the awaited chord by pitch alone. The callbacks are those of
 * `createTimedMatcher`, with `onChordEnd(startMs, timeMs)` once every note of the chord is judged.
 */
export function createWaitMatcher({ onJudgement, onExtra, onChordEnd }) {
  const unscoredNotes = createUnscoredNotes();
  const pending = [];
  let chordPresses = [];
  let previousChord = { startMs: -Infinity, endTimeMs: -Infinity, presses: [] };

  function listAwaitedNotes() {
    let count = 0;
    while (
      count < pending.length &&
      pending[count].startMs - pending[0].startMs < CHORD_TOLERANCE_MS
    ) {
      count += 1;
    }
    return pending.slice(0, count);
  }

  function judgeNote(note, result, timeMs) {
    const isLastOfChord = listAwaitedNotes().length === 1;
    pending.splice(pending.indexOf(note), 1);
    chordPresses.push({ pitch: note.pitch, timeMs });
    onJudgement({ note, result, offsetMs: null });
    if (!isLastOfChord) return;
    previousChord = { startMs: note.startMs, endTimeMs: timeMs, presses: chordPresses };
    chordPresses = [];
    onChordEnd(note.startMs, timeMs);
  }

  /**
   * A player who gets part of a chord wrong strikes the whole chord again. The keys that already counted
   * then arrive just before or just after the one that completes it, and are not wrong keys.
   */
  function isRestruck(pitch, timeMs) {
    if (chordPresses.some((press) => press.pitch === pitch)) return true;
    const { endTimeMs, presses } = previousChord;
    return (
      timeMs - endTimeMs < CHORD_SPREAD_MS &&
      presses.some((press) => press.pitch === pitch && endTimeMs - press.timeMs > CHORD_SPREAD_MS)
    );
  }

  function pressKey(pitch, positionMs, timeMs) {
    const awaitedNotes = listAwaitedNotes();
    const note = awaitedNotes.find((awaited) => awaited.pitch === pitch);
    if (note) {
      judgeNote(note, 'hit', timeMs);
      return;
    }
    const toMs = (awaitedNotes[0]?.startMs ?? positionMs) + UNSCORED_MARGIN_MS;
    const fromMs = previousChord.startMs - UNSCORED_MARGIN_MS;
    if (isRestruck(pitch, timeMs) || unscoredNotes.hasOnset(pitch, fromMs, toMs)) return;
    awaitedNotes.sort((a, b) => Math.abs(a.pitch - pitch) - Math.abs(b.pitch - pitch));
    onExtra({ pitch, reason: 'wrongKey', nearestNote: awaitedNotes[0] ?? null });
  }

  return {
    pressKey,
    addNote: (note) => (note.isScored ? pending.push(note) : unscoredNotes.add(note)),
    /** Discards unscored notes before `positionMs`. A scored note never expires. */
    expireNotes: unscoredNotes.discardBefore,
    /** Counts the rest of the awaited chord as missed. */
    skipChord: (timeMs) => listAwaitedNotes().forEach((note) => judgeNote(note, 'missed', timeMs)),
    getFirstPendingNote: () => pending[0] ?? null,
  };
}
