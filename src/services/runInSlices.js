const DEFAULT_SLICE_DURATION_MS = 24;

/**
 * Runs a steps generator, returning to the event loop between time slices so that the UI can draw.
 * Rejects once `signal` is aborted.
 */
export async function runInSlices(
  steps,
  { clock, signal, onProgress, sliceDurationMs = DEFAULT_SLICE_DURATION_MS }
) {
  let sliceStartMs = clock.now();
  let step = steps.next();
  while (!step.done) {
    if (clock.now() - sliceStartMs >= sliceDurationMs) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = clock.now();
    }
    if (signal?.aborted) throw new Error('The computation was aborted');
    step = steps.next();
  }
  return step.value;
}
