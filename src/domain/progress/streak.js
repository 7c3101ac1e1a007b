import { countDays, formatLocalDate } from './localDate';

const DAYLIGHT_SAVING_MINUTES = 60;
// Time zones span 26 hours, so travelling west can move the local date back by two days.
const MAX_WESTWARD_DAYS = 2;

export const EMPTY_STREAK = { current: 0, longest: 0, lastGoalDate: null, lastGoalUtcOffset: 0 };

/**
 * True unless a whole date has passed since the last goal. Travelling east can skip a date, so after
 * a change of time zone the date in the zone of the last goal also counts.
 */
function isUnbroken({ lastGoalDate, lastGoalUtcOffset }, localTime) {
  if (lastGoalDate === null) return false;
  const hasTravelledEast = localTime.utcOffset() - lastGoalUtcOffset > DAYLIGHT_SAVING_MINUTES;
  const time = hasTravelledEast ? localTime.clone().utcOffset(lastGoalUtcOffset) : localTime;
  const dayCount = countDays(lastGoalDate, formatLocalDate(time));
  return dayCount <= 1 && dayCount >= -MAX_WESTWARD_DAYS;
}

/** Returns the streak's length at the moment `localTime`: 0 after a missed date. */
export function getStreakLength(streak, localTime) {
  return isUnbroken(streak, localTime) ? streak.current : 0;
}

/** Returns the streak after the goal was met at the moment `localTime`. A date counts once. */
export function extendStreak(streak, localTime) {
  const date = formatLocalDate(localTime);
  const length = getStreakLength(streak, localTime);
  if (length > 0 && date <= streak.lastGoalDate) return streak;
  return {
    current: length + 1,
    longest: Math.max(streak.longest, length + 1),
    lastGoalDate: date,
    lastGoalUtcOffset: localTime.utcOffset(),
  };
}
