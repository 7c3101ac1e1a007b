import { findFloorIndex } from '../music/tempo';

function listLoopBars([firstBar, lastBar]) {
  return Array.from({ length: lastBar - firstBar + 1 }, (_, index) => firstBar + index);
}

/**
 * Lays the bars to play end to end: the lesson's `playOrder`, or `loop` (`[a, b]`) without end.
 * A `barIndex` counts played bars from 0, across loop passes. Notes are built per bar on request, so
 * no operation depends on the song's note count.
 */
export function createTimeline(lesson, loop = null) {
  let passDurationMs = 0;
  const passBars = (loop ? listLoopBars(loop) : lesson.playOrder).map((bar) => {
    const startMs = passDurationMs;
    passDurationMs += lesson.bars[bar - 1].durationMs;
    return { bar, startMs };
  });
  const barStartsMs = passBars.map(({ startMs }) => startMs);
  const barCount = loop ? Infinity : passBars.length;

  /** Returns `{barIndex, bar, passIndex, startMs, endMs}`, or `null` past the end. */
  function getPlayedBar(barIndex) {
    if (barIndex >= barCount) return null;
    const passIndex = Math.floor(barIndex / passBars.length);
    const { bar, startMs: offsetMs } = passBars[barIndex % passBars.length];
    const startMs = passIndex * passDurationMs + offsetMs;
    return { barIndex, bar, passIndex, startMs, endMs: startMs + lesson.bars[bar - 1].durationMs };
  }

  /** Returns the index of the bar that holds `positionMs`, clamped to the timeline. */
  function findBarIndex(positionMs) {
    const passIndex = loop ? Math.max(0, Math.floor(positionMs / passDurationMs)) : 0;
    const offsetMs = positionMs - passIndex * passDurationMs;
    return passIndex * passBars.length + findFloorIndex(barStartsMs, offsetMs);
  }

  /**
   * Returns the index at which the written `bar` is played, or 0 if it never is. A repeated bar is searched for
   * from `fromBarIndex` in the direction in which it is written, so that a seek stays in the same repeat.
   */
  function findWrittenBar(bar, fromBarIndex = 0) {
    const bars = passBars.map((passBar) => passBar.bar);
    const nearIndex =
      bar <= bars[fromBarIndex]
        ? bars.lastIndexOf(bar, fromBarIndex)
        : bars.indexOf(bar, fromBarIndex);
    return nearIndex >= 0 ? nearIndex : Math.max(0, bars.indexOf(bar));
  }

  /** Cuts a tied note at the first jump, so that a tie into one ending stays out of the other. */
  function clipAtJump(playedBar, endMs) {
    let current = playedBar;
    while (current.endMs < endMs) {
      const next = getPlayedBar(current.barIndex + 1);
      if (next?.bar !== current.bar + 1) return current.endMs;
      current = next;
    }
    return endMs;
  }

  /** Returns the notes that start in `playedBar`, sorted by `startMs`. `key` is unique. */
  function listNotes(playedBar) {
    const { barIndex, bar, passIndex } = playedBar;
    const writtenBar = lesson.bars[bar - 1];
    const shiftMs = playedBar.startMs - writtenBar.startMs;
    return writtenBar.notes.map((note) => ({
      key: `${barIndex}:${note.id}`,
      id: note.id,
      pitch: note.pitch,
      spelling: note.spelling,
      hand: note.hand,
      finger: note.finger,
      bar,
      barIndex,
      passIndex,
      startMs: shiftMs + lesson.convertBeatToMs(note.startBeat),
      endMs: clipAtJump(
        playedBar,
        shiftMs + lesson.convertBeatToMs(note.startBeat + note.durationBeats)
      ),
    }));
  }

  return {
    durationMs: loop ? Infinity : passDurationMs,
    getPlayedBar,
    findBarIndex,
    findWrittenBar,
    listNotes,
  };
}
