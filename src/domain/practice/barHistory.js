const RECENT_TAKE_COUNT = 3;

/**
 * Returns each bar's mean accuracy over the three most recent of `takes` that scored it, or `null` for a
 * bar that none did.
 */
export function mergeBarAccuracy(takes, barCount) {
  const newestFirst = [...takes].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  return Array.from({ length: barCount }, (_, barIndex) => {
    let sum = 0;
    let count = 0;
    for (let index = 0; index < newestFirst.length && count < RECENT_TAKE_COUNT; index += 1) {
      const accuracy = newestFirst[index].perBarAccuracy[barIndex];
      if (typeof accuracy === 'number') {
        sum += accuracy;
        count += 1;
      }
    }
    return count > 0 ? sum / count : null;
  });
}

/**
 * Groups consecutive bars into at most `maxGroupCount` columns of `{firstBar, lastBar, accuracy}`.
 * A column shows its lowest accuracy, so that a weak bar stays visible in a long piece.
 */
export function groupBars(perBarAccuracy, maxGroupCount) {
  const groupSize = Math.ceil(perBarAccuracy.length / Math.max(1, maxGroupCount));
  const groups = [];
  for (let index = 0; index < perBarAccuracy.length; index += groupSize) {
    const accuracies = perBarAccuracy.slice(index, index + groupSize);
    const scored = accuracies.filter((accuracy) => typeof accuracy === 'number');
    groups.push({
      firstBar: index + 1,
      lastBar: index + accuracies.length,
      accuracy: scored.length > 0 ? Math.min(...scored) : null,
    });
  }
  return groups;
}

/** Splits `[firstBar, lastBar]` into ranges of one bar, or of two if `isPaired`. A pickup stays alone. */
export function listLoopRanges([firstBar, lastBar], { isPaired, startsWithPickup }) {
  const ranges = [];
  for (let bar = firstBar; bar <= lastBar; bar = ranges[ranges.length - 1][1] + 1) {
    const isAlone = !isPaired || bar === lastBar || (startsWithPickup && bar === firstBar);
    ranges.push([bar, isAlone ? bar : bar + 1]);
  }
  return ranges;
}
