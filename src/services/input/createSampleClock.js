const WINDOW_BUFFER_COUNT = 30;

/**
 * Maps a position in an audio stream to the monotonic clock. A buffer can arrive late but never
 * early, so the earliest recent estimate of the stream's start is the best one. The window lets the
 * estimate follow clock drift and dropped buffers.
 */
export function createSampleClock(sampleRate) {
  let sampleCount = 0;
  let startEstimatesMs = [];

  return {
    addBuffer(bufferSampleCount, arrivalMs) {
      sampleCount += bufferSampleCount;
      const startMs = arrivalMs - (1000 * sampleCount) / sampleRate;
      startEstimatesMs = [...startEstimatesMs.slice(1 - WINDOW_BUFFER_COUNT), startMs];
    },
    getTimeMs: (streamTimeSec) => Math.min(...startEstimatesMs) + 1000 * streamTimeSec,
  };
}
