import { assertWithinLimit, MAX_BAR_COUNT } from '../music/limits';
import { BEAT_EPSILON, getBarBeats, getPickupBeats } from '../music/meter';
import { roundBeats } from '../music/notes';

/**
 * Returns `{startBeat, durationBeats, timeSig}` for the bars from the first meter to `endBeat`.
 * Each entry of the sorted `meters` starts a bar, and cuts short any bar that it interrupts.
 */
export function layOutBars(meters, endBeat) {
  const bars = [];
  meters.forEach(({ startBeat: meterBeat, timeSig }, index) => {
    const barBeats = getBarBeats(timeSig);
    const nextMeterBeat = meters[index + 1]?.startBeat ?? Infinity;
    const spanBeats = Math.min(nextMeterBeat, endBeat) - meterBeat;
    const barCount = Math.ceil((spanBeats - BEAT_EPSILON) / barBeats);
    assertWithinLimit('Bar count', bars.length + barCount, MAX_BAR_COUNT);
    for (let barIndex = 0; barIndex < barCount; barIndex++) {
      const startBeat = roundBeats(meterBeat + barIndex * barBeats);
      const durationBeats = roundBeats(Math.min(barBeats, nextMeterBeat - startBeat));
      bars.push({ startBeat, durationBeats, timeSig });
    }
  });
  return bars;
}

/** Sets `displayNumber`, counting from 0 where the first bar is a pickup. */
export function numberBars(barTable) {
  const firstNumber = getPickupBeats(barTable) > 0 ? 0 : 1;
  barTable.forEach((bar, index) => (bar.displayNumber = firstNumber + index));
}
