import { BEAT_EPSILON, getBarBeats, getPulseBeats, getPulseCount } from '../music/meter';

/**
 * Returns the quarter notes that a short bar lacks before its first beat: for the opening pickup, and
 * for the second half of a bar that a repeat sign splits.
 */
function getMissingBeats(lesson, bar) {
  const { durationBeats, timeSig } = lesson.bars[bar - 1];
  const missingBeats = getBarBeats(timeSig) - durationBeats;
  if (missingBeats < BEAT_EPSILON || lesson.bars.length === 1) return 0;
  if (bar === 1) return missingBeats;
  const previousBeats = lesson.bars[bar - 2].durationBeats;
  return Math.abs(previousBeats - missingBeats) < BEAT_EPSILON ? missingBeats : 0;
}

/** Returns the clicks of `playedBar` as `{startMs, isAccent}`: one per pulse of its meter. */
export function listClicks(lesson, playedBar) {
  const { startBeat, startMs, durationBeats, timeSig } = lesson.bars[playedBar.bar - 1];
  const pulseBeats = getPulseBeats(timeSig);
  const missingBeats = getMissingBeats(lesson, playedBar.bar);
  const clicks = [];
  for (let pulseIndex = 0; ; pulseIndex += 1) {
    const offsetBeats = pulseIndex * pulseBeats - missingBeats;
    if (offsetBeats > durationBeats - BEAT_EPSILON) return clicks;
    if (offsetBeats > -BEAT_EPSILON) {
      clicks.push({
        startMs: playedBar.startMs + lesson.convertBeatToMs(startBeat + offsetBeats) - startMs,
        isAccent: pulseIndex % getPulseCount(timeSig) === 0,
      });
    }
  }
}

/**
 * Returns the clicks that lead to `positionMs` in `playedBar`, as `{startMs, isAccent, count}`. They
 * start on a downbeat, on the bar's own grid, and hold at least two pulses and half a bar.
 */
export function listCountInClicks(lesson, playedBar, positionMs) {
  const { startBeat, startMs, timeSig } = lesson.bars[playedBar.bar - 1];
  const pulseBeats = getPulseBeats(timeSig);
  const pulseCount = getPulseCount(timeSig);
  const probeBeats = 0.25;
  const msPerBeat = (lesson.convertBeatToMs(startBeat + probeBeats) - startMs) / probeBeats;
  const pulseMs = pulseBeats * msPerBeat;
  const downbeatMs = playedBar.startMs - getMissingBeats(lesson, playedBar.bar) * msPerBeat;
  const elapsedPulseCount = Math.ceil((positionMs - downbeatMs) / pulseMs - BEAT_EPSILON);

  let clickCount = elapsedPulseCount % pulseCount;
  while (clickCount < Math.max(2, pulseCount / 2)) clickCount += pulseCount;
  return Array.from({ length: clickCount }, (_, index) => ({
    startMs: downbeatMs + (elapsedPulseCount - clickCount + index) * pulseMs,
    isAccent: index % pulseCount === 0,
    count: (index % pulseCount) + 1,
  }));
}
