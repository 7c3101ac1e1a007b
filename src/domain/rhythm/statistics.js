// Math.log and Math.exp differ in the last bit between engines, so the rhythm code uses neither.

/** A bounded stand-in for `log(value / reference)`: within 4% of it for ratios from 1/2 to 2. */
export function getRelativeChange(value, reference) {
  return (2 * (value - reference)) / (value + reference);
}

export function getMean(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return values.length > 0 ? sum / values.length : 0;
}

export function getMedian(values) {
  return [...values].sort((left, right) => left - right)[values.length >> 1];
}

export function getWeightedSum(values, weights) {
  let sum = 0;
  for (const name in weights) sum += weights[name] * values[name];
  return sum;
}

/** Returns each value minus the mean of the values within `radius` indexes of it. */
export function subtractLocalMean(values, radius) {
  const sums = new Float64Array(values.length + 1);
  for (let index = 0; index < values.length; index++) sums[index + 1] = sums[index] + values[index];
  const result = new Float64Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const startIndex = index > radius ? index - radius : 0;
    const endIndex = index + radius < values.length ? index + radius + 1 : values.length;
    result[index] = values[index] - (sums[endIndex] - sums[startIndex]) / (endIndex - startIndex);
  }
  return result;
}

/** Returns the element-wise sum of the named `series`, each multiplied by its weight. */
export function mixSeries(series, weights, length) {
  const result = new Float64Array(length);
  for (const name in weights) {
    const values = series[name];
    const weight = weights[name];
    for (let index = 0; index < length; index++) result[index] += weight * values[index];
  }
  return result;
}
