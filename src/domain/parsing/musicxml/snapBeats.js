const DENOMINATORS = [4, 3, 8, 6, 16, 12, 5, 10, 7, 24, 32];
const TOLERANCE_BEATS = 0.005;

/**
 * Returns the simple fraction that `beats` approximates. Editors round tuplets to whole divisions,
 * so a triplet arrives as 85, 85 and 86 out of 256.
 */
export function snapBeats(beats) {
  for (const denominator of DENOMINATORS) {
    const snappedBeats = Math.round(beats * denominator) / denominator;
    if (Math.abs(snappedBeats - beats) < TOLERANCE_BEATS) return snappedBeats;
  }
  return beats;
}
