// Hermes spends its time on array accesses. So the FFT has radix 8, its first pass also applies the
// window, and constants are in named properties, which are faster to read than array elements.
const FIRST_RADIX = 4;
const RADIX = 8;

/** Returns `index` with its base-8 digits reversed, among `count` (a power of 8) indexes. */
function reverseDigits(index, count) {
  return count === 1
    ? 0
    : (index % RADIX) * (count / RADIX) + reverseDigits(Math.floor(index / RADIX), count / RADIX);
}

/** Lists, for each transform of the first pass, its first sample and its four window values. */
function listInputGroups(realWindow, imaginaryWindow) {
  const stride = realWindow.length / FIRST_RADIX;
  return Array.from({ length: stride }, (_, groupIndex) => {
    const group = { start: reverseDigits(groupIndex, stride) };
    for (let index = 0; index < FIRST_RADIX; index++) {
      group[`re${index}`] = realWindow[group.start + index * stride];
      group[`im${index}`] = imaginaryWindow[group.start + index * stride];
    }
    return group;
  });
}

/** Lists the twiddle factors of each output offset, for a pass over transforms of `size` values. */
function listTwiddles(size) {
  return Array.from({ length: size }, (_, offset) => {
    const twiddle = {};
    for (let index = 1; index < RADIX; index++) {
      const angle = (-2 * Math.PI * index * offset) / (RADIX * size);
      twiddle[`cos${index}`] = Math.cos(angle);
      twiddle[`sin${index}`] = Math.sin(angle);
    }
    return twiddle;
  });
}

/** Windows `samples`, and writes their transforms of length 4. */
function transformInputGroups(samples, groups, real, imaginary) {
  for (let index = 0, stride = groups.length; index < stride; index++) {
    const { start, re0, im0, re1, im1, re2, im2, re3, im3 } = groups[index];
    const x0 = samples[start];
    const x1 = samples[start + stride];
    const x2 = samples[start + 2 * stride];
    const x3 = samples[start + 3 * stride];
    const evenRe = x0 * re0 + x2 * re2;
    const evenIm = x0 * im0 + x2 * im2;
    const oddRe = x1 * re1 + x3 * re3;
    const oddIm = x1 * im1 + x3 * im3;
    const evenDeltaRe = x0 * re0 - x2 * re2;
    const evenDeltaIm = x0 * im0 - x2 * im2;
    const oddDeltaRe = x1 * re1 - x3 * re3;
    const oddDeltaIm = x1 * im1 - x3 * im3;
    const output = 4 * index;
    real[output] = evenRe + oddRe;
    imaginary[output] = evenIm + oddIm;
    real[output + 1] = evenDeltaRe + oddDeltaIm;
    imaginary[output + 1] = evenDeltaIm - oddDeltaRe;
    real[output + 2] = evenRe - oddRe;
    imaginary[output + 2] = evenIm - oddIm;
    real[output + 3] = evenDeltaRe - oddDeltaIm;
    imaginary[output + 3] = evenDeltaIm + oddDeltaRe;
  }
}

