import { getDailySession, splitAtMidnight } from './dailyGoal';
import { formatLocalDate } from './localDate';
import { extendStreak } from './streak';

function addToDate({ secondsByDate, streak }, { time, seconds }) {
  const date = formatLocalDate(time);
  const previous = getDailySession(secondsByDate, date);
  const practisedSec = Math.round((previous.practisedSec + seconds) * 1000) / 1000;
  const nextSecondsByDate = { ...secondsByDate, [date]: practisedSec };
  const hasReachedGoal = !previous.goalMet && getDailySession(nextSecondsByDate, date).goalMet;
  return {
    secondsByDate: nextSecondsByDate,
    streak: hasReachedGoal ? extendStreak(streak, time) : streak,
  };
}

/** Adds the `seconds` that ended at the moment `endTime` to a log of `{secondsByDate, streak}`. */
export function addPractisedTime(log, endTime, seconds) {
  return splitAtMidnight(endTime, seconds).reduce(addToDate, log);
}
