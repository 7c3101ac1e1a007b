import { addDays, formatLocalDate } from './localDate';

export const GOAL_MINUTES = 15;
export const GOAL_SEC = GOAL_MINUTES * 60;

/** Returns the DailySession of `date`, given the practised seconds of every date. */
export function getDailySession(secondsByDate, date) {
  const practisedSec = secondsByDate[date] ?? 0;
  return { date, practisedSec, goalMet: practisedSec >= GOAL_SEC };
}

/** Returns the DailySessions of the seven days that end on `today`. */
export function getRecentWeek(secondsByDate, today) {
  return Array.from({ length: 7 }, (_, index) =>
    getDailySession(secondsByDate, addDays(today, index - 6))
  );
}

/** Returns the whole minutes still needed, rounded up. */
export function getRemainingMinutes({ practisedSec }) {
  return Math.max(0, Math.ceil((GOAL_SEC - practisedSec) / 60));
}

/**
 * Splits the `seconds` that ended at the moment `endTime` at local midnight. Returns one or two
 * `{time, seconds}` in order, where `time` lies on the date that the seconds belong to.
 */
export function splitAtMidnight(endTime, seconds) {
  const startTime = endTime.clone().subtract(seconds, 'seconds');
  if (formatLocalDate(startTime) === formatLocalDate(endTime)) return [{ time: endTime, seconds }];
  const secondsAfterMidnight = endTime.diff(endTime.clone().startOf('day'), 'seconds', true);
  return [
    { time: startTime, seconds: seconds - secondsAfterMidnight },
    { time: endTime, seconds: secondsAfterMidnight },
  ];
}
