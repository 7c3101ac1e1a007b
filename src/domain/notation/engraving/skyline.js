import { STAFF_HEIGHT } from './glyphs';

const BUCKET_WIDTH = 3;
const LEFT_MARGIN = 30;

export const ABOVE = -1;
export const BELOW = 1;

function getBucket(x) {
  return Math.max(0, Math.floor((x + LEFT_MARGIN) / BUCKET_WIDTH));
}

/** Tracks the highest and lowest ink of one staff along x, so that markings can avoid it. */
export function createSkyline(width) {
  const bucketCount = getBucket(width + LEFT_MARGIN) + 1;
  const tops = new Float32Array(bucketCount);
  const bottoms = new Float32Array(bucketCount).fill(STAFF_HEIGHT);
  const getLastBucket = (x) => Math.min(bucketCount - 1, getBucket(x));

  return {
    tops,
    bottoms,

    addBox(left, top, right, bottom) {
      if (top >= 0 && bottom <= STAFF_HEIGHT) return;
      for (let bucket = getBucket(left), last = getLastBucket(right); bucket <= last; bucket++) {
        if (top < tops[bucket]) tops[bucket] = top;
        if (bottom > bottoms[bucket]) bottoms[bucket] = bottom;
      }
    },

    /** Returns the y of the outermost ink on `side` between `left` and `right`. */
    getEdge(side, left = -LEFT_MARGIN, right = width + LEFT_MARGIN) {
      const edges = side === ABOVE ? tops : bottoms;
      let edge = side === ABOVE ? 0 : STAFF_HEIGHT;
      for (let bucket = getBucket(left), last = getLastBucket(right); bucket <= last; bucket++) {
        if (edges[bucket] * side > edge * side) edge = edges[bucket];
      }
      return edge;
    },
  };
}

/** Returns the smallest distance between two staves' top lines at which their ink cannot touch. */
export function getTouchingDistance(upper, lower) {
  let distance = 0;
  for (let bucket = 1; bucket < upper.bottoms.length - 1; bucket++) {
    const top = Math.min(lower.tops[bucket - 1], lower.tops[bucket], lower.tops[bucket + 1]);
    distance = Math.max(distance, upper.bottoms[bucket] - top);
  }
  return distance;
}