/** Combines output `offset` of each eight adjacent transforms of `size` values, in place. */
function combineTransforms(real, imaginary, size, offset, twiddle) {
  const { cos1, sin1, cos2, sin2, cos3, sin3, cos4, sin4, cos5, sin5, cos6, sin6, cos7, sin7 } =
    twiddle;
  const { SQRT1_2 } = Math;
  for (let i0 = offset, { length } = real; i0 < length; i0 += 8 * size) {
    const i1 = i0 + size;
    const i2 = i1 + size;
    const i3 = i2 + size;
    const i4 = i3 + size;
    const i5 = i4 + size;
    const i6 = i5 + size;
    const i7 = i6 + size;

    // Input n, times its twiddle factor, is (reN, imN).
    const re0 = real[i0];
    const im0 = imaginary[i0];
    let re = real[i1];
    let im = imaginary[i1];
    const re1 = re * cos1 - im * sin1;
    const im1 = re * sin1 + im * cos1;
    re = real[i2];
    im = imaginary[i2];
    const re2 = re * cos2 - im * sin2;
    const im2 = re * sin2 + im * cos2;
    re = real[i3];
    im = imaginary[i3];
    const re3 = re * cos3 - im * sin3;
    const im3 = re * sin3 + im * cos3;
    re = real[i4];
    im = imaginary[i4];
    const re4 = re * cos4 - im * sin4;
    const im4 = re * sin4 + im * cos4;
    re = real[i5];
    im = imaginary[i5];
    const re5 = re * cos5 - im * sin5;
    const im5 = re * sin5 + im * cos5;
    re = real[i6];
    im = imaginary[i6];
    const re6 = re * cos6 - im * sin6;
    const im6 = re * sin6 + im * cos6;
    re = real[i7];
    im = imaginary[i7];
    const re7 = re * cos7 - im * sin7;
    const im7 = re * sin7 + im * cos7;

    // Outputs 0, 2, 4 and 6 are the transform of the sums of inputs n and n + 4.
    let evenRe = re0 + re4 + (re2 + re6);
    let evenIm = im0 + im4 + (im2 + im6);
    let oddRe = re1 + re5 + (re3 + re7);
    let oddIm = im1 + im5 + (im3 + im7);
    real[i0] = evenRe + oddRe;
    imaginary[i0] = evenIm + oddIm;
    real[i4] = evenRe - oddRe;
    imaginary[i4] = evenIm - oddIm;
    evenRe = re0 + re4 - (re2 + re6);
    evenIm = im0 + im4 - (im2 + im6);
    oddRe = im1 + im5 - (im3 + im7);
    oddIm = re3 + re7 - (re1 + re5);
    real[i2] = evenRe + oddRe;
    imaginary[i2] = evenIm + oddIm;
    real[i6] = evenRe - oddRe;
    imaginary[i6] = evenIm - oddIm;

    // The other outputs come from their differences, with the odd half rotated by 45° or 135°.
    evenRe = re0 - re4 + (im2 - im6);
    evenIm = im0 - im4 - (re2 - re6);
    re = re1 - re5 + (im3 - im7);
    im = im1 - im5 - (re3 - re7);
    oddRe = (re + im) * SQRT1_2;
    oddIm = (im - re) * SQRT1_2;
    real[i1] = evenRe + oddRe;
    imaginary[i1] = evenIm + oddIm;
    real[i5] = evenRe - oddRe;
    imaginary[i5] = evenIm - oddIm;
    evenRe = re0 - re4 - (im2 - im6);
    evenIm = im0 - im4 + (re2 - re6);
    re = re1 - re5 - (im3 - im7);
    im = im1 - im5 + (re3 - re7);
    oddRe = (im - re) * SQRT1_2;
    oddIm = -(re + im) * SQRT1_2;
    real[i3] = evenRe + oddRe;
    imaginary[i3] = evenIm + oddIm;
    real[i7] = evenRe - oddRe;
    imaginary[i7] = evenIm - oddIm;
  }
}

/**
 * Returns `transform(samples, real, imaginary)`, which writes the DFT of real `samples` times the
 * complex window `realWindow + i × imaginaryWindow`. Every array has the same length, of 4 × 8^n.
 */
export function createWindowedFft(realWindow, imaginaryWindow) {
  const inputGroups = listInputGroups(realWindow, imaginaryWindow);
  const passes = [];
  for (let size = FIRST_RADIX; size < realWindow.length; size *= RADIX) {
    passes.push(listTwiddles(size));
  }

  return function transform(samples, real, imaginary) {
    transformInputGroups(samples, inputGroups, real, imaginary);
    for (const twiddles of passes) {
      for (let offset = 0, size = twiddles.length; offset < size; offset++) {
        combineTransforms(real, imaginary, size, offset, twiddles[offset]);
      }
    }
  };
}
