import { createUnscoredNotes } from './unscoredNotes';

/** A key press within this many real milliseconds of a note is a hit. */
export const HIT_WINDOW_MS = 150;

/** The right key within this many real milliseconds explains a miss as early or late. */
export const NEAR_MISS_WINDOW_MS = 350;

const TIME_EPSILON_MS = 1e-3;

/**
 * Matches key presses to notes by pitch and time. Positions are in score time, and `rate` (tempo / 100)
 * converts the real-time windows to it.
 *
 * `onJudgement({note, result, offsetMs})` fires once for each scored note. `result` is `'hit'`, or the
 * reason for a miss: `'early'`, `'late'`, `'wrongKey'` or `'missed'`. `offsetMs` is real time, positive
 * when late. `onExtra({pitch, reason, nearestNote})` fires for a press that matches no note.
 */
export function createTimedMatcher({ onJudgement, onExtra }) {
  const unscoredNotes = createUnscoredNotes();
  const pending = [];

  function findNearest(positionMs, windowMs, getCost) {
    let nearest = null;
    let lowestCost = Infinity;
    for (const entry of pending) {
      const distanceMs = Math.abs(entry.note.startMs - positionMs);
      if (distanceMs <= windowMs + TIME_EPSILON_MS) {
        const cost = getCost(entry.note, distanceMs);
        if (cost < lowestCost) {
          nearest = entry;
          lowestCost = cost;
        }
      } else if (entry.note.startMs > positionMs) break;
    }
    return nearest;
  }

  function pressKey(pitch, positionMs, rate = 1) {
    const windowMs = NEAR_MISS_WINDOW_MS * rate;
    const samePitch = findNearest(positionMs, windowMs, (note, distanceMs) =>
      note.pitch === pitch ? distanceMs : Infinity
    );
    const offsetMs = samePitch ? (positionMs - samePitch.note.startMs) / rate : Infinity;
    if (Math.abs(offsetMs) <= HIT_WINDOW_MS + TIME_EPSILON_MS) {
      pending.splice(pending.indexOf(samePitch), 1);
      onJudgement({ note: samePitch.note, result: 'hit', offsetMs });
      return;
    }
    if (unscoredNotes.hasOnset(pitch, positionMs - windowMs, positionMs + windowMs)) return;

    const nearest =
      samePitch ?? findNearest(positionMs, windowMs, (note) => Math.abs(note.pitch - pitch));
    let reason = 'wrongKey';
    if (samePitch) reason = offsetMs < 0 ? 'early' : 'late';
    if (nearest && (samePitch || nearest.missReason === 'missed')) nearest.missReason = reason;
    onExtra({ pitch, reason, nearestNote: nearest?.note ?? null });
  }

  function missNotesBefore(positionMs) {
    while (pending.length > 0 && pending[0].note.startMs < positionMs) {
      const { note, missReason } = pending.shift();
      onJudgement({ note, result: missReason, offsetMs: null });
    }
  }

  return {
    pressKey,
    /** Adds a note. Notes arrive in `startMs` order. */
    addNote(note) {
      if (note.isScored) pending.push({ note, missReason: 'missed' });
      else unscoredNotes.add(note);
    },
    /** Judges the notes that no press after `positionMs` can hit or explain. */
    expireNotes(positionMs, rate = 1) {
      missNotesBefore(positionMs - NEAR_MISS_WINDOW_MS * rate);
      unscoredNotes.discardBefore(positionMs - NEAR_MISS_WINDOW_MS * rate);
    },
    /** Judges the notes that can no longer be hit at `positionMs`, when playing stops there. */
    flushNotes: (positionMs, rate = 1) => missNotesBefore(positionMs - HIT_WINDOW_MS * rate),
    getFirstPendingNote: () => pending[0]?.note ?? null,
  };
}
