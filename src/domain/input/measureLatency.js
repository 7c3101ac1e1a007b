import { getMedian } from '../rhythm/statistics';

const MIN_MATCHED_CLICK_COUNT = 6;
const MAX_SPREAD_MS = 45;
const MAX_LEAD_MS = 150;
const MAX_LATENCY_MS = 500;

/** Returns how long after each click its note arrived, or `undefined`. Clicks are over 650 ms apart. */
export function listClickOffsets(clickTimesMs, noteTimesMs) {
  return clickTimesMs.map((clickMs) =>
    noteTimesMs
      .map((noteMs) => noteMs - clickMs)
      .find((offsetMs) => offsetMs >= -MAX_LEAD_MS && offsetMs <= MAX_LATENCY_MS)
  );
}

/** Returns `{latencyMs}`, the notes' delay after the clicks, or `{errorCode}`: `too_few_notes` or `uneven`. */
export function measureLatency(clickTimesMs, noteTimesMs) {
  const offsetsMs = listClickOffsets(clickTimesMs, noteTimesMs).filter(
    (offsetMs) => offsetMs !== undefined
  );
  if (offsetsMs.length < MIN_MATCHED_CLICK_COUNT) return { errorCode: 'too_few_notes' };

  const latencyMs = getMedian(offsetsMs);
  const spreadMs = getMedian(offsetsMs.map((offsetMs) => Math.abs(offsetMs - latencyMs)));
  if (spreadMs > MAX_SPREAD_MS) return { errorCode: 'uneven' };
  return { latencyMs: Math.max(0, Math.round(latencyMs)) };
}
