import { useServices } from '../contexts/ServicesContext';
import { getDailySession } from '../domain/progress/dailyGoal';
import { formatLocalDate } from '../domain/progress/localDate';
import { getStreakLength } from '../domain/progress/streak';
import { useLocalTime } from './useLocalTime';
import { useStore } from './useStore';

/** Returns today's DailySession, the streak's current and longest length, and the time of every date. */
export function useDailyProgress() {
  const { practiceTime } = useServices();
  const { secondsByDate, streak } = useStore(practiceTime.store);
  const localTime = useLocalTime();

  return {
    localTime,
    secondsByDate,
    today: getDailySession(secondsByDate, formatLocalDate(localTime)),
    streakLength: getStreakLength(streak, localTime),
    longestStreakLength: streak.longest,
  };
}
