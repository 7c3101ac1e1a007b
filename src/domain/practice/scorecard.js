function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

export function createTally() {
  return { hits: 0, misses: 0, extras: 0 };
}

/** Returns the accuracy from 0 to 100, to one decimal, or `null` where no note was scored. */
export function computeAccuracy({ hits, misses, extras }) {
  if (hits + misses === 0) return null;
  return roundToTenth((hits / (hits + misses + 0.5 * extras)) * 100);
}

/** Counts a take's results by written bar and by hand. Its size depends only on `barCount`. */
export function createScorecard(barCount) {
  const total = createTally();
  const barTallies = Array.from({ length: barCount }, createTally);
  const handTallies = { L: createTally(), R: createTally() };
  const missReasons = { early: 0, late: 0, wrongKey: 0, missed: 0 };
  const timing = { count: 0, sumMs: 0, absoluteSumMs: 0 };

  function incrementCount(field, bar, hand) {
    total[field] += 1;
    barTallies[bar - 1][field] += 1;
    if (hand) handTallies[hand][field] += 1;
  }

  function addJudgement({ note, result, offsetMs }) {
    incrementCount(result === 'hit' ? 'hits' : 'misses', note.bar, note.hand);
    if (result !== 'hit') missReasons[result] += 1;
    if (offsetMs === null) return;
    timing.count += 1;
    timing.sumMs += offsetMs;
    timing.absoluteSumMs += Math.abs(offsetMs);
  }

  const averageTiming = (sumMs) => (timing.count > 0 ? roundToTenth(sumMs / timing.count) : null);

  return {
    addJudgement,
    /** Counts an extra against `bar`, and against `hand` unless that is `null`. */
    addExtra: (bar, hand) => incrementCount('extras', bar, hand),
    getBarAccuracy: (bar) => computeAccuracy(barTallies[bar - 1]),
    getScoredCount: () => total.hits + total.misses,
    /** Returns the score fields of a PracticeTake. `timingBiasMs` is negative for a player who rushes. */
    summarise: () => ({
      ...total,
      accuracy: computeAccuracy(total),
      meanTimingMs: averageTiming(timing.absoluteSumMs),
      timingBiasMs: averageTiming(timing.sumMs),
      missReasons: { ...missReasons },
      perBarAccuracy: barTallies.map(computeAccuracy),
      perHandAccuracy: { L: computeAccuracy(handTallies.L), R: computeAccuracy(handTallies.R) },
    }),
  };
}
