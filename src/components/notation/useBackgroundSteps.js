import { useEffect } from 'react';

const STEP_INTERVAL_MS = 16;

/** Runs the generator of `createSteps()` one step a frame. A new `createSteps` abandons the previous one. */
export function useBackgroundSteps(createSteps) {
  useEffect(() => {
    const steps = createSteps();
    const intervalId = setInterval(() => {
      if (steps.next().done) clearInterval(intervalId);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [createSteps]);
}
