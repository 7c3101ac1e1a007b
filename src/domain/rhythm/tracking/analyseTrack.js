import { scaleProgress } from '../../steps';
import { describePulses, hasTernaryPulse } from './describePulses';
import { getSigmoid } from './network/layers';
import { runMeterNetwork } from './network/meterNetwork';
import { measurePulseFeatures } from './pulseFeatures';

const FEATURE_PROGRESS = 0.25;

/**
 * Yields progress, and returns `track` with its `pulses`, figures that sum them up, and the logits
 * that `runModel` gives for their features.
 */
export function* analyseTrack(passage, track, runModel = runMeterNetwork) {
  const { pulseTimes } = track;
  yield 0;
  const pulses = describePulses(passage.onsets, passage.accents, pulseTimes);
  yield 0;
  const features = yield* scaleProgress(measurePulseFeatures(passage, pulses), 0, FEATURE_PROGRESS);
  const logits = yield* scaleProgress(runModel(features), FEATURE_PROGRESS, 1);
  return {
    ...track,
    ...logits,
    pulses,
    periodSec: (pulseTimes[pulses.length] - pulseTimes[0]) / pulses.length,
    isTernary: hasTernaryPulse(pulses),
    onsetCount: passage.onsets.length,
    expectedBarCount: logits.downbeatLogits.reduce((sum, logit) => sum + getSigmoid(logit), 0),
  };
}
