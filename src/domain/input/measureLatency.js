const MIN_MATCHED_CLICK_COUNT = 6;
const MAX_SPREAD_MS = 45;
const MAX_LEAD_MS = 150;
const MAX_LATENCY_MS = 500;

function getMedian(values) {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/**
 * Measures how long after the clicks the notes arrived. Returns `{latencyMs}`, or `{errorCode}`:
 * `too_few_notes` or `uneven`. Clicks are more than 650 ms apart.
 */
export function measureLatency(clickTimesMs, noteTimesMs) {
  const offsetsMs = clickTimesMs
    .map((clickMs) =>
      noteTimesMs
        .map((noteMs) => noteMs - clickMs)
        .find((offsetMs) => offsetMs >= -MAX_LEAD_MS && offsetMs <= MAX_LATENCY_MS)
    )
    .filter((offsetMs) => offsetMs !== undefined);
  if (offsetsMs.length < MIN_MATCHED_CLICK_COUNT) return { errorCode: 'too_few_notes' };

  const latencyMs = getMedian(offsetsMs);
  const spreadMs = getMedian(offsetsMs.map((offsetMs) => Math.abs(offsetMs - latencyMs)));
  if (spreadMs > MAX_SPREAD_MS) return { errorCode: 'uneven' };
  return { latencyMs: Math.max(0, Math.round(latencyMs)) };
}
