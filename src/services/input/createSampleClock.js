const WINDOW_BUFFER_COUNT = 30;

/**
 * Maps a position in an audio stream to the monotonic clock. A buffer can arrive late but never
 * early, so the earliest recent estimate of the stream's start is the best one. The window lets the
 * estimate follow clock drift and dropped buffers.
 */
export function createSampleClock(sampleRate) {
  let sampleCount = 0;
  let startEstimatesMs = [];

  function getTimeMs(streamTimeSec) {
    return Math.min(...startEstimatesMs) + 1000 * streamTimeSec;
  }

  /** Counts a buffer, and returns the `{startMs, endMs}` of its sound. */
  function addBuffer(bufferSampleCount, arrivalMs) {
    const startSec = sampleCount / sampleRate;
    sampleCount += bufferSampleCount;
    const endSec = sampleCount / sampleRate;
    const startEstimateMs = arrivalMs - 1000 * endSec;
    startEstimatesMs = [...startEstimatesMs.slice(1 - WINDOW_BUFFER_COUNT), startEstimateMs];
    return { startMs: getTimeMs(startSec), endMs: getTimeMs(endSec) };
  }

  return { addBuffer, getTimeMs };
}
