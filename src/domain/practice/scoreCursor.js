const UPCOMING_BAR_COUNT = 24;
const PATH_STEP_BEATS = 0.5;

/**
 * Returns `{positionsMs, beats}`: points between which the written beat is linear in the position. They
 * cover `playedBar`, and the next bar unless that follows a jump.
 */
export function getCursorPath(lesson, timeline, playedBar) {
  const { startBeat, startMs } = lesson.bars[playedBar.bar - 1];
  const isNextAdjacent = timeline.getPlayedBar(playedBar.barIndex + 1)?.bar === playedBar.bar + 1;
  const lastBar = lesson.bars[isNextAdjacent ? playedBar.bar : playedBar.bar - 1];
  const endBeat = lastBar.startBeat + lastBar.durationBeats;
  const beats = [];
  for (let beat = startBeat; beat < endBeat; beat += PATH_STEP_BEATS) beats.push(beat);
  beats.push(endBeat);
  const positionsMs = beats.map(
    (beat) => playedBar.startMs + lesson.convertBeatToMs(beat) - startMs
  );
  return { positionsMs, beats };
}

/** Returns the written bars that are played after `playedBar`, in order. */
export function listUpcomingBars(timeline, playedBar) {
  return Array.from(
    { length: UPCOMING_BAR_COUNT },
    (_, index) => timeline.getPlayedBar(playedBar.barIndex + index + 1)?.bar
  ).filter(Boolean);
}

/** Returns `[noteId, result]` for the notes judged since the last jump, such as a repeat. */
export function listPassResults(notes, playedBar) {
  const barShift = playedBar.barIndex - playedBar.bar;
  return notes
    .filter((note) => note.result && note.barIndex - note.bar === barShift)
    .map((note) => [note.id, note.result]);
}
