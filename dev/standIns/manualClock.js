/** A `clock` adapter that moves only when told to. */
export function createManualClock(startDate = new Date(2027, 0, 12, 18, 0)) {
  let elapsedMs = 0;
  let date = startDate;

  return {
    now: () => elapsedMs,
    getDate: () => new Date(date),
    advance(durationMs) {
      elapsedMs += durationMs;
      date = new Date(date.getTime() + durationMs);
    },
    setDate(nextDate) {
      date = nextDate;
    },
  };
}
