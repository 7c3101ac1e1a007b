/** Thresholds on the verifier's logit. `npm run bench -- microphone` measures their effect. */
const THRESHOLDS = {
  /** The least logit of an expected key. */
  expected: -3.6,
  /** Added to `expected`, times the probability that a key confusable with it was struck instead. */
  confusionPenalty: 4,
  /** The least logit of any other key, which then counts as an extra. */
  unexpected: 2,
  /** Added to `unexpected`, times the probability of a lower note that has the key as a partial. */
  partialPenalty: 5,
  /** Added to both thresholds, times the speech score. */
  speechPenalty: 4.5,
  /** An expected key at this logit is reported without waiting for a better frame. */
  immediate: 0,
};

// A note at one of these distances shares partials with the key, or is the usual wrong key.
const CONFUSABLE_INTERVALS = [-28, -24, -19, -12, -2, -1, 1, 2, 12];
const PARTIAL_INTERVALS = [12, 19, 24, 28, 31, 34, 36];
const RECENT_FRAME_COUNT = 5;
const SOUNDING_FRAME_COUNT = 150;
const REPEAT_FRAME_COUNT = 4;
// A low-confidence onset may precede the real one, which must then not count a second time.
const LOW_CONFIDENCE_REPEAT_FRAME_COUNT = 8;

const isPartialOf = (key, fundamentalKey) => PARTIAL_INTERVALS.includes(key - fundamentalKey);

function getHighestProbability(judgements) {
  return 1 / (1 + Math.exp(-Math.max(...judgements.map((judgement) => judgement.logit))));
}

/** Turns the verifier's judgements of consecutive frames into onsets, using what the lesson expects. */
export function createOnsetDecisions() {
  const bestByKey = new Map();
  const blockedUntilByKey = new Map();
  let recentJudgements = [];

  function getThreshold({ key, frame, isExpected }) {
    if (isExpected) {
      // The attack transient of any other key excites a string that still sounds, much as a new strike does.
      const maySound = frame - blockedUntilByKey.get(key) < SOUNDING_FRAME_COUNT;
      const confusables = recentJudgements.filter(
        (other) =>
          !other.isExpected &&
          (CONFUSABLE_INTERVALS.includes(other.key - key) ||
            (maySound && !isPartialOf(other.key, key)))
      );
      return THRESHOLDS.expected + THRESHOLDS.confusionPenalty * getHighestProbability(confusables);
    }
    const fundamentals = recentJudgements.filter((other) => isPartialOf(key, other.key));
    return THRESHOLDS.unexpected + THRESHOLDS.partialPenalty * getHighestProbability(fundamentals);
  }

  /** Returns the accepted judgements. Each has the verifier's fields, `frame` and `isExpected`. */
  function decideOnsets(judgements, frame, speechScore) {
    recentJudgements = recentJudgements
      .filter((other) => frame - other.frame < RECENT_FRAME_COUNT)
      .concat(judgements);
    for (const judgement of judgements) {
      if (judgement.logit >= (bestByKey.get(judgement.key)?.logit ?? THRESHOLDS.expected)) {
        bestByKey.set(judgement.key, judgement);
      }
    }
    const onsets = [];
    bestByKey.forEach((best, key) => {
      const hasPeaked = frame > best.frame;
      const isImmediate = best.isExpected && best.logit >= THRESHOLDS.immediate;
      const logit = best.logit - THRESHOLDS.speechPenalty * speechScore;
      const isAccepted = (hasPeaked || isImmediate) && logit >= getThreshold(best);
      if (isAccepted) {
        onsets.push(best);
        const frameCount = best.logit < 0 ? LOW_CONFIDENCE_REPEAT_FRAME_COUNT : REPEAT_FRAME_COUNT;
        blockedUntilByKey.set(key, best.frame - best.framesSinceOnset + frameCount);
      }
      if (isAccepted || hasPeaked) bestByKey.delete(key);
    });
    return onsets;
  }

  return { decideOnsets, isBlocked: (key, frame) => frame < blockedUntilByKey.get(key) };
}
