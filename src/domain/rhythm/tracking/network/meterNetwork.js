import { getMean } from '../../statistics';
import { applyLayer, getSigmoid, rectify } from './layers';

// training/rhythm/network.py defines the same network, with the same names.

const COMB_LAGS = [2, 3, 4, 6, 8, 12];
const COMB_REACH = 4;
const BAR_LAGS = [1, 2, 3, 4, 6, 8, 9, 12];
// The estimate sees one pulse, so its logits are smaller than those that the bar costs expect.
const ESTIMATE_GAIN = 1.5;
const STEP_PULSE_COUNT = 128;

/** As `rows.map(transform)`, and yields `progress` at intervals. */
function* mapRows(rows, progress, transform) {
  const results = [];
  for (let index = 0; index < rows.length; index++) {
    results.push(transform(rows[index], index));
    if (index % STEP_PULSE_COUNT === STEP_PULSE_COUNT - 1) yield progress;
  }
  return results;
}

function getColumnMeans(rows) {
  const sums = rows[0].map(() => 0);
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    for (let index = 0; index < row.length; index++) sums[index] += row[index];
  }
  return sums.map((sum) => sum / rows.length);
}

/** The mean product of `left` and of `right` from `lag` indexes later, which is 0 past its end. */
function correlate(left, right, lag) {
  let sum = 0;
  for (let index = lag; index < right.length; index++) sum += left[index - lag] * right[index];
  return sum / left.length;
}

/**
 * Returns for each index the mean of `signal` at the COMB_REACH multiples of `lag` on each side.
 */
function applyComb(signal, lag) {
  // sums[index] adds up signal[index], signal[index - lag], and so on.
  const reach = COMB_REACH * lag;
  const sums = new Float64Array(signal.length + reach);
  sums.set(signal);
  for (let index = lag; index < sums.length; index++) sums[index] += sums[index - lag];
  const means = signal.slice();
  for (let index = 0; index < signal.length; index++) {
    const earlierSum = index < reach + lag ? 0 : sums[index - reach - lag];
    means[index] = (sums[index + reach] - earlierSum - signal[index]) / (2 * COMB_REACH);
  }
  return means;
}

/** Returns a series for each output of the layer `signals`, with its mean subtracted. */
function* extractSignals(contexts) {
  const rows = yield* mapRows(contexts, 0.6, (context) => applyLayer('signals', context));
  return getColumnMeans(rows).map((mean, index) => rows.map((row) => row[index] - mean));
}

/**
 * Yields progress, and returns the network's logits for the feature vectors of a pulse track:
 * `downbeatLogits` and `strongLogits` (a downbeat or the middle of a bar) for each pulse, and
 * `groupingLogits` for each of GROUPINGS, which are all low if the track is wrong.
 */
export function* runMeterNetwork(features) {
  const embeddings = yield* mapRows(features, 0, (row) => rectify(applyLayer('embedding', row)));
  const padding = embeddings[0].map(() => 0);
  const contexts = yield* mapRows(embeddings, 0.3, (row, index) => {
    const neighbours = (embeddings[index - 1] ?? padding).concat(
      row,
      embeddings[index + 1] ?? padding
    );
    return rectify(applyLayer('context', neighbours));
  });
  const signals = yield* extractSignals(contexts);
  const combs = COMB_LAGS.flatMap((lag) => signals.map((signal) => applyComb(signal, lag)));
  yield 0.7;

  const statistics = [
    ...[features, embeddings, contexts].flatMap(getColumnMeans),
    ...combs.map((comb, index) => correlate(comb, signals[index % signals.length], 0)),
    ...[0, 1].flatMap((lag) => signals.map((signal) => correlate(signal, signal, lag))),
  ];
  const summary = rectify(applyLayer('summary', statistics));
  const gates = applyLayer('gates', summary).map((logit) => 2 * getSigmoid(logit));
  const offsets = applyLayer('offsets', summary);
  yield 0.7;

  const states = yield* mapRows(contexts, 0.7, (context, pulseIndex) => {
    const inputs = context.slice();
    for (let index = 0; index < combs.length; index++)
      inputs.push(combs[index][pulseIndex] * gates[index]);
    const outputs = applyLayer('level_hidden', inputs);
    for (let index = 0; index < outputs.length; index++) outputs[index] += offsets[index];
    return rectify(outputs);
  });
  const levels = yield* mapRows(states, 1, (state) => applyLayer('levels', state));
  const downbeatLogits = levels.map((logits) => logits[0]);

  const downbeats = downbeatLogits.map(getSigmoid);
  const scale = 3 / (getMean(downbeats) + 0.01);
  const recurrence = BAR_LAGS.map((lag) => scale * correlate(downbeats, downbeats, lag));
  const hidden = rectify(
    applyLayer('grouping_hidden', summary.concat(getColumnMeans(states), recurrence))
  );
  return {
    downbeatLogits,
    strongLogits: levels.map((logits) => logits[1]),
    groupingLogits: applyLayer('groupings', hidden),
  };
}

/** Yields progress, and returns `{downbeatLogits}` from one linear layer, which is much faster. */
export function* estimateDownbeats(features) {
  const estimateLogit = (row) => ESTIMATE_GAIN * applyLayer('estimate', row)[0];
  return { downbeatLogits: yield* mapRows(features, 0, estimateLogit) };
}
