/** Layers are computed in groups of this many outputs, whose sums stay in local variables. */
export const GROUP_SIZE = 16;

const FIELD_NAMES = [...'abcdefghijklmnop'];

/** Returns `values` from `start` on as fields `a` to `p`, which Hermes reads faster than elements. */
export function createGroup(values, start = 0) {
  const group = {};
  FIELD_NAMES.forEach((name, index) => (group[name] = values[start + index] ?? 0));
  return group;
}

/** Repacks an exported layer: `weights[input][output]`, and `biases[row][output]`. */
export function createLayer({ weights, biases }) {
  return Array.from({ length: Math.ceil(biases[0].length / GROUP_SIZE) }, (_, groupIndex) => ({
    weights: weights.map((row) => createGroup(row, groupIndex * GROUP_SIZE)),
    biases: biases.map((row) => createGroup(row, groupIndex * GROUP_SIZE)),
  }));
}

/** A vector that lists only its non-zero values. Most rectified activations are zero. */
export function createSparseVector(length) {
  return { entries: Array.from({ length }, (_, index) => ({ index, value: 0 })), count: 0 };
}

/** Appends the positive `values` to `vector`, from `firstIndex` on: a ReLU. */
export function appendRectified(vector, values, firstIndex) {
  const { entries } = vector;
  let { count } = vector;
  for (let index = 0, { length } = values; index < length; index++) {
    const value = values[index];
    if (value > 0) {
      const entry = entries[count++];
      entry.index = firstIndex + index;
      entry.value = value;
    }
  }
  vector.count = count;
}

/** Writes `layer` applied to the sparse `input`, with the biases in `biasRow`, to `output`. */
export function applyLayer(layer, input, biasRow, output) {
  const { entries, count } = input;
  for (let groupIndex = 0; groupIndex < layer.length; groupIndex++) {
    const { weights, biases } = layer[groupIndex];
    let { a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p } = biases[biasRow];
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
      i += value * weight.i;
      j += value * weight.j;
      k += value * weight.k;
      l += value * weight.l;
      m += value * weight.m;
      n += value * weight.n;
      o += value * weight.o;
      p += value * weight.p;
    }
    const start = groupIndex * GROUP_SIZE;
    output[start] = a;
    output[start + 1] = b;
    output[start + 2] = c;
    output[start + 3] = d;
    output[start + 4] = e;
    output[start + 5] = f;
    output[start + 6] = g;
    output[start + 7] = h;
    output[start + 8] = i;
    output[start + 9] = j;
    output[start + 10] = k;
    output[start + 11] = l;
    output[start + 12] = m;
    output[start + 13] = n;
    output[start + 14] = o;
    output[start + 15] = p;
  }
}
