import weights from './meterNetwork.generated.json';

const BLOCK_SIZE = 8;
const MAX_LOGIT = 9.8;

const layersByName = new Map();

/**
 * Splits a layer into blocks of 8 outputs, each with the weights of one input side by side. An
 * interpreter then reads each input once for 8 sums that stay in local variables.
 */
function packLayer(name) {
  const rows = weights[`${name}.weight`];
  const biases = weights[`${name}.bias`];
  const blocks = [];
  for (let start = 0; start < rows.length; start += BLOCK_SIZE) {
    const outputs = Array.from({ length: BLOCK_SIZE }, (_, offset) => start + offset);
    blocks.push({
      biases: outputs.map((output) => biases[output] ?? 0),
      columns: rows[0].map((_, input) => outputs.map((output) => rows[output]?.[input] ?? 0)),
    });
  }
  return { blocks, zeros: new Array(blocks.length * BLOCK_SIZE).fill(0), outputCount: rows.length };
}

/** Returns the outputs of the linear layer `name` for the vector `inputs`. */
export function applyLayer(name, inputs) {
  if (!layersByName.has(name)) layersByName.set(name, packLayer(name));
  const { blocks, zeros, outputCount } = layersByName.get(name);
  const inputCount = inputs.length;
  const outputs = zeros.slice();
  for (let blockIndex = 0; blockIndex < blocks.length; blockIndex++) {
    const { biases, columns } = blocks[blockIndex];
    let sum0 = biases[0];
    let sum1 = biases[1];
    let sum2 = biases[2];
    let sum3 = biases[3];
    let sum4 = biases[4];
    let sum5 = biases[5];
    let sum6 = biases[6];
    let sum7 = biases[7];
    for (let index = 0; index < inputCount; index++) {
      const input = inputs[index];
      if (input === 0) continue;
      const column = columns[index];
      sum0 += column[0] * input;
      sum1 += column[1] * input;
      sum2 += column[2] * input;
      sum3 += column[3] * input;
      sum4 += column[4] * input;
      sum5 += column[5] * input;
      sum6 += column[6] * input;
      sum7 += column[7] * input;
    }
    const start = blockIndex * BLOCK_SIZE;
    outputs[start] = sum0;
    outputs[start + 1] = sum1;
    outputs[start + 2] = sum2;
    outputs[start + 3] = sum3;
    outputs[start + 4] = sum4;
    outputs[start + 5] = sum5;
    outputs[start + 6] = sum6;
    outputs[start + 7] = sum7;
  }
  outputs.length = outputCount;
  return outputs;
}

/** Sets the negative elements of `values` to 0, and returns it. */
export function rectify(values) {
  for (let index = 0; index < values.length; index++) if (values[index] < 0) values[index] = 0;
  return values;
}

/**
 * The logistic function within 0.0001, by a Padé approximant of tanh, which needs no `Math.exp`.
 */
export function getSigmoid(logit) {
  const half = Math.max(-MAX_LOGIT, Math.min(MAX_LOGIT, logit)) / 2;
  const square = half * half;
  const numerator = half * (135135 + square * (17325 + square * (378 + square)));
  const denominator = 135135 + square * (62370 + square * (3150 + square * 28));
  return 0.5 + (0.5 * numerator) / denominator;
}
