/** Runs a generator that yields progress values to completion and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Delegates to `steps`, mapping its progress from 0..1 to `startProgress`..`endProgress`. */
export function* scaleProgress(steps, startProgress, endProgress) {
  let step = steps.next();
  while (!step.done) {
    yield startProgress + step.value * (endProgress - startProgress);
    step = steps.next();
  }
  return step.value;
}
