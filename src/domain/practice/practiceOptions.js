import { clampTempo } from './tempo';

/** Returns the loop between two bars, in either order, within a song of `barCount` bars. */
export function createLoop(firstBar, secondBar, barCount) {
  const clampBar = (bar) => Math.min(barCount, Math.max(1, bar));
  return [clampBar(Math.min(firstBar, secondBar)), clampBar(Math.max(firstBar, secondBar))];
}

export function isBarInLoop(loop, bar) {
  return loop !== null && bar >= loop[0] && bar <= loop[1];
}

/**
 * Returns the options with which Practice opens: `requested` over `remembered`, fitted to `lesson`, which
 * may have changed since they were saved. A start bar or a course lesson ignores a remembered loop.
 */
export function resolveOptions(lesson, remembered, requested) {
  const isLoopRemembered =
    requested.loop === undefined && !requested.startBar && !requested.lessonId;
  const loop = isLoopRemembered ? remembered.loop : requested.loop;
  const hands = requested.hands ?? remembered.hands;
  return {
    tempoPct: clampTempo(requested.tempoPct ?? remembered.tempoPct),
    hands: lesson.noteCounts[hands] === 0 ? 'both' : hands,
    waitMode: requested.waitMode ?? remembered.waitMode,
    metronome: remembered.metronome,
    loop: loop ? createLoop(loop[0], loop[1], lesson.bars.length) : null,
  };
}
