/**
 * Returns an in-place complex FFT for a `length` of 2 × 4^n. Input value `i` must be stored at
 * `inputIndexes[i]`, which saves the reordering pass. Radix 4 halves the array accesses, which are what
 * Hermes spends its time on.
 */
export function createFft(length) {
  const inputIndexes = new Uint16Array(length);
  const cosines = new Float64Array(length);
  const sines = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    inputIndexes[index] = (inputIndexes[index >> 1] >> 1) | (index & 1 ? length >> 1 : 0);
    cosines[index] = Math.cos((2 * Math.PI * index) / length);
    sines[index] = -Math.sin((2 * Math.PI * index) / length);
  }

  function combinePairs(values) {
    for (let index = 0; index < length; index += 2) {
      const even = values[index];
      const odd = values[index + 1];
      values[index] = even + odd;
      values[index + 1] = even - odd;
    }
  }

  /** Combines output `offset` of each four adjacent transforms of `size` values. */
  function combineQuads(real, imaginary, size, offset) {
    const angle = (offset * length) / (4 * size);
    const cosB = cosines[2 * angle];
    const sinB = sines[2 * angle];
    const cosC = cosines[angle];
    const sinC = sines[angle];
    const cosD = cosines[3 * angle];
    const sinD = sines[3 * angle];
    for (let a = offset, end = length; a < end; a += 4 * size) {
      const b = a + size;
      const c = b + size;
      const d = c + size;
      const aRe = real[a];
      const aIm = imaginary[a];
      let re = real[b];
      let im = imaginary[b];
      const bRe = re * cosB - im * sinB;
      const bIm = re * sinB + im * cosB;
      re = real[c];
      im = imaginary[c];
      const cRe = re * cosC - im * sinC;
      const cIm = re * sinC + im * cosC;
      re = real[d];
      im = imaginary[d];
      const dRe = re * cosD - im * sinD;
      const dIm = re * sinD + im * cosD;

      re = cRe + dRe;
      im = cIm + dIm;
      real[a] = aRe + bRe + re;
      imaginary[a] = aIm + bIm + im;
      real[c] = aRe + bRe - re;
      imaginary[c] = aIm + bIm - im;
      re = cIm - dIm;
      im = dRe - cRe;
      real[b] = aRe - bRe + re;
      imaginary[b] = aIm - bIm + im;
      real[d] = aRe - bRe - re;
      imaginary[d] = aIm - bIm - im;
    }
  }

  function transform(real, imaginary) {
    combinePairs(real);
    combinePairs(imaginary);
    for (let size = 2; size < length; size *= 4) {
      for (let offset = 0; offset < size; offset++) combineQuads(real, imaginary, size, offset);
    }
  }

  return { inputIndexes, transform };
}
