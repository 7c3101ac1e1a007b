import { LOOKAHEAD_SEC } from './spectrogram';

/** How far the judged audio trails the newest sample. Event times are not affected by it. */
export const DETECTOR_DELAY_MS = Math.round(LOOKAHEAD_SEC * 1000);

// With 100 ms buffers, a note is expected for 50-150 ms on either side of its time. So weak evidence
// is accepted only inside the hit window, and never becomes an extra.
const MARGIN_MS = 50;

/**
 * Returns the pitches to expect while the buffer from `bufferStartMs` to `bufferEndMs` is analysed.
 *
 * @param {{pitch: number, timeMs: number | null, isNext?: boolean}[]} expectedNotes A note with no
 *   `timeMs` is awaited, unless `isNext` marks it as part of the chord after the awaited one.
 */
export function selectExpectedPitches(expectedNotes, bufferStartMs, bufferEndMs) {
  const fromMs = bufferStartMs - DETECTOR_DELAY_MS - MARGIN_MS;
  const toMs = bufferEndMs - DETECTOR_DELAY_MS + MARGIN_MS;
  return expectedNotes
    .filter(({ timeMs, isNext }) =>
      timeMs === null ? !isNext : timeMs >= fromMs && timeMs <= toMs
    )
    .map(({ pitch }) => pitch);
}
