/** Layers are computed in groups of this many outputs, whose sums stay in local variables. */
export const GROUP_SIZE = 8;

/** Hermes reads a named property about twice as fast as an array element. */
function toGroup(values, start) {
  const [a, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0] = values.slice(start);
  return { a, b, c, d, e, f, g, h };
}

/** Repacks an exported layer: `weights[input][output]`, and `biases[row][output]`. */
export function createLayer({ weights, biases }) {
  return Array.from({ length: Math.ceil(biases[0].length / GROUP_SIZE) }, (_, group) => ({
    weights: weights.map((row) => toGroup(row, group * GROUP_SIZE)),
    biases: biases.map((row) => toGroup(row, group * GROUP_SIZE)),
  }));
}

/** A vector that lists only its non-zero values. Most rectified activations are zero. */
export function createSparseVector(length) {
  return { entries: Array.from({ length }, () => ({ index: 0, value: 0 })), count: 0 };
}

export function appendEntry(vector, index, value) {
  const entry = vector.entries[vector.count++];
  entry.index = index;
  entry.value = value;
}

/** Appends the positive `values` to `vector`, from `firstIndex` on: a ReLU. */
export function appendRectified(vector, values, firstIndex) {
  for (let index = 0, { length } = values; index < length; index++) {
    const value = values[index];
    if (value > 0) appendEntry(vector, firstIndex + index, value);
  }
}

/** Writes `layer` applied to the sparse `input`, with the biases in `biasRow`, to `output`. */
export function applyLayer(layer, input, biasRow, output) {
  const { entries, count } = input;
  for (let group = 0; group < layer.length; group++) {
    const { weights, biases } = layer[group];
    let { a, b, c, d, e, f, g, h } = biases[biasRow];
    for (let position = 0; position < count; position++) {
      const { index, value } = entries[position];
      const weight = weights[index];
      a += value * weight.a;
      b += value * weight.b;
      c += value * weight.c;
      d += value * weight.d;
      e += value * weight.e;
      f += value * weight.f;
      g += value * weight.g;
      h += value * weight.h;
    }
    const start = group * GROUP_SIZE;
    output[start] = a;
    output[start + 1] = b;
    output[start + 2] = c;
    output[start + 3] = d;
    output[start + 4] = e;
    output[start + 5] = f;
    output[start + 6] = g;
    output[start + 7] = h;
  }
}
