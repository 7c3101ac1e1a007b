/** Reminders are scheduled one by one, because a repeating notification cannot skip a day. */
export const REMINDER_DAY_COUNT = 14;

/**
 * Returns the moments of the coming reminders, at the local `{hour, minute}` of each day. Today is
 * left out once its time has passed or `isGoalMet`.
 */
export function planReminders(localTime, { hour, minute }, isGoalMet) {
  const times = Array.from({ length: REMINDER_DAY_COUNT }, (_, dayIndex) =>
    localTime.clone().add(dayIndex, 'days').set({ hour, minute, second: 0, millisecond: 0 })
  );
  return times.slice(isGoalMet ? 1 : 0).filter((time) => time.isAfter(localTime));
}
