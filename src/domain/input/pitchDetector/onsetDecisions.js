/** Thresholds on the verifier's logit. `npm run bench -- microphone` measures their effect. */
export const THRESHOLDS = {
  /** Any key at this logit is reported, so a wrong key counts as an extra. */
  unexpected: 2.2,
  /** An expected key at this logit is reported without waiting for a better frame. */
  immediate: 1,
  /** The least logit of an expected key. */
  expected: -2.2,
  /** Added to `expected`, times the probability that a key confusable with it was struck instead. */
  rivalPenalty: 3,
};

// A note at one of these distances shares partials with the key, or is the usual slip of a finger.
const RIVAL_INTERVALS = [-24, -19, -12, -2, -1, 1, 2, 12];
const MAX_WAIT_FRAME_COUNT = 2;
const RIVAL_FRAME_COUNT = 4;
const REPEAT_FRAME_COUNT = 4;
// A doubtful onset may precede the real one, which must then not count a second time.
const DOUBTFUL_REPEAT_FRAME_COUNT = 8;

const toProbability = (logit) => 1 / (1 + Math.exp(-logit));

/** Turns the verifier's judgements of consecutive frames into onsets, using what the lesson expects. */
export function createOnsetDecisions() {
  const bestByKey = new Map();
  const blockedUntilByKey = new Map();
  let recentUnexpected = [];

  function getRivalProbability(key) {
    let logit = -Infinity;
    for (const rival of recentUnexpected) {
      if (RIVAL_INTERVALS.includes(rival.key - key)) logit = Math.max(logit, rival.logit);
    }
    return toProbability(logit);
  }

  function isAccepted(best, frame) {
    if (best.logit >= THRESHOLDS.unexpected) return true;
    if (!best.isExpected) return false;
    const penalty = THRESHOLDS.rivalPenalty * getRivalProbability(best.key);
    const isSettled = frame > best.frame || best.logit >= THRESHOLDS.immediate;
    return isSettled && best.logit >= THRESHOLDS.expected + penalty;
  }

  const isBlocked = (key, frame) => frame < blockedUntilByKey.get(key);

  /** Returns the accepted judgements. Each has the verifier's fields, `frame` and `isExpected`. */
  function decideOnsets(judgements, frame) {
    recentUnexpected = recentUnexpected.filter((rival) => frame - rival.frame < RIVAL_FRAME_COUNT);
    for (const judgement of judgements) {
      if (!judgement.isExpected) recentUnexpected.push(judgement);
      if (judgement.logit >= (bestByKey.get(judgement.key)?.logit ?? THRESHOLDS.expected)) {
        bestByKey.set(judgement.key, judgement);
      }
    }
    const onsets = [];
    bestByKey.forEach((best, key) => {
      if (isAccepted(best, frame)) {
        onsets.push(best);
        const frameCount = best.logit < 0 ? DOUBTFUL_REPEAT_FRAME_COUNT : REPEAT_FRAME_COUNT;
        blockedUntilByKey.set(key, best.frame - best.framesSinceOnset + frameCount);
        bestByKey.delete(key);
      } else if (frame - best.frame >= MAX_WAIT_FRAME_COUNT - 1) bestByKey.delete(key);
    });
    return onsets;
  }

  return { decideOnsets, isBlocked };
}
