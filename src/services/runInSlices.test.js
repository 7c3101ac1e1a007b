import { createManualClock } from '../../dev/standIns/manualClock';
import { runInSlices } from './runInSlices';

function* takeSteps(clock) {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    clock.advance(10);
    yield progress;
  }
  return 'result';
}

test('progress is reported once a time slice', async () => {
  const clock = createManualClock();
  const onProgress = jest.fn();
  await runInSlices(takeSteps(clock), { clock, onProgress, sliceDurationMs: 20 });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('an abort stops the computation', async () => {
  const clock = createManualClock();
  const abortController = new AbortController();
  const result = runInSlices(takeSteps(clock), { clock, signal: abortController.signal });
  abortController.abort();
  await expect(result).rejects.toThrow('aborted');
});
