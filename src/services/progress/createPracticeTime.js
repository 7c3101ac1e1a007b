import moment from 'moment';
import { z } from 'zod';
import { formatLocalDate } from '../../domain/progress/localDate';
import { addPractisedTime } from '../../domain/progress/practiceLog';
import { EMPTY_STREAK } from '../../domain/progress/streak';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';

const STREAK_KEY = 'streak';
const STREAK_FORMAT = {
  version: 1,
  schema: z.object({
    current: z.int(),
    longest: z.int(),
    lastGoalDate: z.string().nullable(),
    lastGoalUtcOffset: z.number(),
  }),
};

// One record a month keeps the write that follows every few seconds of practice small.
const MONTH_KEY_PREFIX = 'practiceTime:';
const MONTH_FORMAT = { version: 1, schema: z.record(z.string(), z.number()) };

const getMonth = (localTime) => formatLocalDate(localTime).slice(0, 'YYYY-MM'.length);

/** Practised time and the streak. `store` is `{secondsByDate, streak}`. */
export function createPracticeTime({ records, clock, toasts }) {
  const store = createStore({ secondsByDate: {}, streak: EMPTY_STREAK });
  const enqueue = createTaskQueue();

  async function load() {
    const [months, streak] = await Promise.all([
      records.readAll(MONTH_KEY_PREFIX, MONTH_FORMAT),
      records.read(STREAK_KEY, STREAK_FORMAT),
    ]);
    store.setState({ secondsByDate: Object.assign({}, ...months), streak: streak ?? EMPTY_STREAK });
  }

  function saveMonths(months) {
    const { secondsByDate, streak } = store.getState();
    const monthEntries = [...new Set(months)].map((month) => {
      const days = Object.entries(secondsByDate).filter(([date]) => date.startsWith(month));
      return [MONTH_KEY_PREFIX + month, MONTH_FORMAT, Object.fromEntries(days)];
    });
    return records.writeMany([...monthEntries, [STREAK_KEY, STREAK_FORMAT, streak]]);
  }

  /** Adds the `seconds` of practice that have just passed. A failed save shows a toast. */
  function addSeconds(seconds) {
    const endTime = moment(clock.getDate());
    const previousStreak = store.getState().streak;
    store.setState((log) => addPractisedTime(log, endTime, seconds));
    const { streak } = store.getState();
    if (streak !== previousStreak) {
      toasts.show(`Daily goal met. That’s day ${streak.current} of your streak.`, {
        tone: 'success',
      });
    }
    const months = [endTime.clone().subtract(seconds, 'seconds'), endTime].map(getMonth);
    return enqueue(() => saveMonths(months)).catch(toasts.showSaveError);
  }

  return { store, load, addSeconds };
}
